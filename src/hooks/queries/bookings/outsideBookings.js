import { useQuery } from '@tanstack/react-query';

import { createOutsideBooking, updateOutsideBooking } from '../../../lib/api/outsideBookings';
import { listPackageSlots } from '../../../lib/api/search';
import { useIdempotentMutation, useInvalidateBookingData } from '../queries';
import { queryKeys } from '../queryKeys';

/** Creates an outside booking when `bookingId` is undefined, and updates it otherwise. */
export function useSaveOutsideBooking(bookingId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      bookingId
        ? updateOutsideBooking(bookingId, input)
        : createOutsideBooking(input, idempotencyKey),
    onSettled: useInvalidateBookingData(),
  });
}

/** The slots of the guide's own package in `range`, those that are not on sale included. */
export function useOwnPackageSlots(packageId, range, { enabled }) {
  return useQuery({
    queryKey: queryKeys.schedule.ownPackageSlots(packageId, range),
    queryFn: () => listPackageSlots(packageId, range),
    enabled,
  });
}

import { useQuery } from '@tanstack/react-query';

import { addConversationBooking } from '../../../lib/api/messages';
import { createOutsideBooking, updateOutsideBooking } from '../../../lib/api/outsideBookings';
import { listPackageSlots } from '../../../lib/api/search';
import { useIdempotentMutation, useInvalidateBookingData } from '../queries';
import { queryKeys } from '../queryKeys';

/** Updates `bookingId`, or else creates a booking, for the client of `conversationId` if given. */
export function useSaveOutsideBooking({ bookingId, conversationId }) {
  return useIdempotentMutation({
    mutationFn(input, idempotencyKey) {
      if (bookingId) return updateOutsideBooking(bookingId, input);
      return conversationId
        ? addConversationBooking(conversationId, input, idempotencyKey)
        : createOutsideBooking(input, idempotencyKey);
    },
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

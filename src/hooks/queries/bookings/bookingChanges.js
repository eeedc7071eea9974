import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listMoveTargets, previewBookingChange } from '../../../lib/api/resources/bookings';
import { queryKeys } from '../queryKeys';

/** The slots to which the user may move the booking. */
export function useMoveTargets(bookingId) {
  return useQuery({
    queryKey: queryKeys.bookings.moveTargets(bookingId),
    queryFn: () => listMoveTargets(bookingId),
    select: (page) => page.items,
  });
}

/** What `change` would cost and refund. It is not fetched while `change` is null. */
export function useChangePreview(bookingId, change) {
  return useQuery({
    queryKey: queryKeys.bookings.changePreview(bookingId, change),
    queryFn: () => previewBookingChange(bookingId, change),
    enabled: change !== null,
    placeholderData: keepPreviousData,
    // An earlier visit's preview may predate a payment.
    gcTime: 0,
  });
}

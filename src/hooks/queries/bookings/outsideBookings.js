import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { addConversationBooking } from '../../../lib/api/resources/messages';
import {
  createOutsideBooking,
  getEntryPrice,
  listEntrySlots,
  updateOutsideBooking,
} from '../../../lib/api/resources/outsideBookings';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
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

/** The slots that the guide may use, each with its free seats and its `conflict`. */
export function useEntrySlots(packageId, params, { enabled }) {
  return useQuery({
    queryKey: queryKeys.bookings.entrySlots(packageId, params),
    queryFn: () => listEntrySlots(packageId, params),
    enabled,
  });
}

/** The price list and the total of a selection, which stay while the next one loads. */
export function useEntryPrice(packageId, params) {
  return useQuery({
    queryKey: queryKeys.bookings.entryPrice(packageId, params),
    queryFn: () => getEntryPrice(packageId, params),
    placeholderData: keepPreviousData,
  });
}

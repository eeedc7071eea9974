import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  getHandover,
  getHandoverOptions,
  listHandovers,
  offerBookings,
  sendHandoverAction,
} from '../../../lib/api/resources/handovers';
import { useInvalidateBookingData } from '../mutations';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const PAYMENT_POLL_INTERVAL_MS = 5000;
const OFFER_POLL_INTERVAL_MS = 60_000;

/** `subject` is `{ bookingId }` or `{ slotId }`. */
export function useHandoverOptions(subject, { enabled = true } = {}) {
  return useScreenQuery({
    queryKey: queryKeys.handovers.options(subject),
    queryFn: () => getHandoverOptions(subject),
    enabled,
  });
}

/**
 * The query of the open handovers offered to the guide, or of that of `bookingId`. Its `items` are
 * empty until they have loaded.
 */
export function useOpenHandovers({ bookingId, enabled = true } = {}) {
  const isFocused = useIsFocused();
  const query = useScreenQuery({
    queryKey: queryKeys.handovers.open(bookingId),
    queryFn: () => listHandovers(bookingId),
    enabled,
    refetchInterval: isFocused && OFFER_POLL_INTERVAL_MS,
  });
  return { ...query, items: (enabled && query.data?.items) || [] };
}

export function useHandover(handoverId) {
  return useScreenQuery({
    queryKey: queryKeys.handovers.detail(handoverId),
    queryFn: () => getHandover(handoverId),
    refetchInterval: ({ state }) => state.data?.state === 'paying' && PAYMENT_POLL_INTERVAL_MS,
  });
}

export function useOfferBookings() {
  return useMutation({ mutationFn: offerBookings, onSettled: useInvalidateBookingData() });
}

/** Its variables are `{ action, input }`. */
export function useHandoverAction(handoverId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ action, input }) => sendHandoverAction(handoverId, action, input),
    onSuccess: (handover) =>
      queryClient.setQueryData(queryKeys.handovers.detail(handoverId), handover),
    onSettled: useInvalidateBookingData(),
  });
}

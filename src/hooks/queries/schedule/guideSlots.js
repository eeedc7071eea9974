import { useMutation, useQueryClient } from '@tanstack/react-query';

import { setAttendance } from '../../../lib/api/resources/bookings';
import {
  cancelSlot,
  createSlot,
  getSlot,
  runSlot,
  sendSlotMessage,
  updateSlot,
} from '../../../lib/api/resources/calendar';
import { showErrorToast } from '../../../lib/errorToast';
import { isCancellationSettling } from '../../../lib/schedule/calendar';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';
import { SETTLEMENT_POLL_INTERVAL_MS } from './calendar';
import { findSavedGuestList } from './guestLists';

/** A slot of a loaded calendar week is available at once, also offline. */
export function useGuideSlot(slotId) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: queryKeys.schedule.guideSlot(slotId),
    queryFn: () => getSlot(slotId),
    initialData: () => findSavedGuestList(queryClient, slotId)?.item,
    initialDataUpdatedAt: () => findSavedGuestList(queryClient, slotId)?.updatedAt,
    // The next visit starts from the calendar's copy again, which may be newer by then.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isCancellationSettling(state.data?.cancellation) && SETTLEMENT_POLL_INTERVAL_MS,
  });
}

export function useCreateSlot() {
  return useMutation({ mutationFn: createSlot, onSettled: useInvalidateBookingData() });
}

/** A mutation whose response is the slot. */
function useSlotMutation(slotId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (slot) => queryClient.setQueryData(queryKeys.schedule.guideSlot(slotId), slot),
    onSettled: useInvalidateBookingData(),
  });
}

export function useUpdateSlot(slotId) {
  return useSlotMutation(slotId, (changes) => updateSlot(slotId, changes));
}

export function useRunSlot(slotId) {
  return useSlotMutation(slotId, () => runSlot(slotId));
}

export function useSendSlotMessage(slotId) {
  return useIdempotentMutation({
    mutationFn: (message, idempotencyKey) => sendSlotMessage(slotId, message, idempotencyKey),
  });
}

export function useCancelSlot(slotId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => cancelSlot(slotId, input),
    onSuccess: (cancellation) =>
      queryClient.setQueryData(
        queryKeys.schedule.guideSlot(slotId),
        (slot) => slot && { ...slot, status: 'cancelled', cancellation },
      ),
    onSettled: useInvalidateBookingData(),
  });
}

/** Marks a booking's attendance on the guest list at once, and reverts it on a failure. */
export function useSetSlotAttendance(slotId) {
  const queryClient = useQueryClient();
  const invalidateBookingData = useInvalidateBookingData();
  const queryKey = queryKeys.schedule.guideSlot(slotId);
  const mutationKey = ['attendance', slotId];

  function storeAttendance(bookingId, attendance) {
    queryClient.setQueryData(
      queryKey,
      (slot) =>
        slot && {
          ...slot,
          bookings: slot.bookings.map((booking) =>
            booking.id === bookingId ? { ...booking, attendance } : booking,
          ),
        },
    );
  }

  return useMutation({
    mutationKey,
    // One scope sends quick taps in order.
    scope: { id: slotId },
    mutationFn: (input) => setAttendance(input),
    async onMutate({ bookingId, attendance }) {
      await queryClient.cancelQueries({ queryKey });
      const { bookings } = queryClient.getQueryData(queryKey);
      storeAttendance(bookingId, attendance);
      return { previousAttendance: bookings.find(({ id }) => id === bookingId).attendance };
    },
    onError(error, { bookingId }, { previousAttendance }) {
      storeAttendance(bookingId, previousAttendance);
      showErrorToast(error);
    },
    onSettled() {
      // A refetch during a run of check-ins would overwrite the marks that are not yet saved.
      if (queryClient.isMutating({ mutationKey }) === 1) invalidateBookingData();
    },
  });
}

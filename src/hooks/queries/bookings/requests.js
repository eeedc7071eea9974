import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listBookings } from '../../../lib/api/resources/bookings';
import { getWordingValues } from '../../../lib/bookings/bookingText';
import { replacePageItem } from '../../../lib/cache/pages';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { useSuccessFeedback } from '../../ui/useSuccessFeedback';
import { usePagedQuery } from '../queries';
import { queryKeys } from '../queryKeys';
import { getPollInterval, useApproveBooking, useDeclineBooking } from './bookings';

const IDLE_POLL_INTERVAL_MS = 60_000;

/**
 * Returns `onApprove(booking)`, which reports its own outcome, and `onDecline(booking, message)`,
 * which rejects on failure so that its form can show the error.
 */
export function useRequestActions() {
  const { t } = useTranslation('booking');
  const queryClient = useQueryClient();
  const confirmSuccess = useSuccessFeedback();
  const approveBooking = useApproveBooking();
  const declineBooking = useDeclineBooking();

  function updateRequestList(booking) {
    queryClient.setQueryData(queryKeys.bookings.requests, (data) => replacePageItem(data, booking));
  }

  async function onApprove({ id: bookingId }) {
    try {
      const booking = await approveBooking.mutateAsync({ bookingId });
      updateRequestList(booking);
      const titleKey = booking.is_capturing ? 'requests.approving' : 'requests.approved';
      confirmSuccess(t(titleKey, getWordingValues(booking)));
    } catch (error) {
      showTitledErrorToast(t('requests.notApproved'), error);
    }
  }

  async function onDecline({ id: bookingId }, message) {
    const booking = await declineBooking.mutateAsync({ bookingId, message });
    updateRequestList(booking);
    confirmSuccess(t('requests.declined'));
  }

  return { onApprove, onDecline };
}

/** Returns RequestList's `query`, `onApprove` and `onDecline`. The soonest to expire is first. */
export function usePendingRequests() {
  const isFocused = useIsFocused();
  const query = usePagedQuery({
    queryKey: queryKeys.bookings.requests,
    fetchPage: (cursor) => listBookings({ role: 'guide', status: 'pending', cursor }),
    refetchInterval: ({ state }) =>
      isFocused && (getPollInterval(state.data?.pages[0].items ?? []) || IDLE_POLL_INTERVAL_MS),
  });
  return { query, ...useRequestActions() };
}

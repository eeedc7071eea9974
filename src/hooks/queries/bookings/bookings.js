import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  approveBooking,
  cancelBooking,
  changeBooking,
  declineBooking,
  getBooking,
  getBookingCalendarFile,
  listBookings,
  recordPayment,
  refundBooking,
  undoWriteOff,
  withdrawBooking,
  writeOffBooking,
} from '../../../lib/api/resources/bookings';
import { findListedBooking } from '../../../lib/bookings/bookingCache';
import { replacePageItem } from '../../../lib/cache/pages';
import { useSessionStore } from '../../../stores/sessionStore';
import { useFileExport } from '../../device/useFileExport';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
import { createPagingOptions, usePagedQuery, useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const CAPTURE_POLL_INTERVAL_MS = 3000;
const PENDING_POLL_INTERVAL_MS = 15_000;

/** Returns how often to refetch `bookings` while one of them awaits an outcome, or false. */
export function getPollInterval(bookings) {
  const isCapturing = (booking) => booking.is_capturing || booking.payment_pending_cents > 0;
  if (bookings.some(isCapturing)) return CAPTURE_POLL_INTERVAL_MS;
  const isPending = (booking) =>
    booking.lifecycle_status === 'pending' || booking.refund_pending_cents > 0;
  return bookings.some(isPending) && PENDING_POLL_INTERVAL_MS;
}

/** Fetches a booking and puts it into My Trips too, so that the two agree offline. */
async function fetchBooking(queryClient, bookingId) {
  const booking = await getBooking(bookingId);
  const listKey = queryKeys.bookings.clientList;
  // The rest of the list is no newer than it was.
  const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt;
  queryClient.setQueryData(listKey, (data) => replacePageItem(data, booking), { updatedAt });
  return booking;
}

/** A booking that a loaded list or calendar holds is available at once, also offline. */
export function useBooking(bookingId) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  // `initialData` applies only to the first visit; a list may have a newer copy on a later one.
  useEffect(() => {
    const queryKey = queryKeys.bookings.detail(bookingId);
    const listed = findListedBooking(queryClient, bookingId);
    if (listed && listed.updatedAt > queryClient.getQueryState(queryKey)?.dataUpdatedAt) {
      queryClient.setQueryData(queryKey, listed.item, { updatedAt: listed.updatedAt });
    }
  }, [queryClient, bookingId]);

  return useScreenQuery({
    queryKey: queryKeys.bookings.detail(bookingId),
    queryFn: () => fetchBooking(queryClient, bookingId),
    enabled: Boolean(bookingId),
    initialData: () => findListedBooking(queryClient, bookingId)?.item,
    initialDataUpdatedAt: () => findListedBooking(queryClient, bookingId)?.updatedAt,
    refetchInterval: ({ state }) => isFocused && getPollInterval(state.data ? [state.data] : []),
    meta: { isPersisted: true },
  });
}

const CLIENT_BOOKINGS_OPTIONS = {
  queryKey: queryKeys.bookings.clientList,
  meta: { isPersisted: true },
};

const fetchClientPage = (cursor) => listBookings({ role: 'client', cursor });

/** The user's own trips: upcoming ones first, then the rest. */
export function useClientBookings() {
  return usePagedQuery({ ...CLIENT_BOOKINGS_OPTIONS, fetchPage: fetchClientPage });
}

/** Keeps My Trips in the offline copy, and current in client mode, whichever tab is open. */
export function useClientBookingsSync() {
  const isClient = useSessionStore((state) => Boolean(state.user) && state.mode === 'client');
  useInfiniteQuery({
    ...CLIENT_BOOKINGS_OPTIONS,
    ...createPagingOptions(fetchClientPage),
    enabled: isClient,
  });
}

/** The guide's bookings that match `searchText`; all when it is empty. */
export function useBookingSearch(searchText) {
  const q = searchText.trim() || undefined;
  return usePagedQuery({
    queryKey: queryKeys.bookings.guideSearch(q),
    fetchPage: (cursor) => listBookings({ role: 'guide', q, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** Its variable is the booking, whose calendar file goes to the share sheet. */
export function useBookingCalendarExport() {
  return useFileExport(async ({ id, reference }) => ({
    fileName: `trailhand-${reference}.ics`,
    mimeType: 'text/calendar',
    content: await getBookingCalendarFile(id),
  }));
}

/** The variables of each mutation below are `bookingId` and the fields of its request body. */
function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationFn,
    getSubjectId: ({ bookingId }) => bookingId,
    onSuccess: (booking) =>
      queryClient.setQueryData(queryKeys.bookings.detail(booking.id), booking),
    onSettled: useInvalidateBookingData(),
  });
}

export const useApproveBooking = () => useBookingMutation(approveBooking);
export const useDeclineBooking = () => useBookingMutation(declineBooking);
export const useChangeBooking = () => useBookingMutation(changeBooking);
export const useWithdrawBooking = () => useBookingMutation(withdrawBooking);
export const useCancelBooking = () => useBookingMutation(cancelBooking);
export const useRefundBooking = () => useBookingMutation(refundBooking);
export const useRecordPayment = () => useBookingMutation(recordPayment);
export const useWriteOffBooking = () => useBookingMutation(writeOffBooking);
export const useUndoWriteOff = () => useBookingMutation(undoWriteOff);

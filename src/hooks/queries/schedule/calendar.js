import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelDay,
  createTimeBlock,
  deleteTimeBlock,
  getCalendar,
  getDayCancellation,
  listBookedDates,
} from '../../../lib/api/calendar';
import { getWeekRange, isCancellationSettling } from '../../../lib/schedule/calendar';
import {
  DAYS_PER_WEEK,
  addDaysToDate,
  getMonthStart,
  toLocalDate,
} from '../../../lib/format/dates';
import { useInvalidateBookingData, useScreenQuery } from '../queries';
import { useCurrentUser } from '../accounts/session';
import { queryKeys } from '../queryKeys';

export const SETTLEMENT_POLL_INTERVAL_MS = 5000;
const LONGEST_MONTH_DAYS = 31;

/** The week that contains `localDate`. The query is disabled for a user without a guide profile. */
export function useCalendarWeek(localDate) {
  const range = getWeekRange(localDate);
  return useScreenQuery({
    queryKey: queryKeys.schedule.week(range.from),
    queryFn: () => getCalendar(range),
    enabled: Boolean(useCurrentUser()?.has_guide_profile),
    meta: { isPersisted: true },
  });
}

/** The week after `localDate`'s. Loading it early makes it immediate, and available offline. */
export function useNextCalendarWeek(localDate) {
  return useCalendarWeek(addDaysToDate(localDate, DAYS_PER_WEEK));
}

/** Returns today's date in the guide's time zone, or the device's until the server has sent it. */
export function useGuideToday() {
  const deviceToday = toLocalDate();
  const { data, dataUpdatedAt } = useCalendarWeek(deviceToday);
  const isLoadedToday = data !== undefined && toLocalDate(dataUpdatedAt) === deviceToday;
  return isLoadedToday ? data.today : deviceToday;
}

/** The booked dates of the month that contains `localDate`. */
export function useBookedDates(localDate, { enabled }) {
  const from = getMonthStart(localDate);
  return useQuery({
    queryKey: queryKeys.schedule.bookedDates(from),
    queryFn: () => listBookedDates({ from, to: addDaysToDate(from, LONGEST_MONTH_DAYS - 1) }),
    enabled,
  });
}

export function useDayCancellation(localDate, { enabled }) {
  return useQuery({
    queryKey: queryKeys.schedule.dayCancellation(localDate),
    queryFn: () => getDayCancellation(localDate),
    enabled,
    refetchInterval: ({ state }) =>
      isCancellationSettling(state.data) && SETTLEMENT_POLL_INTERVAL_MS,
  });
}

export function useCancelDay(localDate) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => cancelDay(localDate, input),
    onSuccess: (cancellation) =>
      queryClient.setQueryData(queryKeys.schedule.dayCancellation(localDate), cancellation),
    onSettled: useInvalidateBookingData(),
  });
}

export function useCreateTimeBlock() {
  return useMutation({ mutationFn: createTimeBlock, onSettled: useInvalidateBookingData() });
}

export function useDeleteTimeBlock() {
  return useMutation({ mutationFn: deleteTimeBlock, onSettled: useInvalidateBookingData() });
}

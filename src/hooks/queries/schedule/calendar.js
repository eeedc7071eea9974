import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelDay,
  createTimeBlock,
  deleteTimeBlock,
  getAgenda,
  getCalendarMonth,
  getDayCancellation,
  listBookedDates,
} from '../../../lib/api/resources/calendar';
import {
  DAYS_PER_WEEK,
  addDaysToDate,
  getMonthStart,
  toLocalDate,
} from '../../../lib/format/dates';
import { getWeekRange, isCancellationSettling } from '../../../lib/schedule/calendar';
import { useCurrentUser } from '../accounts/session';
import { useInvalidateBookingData } from '../mutations';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';
import { saveGuestLists } from './guestLists';

export const SETTLEMENT_POLL_INTERVAL_MS = 5000;
const LONGEST_MONTH_DAYS = 31;

/** The week that contains `localDate`. The query is disabled for a user without a guide profile. */
function useWeekOptions(localDate) {
  const range = getWeekRange(localDate);
  return {
    queryKey: queryKeys.schedule.week(range.from),
    async queryFn({ client }) {
      const agenda = await getAgenda(range);
      // The day view does not wait for these.
      saveGuestLists(client, agenda);
      return agenda;
    },
    enabled: Boolean(useCurrentUser()?.has_guide_profile),
    meta: { isPersisted: true, localDate },
  };
}

function useCalendarWeek(localDate) {
  return useScreenQuery(useWeekOptions(localDate));
}

/** The week that the day view draws. The current week's offline copy stays up to date beside it. */
export function useAgendaWeek(localDate) {
  const weekQuery = useCalendarWeek(localDate);
  useCalendarWeek(toLocalDate());
  return weekQuery;
}

/** The week after `localDate`'s. Loading it early makes it immediate, and available offline. */
export function useNextCalendarWeek(localDate) {
  return useCalendarWeek(addDaysToDate(localDate, DAYS_PER_WEEK));
}

/** The month that contains `localDate`. */
export function useCalendarMonth(localDate, { enabled }) {
  const month = localDate.slice(0, 7);
  return useScreenQuery({
    queryKey: queryKeys.schedule.month(month),
    queryFn: () => getCalendarMonth(month),
    enabled,
    meta: { isPersisted: true, localDate },
  });
}

/** Returns today's date in the guide's time zone, or the device's until the server has sent it. */
export function useGuideToday() {
  const deviceToday = toLocalDate();
  const isLoadedToday = ({ data, dataUpdatedAt }) =>
    data !== undefined && toLocalDate(dataUpdatedAt) === deviceToday;
  const query = useQuery({
    ...useWeekOptions(deviceToday),
    // A busy week is too large to load again only for its date.
    refetchOnMount: ({ state }) => onlineManager.isOnline() && !isLoadedToday(state),
  });
  return isLoadedToday(query) ? query.data.today : deviceToday;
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

export function useDayCancellation(localDate, { includeUnderWay, enabled }) {
  return useQuery({
    queryKey: queryKeys.schedule.dayCancellation(localDate, includeUnderWay),
    queryFn: () => getDayCancellation(localDate, { includeUnderWay }),
    enabled,
    refetchInterval: ({ state }) =>
      isCancellationSettling(state.data) && SETTLEMENT_POLL_INTERVAL_MS,
  });
}

export function useCancelDay(localDate, { includeUnderWay }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => cancelDay(localDate, { ...input, includeUnderWay }),
    onSuccess: (cancellation) =>
      queryClient.setQueryData(
        queryKeys.schedule.dayCancellation(localDate, includeUnderWay),
        cancellation,
      ),
    onSettled: useInvalidateBookingData(),
  });
}

export function useCreateTimeBlock() {
  return useMutation({ mutationFn: createTimeBlock, onSettled: useInvalidateBookingData() });
}

export function useDeleteTimeBlock() {
  return useMutation({ mutationFn: deleteTimeBlock, onSettled: useInvalidateBookingData() });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '../../../lib/api/resources/calendarFeed';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export function useCalendarFeed() {
  return useScreenQuery({ queryKey: queryKeys.schedule.calendarFeed, queryFn: getCalendarFeed });
}

/** The mutation's `data.url` is the only copy of the URL. */
export function useCreateCalendarFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createCalendarFeed,
    onSuccess: ({ url, ...feed }) =>
      queryClient.setQueryData(queryKeys.schedule.calendarFeed, feed),
  });
}

export function useRevokeCalendarFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeCalendarFeed,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.schedule.calendarFeed }),
  });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '../../../lib/api/calendarFeed';
import { useScreenQuery } from '../queries';

const QUERY_KEY = ['calendarFeed'];

export function useCalendarFeed() {
  return useScreenQuery({ queryKey: QUERY_KEY, queryFn: getCalendarFeed });
}

/** The mutation's `data.url` is the only copy of the URL. */
export function useCreateCalendarFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createCalendarFeed,
    onSuccess: ({ url, ...feed }) => queryClient.setQueryData(QUERY_KEY, feed),
  });
}

export function useRevokeCalendarFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeCalendarFeed,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

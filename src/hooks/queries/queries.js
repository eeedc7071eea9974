import { useNavigation } from '@react-navigation/native';
import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { isOutcomeUnknown } from '../../lib/api/errors';
import { listPageItems } from '../../lib/cache/pages';
import { affectedResources } from './queryKeys';

function useRefetchOnFocus(queryKey) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchQuery = useEffectEvent(() => {
    if (onlineManager.isOnline()) {
      const filters = { queryKey, exact: true, type: 'active', stale: true };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }
  });
  useEffect(() => navigation.addListener('focus', () => refetchQuery()), [navigation]);
}

/** `useQuery` that also refetches when its screen regains focus. */
export function useScreenQuery(options) {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}

/**
 * `useScreenQuery` for an endpoint that returns `{ items, next_cursor }`. `fetchPage(cursor)`
 * receives undefined for the first page. The result adds `items` from all pages, `firstPage`, and
 * `loadMore`, which fetches the next page unless a fetch is running.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  useRefetchOnFocus(options.queryKey);
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => (data ? listPageItems(data) : []), [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);

  return { ...query, items, firstPage: data?.pages[0], loadMore };
}

/**
 * `useMutation` whose `mutationFn(variables, idempotencyKey)` receives one key per user intent. The
 * key repeats when the same variables are sent again before an attempt has a known outcome.
 */
export function useIdempotentMutation({ mutationFn, ...options }) {
  const unresolvedKeys = useRef(new Map());

  async function sendWithKey(variables) {
    const intent = JSON.stringify(variables);
    const idempotencyKey = unresolvedKeys.current.get(intent) ?? randomUUID();
    unresolvedKeys.current.set(intent, idempotencyKey);
    try {
      const result = await mutationFn(variables, idempotencyKey);
      unresolvedKeys.current.delete(intent);
      return result;
    } catch (error) {
      if (!isOutcomeUnknown(error)) {
        unresolvedKeys.current.delete(intent);
      }
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn: sendWithKey });
}

/**
 * Returns a function that refetches every query whose key starts with one of `resources`. It
 * returns nothing, so a mutation that takes it as `onSettled` does not wait for the refetch.
 */
export function useInvalidateResources(resources) {
  const queryClient = useQueryClient();
  return function invalidateResources() {
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => resources.includes(queryKey[0]) });
  };
}

/** `useInvalidateResources` for everything that a booking or schedule change affects. */
export function useInvalidateBookingData() {
  return useInvalidateResources(affectedResources.booking);
}

import { useNavigation } from '@react-navigation/native';
import { onlineManager, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { listPageItems } from '../../lib/cache/pages';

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

/** The paging options of `useInfiniteQuery` for `usePagedQuery`'s `fetchPage`. */
export function createPagingOptions(fetchPage) {
  return {
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
  };
}

/**
 * `useScreenQuery` for an endpoint that returns `{ items, next_cursor }`. `fetchPage(cursor)`
 * receives undefined for the first page. The result adds `items` from all pages, `firstPage`, and
 * `loadMore`, which fetches the next page unless a fetch is running.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  useRefetchOnFocus(options.queryKey);
  const query = useInfiniteQuery({ ...options, ...createPagingOptions(fetchPage) });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => (data ? listPageItems(data) : []), [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);

  return { ...query, items, firstPage: data?.pages[0], loadMore };
}

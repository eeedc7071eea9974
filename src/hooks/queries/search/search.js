import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getPackage } from '../../../lib/api/resources/packages';
import {
  listAlternatives,
  listPackageClusters,
  listPackageSlots,
  searchPackages,
} from '../../../lib/api/resources/search';
import { findCachedItem } from '../../../lib/cache/findCachedItem';
import { listPageItems } from '../../../lib/cache/pages';
import { addDaysToDate } from '../../../lib/format/dates';
import { createFilterParams } from '../../../lib/search/filters';
import { useCurrentUser } from '../accounts/session';
import { usePagedQuery, useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const MAX_REFETCHED_PAGE_COUNT = 3;
const MAP_AREA_PAGE_SIZE = 40;

/** A refetch requests every loaded page in turn, so a long list refreshes only when pulled. */
function getSearchStaleTime({ state }) {
  return state.data?.pages.length > MAX_REFETCHED_PAGE_COUNT ? Infinity : 0;
}

/** The previous results stay visible while a changed search loads. */
export function usePackageSearch({ sort, area, position, ...filters }, { enabled }) {
  const userId = useCurrentUser()?.id;
  const params = {
    ...createFilterParams(filters),
    sort,
    ...position,
    ...area,
    limit: area && MAP_AREA_PAGE_SIZE,
  };
  return usePagedQuery({
    queryKey: queryKeys.search.results(params, userId),
    fetchPage: (cursor) => searchPackages({ ...params, cursor }),
    placeholderData: keepPreviousData,
    staleTime: getSearchStaleTime,
    enabled,
  });
}

/** The previous clusters stay visible while those of a moved map load. */
export function usePackageClusters(filters, edges) {
  const userId = useCurrentUser()?.id;
  const params = { ...createFilterParams(filters), ...edges };
  return useScreenQuery({
    queryKey: queryKeys.search.clusters(params, userId),
    queryFn: () => listPackageClusters(params),
    placeholderData: keepPreviousData,
  });
}

export function usePackageDetail(packageId, date) {
  const userId = useCurrentUser()?.id;
  return useScreenQuery({
    queryKey: queryKeys.catalog.packageDetail(packageId, date, userId),
    queryFn: () => getPackage(packageId, { date }),
    // Signing in changes the key while the screen stays open.
    placeholderData: (previous) => (previous?.id === packageId ? previous : undefined),
  });
}

/** The slots after the end of `detail.slots`. */
export function useLaterSlots(detail) {
  const from = detail && addDaysToDate(detail.slots_through, 1);
  return useScreenQuery({
    queryKey: queryKeys.schedule.packageSlots(detail?.id, from),
    queryFn: () => listPackageSlots(detail.id, { from }),
    enabled: [null, 'no_available_slot'].includes(detail?.unbookable_reason),
  });
}

export function useAlternatives(packageId, { date, partySize, enabled }) {
  return useScreenQuery({
    queryKey: queryKeys.search.alternatives(packageId, { date, partySize }),
    queryFn: () => listAlternatives(packageId, { date, partySize }),
    enabled,
  });
}

function listCachedCards(data) {
  return data?.pages ? listPageItems(data) : (data?.items ?? data?.packages);
}

const CARD_SOURCES = { resources: ['search', 'guides'], listItems: listCachedCards };

/** The package's card from the newest search or guide profile that holds it, if any. */
export function useCachedPackageCard(packageId) {
  const queryClient = useQueryClient();
  return useMemo(
    () => findCachedItem(queryClient, packageId, CARD_SOURCES)?.item,
    [queryClient, packageId],
  );
}

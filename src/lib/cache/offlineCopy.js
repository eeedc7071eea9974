import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { countDaysBetween, toLocalDate } from '../format/dates';

// Raise this when a persisted response gains a field that a screen requires. A copy of another
// version is deleted, and fetched again.
const FORMAT_VERSION = 5;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value above 2 MB.
const MAX_SERIALIZED_LENGTH = 1_500_000;

/** The days between today and the `meta.localDate` of a query that is about a date. */
function countDaysFromToday({ meta }) {
  return meta.localDate ? Math.abs(countDaysBetween(toLocalDate(), meta.localDate)) : 0;
}

/**
 * Serializes the queries that fit, without the state of a failed refetch. Those nearest to today
 * come first, and then the most recently fetched.
 */
function serializeClient(persistedClient) {
  const { clientState } = persistedClient;
  const dayCounts = new Map(clientState.queries.map((query) => [query, countDaysFromToday(query)]));
  const sortedQueries = [...clientState.queries].sort(
    (first, second) =>
      dayCounts.get(first) - dayCounts.get(second) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let serializedLength = 0;
  for (const query of sortedQueries) {
    const dataLength = JSON.stringify(query.state.data).length;
    if (serializedLength + dataLength <= MAX_SERIALIZED_LENGTH) {
      serializedLength += dataLength;
      const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
      queries.push({ ...query, state });
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { ...clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'trailhand.offlineCopy',
  throttleTime: 250,
  serialize: serializeClient,
});

function getCopyId(userId) {
  return `${FORMAT_VERSION}:${userId}`;
}

/** Loads the stored queries into `queryClient`, or deletes those of another user or version. */
export function restoreOfflineCopy(queryClient, userId) {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCopyId(userId),
    maxAge: MAX_AGE_MS,
  });
}

/** Stores each query that has `meta: { isPersisted: true }` until the returned function is called. */
export function subscribeOfflineCopy(queryClient, userId) {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getCopyId(userId),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export function deleteOfflineCopy() {
  return persister.removeClient();
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isOutcomeUnknown } from '../../lib/api/errors';
import { useSheetStore } from '../../stores/sheetStore';
import { affectedResources } from './queryKeys';

/**
 * True from a mutation's invalidation until everything on screen has been fetched again. A query that
 * has never loaded shows nothing, so its failure does not count.
 */
function isScreenOutdated(queryClient) {
  const activeQueries = queryClient.getQueryCache().findAll({ type: 'active' });
  return activeQueries.some(({ state }) => state.isInvalidated && state.data !== undefined);
}

/**
 * `useMutation` whose `mutationFn(variables, idempotencyKey)` receives one key per user intent.
 *
 * After an attempt with an unknown outcome, the next one is a retry and repeats the key, also with
 * corrected values: the server then answers `idempotency_key_reused` if the first one took effect.
 * It is a new intent once the user has opened the sheet again and sees current data.
 *
 * @param {(variables: any) => string} [options.getSubjectId] For a hook that acts on several
 *   records, which record an attempt is about.
 */
export function useIdempotentMutation({ mutationFn, getSubjectId, ...options }) {
  const queryClient = useQueryClient();
  const unresolvedAttempts = useRef(new Map());

  async function sendWithKey(variables) {
    const subjectId = getSubjectId?.(variables);
    const { openingId } = useSheetStore.getState();
    const previous = unresolvedAttempts.current.get(subjectId);
    const isRetry = previous && (previous.openingId === openingId || isScreenOutdated(queryClient));
    const idempotencyKey = isRetry ? previous.idempotencyKey : randomUUID();
    unresolvedAttempts.current.set(subjectId, { idempotencyKey, openingId });
    try {
      const result = await mutationFn(variables, idempotencyKey);
      unresolvedAttempts.current.delete(subjectId);
      return result;
    } catch (error) {
      if (!isOutcomeUnknown(error)) unresolvedAttempts.current.delete(subjectId);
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

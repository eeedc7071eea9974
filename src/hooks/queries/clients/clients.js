import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { listBookings } from '../../../lib/api/resources/bookings';
import {
  eraseClient,
  getClient,
  getClientsCsv,
  listChannels,
  listClients,
  mergeClients,
  updateClient,
} from '../../../lib/api/resources/clients';
import { useFileExport } from '../../device/useFileExport';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
import { usePagedQuery, useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const MATCH_COUNT = 3;
const MIN_SEARCH_LENGTH = 2;

/** The guide's clients that match `searchText`; all when it is empty. */
export function useClients(searchText) {
  const q = searchText || undefined;
  return usePagedQuery({
    queryKey: queryKeys.clients.list(q),
    fetchPage: (cursor) => listClients({ q, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** The first few clients that match `searchText`. It returns none for too short a text. */
export function useMatchingClients(searchText) {
  const isEnabled = searchText.length >= MIN_SEARCH_LENGTH;
  const { data } = useQuery({
    queryKey: queryKeys.clients.matches(searchText),
    queryFn: () => listClients({ q: searchText, limit: MATCH_COUNT }),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
  return (isEnabled && data?.items) || [];
}

export function useClient(clientId) {
  return useScreenQuery({
    queryKey: queryKeys.clients.detail(clientId),
    queryFn: () => getClient(clientId),
  });
}

export function useClientHistory(clientId) {
  return usePagedQuery({
    queryKey: queryKeys.clients.history(clientId),
    fetchPage: (cursor) => listBookings({ role: 'guide', client_record_id: clientId, cursor }),
  });
}

export function useUpdateClient(clientId) {
  return useMutation({
    mutationFn: (changes) => updateClient(clientId, changes),
    onSettled: useInvalidateBookingData(),
  });
}

/** The mutation takes the id of the duplicate. */
export function useMergeClients(clientId) {
  return useIdempotentMutation({
    mutationFn: (duplicateId, idempotencyKey) =>
      mergeClients(clientId, duplicateId, idempotencyKey),
    getSubjectId: (duplicateId) => duplicateId,
    onSettled: useInvalidateBookingData(),
  });
}

export function useEraseClient(clientId) {
  return useMutation({
    mutationFn: () => eraseClient(clientId),
    onSuccess: useInvalidateBookingData(),
  });
}

/** Downloads the CSV of every client and opens the share sheet with it. */
export function useClientExport() {
  return useFileExport(async () => ({
    fileName: 'trailhand-clients.csv',
    mimeType: 'text/csv',
    content: await getClientsCsv(),
  }));
}

export function useChannels({ enabled }) {
  return useQuery({ queryKey: queryKeys.clients.channels, queryFn: listChannels, enabled });
}

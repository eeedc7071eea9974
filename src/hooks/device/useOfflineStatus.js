import { isConnectionError } from '../../lib/api/errors';
import { useIsOnline } from './useIsOnline';

/**
 * Returns the values of the offline banner for a query result. `isOffline` is also true when the
 * device reports a connection but the query's last fetch could not reach the server.
 *
 * @returns {{ isOffline: boolean, savedAt: Date | null }}
 */
export function useOfflineStatus(query) {
  const isOnline = useIsOnline();
  const hasData = query?.data !== undefined;
  return {
    isOffline: !isOnline || (hasData && isConnectionError(query.error)),
    savedAt: hasData && query.dataUpdatedAt ? new Date(query.dataUpdatedAt) : null,
  };
}

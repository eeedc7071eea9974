import { onlineManager, QueryClient } from '@tanstack/react-query';

const DAY_MS = 24 * 60 * 60 * 1000;

const getIsOnline = () => onlineManager.isOnline();

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query without data fails at once instead of pausing behind a skeleton, and a
        // query with data keeps it until the connection returns.
        networkMode: 'always',
        refetchOnMount: getIsOnline,
        refetchOnWindowFocus: getIsOnline,
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
        // A garbage-collected query also leaves the offline copy.
        gcTime: DAY_MS,
      },
      // A mutation is never queued: the user must see whether money moved.
      mutations: { networkMode: 'always' },
    },
  });
  // No screen observes the saved guest lists, and they must outlast a trip of days without a signal.
  queryClient.setQueryDefaults(['guestLists'], { gcTime: Infinity });
  return queryClient;
}

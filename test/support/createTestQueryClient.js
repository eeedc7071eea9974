import { createQueryClient } from '../../src/lib/queryClient';

/** The app's query client without retries, and without timers that would keep Jest running. */
export function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

import { createQueryClient } from '../../src/lib/cache/queryClient';

/** The app's query client without retries. */
export function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });
  return queryClient;
}

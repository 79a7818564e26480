import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorDetails } from '@/domain/common/errors';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;

export function createQueryClient(onError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // TanStack Query would pause while it believes the phone is offline, with no error to show.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // One retry covers a connection that has come back. After that, the user gets Retry.
        retry: (failureCount, error) =>
          failureCount === 0 && getErrorDetails(error).code === 'common.network',
        retryDelay: RETRY_DELAY_MS,
      },
    },
  });
}

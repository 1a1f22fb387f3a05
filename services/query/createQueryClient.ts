import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../shared/rules/time';
import { cacheKeys } from './cacheKeys';
import { buildOfflineOptions } from './offlineCache';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests fail instead of pausing while offline, so screens can show the error.
      // `monitorConnectivity` triggers the refetch when the server is reachable again.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: 5 * SECOND_MS,
        gcTime: 10 * MINUTE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(cacheKeys.user, buildOfflineOptions('user'));
  return queryClient;
}

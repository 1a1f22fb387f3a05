import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { UserStats } from '../../shared/contract/accounts';

/** Refetches whenever the screen gains focus, because a pickup is confirmed on another device. */
export function useUserStatsQuery(): UseQueryResult<UserStats> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.orders.stats,
    queryFn: () => apiClient.getUserStats(),
    staleTime: 0,
    subscribed: useIsFocused(),
    ...buildOfflineOptions('userStats'),
  });
}

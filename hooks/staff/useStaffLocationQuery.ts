import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { ignoreNotFound } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { LocationDetail } from '../../shared/contract/locations';
import type { PollingOptions } from './staffPolling';

/** `data` is null when the user owns no location. */
export function useStaffLocationQuery(
  options?: PollingOptions,
): UseQueryResult<LocationDetail | null> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.staff.location,
    queryFn: () => apiClient.getStaffLocation().catch(ignoreNotFound),
    ...buildOfflineOptions('staffLocation'),
    ...options,
  });
}

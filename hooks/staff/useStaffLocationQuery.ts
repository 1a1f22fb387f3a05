import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import type { ApiClient } from '../../services/ports/ApiClient';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { LocationDetail } from '../../shared/contract/locations';
import type { PollingOptions } from './staffPolling';

async function findOwnLocation(apiClient: ApiClient): Promise<LocationDetail | null> {
  try {
    return await apiClient.getStaffLocation();
  } catch (error) {
    if (getErrorBody(error)?.code === 'NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

/** `data` is null when the user owns no location. */
export function useStaffLocationQuery(
  options?: PollingOptions,
): UseQueryResult<LocationDetail | null> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.staff.location,
    queryFn: () => findOwnLocation(apiClient),
    ...buildOfflineOptions('staffLocation'),
    ...options,
  });
}

import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { LocationDetail } from '../../shared/contract/locations';

/**
 * Sends nothing while `locationId` is null. The server hides a pending or suspended location,
 * so a `NOT_FOUND` error overrides any cached data.
 */
export function useLocationQuery(locationId: string | null): UseQueryResult<LocationDetail> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.catalog.location(locationId ?? ''),
    queryFn: locationId ? () => apiClient.getLocation(locationId) : skipToken,
    subscribed: useIsFocused(),
  });
}

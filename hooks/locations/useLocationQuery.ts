import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { LocationDetail } from '../../shared/contract/locations';

/** The server hides a pending or suspended location, so this error overrides any cached data. */
export function isNotFound(error: unknown): boolean {
  return getErrorBody(error)?.code === 'NOT_FOUND';
}

/** Sends nothing while `locationId` is null. */
export function useLocationQuery(locationId: string | null): UseQueryResult<LocationDetail> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.catalog.location(locationId ?? ''),
    queryFn: locationId ? () => apiClient.getLocation(locationId) : skipToken,
    subscribed: useIsFocused(),
  });
}

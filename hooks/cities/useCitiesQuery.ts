import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { City } from '../../shared/contract/cities';
import { HOUR_MS } from '../../shared/rules/time';

/** Pass a short `staleTime` where `liveOfferCount` is shown; the other fields rarely change. */
export function useCitiesQuery(staleTime = HOUR_MS): UseQueryResult<City[]> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.cities,
    queryFn: async () => (await apiClient.listCities()).items,
    staleTime,
    ...buildOfflineOptions('cities'),
  });
}

/** Undefined until the cities are loaded, and when the user's city has been deactivated. */
export function useCurrentCity(): City | undefined {
  const { cityId } = useCurrentUser();
  return useCitiesQuery().data?.find(city => city.id === cityId);
}

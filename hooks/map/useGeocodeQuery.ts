import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { useLanguage } from '../../i18n/useLanguage';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { GeocodedAddress, GeocodeQuery } from '../../shared/contract/locations';

/** Sends nothing while `query` is null. Results stay fresh because lookups are rate-limited. */
export function useGeocodeQuery(query: GeocodeQuery | null): UseQueryResult<GeocodedAddress[]> {
  const { apiClient } = usePorts();
  const language = useLanguage();
  return useQuery({
    queryKey: cacheKeys.geocoding({ ...query, language }),
    queryFn: query ? async () => (await apiClient.geocodeAddress(query)).items : skipToken,
    staleTime: Infinity,
  });
}

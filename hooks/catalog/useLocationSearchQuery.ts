import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { CatalogQuery } from '../../shared/contract/catalog';
import type { LocationListItem } from '../../shared/contract/locations';

/** Has no data while the search is empty. */
export function useLocationSearchQuery({
  cityId,
  q,
}: CatalogQuery): UseQueryResult<LocationListItem[]> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.catalog.locationSearch({ cityId, q }),
    queryFn:
      q === undefined
        ? skipToken
        : async () => (await apiClient.searchLocations({ cityId, q })).items,
    subscribed: useIsFocused(),
  });
}

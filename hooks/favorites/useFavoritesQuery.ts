import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { LocationListItem } from '../../shared/contract/locations';
import { MAX_FAVORITE_COUNT } from '../../shared/rules/limits';
import { MINUTE_MS } from '../../shared/rules/time';

/** Pass a short `staleTime` where `liveOfferCount` is shown. */
export function useFavoritesQuery(staleTime = 10 * MINUTE_MS): UseQueryResult<LocationListItem[]> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.favorites,
    // The server returns every favorite in one page.
    queryFn: async () => (await apiClient.listFavorites({ limit: MAX_FAVORITE_COUNT })).items,
    staleTime,
    subscribed: useIsFocused(),
    ...buildOfflineOptions('favorites'),
  });
}

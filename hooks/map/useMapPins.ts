import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { MapPin } from '../../shared/contract/catalog';
import { MINUTE_MS } from '../../shared/rules/time';
import { isUnfiltered } from '../../utils/catalogFilters';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import { useUnexpiredItems } from '../catalog/useUnexpiredItems';

export interface MapPins {
  query: UseQueryResult<MapPin[]>;
  /** Without those whose offers have all ended. Undefined while there is nothing to show. */
  pins: MapPin[] | undefined;
}

/** Returns the pins that match the catalog's search and filters. */
export function useMapPins(): MapPins {
  const { apiClient } = usePorts();
  const request = useCatalogQuery();
  const query = useQuery({
    queryKey: cacheKeys.catalog.mapPins(request),
    queryFn: async () => (await apiClient.listMapPins(request)).items,
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
    ...(isUnfiltered(request) && buildOfflineOptions('mapPins')),
  });
  return { query, pins: useUnexpiredItems(query.data, 'lastPickupEnd', query.dataUpdatedAt) };
}

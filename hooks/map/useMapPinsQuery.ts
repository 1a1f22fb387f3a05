import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useFilters } from '../../contexts/FiltersContext';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { MapPin } from '../../shared/contract/catalog';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import { MINUTE_MS } from '../../shared/rules/time';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import { useNow } from '../useNow';

/** Returns the pins that match the catalog's search and filters. */
export function useMapPinsQuery(): UseQueryResult<MapPin[]> {
  const { apiClient } = usePorts();
  const { hasActiveFilters } = useFilters();
  const { lat, lon, ...filters } = useCatalogQuery();
  const nowMs = useNow(MINUTE_MS);
  // Pins carry no distance, so only the distance filter needs the position in the cache key.
  const query = filters.maxDistanceKm === undefined ? filters : { ...filters, lat, lon };

  // A pin's window is its earliest one, so a pin with several offers can outlast it.
  const omitEndedPins = useCallback(
    (pins: MapPin[]) => pins.filter(pin => pin.offerCount > 1 || !hasWindowEnded(pin, nowMs)),
    [nowMs],
  );

  return useQuery({
    queryKey: cacheKeys.catalog.mapPins(query),
    queryFn: async () => (await apiClient.listMapPins(query)).items,
    select: omitEndedPins,
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
    ...(!hasActiveFilters && buildOfflineOptions('mapPins')),
  });
}

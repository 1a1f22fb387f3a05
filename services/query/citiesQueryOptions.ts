import type { UseQueryOptions } from '@tanstack/react-query';
import type { City } from '../../shared/contract/cities';
import { HOUR_MS } from '../../shared/rules/time';
import type { ApiClient } from '../ports/ApiClient';
import { cacheKeys } from './cacheKeys';
import { buildOfflineOptions } from './offlineCache';

export function buildCitiesQueryOptions(
  apiClient: ApiClient,
  staleTime = HOUR_MS,
): UseQueryOptions<City[]> {
  return {
    queryKey: cacheKeys.cities,
    queryFn: async () => (await apiClient.listCities()).items,
    staleTime,
    ...buildOfflineOptions('cities'),
  };
}

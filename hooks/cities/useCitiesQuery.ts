import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { buildCitiesQueryOptions } from '../../services/query/citiesQueryOptions';
import type { City } from '../../shared/contract/cities';

/** Pass a short `staleTime` where `liveOfferCount` is shown; the other fields rarely change. */
export function useCitiesQuery(staleTime?: number): UseQueryResult<City[]> {
  return useQuery(buildCitiesQueryOptions(usePorts().apiClient, staleTime));
}

/** Undefined until the cities are loaded, and when the user's city has been deactivated. */
export function useCurrentCity(): City | undefined {
  const { cityId } = useCurrentUser();
  return useCitiesQuery().data?.find(city => city.id === cityId);
}

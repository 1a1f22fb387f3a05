import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { City } from '../../shared/contract/cities';

/** The data is null when the server cannot locate the IP address. */
export function useCitySuggestionQuery(): UseQueryResult<City | null> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.citySuggestion,
    queryFn: async () => (await apiClient.getCitySuggestion()).city,
  });
}

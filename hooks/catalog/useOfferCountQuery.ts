import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { CatalogQuery } from '../../shared/contract/catalog';
import { SECOND_MS } from '../../shared/rules/time';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useOfferCountQuery(query: CatalogQuery, enabled: boolean): UseQueryResult<number> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.catalog.offerCount(query),
    queryFn: async () => (await apiClient.countOffers(query)).count,
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    enabled,
  });
}

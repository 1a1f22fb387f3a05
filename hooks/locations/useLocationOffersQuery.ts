import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { CURSOR_PAGINATION, flattenPages } from '../../services/query/pagination';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { MINUTE_MS } from '../../shared/rules/time';

export function useLocationOffersQuery(locationId: string): UseInfiniteQueryResult<CatalogOffer[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.catalog.offerList({ locationId }),
    queryFn: ({ pageParam }) => apiClient.listLocationOffers(locationId, { cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages<CatalogOffer>,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
}

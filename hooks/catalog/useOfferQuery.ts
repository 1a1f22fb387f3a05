import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { SECOND_MS } from '../../shared/rules/time';
import { findListedOffer } from './offerListCache';

const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

/** Starts from a cached list, so that an offer opens at once and also offline. */
export function useOfferQuery(offerId: string): UseQueryResult<CatalogOffer> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: cacheKeys.catalog.offer(offerId),
    queryFn: () => apiClient.getOffer(offerId),
    initialData: () => findListedOffer(queryClient, offerId)?.data,
    initialDataUpdatedAt: () => findListedOffer(queryClient, offerId)?.dataUpdatedAt,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? REFETCH_INTERVAL_MS : false),
    subscribed: useIsFocused(),
  });
}

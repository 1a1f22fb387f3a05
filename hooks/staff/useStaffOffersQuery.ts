import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import type { ApiClient } from '../../services/ports/ApiClient';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import { CURSOR_PAGINATION, flattenPages } from '../../services/query/pagination';
import { getServerTime } from '../../services/serverClock';
import type { Page } from '../../shared/contract/common';
import type { Offer } from '../../shared/contract/offers';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import type { PollingOptions } from './staffPolling';

const PAGE_SIZE = 40;

export type StaffOfferPages = InfiniteData<Page<Offer>>;

/** Extends the page to the first ended offer, so that no current offer is left on a later page. */
async function fetchOfferPage(apiClient: ApiClient, cursor?: string): Promise<Page<Offer>> {
  const page = await apiClient.listStaffOffers({ limit: PAGE_SIZE, cursor });
  if (!page.nextCursor || page.items.some(offer => hasWindowEnded(offer, getServerTime()))) {
    return page;
  }
  const nextPage = await fetchOfferPage(apiClient, page.nextCursor);
  return { ...nextPage, items: [...page.items, ...nextPage.items] };
}

export function useStaffOffersQuery(options: PollingOptions): UseInfiniteQueryResult<Offer[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.staff.offers,
    queryFn: ({ pageParam }) => fetchOfferPage(apiClient, pageParam),
    select: flattenPages<Offer>,
    ...CURSOR_PAGINATION,
    ...buildOfflineOptions('staffOffers'),
    ...options,
  });
}

/** Starts from the list's copy of the offer, so the editor opens without a request. */
export function useStaffOfferQuery(offerId: string): UseQueryResult<Offer> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: cacheKeys.staff.offer(offerId),
    queryFn: () => apiClient.getStaffOffer(offerId),
    initialData: () => {
      const pages = queryClient.getQueryData<StaffOfferPages>(cacheKeys.staff.offers);
      return pages && flattenPages(pages).find(offer => offer.id === offerId);
    },
    // A retained copy would be older than the list's when the editor opens again.
    gcTime: 0,
  });
}

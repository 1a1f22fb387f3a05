import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { cacheKeys } from '../../services/query/cacheKeys';
import { flattenPages } from '../../services/query/pagination';
import type { CatalogOffer, OfferListQuery } from '../../shared/contract/catalog';
import type { Page } from '../../shared/contract/common';
import { isUnfiltered } from '../../utils/catalogFilters';

/** Keeps its request, because a cursor is valid only with the position that produced it. */
export interface OfferPage extends Page<CatalogOffer> {
  request: OfferListQuery;
}

export type OfferListData = InfiniteData<OfferPage>;

interface CacheEntry<Data> {
  data: Data;
  dataUpdatedAt: number;
}

/** Omits the coordinates, so that a new position updates the list instead of replacing it. */
export function buildOfferListKey({ lat, lon, ...request }: OfferListQuery): QueryKey {
  return cacheKeys.catalog.offerList(request);
}

/** Returns the cached lists that match `queryKey`, newest first. */
function findCachedLists(
  queryClient: QueryClient,
  queryKey: QueryKey,
): CacheEntry<OfferListData>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: query => query.state.data !== undefined })
    .map(query => query.state as CacheEntry<OfferListData>)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
}

export function findUnfilteredOfferList(
  queryClient: QueryClient,
  cityId: string,
): CacheEntry<OfferListData> | undefined {
  return findCachedLists(queryClient, cacheKeys.catalog.offerList({ cityId })).find(list =>
    isUnfiltered(list.data.pages[0]!.request),
  );
}

export function findListedOffer(
  queryClient: QueryClient,
  offerId: string,
): CacheEntry<CatalogOffer> | undefined {
  for (const list of findCachedLists(queryClient, cacheKeys.catalog.offerLists)) {
    const offer = flattenPages(list.data).find(({ id }) => id === offerId);
    if (offer) {
      return { data: offer, dataUpdatedAt: list.dataUpdatedAt };
    }
  }
  return undefined;
}

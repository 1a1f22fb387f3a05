import { hashKey, type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePosition } from '../../contexts/PositionContext';
import { flattenPages } from '../../services/query/pagination';
import type { CatalogOffer, CatalogQuery, OfferListQuery } from '../../shared/contract/catalog';
import { useIsOffline } from '../useIsOffline';
import { buildOfferListKey, findUnfilteredOfferList, type OfferListData } from './offerListCache';
import { useOfferListQuery } from './useOfferListQuery';
import { useOfferSort } from './useOfferSort';
import { useUnexpiredItems } from './useUnexpiredItems';

export interface OfferList {
  query: UseInfiniteQueryResult<OfferListData>;
  /** Without the ended offers. Undefined while there is nothing to show. */
  offers: CatalogOffer[] | undefined;
  dataUpdatedAt: number;
  hasNextPage: boolean;
  /** Identifies the search, filters and sort that produced `offers`. */
  listId: string;
  /** False while the results of an earlier request are shown. */
  matchesRequest: boolean;
}

function getListId(request: OfferListQuery): string {
  return hashKey(buildOfferListKey(request));
}

/** A request that is not cached and cannot be sent yet falls back to the city's unfiltered list. */
export function useOfferList(catalogQuery: CatalogQuery): OfferList {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { position } = usePosition();
  const [sort] = useOfferSort();
  const request = { ...catalogQuery, sort, ...(sort === 'distance' && position) };
  const query = useOfferListQuery(request);

  const isCached = query.data !== undefined && !query.isPlaceholderData;
  const needsFallback = !isCached && (isOffline || !query.isEnabled);
  const fallback = needsFallback ? findUnfilteredOfferList(queryClient, request.cityId) : undefined;
  const { data, dataUpdatedAt } = fallback ?? query;
  const loadedOffers = useMemo(() => data && flattenPages(data), [data]);
  const offers = useUnexpiredItems(loadedOffers, 'pickupEnd', dataUpdatedAt);
  const listId = getListId(data?.pages[0]?.request ?? request);

  return {
    query,
    offers,
    dataUpdatedAt,
    hasNextPage: Boolean(data?.pages.at(-1)?.nextCursor),
    listId,
    matchesRequest: listId === getListId(request),
  };
}

import { hashKey, type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { flattenPages } from '../../services/query/pagination';
import type { CatalogOffer, OfferListQuery } from '../../shared/contract/catalog';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import { useIsOffline } from '../useIsOffline';
import { useNow } from '../useNow';
import { buildOfferListKey, findLatestOfferList, type OfferListData } from './offerListCache';
import { useOfferListQuery } from './useOfferListQuery';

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

/** Offline, a request that is not cached falls back to the city's latest cached list. */
export function useOfferList(request: OfferListQuery): OfferList {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const query = useOfferListQuery(request);

  const needsFallback = isOffline && (query.data === undefined || query.isPlaceholderData);
  const fallback = needsFallback ? findLatestOfferList(queryClient, request.cityId) : undefined;
  const { data, dataUpdatedAt } = fallback ?? query;
  const offers = useMemo(
    () => data && flattenPages(data).filter(offer => !hasWindowEnded(offer, nowMs)),
    [data, nowMs],
  );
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

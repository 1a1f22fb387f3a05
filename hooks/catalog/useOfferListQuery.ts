import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { usePosition } from '../../contexts/PositionContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { OfferListQuery } from '../../shared/contract/catalog';
import { SECOND_MS } from '../../shared/rules/time';
import { isUnfiltered } from '../../utils/catalogFilters';
import { buildOfferListKey, type OfferListData, type OfferPage } from './offerListCache';

/** The first page has the smaller default size, so that it arrives quickly. */
const NEXT_PAGE_SIZE = 50;
// A refetch requests every loaded page, so both periods grow with the page count.
const REFETCH_INTERVAL_PER_PAGE_MS = 15 * SECOND_MS;
const STALE_TIME_PER_PAGE_MS = 5 * SECOND_MS;
/** A list of up to this many pages is refetched on every focus. */
const SHORT_LIST_PAGE_COUNT = 2;

function getPageCount(data: OfferListData | undefined): number {
  return data?.pages.length ?? 1;
}

function getNextPageRequest({ request, nextCursor }: OfferPage): OfferListQuery | null {
  return nextCursor === null ? null : { ...request, cursor: nextCursor, limit: NEXT_PAGE_SIZE };
}

export function useOfferListQuery(request: OfferListQuery): UseInfiniteQueryResult<OfferListData> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const { status: positionStatus } = usePosition();

  const query = useInfiniteQuery({
    queryKey: buildOfferListKey(request),
    queryFn: async ({ pageParam }): Promise<OfferPage> => {
      const pageRequest = pageParam ?? request;
      return { ...(await apiClient.listOffers(pageRequest)), request: pageRequest };
    },
    initialPageParam: null as OfferListQuery | null,
    getNextPageParam: getNextPageRequest,
    placeholderData: previous =>
      previous?.pages[0]?.request.cityId === request.cityId ? previous : undefined,
    // The default sort depends on the permission.
    enabled: positionStatus !== 'checking',
    subscribed: useIsFocused(),
    staleTime: ({ state }) =>
      Math.max(0, getPageCount(state.data) - SHORT_LIST_PAGE_COUNT) * STALE_TIME_PER_PAGE_MS,
    refetchInterval: ({ state }) => getPageCount(state.data) * REFETCH_INTERVAL_PER_PAGE_MS,
    // The app starts without filters, so this is the list that a restart needs.
    ...(isUnfiltered(request) && buildOfflineOptions('catalog')),
  });

  const origin = query.isPlaceholderData ? undefined : query.data?.pages[0]?.request;
  const hasMoved =
    origin !== undefined && (origin.lat !== request.lat || origin.lon !== request.lon);
  useEffect(() => {
    if (hasMoved) {
      void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.offerLists });
    }
  }, [hasMoved, request.lat, request.lon, queryClient]);

  return query;
}

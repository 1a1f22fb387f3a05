import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import type { ApiClient } from '../../services/ports/ApiClient';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import { CURSOR_PAGINATION, flattenPages } from '../../services/query/pagination';
import { getServerTime } from '../../services/serverClock';
import type { Page } from '../../shared/contract/common';
import type { Order } from '../../shared/contract/orders';
import { SECOND_MS } from '../../shared/rules/time';
import { isOrderActive, shouldPollOrder } from '../../utils/orders';
import { copyOrdersToDetails } from './orderCache';

const RESERVED_POLL_INTERVAL_MS = 5 * SECOND_MS;
const ACTIVE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Extends a page until it reaches the history, so that every pickup code is stored for offline use. */
async function fetchOrderPage(apiClient: ApiClient, cursor?: string): Promise<Page<Order>> {
  const page = await apiClient.listOrders({ cursor });
  if (page.nextCursor === null || !page.items.every(isOrderActive)) {
    return page;
  }
  const nextPage = await fetchOrderPage(apiClient, page.nextCursor);
  return { ...nextPage, items: [...page.items, ...nextPage.items] };
}

function getPollInterval(orders: Order[], alwaysPoll: boolean): number | false {
  if (orders.some(order => order.status === 'reserved')) {
    return RESERVED_POLL_INTERVAL_MS;
  }
  const shouldPoll = alwaysPoll || orders.some(order => shouldPollOrder(order, getServerTime()));
  return shouldPoll && ACTIVE_POLL_INTERVAL_MS;
}

/** The buyer's active orders and the loaded history. Polls while any order can change. */
export function useOrdersQuery({
  subscribed = true,
  alwaysPoll = false,
} = {}): UseInfiniteQueryResult<Order[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.orders.list,
    queryFn: async ({ pageParam, client, signal }) => {
      const page = await fetchOrderPage(apiClient, pageParam);
      if (!signal.aborted) {
        copyOrdersToDetails(client, page.items);
      }
      return page;
    },
    ...CURSOR_PAGINATION,
    ...buildOfflineOptions('orders'),
    select: flattenPages<Order>,
    staleTime: 0,
    refetchInterval: query => getPollInterval(query.state.data?.pages[0]?.items ?? [], alwaysPoll),
    subscribed,
  });
}

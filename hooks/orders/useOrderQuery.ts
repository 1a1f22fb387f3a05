import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { getServerTime } from '../../services/serverClock';
import type { Order } from '../../shared/contract/orders';
import { SECOND_MS } from '../../shared/rules/time';
import { shouldPollOrder } from '../../utils/orders';
import { copyOrderToList, findListedOrder } from './orderCache';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Starts from the stored order list, so it has data offline. Polls while the order can change. */
export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: cacheKeys.orders.detail(orderId),
    queryFn: async ({ signal }) => {
      const order = await apiClient.getOrder(orderId);
      if (!signal.aborted) {
        await copyOrderToList(queryClient, order);
      }
      return order;
    },
    initialData: () => findListedOrder(queryClient, orderId),
    initialDataUpdatedAt: () => queryClient.getQueryState(cacheKeys.orders.list)?.dataUpdatedAt,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data !== undefined && shouldPollOrder(state.data, getServerTime()) && POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import type { ApiClient } from '../../services/ports/ApiClient';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import { MAX_PAGE_SIZE } from '../../shared/contract/common';
import type { StaffOrder } from '../../shared/contract/orders';
import type { PollingOptions } from './staffPolling';

/** Reads every page: the list is ordered by pickup time, so a new order can be on any of them. */
async function listAllOrders(apiClient: ApiClient): Promise<StaffOrder[]> {
  const orders: StaffOrder[] = [];
  let cursor: string | undefined;
  do {
    const page = await apiClient.listStaffOrders({ limit: MAX_PAGE_SIZE, cursor });
    orders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return orders;
}

/** Today's and tomorrow's orders at the user's location. */
export function useStaffOrdersQuery(options: PollingOptions): UseQueryResult<StaffOrder[]> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.staff.orders,
    queryFn: () => listAllOrders(apiClient),
    ...buildOfflineOptions('staffOrders'),
    ...options,
  });
}

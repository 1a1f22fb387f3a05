import { type InfiniteData, type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { cacheKeys } from '../../services/query/cacheKeys';
import { flattenPages } from '../../services/query/pagination';
import type { Page } from '../../shared/contract/common';
import type { Order } from '../../shared/contract/orders';
import { isCancelledOrRefunded } from '../../shared/rules/order-status';
import { isOrderActive } from '../../utils/orders';

// Only the order list is stored on disk, so every fetched order is copied into it.

type OrderPages = InfiniteData<Page<Order>>;

const EMPTY_LIST: OrderPages = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

export function findListedOrder(queryClient: QueryClient, orderId: string): Order | undefined {
  const list = queryClient.getQueryData<OrderPages>(cacheKeys.orders.list);
  return list && flattenPages(list).find(order => order.id === orderId);
}

function invalidateDependentQueries(queryClient: QueryClient, order: Order): void {
  const listedOrder = findListedOrder(queryClient, order.id);
  if (!listedOrder || listedOrder.status === order.status) {
    return;
  }
  void queryClient.invalidateQueries({ queryKey: cacheKeys.orders.stats });
  if (isCancelledOrRefunded(order.status)) {
    void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.all });
  }
}

function upsertOrder(list: OrderPages, order: Order, isNew: boolean): OrderPages {
  const pages = list.pages.map((page, pageIndex) => ({
    ...page,
    items:
      isNew && pageIndex === 0
        ? [order, ...page.items]
        : page.items.map(item => (item.id === order.id ? order : item)),
  }));
  return { ...list, pages };
}

export async function copyOrderToList(queryClient: QueryClient, order: Order): Promise<void> {
  const listedOrder = findListedOrder(queryClient, order.id);
  const needsUpdate = listedOrder
    ? replaceEqualDeep(listedOrder, order) !== listedOrder
    : isOrderActive(order);
  if (!needsUpdate) {
    return;
  }
  const queryKey = cacheKeys.orders.list;
  // A list response that is already in flight can be older than `order`.
  await queryClient.cancelQueries({ queryKey });
  invalidateDependentQueries(queryClient, order);
  queryClient.setQueryData<OrderPages>(queryKey, (list = EMPTY_LIST) =>
    upsertOrder(list, order, !listedOrder),
  );
  void queryClient.invalidateQueries({ queryKey });
}

/** Call it before `orders` replace the cached list, which holds their previous statuses. */
export function copyOrdersToDetails(queryClient: QueryClient, orders: Order[]): void {
  for (const order of orders) {
    invalidateDependentQueries(queryClient, order);
    queryClient.setQueryData<Order>(cacheKeys.orders.detail(order.id), cached => cached && order);
  }
}

/** Caches the response of a mutation. */
export async function cacheOrder(queryClient: QueryClient, order: Order): Promise<void> {
  const queryKey = cacheKeys.orders.detail(order.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, order);
  await copyOrderToList(queryClient, order);
}

import type { DataSource } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import { buildPage, decodeCursor, type PageQueryDto } from '../common/pagination.ts';
import { buildSelectList } from '../database/build-select-list.ts';
import { OrderEntity } from './entities/order.entity.ts';

/** Identical to the predicate of the index `orders_buyer_active`. */
const IS_ACTIVE = `(status IN ('reserved', 'paid') OR refund_pending)`;

/**
 * Returns active orders, then history, each newest first. The sort key of a cursor is the
 * creation time of the last order, negated when that order is in the history.
 */
export async function fetchBuyerOrderPage(
  dataSource: DataSource,
  buyerId: string,
  query: PageQueryDto,
): Promise<Page<OrderEntity>> {
  const cursor = query.cursor === undefined ? undefined : decodeCursor(query.cursor);
  const cursorTime = cursor ? new Date(Math.abs(cursor.sortKey)) : 'infinity';
  const isCursorInHistory = cursor !== undefined && cursor.sortKey < 0;
  const activeBefore = isCursorInHistory ? '-infinity' : cursorTime;
  const historyBefore = isCursorInHistory ? cursorTime : 'infinity';
  const rows = await dataSource.query<(OrderEntity & { isActive: boolean })[]>(
    `SELECT ${buildSelectList(dataSource, OrderEntity)}, ${IS_ACTIVE} AS "isActive"
     FROM (
       (SELECT * FROM orders WHERE buyer_id = $1 AND ${IS_ACTIVE} AND (created_at, id) < ($2, $4)
        ORDER BY created_at DESC, id DESC LIMIT $5)
       UNION ALL
       (SELECT * FROM orders WHERE buyer_id = $1 AND NOT ${IS_ACTIVE} AND (created_at, id) < ($3, $4)
        ORDER BY created_at DESC, id DESC LIMIT $5)
     ) AS orders
     ORDER BY "isActive" DESC, created_at DESC, id DESC LIMIT $5`,
    [buyerId, activeBefore, historyBefore, cursor?.id, query.limit + 1],
  );
  return buildPage(rows, query.limit, ({ id, createdAt, isActive }) => ({
    sortKey: isActive ? createdAt.getTime() : -createdAt.getTime(),
    id,
  }));
}

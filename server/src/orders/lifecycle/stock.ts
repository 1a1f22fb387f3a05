import type { EntityManager } from 'typeorm';
import type { OrderItemInput } from '../../../../shared/contract/orders.ts';

const STOCK_ASSIGNMENTS = {
  reserve: `stock_remaining = stock_remaining - item.qty,
    status = CASE WHEN stock_remaining = item.qty THEN 'sold_out' ELSE status END`,
  release: `stock_remaining = stock_remaining + item.qty,
    status = CASE WHEN status = 'sold_out' AND pickup_end > $3 THEN 'live' ELSE status END`,
  withdraw: 'stock_total = stock_total - item.qty',
};

export type StockOperation = keyof typeof STOCK_ASSIGNMENTS;

/** The offers must be locked. Parameters $1 to $3 come from `buildStockParameters`. */
export function buildStockUpdate(operation: StockOperation): string {
  return `UPDATE offers SET ${STOCK_ASSIGNMENTS[operation]}, updated_at = $3
    FROM unnest($1::uuid[], $2::integer[]) AS item (offer_id, qty)
    WHERE offers.id = item.offer_id`;
}

export function buildStockParameters(items: OrderItemInput[], now: Date): unknown[] {
  return [items.map(item => item.offerId), items.map(item => item.qty), now];
}

/** Locks by ascending id, as checkout does, so that overlapping carts cannot deadlock. */
export async function lockOffers(manager: EntityManager, items: OrderItemInput[]): Promise<void> {
  await manager.query('SELECT FROM offers WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    items.map(item => item.offerId),
  ]);
}

export async function updateStock(
  manager: EntityManager,
  operation: StockOperation,
  items: OrderItemInput[],
  now: Date,
): Promise<void> {
  await lockOffers(manager, items);
  await manager.query(buildStockUpdate(operation), buildStockParameters(items, now));
}

import { type EntityManager, In, JsonContains } from 'typeorm';
import { OrderEntity } from '../orders/entities/order.entity.ts';

/**
 * Checks the location's reserved and paid orders, or only those that contain `offerId`.
 * The caller must hold the write lock on that location or offer, which blocks new orders.
 * An overdue order can still turn out to be paid, so it counts until its deadline is applied.
 */
export function hasActiveOrders(
  manager: EntityManager,
  locationId: string,
  offerId?: string,
): Promise<boolean> {
  return manager.existsBy(OrderEntity, {
    locationId,
    status: In(['reserved', 'paid']),
    ...(offerId !== undefined && { items: JsonContains([{ offerId }]) }),
  });
}

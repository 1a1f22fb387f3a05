import type { EntityManager, FindOptionsWhere } from 'typeorm';
import {
  canApplyEvent,
  ORDER_TRANSITIONS,
  type OrderEvent,
} from '../../../../shared/rules/order-status.ts';
import { DomainError, requireFound } from '../../common/domain-error.ts';
import { OrderEntity } from '../entities/order.entity.ts';

export function lockOrders(
  manager: EntityManager,
  where: FindOptionsWhere<OrderEntity>[],
): Promise<OrderEntity[]> {
  return manager.find(OrderEntity, {
    where,
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
}

export async function lockOrder(
  manager: EntityManager,
  where: FindOptionsWhere<OrderEntity>,
): Promise<OrderEntity> {
  const [order] = await lockOrders(manager, [where]);
  return requireFound(order);
}

/** `order` must be locked. Returns the updated order. */
export async function applyOrderEvent(
  manager: EntityManager,
  order: OrderEntity,
  event: OrderEvent,
  changes: Partial<Omit<OrderEntity, 'status'>>,
): Promise<OrderEntity> {
  if (!canApplyEvent(order.status, event)) {
    throw new DomainError('ORDER_STATE_CONFLICT');
  }
  const update = { ...changes, status: ORDER_TRANSITIONS[event].to };
  await manager.update(OrderEntity, order.id, update);
  return { ...order, ...update };
}

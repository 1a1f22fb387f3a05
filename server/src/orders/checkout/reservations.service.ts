import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { OrderInput } from '../../../../shared/contract/orders.ts';
import { MAX_UNPAID_ORDER_COUNT, RESERVATION_TTL_MS } from '../../../../shared/rules/limits.ts';
import { lockActiveUser } from '../../accounts/lock-active-user.ts';
import { createRateLimitError, DomainError, requireFound } from '../../common/domain-error.ts';
import { queryPrepared } from '../../common/query-prepared.ts';
import { buildSelectList } from '../../database/build-select-list.ts';
import { Clock } from '../../ports/clock.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { buildStockParameters, buildStockUpdate } from '../lifecycle/stock.ts';
import { buildOrderDraft, lockCartOffers } from './cart.ts';

export interface Reservation {
  order: OrderEntity;
  /** True when an earlier request with the same idempotency key created the order. */
  isReplay: boolean;
}

interface BuyerState {
  replayedOrderId: string | null;
  reservedOrderCount: number;
  /** Orders created within `RESERVATION_TTL_MS` and never paid, including cancelled ones. */
  recentUnpaidOrderCount: number;
  /** When the oldest of those orders stops counting. */
  quotaResetsAt: Date;
}

/** Bounds the payment links that a create-and-cancel loop can request. */
export const MAX_RECENT_UNPAID_ORDER_COUNT = 20;

const SELECT_BUYER_STATE = `
  SELECT (SELECT id FROM orders WHERE idempotency_hash = $2) AS "replayedOrderId",
    count(*) FILTER (WHERE status = 'reserved')::integer AS "reservedOrderCount",
    count(*)::integer AS "recentUnpaidOrderCount",
    coalesce(min(reserved_until), $3) AS "quotaResetsAt"
  FROM orders
  WHERE buyer_id = $1 AND paid_at IS NULL AND reserved_until > $3
    AND cancellation_cause IS DISTINCT FROM 'payment_unavailable'`;

function assertWithinOrderLimits(buyerState: BuyerState, now: Date): void {
  if (buyerState.reservedOrderCount >= MAX_UNPAID_ORDER_COUNT) {
    throw new DomainError('TOO_MANY_UNPAID_ORDERS');
  }
  if (buyerState.recentUnpaidOrderCount >= MAX_RECENT_UNPAID_ORDER_COUNT) {
    throw createRateLimitError(buyerState.quotaResetsAt.getTime() - now.getTime());
  }
}

function matchesInput(order: OrderEntity, { items, expectedTotalKzt }: OrderInput): boolean {
  const qtyByOfferId = new Map(order.items.map(item => [item.offerId, item.qty]));
  return (
    order.totalKzt === expectedTotalKzt &&
    order.items.length === items.length &&
    items.every(item => qtyByOfferId.get(item.offerId) === item.qty)
  );
}

@Injectable()
export class ReservationsService {
  private readonly insertStatement: string;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {
    this.insertStatement = `
      WITH reserved_stock AS (${buildStockUpdate('reserve')})
      INSERT INTO orders (status, created_at, reserved_until, buyer_id, idempotency_hash,
        location_id, location_snapshot, items, subtotal_kzt, fee_kzt, total_kzt,
        pickup_start, pickup_end, utc_offset_minutes)
      VALUES ('reserved', $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
      RETURNING ${buildSelectList(dataSource, OrderEntity)}`;
  }

  /** Reserves all items or none. Lock order: the buyer, the location (shared), offers by id. */
  reserveOrder(buyerId: string, input: OrderInput, idempotencyKey?: string): Promise<Reservation> {
    const idempotencyHash =
      idempotencyKey === undefined
        ? null
        : hash('sha256', `${buyerId}:${idempotencyKey}`, 'buffer');
    return this.dataSource.transaction(async manager => {
      await lockActiveUser(manager, buyerId);
      const buyerState = await this.getBuyerState(manager, buyerId, idempotencyHash);
      if (buyerState.replayedOrderId !== null) {
        const order = await manager.findOneByOrFail(OrderEntity, {
          id: buyerState.replayedOrderId,
        });
        if (!matchesInput(order, input)) {
          throw new DomainError('IDEMPOTENCY_KEY_REUSED');
        }
        return { order, isReplay: true };
      }
      assertWithinOrderLimits(buyerState, this.clock.now());
      const order = await this.createOrder(manager, buyerId, input, idempotencyHash);
      return { order, isReplay: false };
    });
  }

  /** Separate from the buyer's lock: a statement misses rows committed while it awaits a lock. */
  private async getBuyerState(
    manager: EntityManager,
    buyerId: string,
    idempotencyHash: Buffer | null,
  ): Promise<BuyerState> {
    const [buyerState] = await queryPrepared<BuyerState>(manager, SELECT_BUYER_STATE, [
      buyerId,
      idempotencyHash,
      this.clock.now(),
    ]);
    return requireFound(buyerState);
  }

  private async createOrder(
    manager: EntityManager,
    buyerId: string,
    input: OrderInput,
    idempotencyHash: Buffer | null,
  ): Promise<OrderEntity> {
    const offers = await lockCartOffers(manager, input.items);
    const now = this.clock.now();
    const draft = buildOrderDraft(buyerId, input, offers, now);
    const [order] = await queryPrepared<OrderEntity>(manager, this.insertStatement, [
      ...buildStockParameters(draft.items, now),
      new Date(now.getTime() + RESERVATION_TTL_MS),
      buyerId,
      idempotencyHash,
      draft.locationId,
      JSON.stringify(draft.locationSnapshot),
      JSON.stringify(draft.items),
      draft.subtotalKzt,
      draft.feeKzt,
      draft.totalKzt,
      draft.pickupStart,
      draft.pickupEnd,
      draft.utcOffsetMinutes,
    ]);
    return requireFound(order);
  }
}

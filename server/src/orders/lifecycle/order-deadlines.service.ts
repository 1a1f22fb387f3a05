import { Injectable } from '@nestjs/common';
import {
  DataSource,
  type FindOptionsWhere,
  JsonContains,
  LessThan,
  LessThanOrEqual,
  Or,
} from 'typeorm';
import { LATE_PICKUP_TOLERANCE_MS } from '../../../../shared/rules/limits.ts';
import { canApplyEvent } from '../../../../shared/rules/order-status.ts';
import { getCollectionDeadline } from '../../../../shared/rules/pickup-window.ts';
import { LocationEntity } from '../../locations/entities/location.entity.ts';
import { Clock } from '../../ports/clock.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { toPickupWindow } from '../order.mapper.ts';
import { OrderCancellationsService } from './order-cancellations.service.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { OrderRefundsService } from './order-refunds.service.ts';
import { applyOrderEvent, lockOrder } from './order-transitions.ts';
import { processInBatches } from './process-in-batches.ts';

type OrderScope = Pick<FindOptionsWhere<OrderEntity>, 'buyerId' | 'locationId' | 'items'>;

/** Jobs apply deadlines to all orders. Reads apply them to their own scope, in case jobs are down. */
@Injectable()
export class OrderDeadlinesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly orderPayments: OrderPaymentsService,
    private readonly orderRefunds: OrderRefundsService,
    private readonly cancellations: OrderCancellationsService,
    private readonly clock: Clock,
  ) {}

  /** Returns whether a deadline had passed, in which case `order` is stale. */
  async applyDeadline(order: OrderEntity): Promise<boolean> {
    const now = this.clock.now();
    if (order.status === 'reserved' && now >= order.reservedUntil) {
      await this.expireReservation(order);
      return true;
    }
    if (order.status === 'paid' && now.getTime() > getCollectionDeadline(toPickupWindow(order))) {
      await this.closeMissedPickup(order);
      return true;
    }
    return false;
  }

  async applyDeadlines(scope: OrderScope): Promise<void> {
    await this.expireReservations(scope);
    await this.closeMissedPickups(scope);
  }

  expireReservations(scope: OrderScope = {}): Promise<void> {
    return this.processOrders(
      { ...scope, ...buildExpiredReservationFilter(this.clock.now()) },
      order => this.expireReservation(order),
    );
  }

  /** Returns whether an expired reservation held any of the offers, whose stock is then stale. */
  async releaseExpiredStock(offerIds: string[]): Promise<boolean> {
    const scope = { items: Or(...offerIds.map(offerId => JsonContains([{ offerId }]))) };
    const isStale = await this.dataSource.manager.existsBy(OrderEntity, {
      ...scope,
      ...buildExpiredReservationFilter(this.clock.now()),
    });
    if (isStale) {
      await this.expireReservations(scope);
    }
    return isStale;
  }

  closeMissedPickups(scope: OrderScope = {}): Promise<void> {
    return this.processOrders({ ...scope, ...buildMissedPickupFilter(this.clock.now()) }, order =>
      this.closeMissedPickup(order),
    );
  }

  private processOrders(
    where: FindOptionsWhere<OrderEntity>,
    processOrder: (order: OrderEntity) => Promise<void>,
  ): Promise<void> {
    return processInBatches(
      take => this.dataSource.manager.find(OrderEntity, { where, take }),
      processOrder,
    );
  }

  private async expireReservation({ id }: OrderEntity): Promise<void> {
    await this.orderPayments.checkOrderPayments(id);
    await this.cancellations.cancelIfApplicable(id, 'reservation_expired');
  }

  private async closeMissedPickup({ id, locationId }: OrderEntity): Promise<void> {
    const isSuspended = await this.dataSource.manager.existsBy(LocationEntity, {
      id: locationId,
      status: 'suspended',
    });
    if (isSuspended) {
      await this.cancellations.cancelIfApplicable(id, 'location_suspended');
      await this.orderRefunds.sendDueRefunds({ orderId: id });
      return;
    }
    await this.dataSource.transaction(async manager => {
      const order = await lockOrder(manager, { id });
      if (canApplyEvent(order.status, 'pickup_missed')) {
        await applyOrderEvent(manager, order, 'pickup_missed', {
          earnedAt: new Date(getCollectionDeadline(toPickupWindow(order))),
        });
      }
    });
  }
}

function buildExpiredReservationFilter(time: Date): FindOptionsWhere<OrderEntity> {
  return { status: 'reserved', reservedUntil: LessThanOrEqual(time) };
}

/** Matches paid orders whose collection deadline is before `time`. */
export function buildMissedPickupFilter(time: Date): FindOptionsWhere<OrderEntity> {
  return {
    status: 'paid',
    pickupEnd: LessThan(new Date(time.getTime() - LATE_PICKUP_TOLERANCE_MS)),
  };
}

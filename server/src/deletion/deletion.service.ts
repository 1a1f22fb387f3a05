import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { DomainError } from '../common/domain-error.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { OfferEntity } from '../offers/entities/offer.entity.ts';
import { OrderEntity } from '../orders/entities/order.entity.ts';
import { OrderCancellationsService } from '../orders/lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from '../orders/lifecycle/order-deadlines.service.ts';
import { OrderPaymentsService } from '../orders/lifecycle/order-payments.service.ts';
import { RefundEntity } from '../payments/entities/refund.entity.ts';
import { Clock } from '../ports/clock.ts';
import { ReviewEntity } from '../reviews/entities/review.entity.ts';
import { SessionEntity } from '../sign-in/entities/session.entity.ts';
import { SupportThreadEntity } from '../support/entities/support-thread.entity.ts';

type OrderScope = { buyerId: string } | { locationId: string };

async function findBlockingReason(
  manager: EntityManager,
  scope: OrderScope,
): Promise<'paid_order' | 'pending_refund' | null> {
  // Paid orders are read first: one that is cancelled meanwhile then shows up as a refund.
  if (await manager.existsBy(OrderEntity, { ...scope, status: 'paid' })) {
    return 'paid_order';
  }
  const hasPendingRefund = await manager
    .createQueryBuilder(OrderEntity, 'order')
    .innerJoin(RefundEntity, 'refund', 'refund.orderId = order.id AND refund.completedAt IS NULL')
    .where(scope)
    .getExists();
  return hasPendingRefund ? 'pending_refund' : null;
}

async function closeLocation(manager: EntityManager, locationId: string, now: Date): Promise<void> {
  if (await findBlockingReason(manager, { locationId })) {
    throw new DomainError('DELETION_BLOCKED', { reason: 'location_orders' });
  }
  await manager.update(LocationEntity, locationId, { status: 'suspended' });
  await manager.update(
    OfferEntity,
    { locationId, status: In(['live', 'sold_out']) },
    { status: 'paused', updatedAt: now },
  );
}

@Injectable()
export class DeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly orderPayments: OrderPaymentsService,
    private readonly orderDeadlines: OrderDeadlinesService,
    private readonly orderCancellations: OrderCancellationsService,
  ) {}

  /** Closes the account at once; `AccountErasureService` erases its data later. */
  async requestDeletion(userId: string): Promise<void> {
    await this.refreshOrders(userId);
    await this.dataSource.transaction(async manager => {
      // Checkout needs both rows, so no order can be added until this transaction ends.
      await lockActiveUser(manager, userId);
      const location = await manager.findOne(LocationEntity, {
        where: { ownerUserId: userId },
        lock: { mode: 'for_no_key_update' },
      });
      // Precedes the checks: a concurrent payment either blocks the deletion or is refunded.
      await this.orderCancellations.cancelUnpaidOrders(manager, userId);
      const reason = await findBlockingReason(manager, { buyerId: userId });
      if (reason) {
        throw new DomainError('DELETION_BLOCKED', { reason });
      }
      const now = this.clock.now();
      if (location) {
        await closeLocation(manager, location.id, now);
      }
      await manager.update(ReviewEntity, { buyerId: userId }, { buyerId: null });
      await manager.update(SupportThreadEntity, { userId }, { status: 'closed' });
      await manager.delete(SessionEntity, { userId });
      await manager.update(UserEntity, userId, { deletionRequestedAt: now, pushToken: null });
    });
  }

  /** Applies the payments and missed pickups that the background jobs have not processed yet. */
  private async refreshOrders(userId: string): Promise<void> {
    const { manager } = this.dataSource;
    const location = await manager.findOneBy(LocationEntity, { ownerUserId: userId });
    const scopes: OrderScope[] = [{ buyerId: userId }];
    if (location) {
      scopes.push({ locationId: location.id });
    }
    for (const scope of scopes) {
      const unpaidOrders = await manager.findBy(OrderEntity, { ...scope, status: 'reserved' });
      await Promise.all(unpaidOrders.map(({ id }) => this.orderPayments.checkOrderPayments(id)));
      await this.orderDeadlines.closeMissedPickups(scope);
    }
  }
}

import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere } from 'typeorm';
import type { CancellationCause } from '../../../../shared/contract/orders.ts';
import { CANCELLATION_REASON_LENGTH } from '../../../../shared/rules/limits.ts';
import { canApplyEvent, isCancelledOrRefunded } from '../../../../shared/rules/order-status.ts';
import { getCancellationDeadline } from '../../../../shared/rules/pickup-window.ts';
import { validateTextLength } from '../../../../shared/rules/validation.ts';
import { assertNoFieldErrors, DomainError } from '../../common/domain-error.ts';
import { LocationEntity } from '../../locations/entities/location.entity.ts';
import { RefundsService } from '../../payments/refunds.service.ts';
import { Clock } from '../../ports/clock.ts';
import type { OrderEntity } from '../entities/order.entity.ts';
import { toPickupWindow } from '../order.mapper.ts';
import { OrderRefundsService } from './order-refunds.service.ts';
import { applyOrderEvent, lockOrder, lockOrders } from './order-transitions.ts';
import { lockOffers, type StockOperation, updateStock } from './stock.ts';

/** Boxes that the location could not hand over are withdrawn instead of going back on sale. */
const STOCK_OPERATION_BY_CAUSE: Record<CancellationCause, StockOperation> = {
  reservation_expired: 'release',
  payment_declined: 'release',
  payment_unavailable: 'release',
  buyer: 'release',
  staff: 'withdraw',
  location_suspended: 'withdraw',
  backoffice: 'withdraw',
};

type Requester = Extract<CancellationCause, 'buyer' | 'staff' | 'backoffice'>;

@Injectable()
export class OrderCancellationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly refunds: RefundsService,
    private readonly orderRefunds: OrderRefundsService,
    private readonly clock: Clock,
  ) {}

  /** Cancels the order and attempts its refund at once. A repeated request changes nothing. */
  async cancelOnRequest(
    where: { id: string; buyerId?: string; locationId?: string },
    requester: Requester,
    reason?: string,
  ): Promise<void> {
    if (reason !== undefined) {
      assertNoFieldErrors({ reason: validateTextLength(reason, CANCELLATION_REASON_LENGTH) });
    }
    await this.dataSource.transaction(async manager => {
      const order = await lockOrder(manager, where);
      if (isCancelledOrRefunded(order.status)) {
        return;
      }
      const isPastDeadline =
        this.clock.now().getTime() > getCancellationDeadline(toPickupWindow(order));
      if (requester === 'buyer' && order.status === 'paid' && isPastDeadline) {
        throw new DomainError('TOO_LATE_TO_CANCEL');
      }
      await this.cancelLockedOrder(manager, order, requester, reason);
    });
    await this.orderRefunds.sendDueRefunds({ orderId: where.id });
  }

  /** Returns false when the order has moved to a status to which `cause` does not apply. */
  cancelIfApplicable(
    orderId: string,
    cause: Exclude<CancellationCause, Requester>,
  ): Promise<boolean> {
    return this.dataSource.transaction(async manager => {
      const order = await lockOrder(manager, { id: orderId });
      const isApplicable = canApplyEvent(order.status, cause);
      if (isApplicable) {
        await this.cancelLockedOrder(manager, order, cause);
      }
      return isApplicable;
    });
  }

  /**
   * Cancels the unpaid orders that the user placed or that the user's location received.
   * Locks orders and then offers: call it before the transaction locks any offer.
   */
  async cancelUnpaidOrders(manager: EntityManager, userId: string): Promise<void> {
    const location = await manager.findOneBy(LocationEntity, { ownerUserId: userId });
    const where: FindOptionsWhere<OrderEntity>[] = [{ status: 'reserved', buyerId: userId }];
    if (location) {
      where.push({ status: 'reserved', locationId: location.id });
    }
    const orders = await lockOrders(manager, where);
    const items = orders.flatMap(order => order.items);
    await lockOffers(manager, items);
    for (const order of orders) {
      await this.cancelLockedOrder(manager, order, order.buyerId === userId ? 'buyer' : 'staff');
    }
  }

  private async cancelLockedOrder(
    manager: EntityManager,
    order: OrderEntity,
    cause: CancellationCause,
    reason?: string,
  ): Promise<void> {
    const now = this.clock.now();
    await applyOrderEvent(manager, order, cause, {
      cancellationCause: cause,
      cancellationReason: reason ?? null,
      cancelledAt: now,
      refundPending: order.paymentRef !== null,
    });
    if (order.paymentRef !== null) {
      await this.refunds.enqueueRefund(manager, order.paymentRef);
    }
    await updateStock(manager, STOCK_OPERATION_BY_CAUSE[cause], order.items, now);
  }
}

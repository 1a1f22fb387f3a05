import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { PaymentEntity } from '../../payments/entities/payment.entity.ts';
import { PaymentsService } from '../../payments/payments.service.ts';
import { RefundsService } from '../../payments/refunds.service.ts';
import { Clock } from '../../ports/clock.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { markOrderPaid } from './mark-order-paid.ts';
import { OrderCancellationsService } from './order-cancellations.service.ts';
import { OrderRefundsService } from './order-refunds.service.ts';
import { lockOrder } from './order-transitions.ts';
import { processInBatches } from './process-in-batches.ts';

/** Applies payment outcomes to orders. Polling, callbacks and deadlines all use `checkPayment`. */
@Injectable()
export class OrderPaymentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly refunds: RefundsService,
    private readonly orderRefunds: OrderRefundsService,
    private readonly cancellations: OrderCancellationsService,
    private readonly clock: Clock,
  ) {}

  pollDuePayments(): Promise<void> {
    const dueAt = this.clock.now();
    return processInBatches(
      limit => this.payments.claimDuePayments(dueAt, limit),
      payment => this.checkPayment(payment),
    );
  }

  async handleCallback(paymentId: string): Promise<void> {
    const payment = await this.payments.claimCallback(paymentId);
    if (payment) {
      await this.checkPayment(payment);
    }
  }

  async checkOrderPayments(orderId: string): Promise<void> {
    const payments = await this.payments.listUnresolvedPayments(orderId);
    await Promise.all(payments.map(payment => this.checkPayment(payment)));
  }

  /** Idempotent. A payment stays due for polling until its outcome has been applied in full. */
  async checkPayment(payment: PaymentEntity): Promise<void> {
    const outcome = await this.payments.fetchOutcome(payment);
    if (outcome === 'paid') {
      await this.applySuccess(payment);
    } else if (outcome === 'failed') {
      await this.applyFailure(payment);
    }
  }

  private async applySuccess(payment: PaymentEntity): Promise<void> {
    if (await markOrderPaid(this.dataSource.manager, payment, this.clock.now())) {
      return;
    }
    // The order is still reserved here only if its pickup closed before the payment was seen.
    await this.cancellations.cancelIfApplicable(payment.orderId, 'reservation_expired');
    await this.recordSurplusPayment(payment);
    await this.orderRefunds.sendDueRefunds({ orderId: payment.orderId });
  }

  /** Enqueues the refund of a payment for an order that is cancelled or paid by another link. */
  private recordSurplusPayment(payment: PaymentEntity): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const order = await lockOrder(manager, { id: payment.orderId });
      if (!(await this.payments.recordOutcome(manager, payment.id, 'paid'))) {
        return;
      }
      await this.refunds.enqueueRefund(manager, payment.id);
      if (order.status === 'cancelled') {
        await manager.update(OrderEntity, order.id, {
          refundPending: true,
          paymentRef: order.paymentRef ?? payment.id,
        });
      }
    });
  }

  /** A link that expired unopened, or that a newer link replaced, leaves the order reserved. */
  private async applyFailure({ id, orderId }: PaymentEntity): Promise<void> {
    const latest = await this.payments.findLatestPayment(orderId);
    const isDeclined =
      latest?.id === id && (latest.status === 'opened' || this.clock.now() < latest.expiresAt);
    if (isDeclined) {
      await this.cancellations.cancelIfApplicable(orderId, 'payment_declined');
    }
    await this.payments.recordOutcome(this.dataSource.manager, id, 'failed');
  }
}

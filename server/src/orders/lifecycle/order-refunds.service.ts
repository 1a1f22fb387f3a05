import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { RefundEntity } from '../../payments/entities/refund.entity.ts';
import { RefundsService } from '../../payments/refunds.service.ts';
import { Clock } from '../../ports/clock.ts';
import { applyOrderEvent, lockOrder } from './order-transitions.ts';
import { processInBatches } from './process-in-batches.ts';

@Injectable()
export class OrderRefundsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly refunds: RefundsService,
    private readonly clock: Clock,
  ) {}

  /** Calls the gateway, so it must run outside any transaction. */
  sendDueRefunds(scope: { orderId?: string } = {}): Promise<void> {
    return processInBatches(
      limit => this.refunds.claimDueRefunds(scope, limit),
      async refund => {
        if (await this.refunds.attemptRefund(refund)) {
          await this.completeRefund(refund);
        }
      },
    );
  }

  private completeRefund(refund: RefundEntity): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const order = await lockOrder(manager, { id: refund.orderId });
      await this.refunds.markCompleted(manager, refund.id);
      if (order.refundPending && !(await this.refunds.hasOwedRefund(manager, order.id))) {
        await applyOrderEvent(manager, order, 'refund_confirmed', {
          refundPending: false,
          refundedAt: this.clock.now(),
        });
      }
    });
  }
}

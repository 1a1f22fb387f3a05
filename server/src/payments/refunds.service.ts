import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import { MINUTE_MS } from '../../../shared/rules/time.ts';
import { fetchPageByTimestamp, type PageQueryDto } from '../common/pagination.ts';
import { Clock } from '../ports/clock.ts';
import {
  MAX_GATEWAY_CALL_DURATION_MS,
  PaymentGateway,
  PaymentGatewayError,
} from '../ports/payment-gateway.ts';
import { PaymentEntity } from './entities/payment.entity.ts';
import { RefundEntity } from './entities/refund.entity.ts';

/** Longer than the three gateway calls of one attempt, so that attempts do not overlap. */
const MIN_RETRY_DELAY_MS = 4 * MAX_GATEWAY_CALL_DURATION_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** From this attempt on, a failure is logged as an error. */
const ALERT_ATTEMPT_COUNT = 5;

function calculateRetryDelayMs(previousAttemptCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** previousAttemptCount, MAX_RETRY_DELAY_MS);
}

/** A durable queue of full refunds, at most one per payment. It changes no order. */
@Injectable()
export class RefundsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly gateway: PaymentGateway,
    private readonly clock: Clock,
  ) {}

  async enqueueRefund(manager: EntityManager, paymentId: string): Promise<void> {
    const { orderId, amountKzt } = await manager.findOneByOrFail(PaymentEntity, { id: paymentId });
    const now = this.clock.now();
    await manager.insert(RefundEntity, {
      paymentId,
      orderId,
      amountKzt,
      createdAt: now,
      nextAttemptAt: now,
    });
  }

  /** Schedules the retry of each returned refund in advance, which keeps other servers off it. */
  claimDueRefunds(scope: { orderId?: string }, limit: number): Promise<RefundEntity[]> {
    return this.dataSource.transaction(async manager => {
      const now = this.clock.now();
      const refunds = await manager.find(RefundEntity, {
        where: { ...scope, completedAt: IsNull(), nextAttemptAt: LessThanOrEqual(now) },
        order: { nextAttemptAt: 'ASC' },
        take: limit,
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      });
      for (const refund of refunds) {
        const nextAttemptAt = new Date(now.getTime() + calculateRetryDelayMs(refund.attemptCount));
        refund.attemptCount += 1;
        await manager.update(RefundEntity, refund.id, {
          attemptCount: refund.attemptCount,
          nextAttemptAt,
        });
      }
      return refunds;
    });
  }

  /** Returns whether the gateway has returned the money, in this attempt or an earlier one. */
  async attemptRefund({ id, paymentId, attemptCount }: RefundEntity): Promise<boolean> {
    try {
      await this.refundRemainingAmount(paymentId);
      return true;
    } catch (error) {
      if (!(error instanceof PaymentGatewayError)) {
        throw error;
      }
      const logLevel = attemptCount >= ALERT_ATTEMPT_COUNT ? 'error' : 'warn';
      Logger[logLevel](
        `Refund attempt ${attemptCount} for payment ${paymentId} failed: ${error.message}`,
      );
      await this.dataSource.manager.update(RefundEntity, id, { lastError: error.message });
      return false;
    }
  }

  async markCompleted(manager: EntityManager, refundId: string): Promise<void> {
    await manager.update(
      RefundEntity,
      { id: refundId, completedAt: IsNull() },
      { completedAt: this.clock.now() },
    );
  }

  hasOwedRefund(manager: EntityManager, orderId: string): Promise<boolean> {
    return manager.existsBy(RefundEntity, { orderId, completedAt: IsNull() });
  }

  /** Oldest first. */
  listOwedRefunds(query: PageQueryDto): Promise<Page<RefundEntity>> {
    const builder = this.dataSource.manager
      .createQueryBuilder(RefundEntity, 'refund')
      .where({ completedAt: IsNull() });
    return fetchPageByTimestamp(builder, 'createdAt', 'ASC', query);
  }

  /** `refundPayment` is not idempotent, so the refundable amount is the record of what was sent. */
  private async refundRemainingAmount(paymentId: string): Promise<void> {
    const refundableKzt = await this.gateway.getRefundableAmount(paymentId);
    if (refundableKzt === 0) {
      return;
    }
    try {
      await this.gateway.refundPayment(paymentId, refundableKzt);
    } catch (error) {
      if ((await this.gateway.getRefundableAmount(paymentId)) > 0) {
        throw error;
      }
    }
  }
}

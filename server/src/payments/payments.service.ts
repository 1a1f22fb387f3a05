import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { DAY_MS, SECOND_MS } from '../../../shared/rules/time.ts';
import { queryPrepared } from '../common/query-prepared.ts';
import { buildSelectList } from '../database/build-select-list.ts';
import { Clock } from '../ports/clock.ts';
import {
  type GatewayPaymentStatus,
  PaymentGateway,
  PaymentGatewayError,
} from '../ports/payment-gateway.ts';
import { PaymentEntity } from './entities/payment.entity.ts';

const MIN_CALLBACK_INTERVAL_MS = SECOND_MS;
/** Polling stops when the gateway still reports no outcome this long after the link expired. */
const ABANDONMENT_DELAY_MS = DAY_MS;

export type PaymentOutcome = 'paid' | 'failed' | 'pending';

export function isPayable(payment: PaymentEntity, now: Date): boolean {
  return payment.nextPollAt !== null && now < payment.expiresAt;
}

/** Stores payment links and reads their status from the gateway. It changes no order. */
@Injectable()
export class PaymentsService {
  private readonly columns: string;

  constructor(
    private readonly dataSource: DataSource,
    private readonly gateway: PaymentGateway,
    private readonly clock: Clock,
  ) {
    this.columns = buildSelectList(dataSource, PaymentEntity);
  }

  /**
   * Returns undefined when a concurrent request stored `attemptNumber` first or ended the
   * reservation. The link is then discarded, so nobody can pay through it.
   */
  async createPayment(
    orderId: string,
    amountKzt: number,
    attemptNumber: number,
  ): Promise<PaymentEntity | undefined> {
    // Read before the call, so that `expires_at` is never later than the gateway's own deadline.
    const now = this.clock.now();
    const link = await this.gateway.createPaymentLink(orderId, amountKzt);
    const [payment] = await queryPrepared<PaymentEntity>(
      this.dataSource.manager,
      `INSERT INTO payments (id, order_id, attempt_number, amount_kzt, url, status,
         poll_interval_ms, confirmation_timeout_ms, created_at, expires_at, next_poll_at)
       SELECT $1, $2, $3, $4, $5, 'created', $6, $7, $8, $9, $10
       WHERE (SELECT status FROM orders WHERE id = $2) = 'reserved'
       ON CONFLICT (order_id, attempt_number) DO NOTHING
       RETURNING ${this.columns}`,
      [
        link.paymentId,
        orderId,
        attemptNumber,
        amountKzt,
        link.url,
        link.pollIntervalMs,
        link.confirmationTimeoutMs,
        now,
        new Date(now.getTime() + link.activationTimeoutMs),
        new Date(now.getTime() + link.pollIntervalMs),
      ],
    );
    return payment;
  }

  async findLatestPayment(orderId: string): Promise<PaymentEntity | undefined> {
    const [payment] = await queryPrepared<PaymentEntity>(
      this.dataSource.manager,
      `SELECT ${this.columns} FROM payments WHERE order_id = $1
       ORDER BY attempt_number DESC LIMIT 1`,
      [orderId],
    );
    return payment;
  }

  listUnresolvedPayments(orderId: string): Promise<PaymentEntity[]> {
    return this.dataSource.manager.findBy(PaymentEntity, { orderId, nextPollAt: Not(IsNull()) });
  }

  /**
   * Moves the next poll of each returned payment, which keeps other servers off it. The delay is
   * the gateway's interval while the link is valid; afterwards it doubles, up to an hour.
   */
  claimDuePayments(dueAt: Date, limit: number): Promise<PaymentEntity[]> {
    return queryPrepared<PaymentEntity>(
      this.dataSource.manager,
      `UPDATE payments
       SET next_poll_at = $1::timestamptz + GREATEST(
         poll_interval_ms * interval '1 millisecond', LEAST($1 - expires_at, interval '1 hour'))
       WHERE id = ANY(ARRAY(
         SELECT id FROM payments WHERE next_poll_at <= $2
         ORDER BY next_poll_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING ${this.columns}`,
      [this.clock.now(), dueAt, limit],
    );
  }

  /** Returns undefined for a payment that is unknown, final, or had a callback a moment ago. */
  async claimCallback(paymentId: string): Promise<PaymentEntity | undefined> {
    const now = this.clock.now();
    const [payment] = await queryPrepared<PaymentEntity>(
      this.dataSource.manager,
      `UPDATE payments SET last_callback_at = $2
       WHERE id = $1 AND status IN ('created', 'opened')
         AND (last_callback_at IS NULL OR last_callback_at <= $3)
       RETURNING ${this.columns}`,
      [paymentId, now, new Date(now.getTime() - MIN_CALLBACK_INTERVAL_MS)],
    );
    return payment;
  }

  /** A gateway failure counts as `pending`. The caller records a final outcome. */
  async fetchOutcome(payment: PaymentEntity): Promise<PaymentOutcome> {
    let status: GatewayPaymentStatus;
    try {
      status = await this.gateway.getPaymentStatus(payment.id);
    } catch (error) {
      if (!(error instanceof PaymentGatewayError)) {
        throw error;
      }
      Logger.warn(`Status request for payment ${payment.id} failed: ${error.message}`);
      if (error.kind === 'not_found') {
        await this.abandonIfStale(payment);
      }
      return 'pending';
    }
    if (status === 'paid' || status === 'failed') {
      return status;
    }
    if (status === 'opened' && payment.status === 'created') {
      await this.markOpened(payment);
    } else {
      await this.abandonIfStale(payment);
    }
    return 'pending';
  }

  /** Returns false when the payment is already recorded as paid. */
  async recordOutcome(
    manager: EntityManager,
    paymentId: string,
    status: 'paid' | 'failed',
  ): Promise<boolean> {
    const { affected } = await manager.update(
      PaymentEntity,
      { id: paymentId, status: Not('paid') },
      { status, nextPollAt: null },
    );
    return affected === 1;
  }

  private async markOpened({ id, confirmationTimeoutMs }: PaymentEntity): Promise<void> {
    await this.dataSource.manager.update(
      PaymentEntity,
      { id, status: 'created' },
      { status: 'opened', expiresAt: new Date(this.clock.now().getTime() + confirmationTimeoutMs) },
    );
  }

  private async abandonIfStale({ id, expiresAt }: PaymentEntity): Promise<void> {
    if (this.clock.now().getTime() >= expiresAt.getTime() + ABANDONMENT_DELAY_MS) {
      Logger.warn(`Polling of payment ${id} stopped without a final status`);
      await this.dataSource.manager.update(PaymentEntity, { id }, { nextPollAt: null });
    }
  }
}

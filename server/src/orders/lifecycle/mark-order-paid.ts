import pg from 'pg';
import type { EntityManager } from 'typeorm';
import { LATE_PICKUP_TOLERANCE_MS, PICKUP_CODE_LENGTH } from '../../../../shared/rules/limits.ts';
import { ORDER_TRANSITIONS } from '../../../../shared/rules/order-status.ts';
import { generateDigitCode } from '../../common/generate-digit-code.ts';
import { queryPrepared } from '../../common/query-prepared.ts';
import type { PaymentEntity } from '../../payments/entities/payment.entity.ts';

const MARK_PAID = `
  WITH paid_order AS (
    UPDATE orders SET status = $4, payment_ref = $2, pickup_code = $5, paid_at = $6
    WHERE id = $1 AND status = ANY($3) AND pickup_end >= $7
    RETURNING id
  )
  UPDATE payments SET status = 'paid', next_poll_at = NULL
  WHERE id = $2 AND EXISTS (SELECT FROM paid_order)
  RETURNING id`;

function isPickupCodeCollision(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'orders_active_code';
}

/**
 * Atomically marks the payment and its order as paid and issues the pickup code. Returns false,
 * having changed nothing, when the order is no longer reserved or can no longer be collected.
 */
export async function markOrderPaid(
  manager: EntityManager,
  payment: PaymentEntity,
  now: Date,
): Promise<boolean> {
  const { from, to } = ORDER_TRANSITIONS.payment_confirmed;
  try {
    const rows = await queryPrepared(manager, MARK_PAID, [
      payment.orderId,
      payment.id,
      from,
      to,
      generateDigitCode(PICKUP_CODE_LENGTH),
      now,
      new Date(now.getTime() - LATE_PICKUP_TOLERANCE_MS),
    ]);
    return rows.length > 0;
  } catch (error) {
    if (isPickupCodeCollision(error)) {
      return markOrderPaid(manager, payment, now);
    }
    throw error;
  }
}

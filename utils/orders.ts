import type { PickupWindow } from '../shared/contract/common';
import type { OrderBase, OrderItem, OrderStatus } from '../shared/contract/orders';
import { getCollectionDeadline, hasWindowEnded } from '../shared/rules/pickup-window';
import { SECOND_MS } from '../shared/rules/time';

/** Allowance for the error of the estimated server time when it is compared with an order's timestamps. */
export const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

export type OrderState = Pick<OrderBase, 'status' | 'refundPending'>;
export type OrderDisplayStatus = OrderStatus | 'refund_pending';
export type PricedItem = Pick<OrderItem, 'qty' | 'unitPriceKzt' | 'originalPriceKzt'>;

interface PickupPhase {
  name: 'upcoming' | 'open' | 'late';
  endMs: number;
}

export function isOrderActive({ status, refundPending }: OrderState): boolean {
  return status === 'reserved' || status === 'paid' || refundPending;
}

export function getDisplayStatus({ status, refundPending }: OrderState): OrderDisplayStatus {
  return refundPending ? 'refund_pending' : status;
}

/** Returns undefined once the pickup code is no longer accepted. */
export function getPickupPhase(window: PickupWindow, nowMs: number): PickupPhase | undefined {
  const phases: PickupPhase[] = [
    { name: 'upcoming', endMs: Date.parse(window.pickupStart) },
    { name: 'open', endMs: Date.parse(window.pickupEnd) },
    { name: 'late', endMs: getCollectionDeadline(window) },
  ];
  return phases.find(phase => nowMs < phase.endMs);
}

/** True when the payment did not complete and the boxes can still be on sale. */
export function canRetryOrder(order: OrderBase, nowMs: number): boolean {
  const cause = order.cancellationCause;
  const hasPaymentFailed =
    cause === 'payment_declined' ||
    cause === 'payment_unavailable' ||
    cause === 'reservation_expired';
  return hasPaymentFailed && !hasWindowEnded(order, nowMs);
}

/** Matches the profile statistic, which does not subtract the service fee. */
export function calculateSavings(items: PricedItem[]): number {
  return items.reduce(
    (sum, item) => sum + (item.originalPriceKzt - item.unitPriceKzt) * item.qty,
    0,
  );
}

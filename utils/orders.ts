import type { Order, OrderBase, OrderStatus } from '../shared/contract/orders';
import { getCollectionDeadline, hasWindowEnded } from '../shared/rules/pickup-window';
import { getReviewEditDeadline } from '../shared/rules/review';
import { MINUTE_MS, SECOND_MS } from '../shared/rules/time';

/** Allowance for the error of the estimated server time when it is compared with an order's timestamps. */
export const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

const LATE_PAYMENT_PERIOD_MS = 10 * MINUTE_MS;

export type OrderState = Pick<OrderBase, 'status' | 'refundPending'>;
export type OrderDisplayStatus = OrderStatus | 'refund_pending';

/** A section name or an order. */
export type OrderListRow = 'active' | 'history' | Order;

interface OrderPhase {
  name: 'reserved' | 'reservationOver' | 'upcoming' | 'open' | 'late' | 'pickupOver';
  /** Null when the last deadline has passed. */
  endMs: number | null;
}

/** True while the buyer still has to pay for the order or collect it. */
export function isAwaitingBuyer({ status }: OrderState): boolean {
  return status === 'reserved' || status === 'paid';
}

export function isOrderActive(order: OrderState): boolean {
  return isAwaitingBuyer(order) || order.refundPending;
}

export function hasRefund({ status, refundPending }: OrderState): boolean {
  return status === 'refunded' || refundPending;
}

/** True while Kaspi can still confirm a payment that the buyer started before the cancellation. */
export function isLatePaymentPossible(order: OrderBase, nowMs: number): boolean {
  return (
    order.cancelledAt !== null &&
    nowMs < Date.parse(order.cancelledAt) + LATE_PAYMENT_PERIOD_MS &&
    order.paidAt === null &&
    order.cancellationCause !== 'payment_declined' &&
    !hasRefund(order)
  );
}

export function shouldPollOrder(order: OrderBase, nowMs: number): boolean {
  return isOrderActive(order) || isLatePaymentPossible(order, nowMs);
}

export function getDisplayStatus({ status, refundPending }: OrderState): OrderDisplayStatus {
  return refundPending ? 'refund_pending' : status;
}

/** Returns what a reserved or paid order is counting down to. */
export function getOrderPhase(order: OrderBase, nowMs: number): OrderPhase {
  if (order.status === 'reserved') {
    const endMs = Date.parse(order.reservedUntil);
    return nowMs < endMs ? { name: 'reserved', endMs } : { name: 'reservationOver', endMs: null };
  }
  const phases = [
    { name: 'upcoming', endMs: Date.parse(order.pickupStart) },
    { name: 'open', endMs: Date.parse(order.pickupEnd) },
    { name: 'late', endMs: getCollectionDeadline(order) },
  ] as const;
  return phases.find(phase => nowMs < phase.endMs) ?? { name: 'pickupOver', endMs: null };
}

function getUrgencySortKey(order: OrderBase): number {
  if (order.refundPending) {
    return Number.MAX_SAFE_INTEGER;
  }
  return order.status === 'reserved' ? 0 : Date.parse(order.pickupStart);
}

/** Lists unpaid orders, paid orders by pickup time, pending refunds, and then the history. */
export function buildOrderListRows(orders: Order[]): OrderListRow[] {
  const activeOrders = orders
    .filter(isOrderActive)
    .sort((first, second) => getUrgencySortKey(first) - getUrgencySortKey(second));
  const pastOrders = orders.filter(order => !isOrderActive(order));
  return [
    ...(activeOrders.length > 0 ? (['active', ...activeOrders] as const) : []),
    ...(pastOrders.length > 0 ? (['history', ...pastOrders] as const) : []),
  ];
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

export function canWriteReview({ status, review }: Order, nowMs: number): boolean {
  return review ? nowMs <= getReviewEditDeadline(review) : status === 'collected';
}

/** Matches the profile statistic, which does not subtract the service fee. */
export function calculateSavings({ items }: OrderBase): number {
  return items.reduce(
    (sum, item) => sum + (item.originalPriceKzt - item.unitPriceKzt) * item.qty,
    0,
  );
}

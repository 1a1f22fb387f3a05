import type { CancellationCause, OrderStatus } from '../contract/orders.ts';

/** Each cancellation cause is an event of its own. */
export type OrderEvent =
  'payment_confirmed' | 'code_accepted' | 'pickup_missed' | 'refund_confirmed' | CancellationCause;

interface OrderTransition {
  from: readonly OrderStatus[];
  to: OrderStatus;
}

export const ORDER_TRANSITIONS: Record<OrderEvent, OrderTransition> = {
  payment_confirmed: { from: ['reserved'], to: 'paid' },
  code_accepted: { from: ['paid'], to: 'collected' },
  pickup_missed: { from: ['paid'], to: 'no_show' },
  refund_confirmed: { from: ['cancelled'], to: 'refunded' },

  reservation_expired: { from: ['reserved'], to: 'cancelled' },
  payment_declined: { from: ['reserved'], to: 'cancelled' },
  payment_unavailable: { from: ['reserved'], to: 'cancelled' },
  buyer: { from: ['reserved', 'paid'], to: 'cancelled' },
  staff: { from: ['reserved', 'paid'], to: 'cancelled' },
  location_suspended: { from: ['paid'], to: 'cancelled' },
  backoffice: { from: ['paid', 'collected', 'no_show'], to: 'cancelled' },
};

export function canApplyEvent(status: OrderStatus, event: OrderEvent): boolean {
  return ORDER_TRANSITIONS[event].from.includes(status);
}

export function isCancelledOrRefunded(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'refunded';
}

import type { ErrorBody, ErrorCode } from '../shared/contract/errors';
import type { Order, OrderInput } from '../shared/contract/orders';
import { RESERVATION_TTL_MS } from '../shared/rules/limits';
import { MINUTE_MS } from '../shared/rules/time';
import { CLOCK_TOLERANCE_MS } from './orders';

/** An order request that has no definite response yet, so the order may or may not exist. */
export interface CheckoutAttempt {
  idempotencyKey: string;
  input: OrderInput;
  firstSentAtMs: number;
  lastSentAtMs: number;
}

/** The server sends these without having looked up the idempotency key, or after a partial failure. */
const INDEFINITE_ERROR_CODES: ErrorCode[] = [
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
  'RATE_LIMITED',
];

const MAX_REQUEST_DURATION_MS = MINUTE_MS;

/** True when `body` proves that the request holds no reservation. */
export function isDefiniteError(body: ErrorBody | undefined): body is ErrorBody {
  return body !== undefined && !INDEFINITE_ERROR_CODES.includes(body.code);
}

export function isOrderOfAttempt(order: Order, { input, firstSentAtMs }: CheckoutAttempt): boolean {
  return (
    Date.parse(order.createdAt) >= firstSentAtMs - CLOCK_TOLERANCE_MS &&
    order.totalKzt === input.expectedTotalKzt &&
    input.items.every(({ offerId, qty }) =>
      order.items.some(item => item.offerId === offerId && item.qty === qty),
    )
  );
}

/** True when any reservation that the attempt created has expired. */
export function hasAttemptExpired(attempt: CheckoutAttempt, nowMs: number): boolean {
  return nowMs > attempt.lastSentAtMs + MAX_REQUEST_DURATION_MS + RESERVATION_TTL_MS;
}

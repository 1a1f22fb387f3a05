import type { ErrorBody, ErrorCode } from '../shared/contract/errors';
import type { Order, OrderInput } from '../shared/contract/orders';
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

function matchesInput(order: Order, { items, expectedTotalKzt }: OrderInput): boolean {
  return (
    order.totalKzt === expectedTotalKzt &&
    items.every(({ offerId, qty }) =>
      order.items.some(item => item.offerId === offerId && item.qty === qty),
    )
  );
}

/**
 * Infers the outcome from the order list fetched at `fetchedAtMs`. `failed` means that the attempt
 * holds no reservation and can no longer create one.
 */
export function getAttemptOutcome(
  { input, firstSentAtMs, lastSentAtMs }: CheckoutAttempt,
  orders: Order[],
  fetchedAtMs: number,
): 'paid' | 'failed' | 'pending' {
  const candidates = orders.filter(
    order =>
      matchesInput(order, input) &&
      Date.parse(order.createdAt) >= firstSentAtMs - CLOCK_TOLERANCE_MS,
  );
  if (candidates.some(order => order.paidAt !== null)) {
    return 'paid';
  }
  if (candidates.some(order => order.status === 'reserved')) {
    return 'pending';
  }
  // An order cancelled within the tolerance can belong to the previous attempt for the same cart.
  const isCancelled = candidates.some(
    ({ cancelledAt }) =>
      cancelledAt !== null && Date.parse(cancelledAt) > firstSentAtMs + CLOCK_TOLERANCE_MS,
  );
  const hasTimedOut = fetchedAtMs > lastSentAtMs + MAX_REQUEST_DURATION_MS;
  return isCancelled || hasTimedOut ? 'failed' : 'pending';
}

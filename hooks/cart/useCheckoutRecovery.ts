import { useEffect } from 'react';
import { getServerTime } from '../../services/serverClock';
import { getAttemptOutcome } from '../../utils/checkoutAttempt';
import { useOrdersQuery } from '../orders/useOrdersQuery';
import { useCart } from './useCart';
import { useCheckoutAttempt } from './useCheckoutAttempt';

/**
 * Ends a checkout attempt that the buyer does not retry: the order list shows its outcome, or a
 * city change emptied the cart.
 */
export function useCheckoutRecovery(): void {
  const { attempt, clearAttempt } = useCheckoutAttempt();
  const { boxCount, clearCart } = useCart();
  const query = useOrdersQuery({ alwaysPoll: attempt !== null });
  const outcome =
    attempt && query.isSuccess && !query.isFetching
      ? getAttemptOutcome(attempt, query.data, getServerTime(query.dataUpdatedAt))
      : 'pending';
  const hasEnded = attempt !== null && (outcome !== 'pending' || boxCount === 0);

  useEffect(() => {
    if (outcome === 'paid') {
      clearCart();
    }
    if (hasEnded) {
      clearAttempt();
    }
  }, [outcome, hasEnded, clearCart, clearAttempt]);
}

import { useEffect } from 'react';
import { getServerTime } from '../../services/serverClock';
import { hasAttemptExpired, isOrderOfAttempt } from '../../utils/checkoutAttempt';
import { useOrdersQuery } from '../orders/useOrdersQuery';
import { useCart } from './useCart';
import { useCheckoutAttempt } from './useCheckoutAttempt';

/**
 * Ends a checkout attempt that the buyer does not retry: its order was paid from the order list,
 * its reservation has expired, or a city change emptied the cart.
 */
export function useCheckoutRecovery(): void {
  const { data: orders, dataUpdatedAt } = useOrdersQuery();
  const { attempt, clearAttempt } = useCheckoutAttempt();
  const { boxCount, clearCart } = useCart();

  useEffect(() => {
    if (!attempt) {
      return;
    }
    if (orders?.some(order => order.paidAt !== null && isOrderOfAttempt(order, attempt))) {
      clearCart();
      clearAttempt();
    } else if (boxCount === 0 || hasAttemptExpired(attempt, getServerTime(dataUpdatedAt))) {
      clearAttempt();
    }
  }, [attempt, orders, dataUpdatedAt, boxCount, clearCart, clearAttempt]);
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { getServerTime } from '../../services/serverClock';
import { reconcileCart } from '../../utils/cart';
import { fetchOfferUpdates } from './fetchOfferUpdates';
import { useCart } from './useCart';
import { useCheckoutAttempt } from './useCheckoutAttempt';

/** Updates the cart's stock, prices and pickup windows from the server. */
export function useRefreshCartMutation(): UseMutationResult<void, Error, void> {
  const { apiClient } = usePorts();
  const { items, setCart } = useCart();
  const { hasAttempt } = useCheckoutAttempt();
  return useMutation({
    mutationFn: async () => {
      const offerIds = items.map(item => item.offer.id);
      const updates = await fetchOfferUpdates(apiClient, offerIds);
      // During a checkout attempt the stock may be reduced by the buyer's own reservation.
      if (!hasAttempt()) {
        setCart(cart => reconcileCart(cart, updates, getServerTime()));
      }
    },
  });
}

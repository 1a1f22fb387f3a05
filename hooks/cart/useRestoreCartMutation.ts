import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { getServerTime } from '../../services/serverClock';
import type { Order } from '../../shared/contract/orders';
import { restoreCart } from '../../utils/cart';
import { fetchOfferUpdates } from './fetchOfferUpdates';
import { useCart } from './useCart';

/** Replaces the cart with the items of `order`. */
export function useRestoreCartMutation(order: Order): UseMutationResult<void, Error, void> {
  const { apiClient } = usePorts();
  const { setCart } = useCart();
  return useMutation({
    mutationFn: async () => {
      const offerIds = order.items.map(item => item.offerId);
      const updates = await fetchOfferUpdates(apiClient, offerIds);
      setCart(restoreCart(order.items, updates, getServerTime()));
    },
  });
}

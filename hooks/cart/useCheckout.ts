import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { getErrorBody } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import { getServerTime } from '../../services/serverClock';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { ErrorBody } from '../../shared/contract/errors';
import type { Order } from '../../shared/contract/orders';
import { reconcileCart, toOrderInput } from '../../utils/cart';
import { type CheckoutAttempt, isDefiniteError } from '../../utils/checkoutAttempt';
import { cacheOrder } from '../orders/orderCache';
import { useCart } from './useCart';
import { useCheckoutAttempt } from './useCheckoutAttempt';
import { useRefreshCartMutation } from './useRefreshCartMutation';

const MUTATION_KEY = ['checkout'];

interface Checkout {
  placeOrder: () => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** Unlike `isPending`, it does not wait for a render, which a second tap can precede. */
function isRequestInFlight(queryClient: QueryClient): boolean {
  return queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Creates the order for the cart. A rejected order adjusts the cart before `error` is set. */
export function useCheckout(onOrderPlaced: (order: Order) => void): Checkout {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const { items, setCart, clearCart, acknowledgeChanges } = useCart();
  const { attempt, saveAttempt, clearAttempt } = useCheckoutAttempt();
  const refreshCartMutation = useRefreshCartMutation();

  function buildAttempt(nowMs: number): CheckoutAttempt {
    const request = attempt ?? {
      idempotencyKey: randomUUID(),
      input: toOrderInput(items),
      firstSentAtMs: nowMs,
    };
    return { ...request, lastSentAtMs: nowMs };
  }

  function updateOffer(offerId: string, offer: CatalogOffer | null): void {
    setCart(cart => reconcileCart(cart, new Map([[offerId, offer]]), getServerTime()));
  }

  async function adjustCart(body: ErrorBody): Promise<void> {
    if (body.code === 'NOT_ENOUGH_STOCK') {
      const { offerId, remaining } = body.details;
      const offer = items.find(item => item.offer.id === offerId)?.offer;
      updateOffer(offerId, offer ? { ...offer, stockRemaining: remaining } : null);
    } else if (body.code === 'OFFER_UNAVAILABLE') {
      updateOffer(body.details.offerId, null);
    } else if (body.code === 'TOTAL_CHANGED' || body.code === 'WINDOWS_DO_NOT_OVERLAP') {
      // The checkout error is shown whether or not the refresh succeeds.
      await Promise.allSettled([refreshCartMutation.mutateAsync()]);
    }
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (request: CheckoutAttempt) => {
      await saveAttempt(request);
      return apiClient.createOrder(request.input, request.idempotencyKey);
    },
    onSuccess: async order => {
      await cacheOrder(queryClient, order);
      clearCart();
      clearAttempt();
    },
    onError: async requestError => {
      const body = getErrorBody(requestError);
      if (isDefiniteError(body)) {
        clearAttempt();
        await adjustCart(body);
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.all }),
  });

  function placeOrder(): void {
    if (!isRequestInFlight(queryClient)) {
      acknowledgeChanges();
      // A callback passed to `mutate` is skipped after unmounting, so it cannot outlive sign-out.
      mutate(buildAttempt(getServerTime()), { onSuccess: onOrderPlaced });
    }
  }

  const clearError = useCallback(() => {
    // `reset` would also discard the result of a request that is in flight.
    if (!isRequestInFlight(queryClient)) {
      reset();
    }
  }, [queryClient, reset]);

  return { placeOrder, isPending, error, clearError };
}

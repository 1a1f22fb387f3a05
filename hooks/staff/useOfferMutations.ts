import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { ignoreNotFound } from '../../services/ports/RequestError';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { Offer } from '../../shared/contract/offers';
import { useErrorMessages } from '../useErrorMessages';
import { removeCachedOffer, replaceCachedOffer } from './staffOfferCache';

function useOfferChangeMutation<Variables>(
  offerId: string,
  changeOffer: (variables: Variables) => Promise<Offer>,
): UseMutationResult<Offer, Error, Variables> {
  const queryClient = useQueryClient();
  const { showErrorToast } = useErrorMessages();
  return useMutation({
    // Mutations with one scope run in order, so quick taps add up.
    scope: { id: `offer:${offerId}` },
    mutationFn: changeOffer,
    onSuccess: offer => replaceCachedOffer(queryClient, offer),
    onError: error => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.all });
    },
  });
}

interface StockChange {
  delta: number;
  /** Displayed while the request is pending. */
  optimisticStockTotal: number;
}

/** Adds `delta` to the server's total: a cancellation or another device can outdate the cached one. */
export function useOfferStockMutation(
  offerId: string,
): UseMutationResult<Offer, Error, StockChange> {
  const { apiClient } = usePorts();
  return useOfferChangeMutation(offerId, async ({ delta }) => {
    const { stockTotal } = await apiClient.getStaffOffer(offerId);
    return apiClient.updateStaffOffer(offerId, { stockTotal: stockTotal + delta });
  });
}

export function useOfferStatusMutation(
  offerId: string,
  action: 'publish' | 'pause',
): UseMutationResult<Offer, Error, void> {
  const { apiClient } = usePorts();
  return useOfferChangeMutation<void>(offerId, () =>
    action === 'publish'
      ? apiClient.publishStaffOffer(offerId)
      : apiClient.pauseStaffOffer(offerId),
  );
}

export function useDeleteOfferMutation(offerId: string): UseMutationResult<void, Error, void> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      // A retry after a lost response finds the offer already deleted.
      await apiClient.deleteStaffOffer(offerId).catch(ignoreNotFound);
    },
    onSuccess: () => removeCachedOffer(queryClient, offerId),
  });
}

import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { Order } from '../../shared/contract/orders';
import type { OwnReview, ReviewInput } from '../../shared/contract/reviews';
import { cacheOrder } from '../orders/orderCache';

/** Creates the order's review, or edits it when the order has one. */
export function useSaveReviewMutation(
  order: Order,
): UseMutationResult<OwnReview, Error, ReviewInput> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ReviewInput) =>
      order.review
        ? apiClient.updateReview(order.id, input)
        : apiClient.createReview(order.id, input),
    onSuccess: review => cacheOrder(queryClient, { ...order, review }),
    // Also after an error: `ALREADY_REVIEWED` means that the cached order is outdated.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: cacheKeys.orders.detail(order.id) });
      void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.all });
    },
  });
}

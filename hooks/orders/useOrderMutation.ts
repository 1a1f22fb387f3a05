import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { Order } from '../../shared/contract/orders';
import { cacheOrder } from './orderCache';

export function useOrderMutation(
  orderId: string,
  operation: 'cancelOrder' | 'resumePayment',
): UseMutationResult<Order, Error, void> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient[operation](orderId),
    onSuccess: order => cacheOrder(queryClient, order),
    // The usual cause of an error is a status change that the app has not fetched yet.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: cacheKeys.orders.detail(orderId) }),
  });
}

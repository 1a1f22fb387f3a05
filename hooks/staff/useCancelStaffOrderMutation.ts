import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { StaffCancellationInput, StaffOrder } from '../../shared/contract/orders';

export function useCancelStaffOrderMutation(
  orderId: string,
): UseMutationResult<StaffOrder, Error, StaffCancellationInput> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => apiClient.cancelStaffOrder(orderId, input),
    onSuccess: cancelledOrder => {
      queryClient.setQueryData<StaffOrder[]>(cacheKeys.staff.orders, orders =>
        orders?.map(order => (order.id === orderId ? cancelledOrder : order)),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.all }),
  });
}

import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { User, UserUpdate } from '../../shared/contract/accounts';

export function useUpdateUserMutation(): UseMutationResult<User, Error, UserUpdate> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    // Serializes updates, so the last response always contains every change.
    scope: { id: 'user' },
    mutationFn: (update: UserUpdate) => apiClient.updateUser(update),
    onSuccess: async user => {
      await queryClient.cancelQueries({ queryKey: cacheKeys.user });
      queryClient.setQueryData(cacheKeys.user, user);
    },
  });
}

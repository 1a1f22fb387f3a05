import { useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../../services/query/cacheKeys';
import { usePullToRefresh } from '../usePullToRefresh';

/** Pull-to-refresh props that refetch every staff query on the screen. */
export function useStaffRefresh(): ReturnType<typeof usePullToRefresh> {
  const queryClient = useQueryClient();
  return usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: cacheKeys.staff.all }));
}

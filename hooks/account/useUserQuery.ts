import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { User } from '../../shared/contract/accounts';

/** Screens use `useCurrentUser`, which is provided once this query has data. */
export function useUserQuery(): UseQueryResult<User> {
  const { apiClient } = usePorts();
  return useQuery({ queryKey: cacheKeys.user, queryFn: () => apiClient.getUser() });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import type { StaffDaySummary } from '../../shared/contract/orders';
import type { PollingOptions } from './staffPolling';

export function useStaffSummaryQuery(options: PollingOptions): UseQueryResult<StaffDaySummary> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.staff.summary,
    queryFn: () => apiClient.getStaffSummary(),
    ...buildOfflineOptions('staffSummary'),
    ...options,
  });
}

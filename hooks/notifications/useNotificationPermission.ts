import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import type { PermissionStatus } from '../../services/ports/PermissionStatus';
import { cacheKeys } from '../../services/query/cacheKeys';

interface NotificationPermission {
  /** Undefined until the system has been queried. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();
  const queryKey = cacheKeys.device.notificationPermission;
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => notifications.getPermissionStatus(),
    // The user may be returning from the system settings.
    refetchOnWindowFocus: 'always',
  });

  const requestPermission = useCallback(async () => {
    const result = await notifications.requestPermission();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, result);
    return result;
  }, [notifications, queryClient, queryKey]);

  return { status, requestPermission };
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../contexts/PortsContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useFormatter } from '../../i18n/useFormatter';
import { getServerTime } from '../../services/serverClock';
import { showToast } from '../../services/toast';
import { countBoxes } from '../../shared/rules/pricing';
import { listStaffOrderEvents, type StaffOrderEvent } from '../../utils/staffOrders';
import { useStoredState } from '../useStoredState';
import { STAFF_POLL_INTERVAL_MS } from './staffPolling';
import { useStaffLocationQuery } from './useStaffLocationQuery';
import { useStaffOrdersQuery } from './useStaffOrdersQuery';

interface NotificationLog {
  /** Earlier events are not announced. */
  enabledAtMs: number;
  eventIds: string[];
}

/** Announces each new and each cancelled order at the user's location once. */
export function useStaffOrderNotifications(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { notifications, crashReporter } = usePorts();
  const { role, notifyOnStaffOrders } = useCurrentUser();
  const isEnabled = role === 'staff' && notifyOnStaffOrders;
  const { data: location } = useStaffLocationQuery({ enabled: isEnabled });
  const { data: orders } = useStaffOrdersQuery({
    enabled: isEnabled && Boolean(location),
    refetchInterval: STAFF_POLL_INTERVAL_MS,
  });
  const [log, setLog] = useStoredState<NotificationLog | null>('staffNotificationLog', null);

  const announceEvent = useEffectEvent(async ({ id, type, order }: StaffOrderEvent) => {
    const title = t(`staff.notification.${type}`, { number: order.number });
    if ((await notifications.getPermissionStatus()) !== 'granted') {
      showToast(type === 'paid' ? 'success' : 'error', title);
      return;
    }
    await notifications.showNotification({
      id,
      channel: { id: 'staff-orders', name: t('staff.notification.channel') },
      title,
      body: t('staff.notification.body', {
        count: countBoxes(order.items),
        window: formatter.formatPickupWindow(order, getServerTime()),
      }),
      path: '/staff?section=orders',
    });
  });

  useEffect(() => {
    setLog(current =>
      isEnabled ? (current ?? { enabledAtMs: getServerTime(), eventIds: [] }) : null,
    );
  }, [isEnabled, setLog]);

  useEffect(() => {
    if (!isEnabled || !log || !orders) {
      return;
    }
    const events = listStaffOrderEvents(orders, log.enabledAtMs);
    const newEvents = events.filter(event => !log.eventIds.includes(event.id));
    if (newEvents.length > 0) {
      setLog({ ...log, eventIds: events.map(event => event.id) });
    }
    for (const event of newEvents) {
      announceEvent(event).catch(error => crashReporter.reportError(error));
    }
  }, [isEnabled, log, orders, setLog, crashReporter]);
}

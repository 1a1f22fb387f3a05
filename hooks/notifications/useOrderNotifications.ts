import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../contexts/PortsContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { getServerTime } from '../../services/serverClock';
import { showToast } from '../../services/toast';
import {
  createEventLog,
  findNewEvents,
  type OrderEventLog,
  planReminders,
  recordEvents,
} from '../../utils/orderNotifications';
import { useUpdateUserMutation } from '../account/useUpdateUserMutation';
import { useOrdersQuery } from '../orders/useOrdersQuery';
import { useStoredState } from '../useStoredState';
import { buildEventNotification, buildReminderNotification } from './notificationContent';
import { useNotificationPermission } from './useNotificationPermission';

const TOGGLE_BY_EVENT_TYPE = { paid: 'notifyOnPayment', refunded: 'notifyOnRefund' } as const;

/** Announces each payment and refund once: as a notification or, without permission, a toast. */
function useStatusNotifications(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = usePorts();
  const user = useCurrentUser();
  const permissionStatus = useNotificationPermission().status;
  const orders = useOrdersQuery().data;
  const [log, setLog] = useStoredState<OrderEventLog | null>('orderEventLog', null);

  useEffect(() => {
    if (!orders || !permissionStatus) {
      return;
    }
    if (!log) {
      setLog(createEventLog(orders, getServerTime()));
      return;
    }
    const events = findNewEvents(orders, log);
    if (events.length > 0) {
      setLog(recordEvents(log, events, getServerTime()));
    }
    for (const event of events.filter(({ type }) => user[TOGGLE_BY_EVENT_TYPE[type]])) {
      const notification = buildEventNotification(t, event);
      if (permissionStatus === 'granted') {
        notifications
          .showNotification(notification)
          .catch(error => crashReporter.reportError(error));
      } else {
        showToast('success', notification.title);
      }
    }
  }, [orders, log, setLog, user, permissionStatus, t, notifications, crashReporter]);
}

function usePickupReminders(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = usePorts();
  const { notifyBeforePickup } = useCurrentUser();
  const permissionStatus = useNotificationPermission().status;
  const { data: orders, dataUpdatedAt } = useOrdersQuery();

  // `dataUpdatedAt` reschedules after each fetch, which may have corrected the clock offset.
  useEffect(() => {
    if (!orders || !permissionStatus) {
      return;
    }
    const isEnabled = notifyBeforePickup && permissionStatus === 'granted';
    const reminders = isEnabled ? planReminders(orders, getServerTime()) : [];
    notifications
      .replaceScheduledNotifications(
        reminders.map(reminder => buildReminderNotification(t, reminder)),
      )
      .catch(error => crashReporter.reportError(error));
  }, [
    orders,
    dataUpdatedAt,
    notifyBeforePickup,
    permissionStatus,
    t,
    notifications,
    crashReporter,
  ]);
}

function usePushMessages(): void {
  const { pushService, notifications, crashReporter } = usePorts();
  const { mutate: updateUser } = useUpdateUserMutation();

  useEffect(() => {
    const reportError = (error: unknown): void => crashReporter.reportError(error);
    pushService
      ?.register()
      .then(pushToken => {
        if (pushToken !== null) {
          updateUser({ pushToken });
        }
      })
      .catch(reportError);
    return pushService?.onMessage(message => {
      notifications.showNotification(message).catch(reportError);
    });
  }, [pushService, notifications, crashReporter, updateUser]);
}

/** Mounted for the whole session, so it also keeps the stored pickup codes up to date. */
export function useOrderNotifications(): void {
  useStatusNotifications();
  usePickupReminders();
  usePushMessages();
}

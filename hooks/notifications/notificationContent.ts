import type { TFunction } from 'i18next';
import { formatMoney, formatTimeRange } from '../../i18n/formatter';
import type {
  AppNotification,
  ScheduledNotification,
} from '../../services/ports/NotificationService';
import type { Order } from '../../shared/contract/orders';
import type { OrderStatusEvent, Reminder } from '../../utils/orderNotifications';

function buildOrderPath(order: Order): string {
  return `/orders/${order.id}`;
}

export function buildEventNotification(
  t: TFunction,
  { id, type, order }: OrderStatusEvent,
): AppNotification {
  return {
    id,
    channel: { id: 'orders', name: t('notifications.channel.orders') },
    title: t(`notifications.${type}.title`, { number: order.number }),
    body: t(`notifications.${type}.body`, {
      name: order.location.name,
      amount: formatMoney(order.totalKzt),
    }),
    path: buildOrderPath(order),
  };
}

export function buildReminderNotification(
  t: TFunction,
  { order, delayMs }: Reminder,
): ScheduledNotification {
  return {
    id: `reminder:${order.id}`,
    channel: { id: 'reminders', name: t('notifications.channel.reminders') },
    title: t('notifications.reminder.title'),
    body: t('notifications.reminder.body', {
      name: order.location.name,
      time: formatTimeRange(order),
    }),
    path: buildOrderPath(order),
    delayMs,
  };
}

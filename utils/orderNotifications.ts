import type { Order } from '../shared/contract/orders';
import { DAY_MS, MINUTE_MS } from '../shared/rules/time';
import { CLOCK_TOLERANCE_MS } from './orders';

const REMINDER_LEAD_TIME_MS = 30 * MINUTE_MS;
/** Older events are dropped from the log, which bounds its size. */
const MAX_EVENT_AGE_MS = 30 * DAY_MS;

export interface OrderStatusEvent {
  id: string;
  type: 'paid' | 'refunded';
  timeMs: number;
  order: Order;
}

export interface OrderEventLog {
  /** Events before this time are history. */
  startMs: number;
  /** The time of each handled event, by event id. */
  handledEvents: Record<string, number>;
}

export interface Reminder {
  order: Order;
  delayMs: number;
}

function listOrderEvents(orders: Order[]): OrderStatusEvent[] {
  return orders.flatMap(order => {
    const { id, status, paidAt, refundedAt } = order;
    if (status !== 'paid' && status !== 'refunded') {
      return [];
    }
    const time = status === 'paid' ? paidAt : refundedAt;
    return time ? [{ id: `${status}:${id}`, type: status, timeMs: Date.parse(time), order }] : [];
  });
}

export function recordEvents(
  log: OrderEventLog,
  events: OrderStatusEvent[],
  nowMs: number,
): OrderEventLog {
  const startMs = Math.max(log.startMs, nowMs - MAX_EVENT_AGE_MS);
  const entries = [
    ...Object.entries(log.handledEvents),
    ...events.map(({ id, timeMs }) => [id, timeMs] as const),
  ];
  const handledEvents = Object.fromEntries(entries.filter(([, timeMs]) => timeMs >= startMs));
  return { startMs, handledEvents };
}

/** Starts a log in which everything that has already happened counts as handled. */
export function createEventLog(orders: Order[], nowMs: number): OrderEventLog {
  const emptyLog = { startMs: nowMs - CLOCK_TOLERANCE_MS, handledEvents: {} };
  return recordEvents(emptyLog, listOrderEvents(orders), nowMs);
}

export function findNewEvents(orders: Order[], log: OrderEventLog): OrderStatusEvent[] {
  return listOrderEvents(orders).filter(
    event => event.timeMs >= log.startMs && !(event.id in log.handledEvents),
  );
}

/** Returns one reminder per paid order whose reminder time is still ahead. */
export function planReminders(orders: Order[], nowMs: number): Reminder[] {
  return orders
    .filter(order => order.status === 'paid')
    .map(order => ({
      order,
      delayMs: Date.parse(order.pickupStart) - REMINDER_LEAD_TIME_MS - nowMs,
    }))
    .filter(reminder => reminder.delayMs > 0);
}

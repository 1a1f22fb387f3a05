import type { ZonedPickupWindow } from '../shared/contract/common';
import type { StaffOrder } from '../shared/contract/orders';
import { countBoxes } from '../shared/rules/pricing';
import { getLocalDayStart } from '../shared/rules/time';

export type StaffOrderListRow =
  | { type: 'day'; key: string; window: ZonedPickupWindow }
  | { type: 'window'; key: string; window: ZonedPickupWindow; boxesToPack: number }
  | { type: 'order'; key: string; order: StaffOrder };

export interface StaffOrderEvent {
  id: string;
  type: 'paid' | 'cancelled';
  order: StaffOrder;
}

interface WindowGroup {
  window: ZonedPickupWindow;
  orders: StaffOrder[];
}

function getWindowKey({ pickupStart, pickupEnd }: ZonedPickupWindow): string {
  return `${pickupStart}/${pickupEnd}`;
}

function getDayStart({ pickupStart, utcOffsetMinutes }: ZonedPickupWindow): number {
  return getLocalDayStart(Date.parse(pickupStart), utcOffsetMinutes);
}

function isAwaitingPickup(order: StaffOrder): boolean {
  return order.status === 'paid';
}

function compareOrders(left: StaffOrder, right: StaffOrder): number {
  return (
    Number(isAwaitingPickup(right)) - Number(isAwaitingPickup(left)) || left.number - right.number
  );
}

function compareGroups(left: WindowGroup, right: WindowGroup): number {
  return (
    getDayStart(left.window) - getDayStart(right.window) ||
    Number(right.orders.some(isAwaitingPickup)) - Number(left.orders.some(isAwaitingPickup)) ||
    Date.parse(left.window.pickupStart) - Date.parse(right.window.pickupStart) ||
    Date.parse(left.window.pickupEnd) - Date.parse(right.window.pickupEnd)
  );
}

function groupByWindow(orders: StaffOrder[]): WindowGroup[] {
  const groups = new Map<string, WindowGroup>();
  for (const order of [...orders].sort(compareOrders)) {
    const group = groups.get(getWindowKey(order)) ?? { window: order, orders: [] };
    group.orders.push(order);
    groups.set(getWindowKey(order), group);
  }
  return [...groups.values()].sort(compareGroups);
}

/** Groups orders by start day and window. Within a day, whatever awaits pickup comes first. */
export function buildStaffOrderRows(allOrders: StaffOrder[]): StaffOrderListRow[] {
  const rows: StaffOrderListRow[] = [];
  let dayStartMs: number | undefined;
  for (const { window, orders } of groupByWindow(allOrders)) {
    if (getDayStart(window) !== dayStartMs) {
      dayStartMs = getDayStart(window);
      rows.push({ type: 'day', key: String(dayStartMs), window });
    }
    const boxesToPack = countBoxes(orders.filter(isAwaitingPickup).flatMap(order => order.items));
    rows.push({ type: 'window', key: getWindowKey(window), window, boxesToPack });
    for (const order of orders) {
      rows.push({ type: 'order', key: order.id, order });
    }
  }
  return rows;
}

function getEventType(order: StaffOrder, sinceMs: number): StaffOrderEvent['type'] | null {
  if (order.status === 'paid' && order.paidAt && Date.parse(order.paidAt) >= sinceMs) {
    return 'paid';
  }
  const isCancelledRecently = order.cancelledAt && Date.parse(order.cancelledAt) >= sinceMs;
  return isCancelledRecently && order.cancellationCause !== 'staff' ? 'cancelled' : null;
}

/** Lists the payments and cancellations since `sinceMs`, except the staff's own cancellations. */
export function listStaffOrderEvents(orders: StaffOrder[], sinceMs: number): StaffOrderEvent[] {
  return orders.flatMap(order => {
    const type = getEventType(order, sinceMs);
    return type ? [{ id: `staff-${type}-${order.id}`, type, order }] : [];
  });
}

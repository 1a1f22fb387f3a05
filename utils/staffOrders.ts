import type { PickupDay } from '../shared/contract/catalog';
import type { ZonedPickupWindow } from '../shared/contract/common';
import type { StaffOrder } from '../shared/contract/orders';
import { countBoxes } from '../shared/rules/pricing';
import { getLocalDayDifference } from '../shared/rules/time';

export type StaffOrderListRow =
  | { type: 'day'; key: string; day: PickupDay }
  | { type: 'window'; key: string; window: ZonedPickupWindow; boxesToPack: number }
  | { type: 'order'; key: string; order: StaffOrder };

export interface StaffOrderEvent {
  id: string;
  type: 'paid' | 'cancelled';
  order: StaffOrder;
}

function getWindowKey(order: StaffOrder): string {
  return `${order.pickupStart}/${order.pickupEnd}`;
}

function compareOrders(left: StaffOrder, right: StaffOrder): number {
  return (
    Date.parse(left.pickupStart) - Date.parse(right.pickupStart) ||
    Date.parse(left.pickupEnd) - Date.parse(right.pickupEnd) ||
    Number(right.status === 'paid') - Number(left.status === 'paid') ||
    left.number - right.number
  );
}

/** Groups orders by day and window. Within a window, orders that await pickup come first. */
export function buildStaffOrderRows(orders: StaffOrder[], nowMs: number): StaffOrderListRow[] {
  const rows: StaffOrderListRow[] = [];
  let currentDay: PickupDay | undefined;
  let windowRow: Extract<StaffOrderListRow, { type: 'window' }> | undefined;
  for (const order of [...orders].sort(compareOrders)) {
    const dayOffset = getLocalDayDifference(
      Date.parse(order.pickupStart),
      nowMs,
      order.utcOffsetMinutes,
    );
    const day = dayOffset > 0 ? 'tomorrow' : 'today';
    if (day !== currentDay) {
      currentDay = day;
      rows.push({ type: 'day', key: day, day });
    }
    if (windowRow?.key !== getWindowKey(order)) {
      windowRow = { type: 'window', key: getWindowKey(order), window: order, boxesToPack: 0 };
      rows.push(windowRow);
    }
    if (order.status === 'paid') {
      windowRow.boxesToPack += countBoxes(order.items);
    }
    rows.push({ type: 'order', key: order.id, order });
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

import type { TFunction } from 'i18next';
import { formatTime } from '../../i18n/formatter';
import type { ZonedPickupWindow } from '../../shared/contract/common';
import { getCancellationDeadline } from '../../shared/rules/pickup-window';
import { getLocalDayDifference } from '../../shared/rules/time';

/** Returns null once a paid order with this window can no longer be cancelled. */
export function describeCancellationDeadline(
  t: TFunction,
  window: ZonedPickupWindow,
  nowMs: number,
): string | null {
  const deadlineMs = getCancellationDeadline(window);
  if (nowMs >= deadlineMs) {
    return null;
  }
  // A window ends within 24 hours of publishing, so the deadline is today or tomorrow.
  const isToday = getLocalDayDifference(deadlineMs, nowMs, window.utcOffsetMinutes) === 0;
  return t(isToday ? 'orders.cancel.untilToday' : 'orders.cancel.untilTomorrow', {
    time: formatTime(deadlineMs, window.utcOffsetMinutes),
  });
}

import type { PickupWindow } from '../../shared/contract/common.ts';
import { MAX_OFFER_LIFETIME_MS, RESERVATION_TTL_MS } from '../../shared/rules/limits.ts';
import { isWindowOpen } from '../../shared/rules/pickup-window.ts';
import { DAY_MS, getLocalDayStart, HOUR_MS, MINUTE_MS } from '../../shared/rules/time.ts';
import { getCyclicItem } from './get-cyclic-item.ts';

export const PICKUP_SLOTS = ['now', 'later', 'tomorrow'] as const;
export type PickupSlot = (typeof PICKUP_SLOTS)[number];

/** Almaty and Astana share this offset. */
const UTC_OFFSET_MINUTES = 300;
const HALF_HOUR_MS = 30 * MINUTE_MS;

const ELAPSED_HOURS = [0, 0.5, 1];
const REMAINING_HOURS = [3, 2, 2.5, 1.5, 3.5];
const MIN_DELAY_HOURS = [1, 1.5, 2];
const DURATION_HOURS = [1, 1.5, 2, 1];
const LATER_START_HOURS = [19, 20, 18, 20.5, 16, 21, 14];
const TOMORROW_START_HOURS = [8, 9, 8.5, 10, 11];

function floorToHalfHour(timeMs: number): number {
  return Math.floor(timeMs / HALF_HOUR_MS) * HALF_HOUR_MS;
}

function getDayStart(nowMs: number, dayOffset: number): number {
  return getLocalDayStart(nowMs, UTC_OFFSET_MINUTES) + dayOffset * DAY_MS;
}

function buildWindow(startMs: number, endMs: number): PickupWindow {
  return { pickupStart: new Date(startMs).toISOString(), pickupEnd: new Date(endMs).toISOString() };
}

/**
 * Returns a window on half-hour boundaries; `variantIndex` varies its start and length. Returns
 * null for `tomorrow` before 00:30, when no such window ends within the offer lifetime.
 */
export function buildSlotWindow(
  slot: PickupSlot,
  nowMs: number,
  variantIndex: number,
): PickupWindow | null {
  const selectMs = (hours: number[]): number => getCyclicItem(hours, variantIndex) * HOUR_MS;
  const baseMs = floorToHalfHour(nowMs);
  const durationMs = selectMs(DURATION_HOURS);
  switch (slot) {
    case 'now':
      return buildWindow(baseMs - selectMs(ELAPSED_HOURS), baseMs + selectMs(REMAINING_HOURS));
    case 'later': {
      const preferredStartMs = getDayStart(nowMs, 0) + selectMs(LATER_START_HOURS);
      const startMs = Math.max(preferredStartMs, baseMs + selectMs(MIN_DELAY_HOURS));
      return buildWindow(startMs, startMs + durationMs);
    }
    case 'tomorrow': {
      const midnightMs = getDayStart(nowMs, 1);
      const preferredEndMs = midnightMs + selectMs(TOMORROW_START_HOURS) + durationMs;
      const endMs = Math.min(preferredEndMs, baseMs + MAX_OFFER_LIFETIME_MS);
      return endMs > midnightMs
        ? buildWindow(Math.max(midnightMs, endMs - durationMs), endMs)
        : null;
    }
  }
}

/** Returns 19:00–20:00 local time, `daysAgo` days before `nowMs`. */
export function buildPastWindow(nowMs: number, daysAgo: number): PickupWindow {
  const startMs = getDayStart(nowMs, -daysAgo) + 19 * HOUR_MS;
  return buildWindow(startMs, startMs + HOUR_MS);
}

export function isWindowInSlot(window: PickupWindow, slot: PickupSlot, nowMs: number): boolean {
  switch (slot) {
    case 'now':
      return isWindowOpen(window, nowMs);
    case 'later':
      return Date.parse(window.pickupStart) > nowMs;
    case 'tomorrow':
      return Date.parse(window.pickupStart) >= getDayStart(nowMs, 1);
  }
}

/** A window that ends by this time is too short to try, so the seed treats it as ended. */
export function getMinPickupEnd(nowMs: number): Date {
  return new Date(nowMs + RESERVATION_TTL_MS);
}

import type { PickupWindow } from '../contract/common.ts';
import {
  CANCELLATION_CUTOFF_MS,
  EARLY_PICKUP_TOLERANCE_MS,
  LATE_PICKUP_TOLERANCE_MS,
  MIN_WINDOW_OVERLAP_MS,
} from './limits.ts';

export function hasWindowEnded(window: PickupWindow, nowMs: number): boolean {
  return nowMs >= Date.parse(window.pickupEnd);
}

export function isWindowOpen(window: PickupWindow, nowMs: number): boolean {
  return nowMs >= Date.parse(window.pickupStart) && !hasWindowEnded(window, nowMs);
}

/** Returns an order's window, or null when the offers' windows overlap too little to share an order. */
export function intersectWindows(windows: readonly PickupWindow[]): PickupWindow | null {
  if (windows.length === 0) {
    return null;
  }
  const startMs = Math.max(...windows.map(window => Date.parse(window.pickupStart)));
  const endMs = Math.min(...windows.map(window => Date.parse(window.pickupEnd)));
  if (windows.length > 1 && endMs - startMs < MIN_WINDOW_OVERLAP_MS) {
    return null;
  }
  return { pickupStart: new Date(startMs).toISOString(), pickupEnd: new Date(endMs).toISOString() };
}

/** Returns the first instant, in epoch milliseconds, at which a pickup code is accepted. */
export function getCollectionStart(window: PickupWindow): number {
  return Date.parse(window.pickupStart) - EARLY_PICKUP_TOLERANCE_MS;
}

/** Returns the last instant, in epoch milliseconds, at which a pickup code is accepted. */
export function getCollectionDeadline(window: PickupWindow): number {
  return Date.parse(window.pickupEnd) + LATE_PICKUP_TOLERANCE_MS;
}

/** Returns the last instant, in epoch milliseconds, at which the buyer can cancel a paid order. */
export function getCancellationDeadline(window: PickupWindow): number {
  return Date.parse(window.pickupStart) - CANCELLATION_CUTOFF_MS;
}

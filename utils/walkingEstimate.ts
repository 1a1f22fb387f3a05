import type { PickupWindow } from '../shared/contract/common';
import { getLocalDayDifference, MINUTE_MS } from '../shared/rules/time';

const WALKING_MINUTES_PER_KM = 12.5;
/** The mean ratio of a route along a street grid to the straight line (4/π), rounded up. */
const DETOUR_FACTOR = 1.3;
const SAFETY_MARGIN_MS = 10 * MINUTE_MS;

export type WalkOutcome = 'inTime' | 'endsTomorrow' | 'leaveNow' | 'laterWindowOnly' | 'tooLate';

interface WalkAssessment {
  outcome: WalkOutcome;
  /** The end of the window that closes first. */
  endMs: number;
  latestDepartureMs: number;
}

/** Returns milliseconds, rounded up to a whole number of minutes. */
export function estimateWalkingDuration(distanceKm: number): number {
  return Math.max(1, Math.ceil(distanceKm * DETOUR_FACTOR * WALKING_MINUTES_PER_KM)) * MINUTE_MS;
}

/** Compares a walk that starts now with the window that closes first. Null when all have ended. */
export function assessWalk(
  durationMs: number,
  windows: PickupWindow[],
  nowMs: number,
  utcOffsetMinutes: number,
): WalkAssessment | null {
  const endTimes = windows.map(window => Date.parse(window.pickupEnd)).filter(time => time > nowMs);
  if (endTimes.length === 0) {
    return null;
  }
  const endMs = Math.min(...endTimes);
  const arrivalMs = nowMs + durationMs;
  const times = { endMs, latestDepartureMs: endMs - durationMs - SAFETY_MARGIN_MS };
  if (arrivalMs > endMs) {
    return { ...times, outcome: arrivalMs > Math.max(...endTimes) ? 'tooLate' : 'laterWindowOnly' };
  }
  if (endMs - arrivalMs < SAFETY_MARGIN_MS) {
    return { ...times, outcome: 'leaveNow' };
  }
  const endsToday = getLocalDayDifference(endMs - 1, nowMs, utcOffsetMinutes) === 0;
  return { ...times, outcome: endsToday ? 'inTime' : 'endsTomorrow' };
}

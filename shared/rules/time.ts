export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the epoch milliseconds of the local midnight at or before `timeMs`. */
export function getLocalDayStart(timeMs: number, utcOffsetMinutes: number): number {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  return Math.floor((timeMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
}

/** Returns 0 when `timeMs` is on the local day of `nowMs`, 1 for the next day, -1 for the previous. */
export function getLocalDayDifference(
  timeMs: number,
  nowMs: number,
  utcOffsetMinutes: number,
): number {
  const dayStartMs = getLocalDayStart(timeMs, utcOffsetMinutes);
  const todayStartMs = getLocalDayStart(nowMs, utcOffsetMinutes);
  return (dayStartMs - todayStartMs) / DAY_MS;
}

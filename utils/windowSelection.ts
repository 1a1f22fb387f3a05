import type { PickupWindow } from '../shared/contract/common';
import { hasWindowEnded } from '../shared/rules/pickup-window';
import {
  DAY_MS,
  getLocalDayDifference,
  getLocalDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '../shared/rules/time';

export const TIME_STEP_MINUTES = 5;
const DEFAULT_START_HOUR = 19;

function buildWindow(startMs: number, endMs: number): PickupWindow {
  return { pickupStart: new Date(startMs).toISOString(), pickupEnd: new Date(endMs).toISOString() };
}

function shiftWindow(window: PickupWindow, shiftMs: number): PickupWindow {
  return buildWindow(
    Date.parse(window.pickupStart) + shiftMs,
    Date.parse(window.pickupEnd) + shiftMs,
  );
}

/** Returns the minutes since local midnight. */
export function getMinuteOfDay(time: string, utcOffsetMinutes: number): number {
  const timeMs = Date.parse(time);
  return Math.floor((timeMs - getLocalDayStart(timeMs, utcOffsetMinutes)) / MINUTE_MS);
}

/** Returns the first window with the same times of day that ends after `nowMs`. */
export function getNextWindow(window: PickupWindow, nowMs: number): PickupWindow {
  const dayCount = Math.floor((nowMs - Date.parse(window.pickupEnd)) / DAY_MS) + 1;
  return shiftWindow(window, dayCount * DAY_MS);
}

/** Returns the next one-hour window that starts at the local `startHour`. */
export function buildHourWindow(
  startHour: number,
  nowMs: number,
  utcOffsetMinutes: number,
): PickupWindow {
  const startMs = getLocalDayStart(nowMs, utcOffsetMinutes) + startHour * HOUR_MS;
  return getNextWindow(buildWindow(startMs, startMs + HOUR_MS), nowMs);
}

/** Returns a one-hour window that is already open. */
export function buildOpenWindow(nowMs: number): PickupWindow {
  const startMs = nowMs - (nowMs % (TIME_STEP_MINUTES * MINUTE_MS));
  return buildWindow(startMs, startMs + HOUR_MS);
}

/** Returns this evening's window or, once that has started, the coming hour. */
export function buildDefaultWindow(nowMs: number, utcOffsetMinutes: number): PickupWindow {
  const currentHour = (nowMs - getLocalDayStart(nowMs, utcOffsetMinutes)) / HOUR_MS;
  return currentHour < DEFAULT_START_HOUR
    ? buildHourWindow(DEFAULT_START_HOUR, nowMs, utcOffsetMinutes)
    : buildOpenWindow(nowMs);
}

/** `dayOffset` is 0 for today and 1 for tomorrow. */
export function setStartDay(
  window: PickupWindow,
  dayOffset: number,
  nowMs: number,
  utcOffsetMinutes: number,
): PickupWindow {
  const currentOffset = getLocalDayDifference(
    Date.parse(window.pickupStart),
    nowMs,
    utcOffsetMinutes,
  );
  return shiftWindow(window, (dayOffset - currentOffset) * DAY_MS);
}

/** Keeps the duration and the start day, but does not leave an ended window on yesterday. */
export function setStartTime(
  window: PickupWindow,
  minuteOfDay: number,
  nowMs: number,
  utcOffsetMinutes: number,
): PickupWindow {
  const shiftMinutes = minuteOfDay - getMinuteOfDay(window.pickupStart, utcOffsetMinutes);
  const shiftedWindow = shiftWindow(window, shiftMinutes * MINUTE_MS);
  return hasWindowEnded(shiftedWindow, nowMs)
    ? setStartDay(shiftedWindow, 0, nowMs, utcOffsetMinutes)
    : shiftedWindow;
}

/** An end time before the start time is on the next day. */
export function setEndTime(
  window: PickupWindow,
  minuteOfDay: number,
  utcOffsetMinutes: number,
): PickupWindow {
  const startMs = Date.parse(window.pickupStart);
  const endMs = getLocalDayStart(startMs, utcOffsetMinutes) + minuteOfDay * MINUTE_MS;
  return buildWindow(startMs, endMs < startMs ? endMs + DAY_MS : endMs);
}

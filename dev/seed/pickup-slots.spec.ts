import { describe, expect, test } from 'vitest';
import { MAX_OFFER_LIFETIME_MS } from '../../shared/rules/limits.ts';
import { MINUTE_MS } from '../../shared/rules/time.ts';
import { buildSlotWindow, getMinPickupEnd, isWindowInSlot, PICKUP_SLOTS } from './pickup-slots.ts';

const MIDNIGHT_MS = Date.parse('2030-01-07T00:00+05:00');
const VARIANT_COUNT = 20;

/** Builds every variant of `slot` at each minute of a day. */
function listCases(slot) {
  return Array.from({ length: 24 * 60 * VARIANT_COUNT }, (_, index) => {
    const minute = Math.floor(index / VARIANT_COUNT);
    const nowMs = MIDNIGHT_MS + minute * MINUTE_MS;
    return { minute, nowMs, window: buildSlotWindow(slot, nowMs, index % VARIANT_COUNT) };
  });
}

describe.for(PICKUP_SLOTS)('a window for %s', slot => {
  const allCases = listCases(slot);
  const cases = allCases.filter(({ window }) => window !== null);

  test('exists whenever the offer lifetime allows', () => {
    const firstMinute = slot === 'tomorrow' ? 30 : 0;
    expect(allCases.filter(({ minute, window }) => minute >= firstMinute && !window)).toEqual([]);
  });

  test('is in its slot', () => {
    expect(cases.filter(({ window, nowMs }) => !isWindowInSlot(window, slot, nowMs))).toEqual([]);
  });

  test('starts and ends on a half hour', () => {
    const times = cases.flatMap(({ window }) => [window.pickupStart, window.pickupEnd]);
    expect(times.filter(time => !/:[03]0:00\.000Z$/.test(time))).toEqual([]);
  });

  test('ends within the offer lifetime', () => {
    expect(
      cases.filter(
        ({ window, nowMs }) => Date.parse(window.pickupEnd) > nowMs + MAX_OFFER_LIFETIME_MS,
      ),
    ).toEqual([]);
  });

  test('is not treated as ended by an immediate restart', () => {
    expect(
      cases.filter(({ window, nowMs }) => new Date(window.pickupEnd) <= getMinPickupEnd(nowMs)),
    ).toEqual([]);
  });
});

import { expect, test } from 'vitest';
import {
  getCancellationDeadline,
  getCollectionDeadline,
  getCollectionStart,
  intersectWindows,
  isWindowOpen,
} from './pickup-window.ts';

function parseTime(time: string) {
  return Date.parse(`2030-01-07T${time}Z`);
}

function buildWindow(start: string, end: string) {
  return {
    pickupStart: new Date(parseTime(start)).toISOString(),
    pickupEnd: new Date(parseTime(end)).toISOString(),
  };
}

const WINDOW = buildWindow('19:00', '20:00');

test.for([
  ['18:59:59', false],
  ['19:00:00', true],
  ['19:59:59', true],
  ['20:00:00', false],
] as const)('isWindowOpen at %s is %s', ([time, expected]) => {
  expect(isWindowOpen(WINDOW, parseTime(time))).toBe(expected);
});

test.for([
  ['18:00', '21:00', WINDOW],
  ['19:45', '21:00', buildWindow('19:45', '20:00')],
  ['19:45:01', '21:00', null],
  ['20:30', '21:00', null],
] as const)('intersects 19:00-20:00 with %s-%s', ([start, end, expected]) => {
  expect(intersectWindows([WINDOW, buildWindow(start, end)])).toEqual(expected);
});

test('a single window can be shorter than the minimum overlap', () => {
  const shortWindow = buildWindow('19:00', '19:10');

  expect(intersectWindows([shortWindow])).toEqual(shortWindow);
});

test('collection runs from 15 minutes before the window to 30 minutes after it', () => {
  expect(getCollectionStart(WINDOW)).toBe(parseTime('18:45'));
  expect(getCollectionDeadline(WINDOW)).toBe(parseTime('20:30'));
});

test('cancellation closes 2 hours before the window', () => {
  expect(getCancellationDeadline(WINDOW)).toBe(parseTime('17:00'));
});

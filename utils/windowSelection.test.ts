import { toAlmatyTime } from '../test/setup/api-driver';
import {
  buildDefaultWindow,
  getNextWindow,
  setEndTime,
  setStartDay,
  setStartTime,
} from './windowSelection';

const UTC_OFFSET_MINUTES = 300;

function buildWindow(start, end, startDay = 0, endDay = startDay) {
  return { pickupStart: toAlmatyTime(start, startDay), pickupEnd: toAlmatyTime(end, endDay) };
}

function toTimeMs(time) {
  return Date.parse(toAlmatyTime(time));
}

test.each([
  ['00:00:00', 0],
  ['19:59:59', 0],
  ['20:00:00', 1],
])('at %s an old 19:00–20:00 window repeats with day offset %i', (now, dayOffset) => {
  expect(getNextWindow(buildWindow('19:00', '20:00', -9), toTimeMs(now))).toEqual(
    buildWindow('19:00', '20:00', dayOffset),
  );
});

test('a repeated window keeps crossing midnight', () => {
  expect(getNextWindow(buildWindow('23:00', '01:00', -1, 0), toTimeMs('12:00'))).toEqual(
    buildWindow('23:00', '01:00', 0, 1),
  );
});

test.each([
  ['00:10:00', buildWindow('19:00', '20:00')],
  ['18:59:59', buildWindow('19:00', '20:00')],
  ['21:13:20', buildWindow('21:10', '22:10')],
  ['23:40:00', buildWindow('23:40', '00:40', 0, 1)],
])('builds the default window at %s', (now, expected) => {
  expect(buildDefaultWindow(toTimeMs(now), UTC_OFFSET_MINUTES)).toEqual(expected);
});

test('changing the start keeps the duration', () => {
  expect(
    setStartTime(buildWindow('19:00', '20:30'), 23 * 60, toTimeMs('12:00'), UTC_OFFSET_MINUTES),
  ).toEqual(buildWindow('23:00', '00:30', 0, 1));
});

test.each([
  [30, buildWindow('00:30', '01:30')],
  [23 * 60 + 30, buildWindow('23:30', '00:30', -1, 0)],
])('at 00:10 moves the start of an open window to minute %i', (minuteOfDay, expected) => {
  const window = buildWindow('23:40', '00:40', -1, 0);

  expect(setStartTime(window, minuteOfDay, toTimeMs('00:10'), UTC_OFFSET_MINUTES)).toEqual(
    expected,
  );
});

test('an end before the start is on the next day', () => {
  expect(setEndTime(buildWindow('22:00', '23:00'), 60, UTC_OFFSET_MINUTES)).toEqual(
    buildWindow('22:00', '01:00', 0, 1),
  );
});

test('an end after the start returns to the start day', () => {
  expect(setEndTime(buildWindow('22:00', '01:00', 0, 1), 23 * 60, UTC_OFFSET_MINUTES)).toEqual(
    buildWindow('22:00', '23:00'),
  );
});

test("tomorrow is the city's, also when the UTC date is a day behind", () => {
  expect(
    setStartDay(buildWindow('00:00', '00:30'), 1, toTimeMs('01:00'), UTC_OFFSET_MINUTES),
  ).toEqual(buildWindow('00:00', '00:30', 1));
});

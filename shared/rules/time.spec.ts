import { expect, test } from 'vitest';
import { getLocalDayDifference, getLocalDayStart } from './time.ts';

const ALMATY_OFFSET_MINUTES = 300;

test('the local day starts at midnight in the city, not in UTC', () => {
  expect(getLocalDayStart(Date.parse('2030-01-07T20:00Z'), ALMATY_OFFSET_MINUTES)).toBe(
    Date.parse('2030-01-08T00:00+05:00'),
  );
});

test.for([
  { time: '2030-01-06T23:59:59.999+05:00', expected: -1 },
  { time: '2030-01-07T00:00+05:00', expected: 0 },
  { time: '2030-01-07T23:59:59.999+05:00', expected: 0 },
  { time: '2030-01-08T00:00+05:00', expected: 1 },
])('$time is $expected days from 7 January', ({ time, expected }) => {
  const nowMs = Date.parse('2030-01-07T23:00+05:00');

  expect(getLocalDayDifference(Date.parse(time), nowMs, ALMATY_OFFSET_MINUTES)).toBe(expected);
});

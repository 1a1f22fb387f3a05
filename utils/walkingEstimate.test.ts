import { MINUTE_MS } from '../shared/rules/time';
import { toAlmatyTime } from '../test/setup/api-driver';
import { assessWalk, estimateWalkingDuration } from './walkingEstimate';

function assessTwentyMinuteWalk(now, ...endTimes) {
  const windows = endTimes.map(pickupEnd => ({ pickupStart: toAlmatyTime('18:00'), pickupEnd }));
  return assessWalk(20 * MINUTE_MS, windows, Date.parse(toAlmatyTime(now)), 300);
}

test.each([
  [0, 1],
  [0.4, 7],
  [1, 17],
  [4, 65],
])('%f km in a straight line takes %i min', (distanceKm, minutes) => {
  expect(estimateWalkingDuration(distanceKm)).toBe(minutes * MINUTE_MS);
});

test.each([
  ['19:30', 'inTime'],
  ['19:31', 'leaveNow'],
  ['19:40', 'leaveNow'],
  ['19:41', 'tooLate'],
])('at %s a 20-minute walk to a pickup that ends at 20:00 is %s', (now, outcome) => {
  expect(assessTwentyMinuteWalk(now, toAlmatyTime('20:00')).outcome).toBe(outcome);
});

test('the latest departure leaves 10 minutes to spare before the first window closes', () => {
  const walk = assessTwentyMinuteWalk('12:00', toAlmatyTime('22:00'), toAlmatyTime('20:00'));

  expect(walk.latestDepartureMs).toBe(Date.parse(toAlmatyTime('19:30')));
});

test('reports that only a later window is reachable', () => {
  const walk = assessTwentyMinuteWalk('19:50', toAlmatyTime('20:00'), toAlmatyTime('22:00'));

  expect(walk.outcome).toBe('laterWindowOnly');
});

test.each([
  ['00:00', 'inTime'],
  ['00:30', 'endsTomorrow'],
])("a window that ends at %s on the city's next day is %s", (end, outcome) => {
  expect(assessTwentyMinuteWalk('21:00', toAlmatyTime(end, 1)).outcome).toBe(outcome);
});

test('returns null when every window has ended', () => {
  expect(assessTwentyMinuteWalk('20:00', toAlmatyTime('20:00'))).toBeNull();
});

import { TEST_START_TIME, toAlmatyTime } from '../test/setup/api-driver';
import { buildOffer } from '../test/setup/builders';
import { groupStaffOffers, isOfferExpired } from './staffOffers';

const NOW_MS = Date.parse(TEST_START_TIME);

function buildPastOffer(dayOffset, start = '19:00') {
  return buildOffer({
    status: 'expired',
    pickupStart: toAlmatyTime(start, dayOffset),
    pickupEnd: toAlmatyTime('20:00', dayOffset),
  });
}

test.each([
  ['live', '19:59:59', false],
  ['live', '20:00:00', true],
  ['draft', '20:00:00', false],
])('a cached %s offer at %s is expired: %s', (status, now, expected) => {
  expect(isOfferExpired(buildOffer({ status }), Date.parse(toAlmatyTime(now)))).toBe(expected);
});

test('lists the latest expired offer for each title and part of the day', () => {
  const offers = [buildPastOffer(-1), buildPastOffer(-1, '13:00'), buildPastOffer(-2, '19:15')];

  expect(groupStaffOffers(offers, NOW_MS).repeatableOffers).toEqual(offers.slice(0, 2));
});

test('an offer that has been repeated is not repeatable again', () => {
  expect(groupStaffOffers([buildOffer(), buildPastOffer(-1)], NOW_MS)).toEqual({
    currentOffers: [buildOffer()],
    repeatableOffers: [],
  });
});

test("an old draft with the same title does not hide yesterday's offer", () => {
  const offers = [buildPastOffer(-1), { ...buildPastOffer(-9), status: 'draft' }];

  expect(groupStaffOffers(offers, NOW_MS).repeatableOffers).toEqual([offers[0]]);
});

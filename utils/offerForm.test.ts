import { TEST_START_TIME, toAlmatyTime } from '../test/setup/api-driver';
import { buildOffer } from '../test/setup/builders';
import { copyOfferValues, toOfferValues, validateOfferValues } from './offerForm';

const NOW_MS = Date.parse(TEST_START_TIME);
const VALUES = toOfferValues(buildOffer());

test.each([
  [toAlmatyTime('19:59:59', -1), 'PICKUP_END_TOO_FAR'],
  [toAlmatyTime('20:00:00', -1), undefined],
  [toAlmatyTime('19:59:59'), undefined],
  [toAlmatyTime('20:00:00'), 'PICKUP_END_IN_PAST'],
])('at %s a window that ends at 20:00 has the error %s', (now, code) => {
  expect(validateOfferValues(VALUES, Date.parse(now)).pickupEnd?.code).toBe(code);
});

test('an unreadable original price is not reported on the price', () => {
  expect(validateOfferValues({ ...VALUES, originalPriceKzt: '4.000' }, NOW_MS)).toMatchObject({
    priceKzt: undefined,
    originalPriceKzt: { code: 'AMOUNT_AMBIGUOUS' },
  });
});

test.each(['', '0', '51', '2.5', '1e1'])('rejects the stock %j', stockTotal => {
  expect(validateOfferValues({ ...VALUES, stockTotal }, NOW_MS).stockTotal).toEqual({
    code: 'OUT_OF_RANGE',
    min: 1,
    max: 50,
  });
});

test('the stock cannot go below the sold count', () => {
  const savedOffer = buildOffer({ stockTotal: 5, stockRemaining: 1 });

  expect(
    validateOfferValues({ ...VALUES, stockTotal: '3' }, NOW_MS, savedOffer).stockTotal,
  ).toEqual({ code: 'OUT_OF_RANGE', min: 4, max: 50 });
});

test('a copy of an offer with no stock has one box', () => {
  expect(copyOfferValues(buildOffer({ stockTotal: 0, stockRemaining: 0 })).stockTotal).toBe('1');
});

import { TEST_START_TIME, toAlmatyTime } from '../test/setup/api-driver';
import { buildOffer, buildOrder } from '../test/setup/builders';
import { addCartItem, findCartConflict, getCartWindow, reconcileCart, restoreCart } from './cart';

const NOW_MS = Date.parse(TEST_START_TIME);
const { title } = buildOffer();

function buildItem(qty = 1, offerOverrides = {}) {
  return { offer: buildOffer(offerOverrides), qty, addedAt: TEST_START_TIME };
}

function buildWindow(start, end) {
  return { pickupStart: toAlmatyTime(start), pickupEnd: toAlmatyTime(end) };
}

function reconcileWith(offer) {
  return reconcileCart(
    { items: [buildItem(2)], changes: [] },
    new Map([['offer-1', offer]]),
    NOW_MS,
  );
}

test.each([
  ['another location', { locationId: 'location-2' }, 'location'],
  ['a 14-minute overlap', buildWindow('19:46', '21:00'), 'window'],
  ['a 15-minute overlap', buildWindow('19:45', '21:00'), null],
])('findCartConflict for %s', (_, overrides, expected) => {
  expect(findCartConflict([buildItem()], buildOffer({ id: 'offer-2', ...overrides }))).toBe(
    expected,
  );
});

test('an offer does not conflict with its own earlier snapshot', () => {
  expect(findCartConflict([buildItem()], buildOffer(buildWindow('21:00', '22:00')))).toBeNull();
});

test('a 21st offer exceeds the item limit', () => {
  const items = Array.from({ length: 20 }, (_, index) => buildItem(1, { id: `other-${index}` }));

  expect(findCartConflict(items, buildOffer())).toBe('itemLimit');
});

test.each([
  [4, 4],
  [50, 5],
])('adding 3 to 3 with a stock of %i gives one item of %i', (stockRemaining, qty) => {
  expect(addCartItem([buildItem(3)], buildOffer({ stockRemaining }), 3, NOW_MS)).toMatchObject([
    { qty },
  ]);
});

test('the cart window is the overlap of its offers', () => {
  const items = [buildItem(), buildItem(1, buildWindow('19:30', '21:00'))];

  expect(getCartWindow(items)).toMatchObject(buildWindow('19:30', '20:00'));
});

test.each([
  ['deleted', null, 'unavailable'],
  ['paused', buildOffer({ status: 'paused' }), 'unavailable'],
  ['ended', buildOffer(buildWindow('11:00', '12:00')), 'unavailable'],
  ['sold-out', buildOffer({ status: 'sold_out', stockRemaining: 0 }), 'soldOut'],
])('reconcileCart removes a %s offer', (_, offer, type) => {
  expect(reconcileWith(offer)).toEqual({ items: [], changes: [{ title, type }] });
});

test.each([
  [{ stockRemaining: 2 }, []],
  [{ stockRemaining: 1 }, [{ title, type: 'qty', qty: 1 }]],
  [{ priceKzt: 1800 }, [{ title, type: 'price', previousPriceKzt: 1500, priceKzt: 1800 }]],
  [buildWindow('19:00', '21:00'), [{ title, type: 'window' }]],
])('reconcileCart records the changes for %j', (overrides, expected) => {
  expect(reconcileWith(buildOffer(overrides)).changes).toEqual(expected);
});

test('restoreCart reports a price that changed since the order', () => {
  const updates = new Map([['offer-1', buildOffer({ priceKzt: 1800 })]]);

  expect(restoreCart(buildOrder().items, updates, NOW_MS)).toMatchObject({
    items: [{ qty: 1, offer: { priceKzt: 1800 } }],
    changes: [{ type: 'price', previousPriceKzt: 1500 }],
  });
});

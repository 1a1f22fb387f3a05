import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { fetchOrder, freezeClock, test as orderTest } from '../setup/order-fixtures.ts';

const test = orderTest.extend({
  order: async ({ api, buyer, staff, offer }, use) => {
    await api.setClock(toAlmatyTime('19:00'));
    await use(await api.createCollectedOrder(buyer, staff, offer));
  },
});

function getReviewPath(order) {
  return `/v1/orders/${order.id}/review`;
}

test("a review updates the location's rating", async ({ buyer, order }) => {
  await buyer.post(getReviewPath(order), { stars: 4 });

  expect(await buyer.get(`/v1/locations/${order.locationId}`)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
    ratingHistogram: { 1: 0, 2: 0, 3: 0, 4: 1, 5: 0 },
  });
});

test('the order carries its review', async ({ buyer, order }) => {
  const review = await buyer.post(getReviewPath(order), { stars: 5, text: '😋'.repeat(500) });

  expect(await fetchOrder(buyer, order)).toMatchObject({ review });
});

test('only one of two simultaneous reviews of an order is saved', async ({ buyer, order }) => {
  const responses = await Promise.all(
    [4, 5].map(stars => buyer.request('POST', getReviewPath(order), { body: { stars } })),
  );

  expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([
    201,
    'ALREADY_REVIEWED',
  ]);
});

test('an order that is not collected cannot be reviewed', async ({ buyer, paidOrder }) => {
  await expect(buyer.post(getReviewPath(paidOrder), { stars: 4 })).rejects.toThrow(
    'ORDER_NOT_COLLECTED',
  );
});

test.for(['POST', 'PATCH'])(
  "%s does not find another user's order",
  async (method, { buyer, staff, order }) => {
    await buyer.post(getReviewPath(order), { stars: 1 });

    expect(await staff.request(method, getReviewPath(order), { body: { stars: 5 } })).toMatchObject(
      { status: 404 },
    );
  },
);

test.for(['POST', 'PATCH'])('%s applies the review rules', async (method, { buyer, order }) => {
  await buyer.post(getReviewPath(order), { stars: 4 });

  const { body } = await buyer.request(method, getReviewPath(order), {
    body: { stars: 4.5, text: 'a'.repeat(501) },
  });

  expect(body.details.fields).toEqual({
    stars: { code: 'OUT_OF_RANGE', min: 1, max: 5 },
    text: { code: 'TOO_LONG', max: 500 },
  });
});

test.for([
  [{ stars: 2 }, { stars: 2, text: 'Дәмді' }],
  [{ text: ' ' }, { stars: 4, text: null }],
  [{ text: null }, { stars: 4, text: null }],
])('the edit %j results in %j', async ([update, expected], { buyer, order }) => {
  await buyer.post(getReviewPath(order), { stars: 4, text: 'Дәмді' });

  await buyer.patch(getReviewPath(order), update);

  expect(await fetchOrder(buyer, order)).toMatchObject({ review: expected });
});

test('a review is editable for 7 days from its first posting', async ({ buyer, order, ports }) => {
  freezeClock(ports, '19:30');
  await buyer.post(getReviewPath(order), { stars: 4 });

  freezeClock(ports, '19:30', 7);
  expect(await buyer.patch(getReviewPath(order), { stars: 3 })).toMatchObject({
    editedAt: toAlmatyTime('19:30', 7),
  });

  freezeClock(ports, '19:30:01', 7);
  await expect(buyer.patch(getReviewPath(order), { stars: 2 })).rejects.toThrow(
    'REVIEW_EDIT_EXPIRED',
  );
});

test('the rating is right after simultaneous saves and edits', async ({ api, staff }) => {
  const offer = await api.publishOffer(staff, { stockTotal: 8 });
  await api.setClock(toAlmatyTime('19:00'));
  const reviewers = [];
  for (const stars of [2, 3, 3, 4, 5, 5, 5, 5]) {
    const buyer = await api.signIn();
    const order = await api.createCollectedOrder(buyer, staff, offer);
    reviewers.push({ buyer, stars, path: getReviewPath(order) });
  }

  await Promise.all(
    reviewers.map(async ({ buyer, stars, path }) => {
      await buyer.post(path, { stars: 1 });
      await Promise.all([buyer.patch(path, { stars }), buyer.patch(path, { stars })]);
    }),
  );

  expect(await staff.get('/v1/staff/location')).toMatchObject({
    ratingAvg: 4,
    ratingCount: 8,
    ratingHistogram: { 1: 0, 2: 1, 3: 2, 4: 1, 5: 4 },
  });
});

test('reviews are paged newest first', async ({ api, buyer, staff, offer, order }) => {
  await buyer.post(getReviewPath(order), { stars: 1 });
  const laterOrder = await api.createCollectedOrder(buyer, staff, offer);
  await buyer.post(getReviewPath(laterOrder), { stars: 5 });
  const path = `/v1/locations/${order.locationId}/reviews?limit=1`;

  const firstPage = await buyer.get(path);
  const secondPage = await buyer.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ stars: 5 }]);
  expect(secondPage).toMatchObject({ items: [{ stars: 1 }], nextCursor: null });
});

test('a public review has no user or order id', async ({ buyer, staff, order }) => {
  await buyer.post(getReviewPath(order), { stars: 4 });

  const { items } = await staff.get(`/v1/locations/${order.locationId}/reviews`);

  expect(Object.keys(items[0])).toEqual([
    'id',
    'locationId',
    'stars',
    'text',
    'createdAt',
    'editedAt',
  ]);
});

test("only the owner reads a suspended location's reviews", async ({ api, buyer, staff }) => {
  await api.backoffice.patch(`/v1/backoffice/locations/${staff.location.id}`, {
    status: 'suspended',
  });
  const path = `/v1/locations/${staff.location.id}/reviews`;

  expect(await staff.request('GET', path)).toMatchObject({ status: 200 });
  expect(await buyer.request('GET', path)).toMatchObject({ status: 404 });
});

import axios from 'axios';
import { expect } from 'vitest';
import { test } from './route-fixtures.ts';

test('an action accepts the empty form that axios sends for a POST without data', async ({
  scenario: { staff, offer },
}) => {
  const { data } = await axios.post(`/v1/staff/offers/${offer.id}/pause`, undefined, {
    baseURL: staff.baseUrl,
    headers: { authorization: `Bearer ${staff.token}` },
    proxy: false,
  });

  expect(data.status).toBe('paused');
});

test('favorites are paged, newest first', async ({ scenario: { buyer, staff, otherStaff } }) => {
  await buyer.put(`/v1/favorites/${otherStaff.location.id}`);

  const firstPage = await buyer.get('/v1/favorites?limit=1');
  const secondPage = await buyer.get(`/v1/favorites?limit=1&cursor=${firstPage.nextCursor}`);

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ id: otherStaff.location.id }] },
    { items: [{ id: staff.location.id }], nextCursor: null },
  ]);
});

test('address search takes a limit', async ({ scenario: { staff } }) => {
  const { items } = await staff.get('/v1/staff/geocode?cityId=almaty&q=а&limit=1');

  expect(items).toHaveLength(1);
});

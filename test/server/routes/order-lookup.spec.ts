import { expect } from 'vitest';
import { test } from './route-fixtures.ts';

test('the back office finds an order by its number', async ({ scenario }) => {
  const { backoffice, order } = scenario;

  const { items } = await backoffice.get(`/v1/backoffice/orders?number=${order.number}`);

  expect(items).toMatchObject([{ id: order.id }]);
});

test('an unknown order number gives an empty list', async ({ server }) => {
  const { items } = await server.api.backoffice.get('/v1/backoffice/orders?number=1');

  expect(items).toEqual([]);
});

import { expect } from 'vitest';
import { buildOfferInput } from '../setup/api-driver.ts';
import { test } from '../setup/test-server.ts';

test('an edit keeps the fields that it omits', async ({ api }) => {
  const staff = await api.createStaff();
  const { id } = await api.publishOffer(staff);

  const offer = await staff.patch(`/v1/staff/offers/${id}`, { priceKzt: 1200 });

  expect(offer).toMatchObject({ ...buildOfferInput(), priceKzt: 1200, status: 'live' });
});

import { expect } from '@playwright/test';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { dropNextResponse, openApp, test } from './support/fixtures.ts';
import { showQrCode, typePickupCode } from './support/staff-steps.ts';
import { getButton } from './support/locators.ts';

/** Opens Code check at `time`, with one paid order for 19:00–20:00. */
async function openCodeCheck(page, api, time = '19:10') {
  const staff = await api.createStaff();
  const buyer = await api.signIn();
  const offer = await api.publishOffer(staff);
  const order = await api.createPaidOrder(buyer, offer);
  await api.setClock(toAlmatyTime(time));
  await openApp(page, staff, '/staff/code-check');
  return { staff, buyer, offer, order };
}

test('acceptance check 8: a code in the window collects the order and raises the statistics', async ({
  page,
  api,
}) => {
  const { buyer, order } = await openCodeCheck(page, api);

  await typePickupCode(page, order.pickupCode);

  await expect(page.getByRole('dialog', { name: 'Hand over 1 box' })).toContainText('Тәтті бокс');
  expect(await buyer.get(`/v1/orders/${order.id}`)).toMatchObject({ status: 'collected' });
  expect(await buyer.get('/v1/me/stats')).toMatchObject({ boxesSaved: 1, moneySavedKzt: 2500 });
});

test('acceptance check 9: a code one hour before the window is "Too early"', async ({
  page,
  api,
}) => {
  const { buyer, order } = await openCodeCheck(page, api, '18:00');

  await typePickupCode(page, order.pickupCode);

  await expect(page.getByRole('dialog', { name: 'Too early' })).toContainText(
    'The code works from 18:45',
  );
  expect(await buyer.get(`/v1/orders/${order.id}`)).toMatchObject({ status: 'paid' });
});

test('a second check of a code shows when it was collected', async ({ page, api }) => {
  const { order } = await openCodeCheck(page, api);
  await typePickupCode(page, order.pickupCode);
  await getButton(page, 'Next buyer').click();

  await typePickupCode(page, order.pickupCode);

  await expect(page.getByRole('dialog', { name: 'Already collected' })).toContainText(
    /Today, 19:1\d/,
  );
});

test('a retry after a lost response succeeds', async ({ page, api }) => {
  const { order } = await openCodeCheck(page, api);
  await dropNextResponse(page, '**/code-checks');
  await typePickupCode(page, order.pickupCode);

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Hand over 1 box' })).toBeVisible();
});

test('retyping a code after a lost response and a restart succeeds', async ({ page, api }) => {
  const { order } = await openCodeCheck(page, api);
  await dropNextResponse(page, '**/code-checks');
  await typePickupCode(page, order.pickupCode);
  await expect(page.getByRole('heading', { name: 'Code not checked' })).toBeVisible();

  await page.reload();
  await typePickupCode(page, order.pickupCode);

  await expect(page.getByRole('heading', { name: 'Hand over 1 box' })).toBeVisible();
});

test('the scanner stays open for the next customer', async ({ page, api }) => {
  const { buyer, offer, order } = await openCodeCheck(page, api);
  const secondOrder = await api.createPaidOrder(buyer, offer, 2);
  await getButton(page, 'Scan QR code').click();
  await showQrCode(page, order.pickupCode);
  await getButton(page, 'Next buyer').click();

  await showQrCode(page, secondOrder.pickupCode);

  await expect(page.getByRole('heading', { name: 'Hand over 2 boxes' })).toBeVisible();
});

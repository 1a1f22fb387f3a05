import { expect } from '@playwright/test';
import { buildIdempotencyHeader, toAlmatyTime } from '../setup/api-driver.ts';
import {
  expectPickupCode,
  fillCart,
  getVisibleText,
  payForCart,
  test,
} from './support/order-steps.ts';
import { getButton } from './support/locators.ts';
import { blockApi, openApp } from './support/fixtures.ts';

test('acceptance check 11: offline, the cached code is two taps away and ordering is disabled', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);
  await payForCart(page, 'Success');
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  const [order] = (await buyer.get('/v1/orders')).items;
  await page.goto(`/offers/${offer.id}`);
  await getButton(page, 'Add to cart').click();

  await blockApi(page);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Show code/ }).click();

  await expectPickupCode(page, order.pickupCode);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getButton(page, 'Pay with Kaspi')).toBeDisabled();
});

test('the QR code is scannable in dark mode on a small offline phone without scrolling', async ({
  page,
  api,
  buyer,
  offer,
}) => {
  const order = await api.createPaidOrder(buyer, offer);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, buyer, `/orders/${order.id}`);
  await expect(getVisibleText(page, 'Paid')).toBeVisible();

  await blockApi(page);
  await page.reload();

  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await expectPickupCode(page, order.pickupCode);
});

test('the stored order list is refreshed after a restart', async ({ page, api, buyer, offer }) => {
  await openApp(page, buyer, '/orders');
  await expect(getVisibleText(page, 'No orders yet')).toBeVisible();
  await api.createPaidOrder(buyer, offer);

  await page.reload();

  await expect(page.getByRole('button', { name: /Show code/ })).toBeVisible();
});

test('cancelling a paid order refunds it and removes the code', async ({
  page,
  api,
  buyer,
  offer,
}) => {
  const order = await api.createPaidOrder(buyer, offer);
  await openApp(page, buyer, `/orders/${order.id}`);

  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(getVisibleText(page, 'Refund of 1 600 ₸')).toBeInViewport();
  await expect(getVisibleText(page, 'Returned through Kaspi')).toBeVisible();
  await expect(page.getByRole('img', { name: /Pickup code/ })).toBeHidden();
});

test('cancelling a reserved order charges nothing', async ({ page, api, buyer, offer }) => {
  const order = await api.createReservedOrder(buyer, offer);
  await openApp(page, buyer, `/orders/${order.id}`);

  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(getVisibleText(page, 'You were not charged.')).toBeVisible();
});

test('a payment that arrives after the reservation expired is explained and refunded', async ({
  page,
  api,
  buyer,
  offer,
}) => {
  const order = await api.createReservedOrder(buyer, offer);
  await api.setClock(toAlmatyTime('12:11'));
  await api.anonymous.post('/dev/payments', { orderId: order.id, outcome: 'success' });

  await openApp(page, buyer, `/orders/${order.id}`);

  await expect(page.getByText('Your payment arrived after the order was cancelled.')).toBeVisible();
  await expect(getVisibleText(page, 'Refund of 1 600 ₸')).toBeVisible();
});

test('the open ticket offers Rate once the staff accept its code', async ({
  page,
  api,
  staff,
  buyer,
  offer,
}) => {
  const order = await api.createPaidOrder(buyer, offer);
  await api.setClock(toAlmatyTime('19:10'));
  await openApp(page, buyer, `/orders/${order.id}`);
  await expect(page.getByRole('timer')).toContainText('Pickup ends in');

  await staff.post('/v1/staff/code-checks', { code: order.pickupCode }, buildIdempotencyHeader());

  await getButton(page, 'Rate').click();
  await expect(page).toHaveURL(`/orders/${order.id}/review`);
});

test('a tap on the pickup reminder opens the order', async ({ page, api, buyer, offer }) => {
  const order = await api.createPaidOrder(buyer, offer);
  await api.setClock(toAlmatyTime('18:20'));
  await page.clock.install();
  await openApp(page, buyer, `/orders/${order.id}`);
  await getButton(page, 'Turn on notifications').click();
  await getButton(page, 'Back').click();

  await page.clock.fastForward('10:00');
  await page.getByRole('button', { name: /Pickup starts soon/ }).click();

  await expectPickupCode(page, order.pickupCode);
});

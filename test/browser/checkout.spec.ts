import { expect } from '@playwright/test';
import { toAlmatyTime } from '../setup/api-driver.ts';
import {
  choosePaymentOutcome,
  expectPickupCode,
  fillCart,
  getVisibleText,
  payForCart,
  test,
} from './support/order-steps.ts';
import { dropNextResponse } from './support/fixtures.ts';
import { getButton } from './support/locators.ts';

async function listOrders(buyer) {
  return (await buyer.get('/v1/orders')).items;
}

async function getStock(staff, offer) {
  return (await staff.get(`/v1/staff/offers/${offer.id}`)).stockRemaining;
}

test('acceptance check 4: the cart shows the subtotal, fee and total', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer, 2);

  await expect(page.getByRole('group', { name: 'Subtotal' })).toContainText('3 000 ₸');
  await expect(page.getByRole('group', { name: 'Service fee' })).toContainText('150 ₸');
  await expect(page.getByRole('group', { name: /^Total/ })).toContainText('3 150 ₸');
});

test('acceptance check 5: of two buyers paying for the last box, one sees "Only 0 left"', async ({
  page,
  openPage,
  api,
  staff,
  buyer,
}) => {
  const offer = await api.publishOffer(staff, { stockTotal: 1 });
  const pages = [page, await openPage()];
  await fillCart(pages[0], buyer, offer);
  await fillCart(pages[1], await api.signIn(), offer);

  await Promise.all(pages.map(buyerPage => getButton(buyerPage, 'Pay with Kaspi').click()));

  const outcomes = await Promise.all(
    pages.map(buyerPage => buyerPage.getByText(/^(Reserved|Only 0 left)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Only 0 left', 'Reserved']);
  expect(await getStock(staff, offer)).toBe(0);
});

test('acceptance check 6: an unpaid reservation is cancelled after 10 minutes', async ({
  page,
  api,
  staff,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);
  await payForCart(page, 'Timeout');
  await expect(page.getByRole('timer')).toContainText('Time left to pay');
  expect(await getStock(staff, offer)).toBe(2);
  const [order] = await listOrders(buyer);

  await api.setClock(new Date(Date.parse(order.createdAt) + 10 * 60_000).toISOString());

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await expect(getVisibleText(page, 'The reservation expired')).toBeVisible();
  expect(await getStock(staff, offer)).toBe(3);
});

test('acceptance check 7: a successful payment shows the code and its QR code', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);

  await payForCart(page, 'Success');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  const [{ pickupCode }] = await listOrders(buyer);
  expect(pickupCode).toMatch(/^\d{6}$/);
  await expectPickupCode(page, pickupCode);
});

test('a declined payment can be retried without rebuilding the cart', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer, 2);
  await payForCart(page, 'Decline');

  await getButton(page, 'Try again').click();
  await payForCart(page, 'Success');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([
    { status: 'paid', totalKzt: 3150 },
    { status: 'cancelled', cancellationCause: 'payment_declined' },
  ]);
});

test('a changed price is paid only after confirmation', async ({ page, staff, buyer, offer }) => {
  await fillCart(page, buyer, offer);
  await staff.patch(`/v1/staff/offers/${offer.id}`, { priceKzt: 1800 });

  await getButton(page, 'Pay with Kaspi').click();

  await expect(page.getByRole('dialog')).toContainText('The new total is 1 900 ₸.');
  expect(await listOrders(buyer)).toEqual([]);
  await getButton(page, 'Confirm and pay').click();
  await expect(getVisibleText(page, 'Reserved')).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ totalKzt: 1900 }]);
});

test('too little stock reduces the quantity and asks for confirmation', async ({
  page,
  api,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer, 3);
  await api.createPaidOrder(await api.signIn(), offer, 2);

  await getButton(page, 'Pay with Kaspi').click();

  await expect(page.getByRole('heading', { name: 'Only 1 left' })).toBeVisible();
  await getButton(page, 'Confirm and pay').click();
  await expect(getVisibleText(page, 'Reserved')).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ items: [{ qty: 1 }], totalKzt: 1600 }]);
});

test('a lost response and a restart lead to one order of the last boxes', async ({
  page,
  api,
  staff,
  buyer,
}) => {
  const offer = await api.publishOffer(staff, { stockTotal: 2 });
  await fillCart(page, buyer, offer, 2);
  await dropNextResponse(page, '**/v1/orders');
  await getButton(page, 'Pay with Kaspi').click();
  await expect(page.getByText('We could not confirm your order')).toBeVisible();

  await page.reload();
  await payForCart(page, 'Success');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ status: 'paid', totalKzt: 3150 }]);
  expect(await getStock(staff, offer)).toBe(0);
});

test('paying from the order list after a lost response empties the cart', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);
  await dropNextResponse(page, '**/v1/orders');
  await getButton(page, 'Pay with Kaspi').click();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Reserved/ }).click();
  await getButton(page, 'Continue payment').click();
  await choosePaymentOutcome(page, 'Success');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
});

test('a double tap on Pay creates one order and opens one payment', async ({
  page,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);

  await getButton(page, 'Pay with Kaspi').evaluate(button => {
    button.click();
    button.click();
  });
  await choosePaymentOutcome(page, 'Success');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  expect(await listOrders(buyer)).toHaveLength(1);
});

test('a reserved order can be paid after a restart', async ({ page, buyer, offer }) => {
  await fillCart(page, buyer, offer);
  await payForCart(page, 'Timeout');

  await page.goto('/orders');
  await page.getByRole('button', { name: /Reserved/ }).click();
  await getButton(page, 'Continue payment').click();
  await choosePaymentOutcome(page, 'Success');

  await expect(page.getByRole('img', { name: 'QR code for pickup' })).toBeVisible();
});

test('the cart can be paid after Kaspi was unavailable', async ({ page, api, buyer, offer }) => {
  await fillCart(page, buyer, offer);
  await api.anonymous.post('/dev/kaspi', { mode: 'down' });
  await getButton(page, 'Pay with Kaspi').click();
  await expect(page.getByRole('alert')).toContainText('Kaspi is unavailable');

  await api.anonymous.post('/dev/kaspi', { mode: 'ok' });
  await payForCart(page, 'Success');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});

test('a pickup time that changed at the last moment is shown before Kaspi opens', async ({
  page,
  staff,
  buyer,
  offer,
}) => {
  await fillCart(page, buyer, offer);
  await staff.patch(`/v1/staff/offers/${offer.id}`, {
    pickupStart: toAlmatyTime('21:00'),
    pickupEnd: toAlmatyTime('22:00'),
  });

  await getButton(page, 'Pay with Kaspi').click();

  await expect(page.getByText('The pickup time has changed.')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

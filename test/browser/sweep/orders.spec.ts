import { expect } from '@playwright/test';
import { TEST_BUYER } from '../../../dev/test-logins.ts';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import { getVisibleText, test } from '../support/order-steps.ts';
import { getButton } from '../support/locators.ts';
import { blockApi, demoTest, openApp, signInAsTestLogin } from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

async function sweepOrder(page, buyer, order, name) {
  await openApp(page, buyer, `/orders/${order.id}`);
  await expect(getButton(page, 'Report a problem')).toBeVisible();
  await sweepScreen(page, name);
}

demoTest('order list and paid order', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER), '/orders');
  await expect(page.getByRole('timer').first()).toBeVisible();
  await sweepScreen(page, 'orders-full');

  await page
    .getByRole('button', { name: /Show code/ })
    .first()
    .click();
  await sweepScreen(page, 'order-paid');

  await page.getByText('Where to collect').evaluate(element => element.scrollIntoView());
  await sweepScreen(page, 'order-paid-scrolled');

  await blockApi(page);
  await page.reload();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await sweepScreen(page, 'order-offline');
});

test('order list without orders', async ({ page, buyer }) => {
  await openApp(page, buyer, '/orders');
  await expect(getVisibleText(page, 'No orders yet')).toBeVisible();
  await sweepScreen(page, 'orders-empty');
});

test('unpaid order', async ({ page, api, buyer, offer }) => {
  const order = await api.createReservedOrder(buyer, offer, 2);
  await sweepOrder(page, buyer, order, 'order-reserved');

  await api.anonymous.post('/dev/payments', { orderId: order.id, outcome: 'decline' });
  await sweepOrder(page, buyer, order, 'order-declined');
});

test('refunded order', async ({ page, api, staff, buyer, offer }) => {
  const refundedOrder = await api.createPaidOrder(buyer, offer);
  await staff.post(`/v1/staff/orders/${refundedOrder.id}/cancel`, { reason: 'Сломалась печь' });
  await sweepOrder(page, buyer, refundedOrder, 'order-refunded');

  const order = await api.createPaidOrder(buyer, offer);
  await openApp(page, buyer, `/orders/${order.id}`);
  await getButton(page, 'Cancel order').click();
  await sweepScreen(page, 'order-cancel-dialog');

  await api.anonymous.post('/dev/kaspi', { mode: 'down' });
  await getButton(page, 'Yes, cancel').click();
  await expect(getVisibleText(page, 'Waiting for Kaspi')).toBeVisible();
  await sweepScreen(page, 'order-refund-pending');
});

test('finished order', async ({ page, api, staff, buyer, offer }) => {
  await api.setClock(toAlmatyTime('19:10'));
  const missedOrder = await api.createPaidOrder(buyer, offer);
  const order = await api.createCollectedOrder(buyer, staff, offer, 2);
  await sweepOrder(page, buyer, order, 'order-collected');

  await buyer.post(`/v1/orders/${order.id}/review`, { stars: 4, text: 'Свежие баурсаки!' });
  await sweepOrder(page, buyer, order, 'order-reviewed');

  await api.setClock(toAlmatyTime('20:31'));
  await sweepOrder(page, buyer, missedOrder, 'order-no-show');
});

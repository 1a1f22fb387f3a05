import { expect } from '@playwright/test';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import { blockApi, openApp, test } from '../support/fixtures.ts';
import { typePickupCode } from '../support/staff-steps.ts';
import { getButton } from '../support/locators.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

async function sweepResult(page, code, heading, name) {
  await typePickupCode(page, code);
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await sweepScreen(page, `code-check-${name}`);
  await page.getByRole('dialog').getByRole('button').last().click();
}

test('keypad and scanner', async ({ page, api }) => {
  await openApp(page, await api.createStaff(), '/staff/code-check');
  await typePickupCode(page, '407');
  await sweepScreen(page, 'code-check');

  await getButton(page, 'Scan QR code').click();
  await sweepScreen(page, 'code-check-scanner');

  for (const [control, name] of [
    ['[Deny once]', 'permission-required'],
    ['[Deny always]', 'permission-blocked'],
    ['[No camera]', 'no-camera'],
  ]) {
    await page.getByText('Fake camera').click();
    await getButton(page, control).click();
    await sweepScreen(page, `code-check-${name}`);
    await getButton(page, 'Type the code').click();
    await getButton(page, 'Scan QR code').click();
  }
});

test('the keypad and the scan button fit above the tab bar at 320x568', async ({ page, api }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await api.createStaff(), '/staff/code-check');

  const scanButton = await getButton(page, 'Scan QR code').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  expect(scanButton.y + scanButton.height).toBeLessThan(tabBar.y);
});

test('results', async ({ page, api }) => {
  const staff = await api.createStaff();
  const buyer = await api.signIn();
  const offer = await api.publishOffer(staff, { stockTotal: 5 });
  await openApp(page, staff, '/staff/code-check');
  await sweepResult(page, '407118', 'Unknown code', 'unknown');

  const order = await api.createPaidOrder(buyer, offer, 2);
  const missedOrder = await api.createPaidOrder(buyer, offer);
  const refundedOrder = await api.createPaidOrder(buyer, offer);
  await staff.post(`/v1/staff/orders/${refundedOrder.id}/cancel`, { reason: 'Сломалась печь' });
  await sweepResult(page, order.pickupCode, 'Too early', 'too-early');
  await sweepResult(page, refundedOrder.pickupCode, 'Order refunded', 'refunded');

  await api.setClock(toAlmatyTime('19:10'));
  await sweepResult(page, order.pickupCode, 'Hand over 2 boxes', 'accepted');
  await sweepResult(page, order.pickupCode, 'Already collected', 'already-collected');

  await api.setClock(toAlmatyTime('20:31'));
  await sweepResult(page, missedOrder.pickupCode, 'Too late', 'too-late');

  await blockApi(page);
  await sweepResult(page, order.pickupCode, 'Code not checked', 'failed');
  await sweepScreen(page, 'code-check-offline');
});

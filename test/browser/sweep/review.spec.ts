import { expect } from '@playwright/test';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import { blockApi, openApp, test } from '../support/fixtures.ts';
import { arrangeOpenOffer } from '../support/profile-steps.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const REVIEW_TEXT = 'Миндальный круассан чудесный, а классический немного помялся. ';

test('a new review', async ({ page, api }) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const order = await api.createCollectedOrder(buyer, staff, offer);
  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await openApp(page, buyer, `/orders/${order.id}/review`);
  await expect(commentField).toBeVisible();
  await sweepScreen(page, 'review');

  await commentField.fill(REVIEW_TEXT.repeat(9));
  await page.getByRole('button', { name: 'Post review' }).click();
  await sweepScreen(page, 'review-invalid');

  await blockApi(page);
  await commentField.fill(REVIEW_TEXT);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');
  await sweepScreen(page, 'review-offline');
});

test('a posted review', async ({ page, api }) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const order = await api.createCollectedOrder(buyer, staff, offer);
  await buyer.post(`/v1/orders/${order.id}/review`, { stars: 4, text: REVIEW_TEXT });
  await openApp(page, buyer, `/orders/${order.id}/review`);
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await sweepScreen(page, 'review-edit');

  await api.setClock(toAlmatyTime('12:00', 8));
  await page.reload();
  await expect(page.getByText('This review can no longer be edited.')).toBeVisible();
  await sweepScreen(page, 'review-read-only');
});

test('an order that is not collected', async ({ page, api }) => {
  const { buyer, offer } = await arrangeOpenOffer(api);
  const order = await api.createPaidOrder(buyer, offer);
  await openApp(page, buyer, `/orders/${order.id}/review`);
  await expect(page.getByText('Nothing to rate')).toBeVisible();
  await sweepScreen(page, 'review-unavailable');
});

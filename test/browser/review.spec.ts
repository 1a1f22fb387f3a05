import { expect } from '@playwright/test';
import { openApp, suspendRequests, test } from './support/fixtures.ts';
import { arrangeOpenOffer } from './support/profile-steps.ts';

test('acceptance check 10: 4 stars update the average, and a second review is refused', async ({
  page,
  openPage,
  api,
}) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const earlierOrder = await api.createCollectedOrder(buyer, staff, offer);
  await buyer.post(`/v1/orders/${earlierOrder.id}/review`, { stars: 5 });
  const order = await api.createCollectedOrder(buyer, staff, offer);
  const secondDevice = await openPage();
  await openApp(secondDevice, buyer, `/orders/${order.id}/review`);
  await secondDevice.getByRole('radio', { name: '1 star' }).click();
  const resumeSecondReview = await suspendRequests(secondDevice, '**/v1/orders/*/review');
  await secondDevice.getByRole('button', { name: 'Post review' }).click();

  await openApp(page, buyer, `/orders/${order.id}/review`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByText('4.5', { exact: true })).toBeVisible();
  resumeSecondReview();
  await expect(secondDevice.getByRole('alert')).toHaveText('You have already reviewed this order.');
  await expect(secondDevice.getByRole('button', { name: 'Save' })).toBeVisible();
  expect(await buyer.get(`/v1/locations/${order.locationId}`)).toMatchObject({
    ratingAvg: 4.5,
    ratingCount: 2,
  });
});

test.describe('from Order detail', () => {
  const getRateButton = page => page.getByRole('button', { name: 'Rate', exact: true });
  const getCommentField = page => page.getByRole('textbox', { name: 'Comment' });

  test.beforeEach(async ({ page, api }) => {
    const { buyer, staff, offer } = await arrangeOpenOffer(api);
    const order = await api.createCollectedOrder(buyer, staff, offer);
    await openApp(page, buyer, `/orders/${order.id}`);
    await getRateButton(page).click();
    await getCommentField(page).fill('Өте дәмді 🥐');
  });

  test('typed text survives Back', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await getRateButton(page).click();

    await expect(getCommentField(page)).toHaveValue('Өте дәмді 🥐');
  });

  test('a posted review is shown on the order', async ({ page }) => {
    await page.getByRole('radio', { name: '5 stars' }).click();
    await page.getByRole('button', { name: 'Post review' }).click();

    await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
    await expect(page.getByText('Өте дәмді 🥐')).toBeVisible();
  });
});

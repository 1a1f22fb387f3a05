import { expect } from '@playwright/test';
import { buildIdempotencyHeader } from '../setup/api-driver.ts';
import { findTextDefects } from './support/find-screen-defects.ts';
import { blockApi, openApp, test, unblockApi } from './support/fixtures.ts';
import { arrangeOpenOffer, confirmDeletion } from './support/profile-steps.ts';

async function expectSignedOutDevice(page) {
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter(key => /session|token/i.test(key))),
    )
    .toEqual([]);
}

async function getUserStatus(client) {
  return (await client.request('GET', '/v1/me')).status;
}

test('acceptance check 8: a collected order adds 1 box and 2 500 ₸ to the statistics', async ({
  page,
  api,
}) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const { pickupCode } = await api.createPaidOrder(buyer, offer);
  await openApp(page, buyer, '/profile');
  await expect(page.getByText('Money saved').locator('..')).toHaveText('Money saved0 ₸');
  await expect(page.getByText('boxes saved').locator('..')).toHaveText('0boxes saved');

  await page.getByRole('tab', { name: 'Orders' }).click();
  await staff.post('/v1/staff/code-checks', { code: pickupCode }, buildIdempotencyHeader());
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('Money saved').locator('..')).toHaveText('Money saved2 500 ₸');
  await expect(page.getByText('box saved').locator('..')).toHaveText('1box saved');
  await expect(page.getByText('of food (estimate)').locator('..')).toContainText('1 kg');
});

test('acceptance check 12: switching to Kazakh changes all labels without a restart', async ({
  page,
  api,
}) => {
  await openApp(page, await api.signIn(), '/catalog');
  const searchField = page.locator('input').filter({ visible: true });
  await searchField.fill('samsa');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('radio', { name: 'Қазақша' }).click();

  await expect(page.getByRole('tab', { name: 'Профиль', selected: true })).toBeVisible();
  await expect(page.getByText('Үнемделген сома')).toBeVisible();
  await expect.poll(() => findTextDefects(page, 'kk')).toEqual([]);
  await page.getByRole('tab', { name: 'Каталог' }).click();
  await expect(searchField).toHaveValue('samsa');
  await expect.poll(() => findTextDefects(page, 'kk')).toEqual([]);
});

test('a language chosen offline survives a reload and is saved on the user later', async ({
  page,
  api,
}) => {
  const buyer = await api.signIn();
  await openApp(page, buyer, '/profile');
  await expect(page.getByText('Money saved')).toBeVisible();
  await blockApi(page);

  await page.getByRole('radio', { name: 'Қазақша' }).click();
  await expect(page.getByText('Үнемделген сома')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Үнемделген сома')).toBeVisible();
  await unblockApi(page);
  await expect.poll(() => buyer.get('/v1/me')).toMatchObject({ language: 'kk' });
});

test('an empty savings card leads to the catalog', async ({ page, api }) => {
  await openApp(page, await api.signIn(), '/profile');

  await page.getByRole('button', { name: 'Find your first box' }).click();

  await expect(page.getByRole('tab', { name: 'Catalog', selected: true })).toBeVisible();
});

test('switching the role replaces the tabs and stays on Profile', async ({ page, api }) => {
  const buyer = await api.signIn();
  await openApp(page, buyer, '/profile');

  await page.getByRole('radio', { name: 'Establishment' }).click();

  await expect(page.getByRole('tab', { name: 'Code check' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
  expect(await buyer.get('/v1/me')).toMatchObject({ role: 'staff' });
});

test('notification toggles are saved from the switch and from its row', async ({ page, api }) => {
  const buyer = await api.signIn();
  await openApp(page, buyer, '/profile');
  await page.getByRole('button', { name: 'Notifications' }).click();

  await page.getByRole('switch', { name: 'Pickup reminder' }).click();
  await page.getByText('Refunds', { exact: true }).filter({ visible: true }).click();

  await expect
    .poll(() => buyer.get('/v1/me'))
    .toMatchObject({ notifyOnPayment: true, notifyBeforePickup: false, notifyOnRefund: false });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});

test.describe('sign-out', () => {
  async function confirmSignOut(page) {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }

  test('revokes the token and clears the device', async ({ page, api }) => {
    const buyer = await api.signIn();
    await openApp(page, buyer, '/profile');

    await confirmSignOut(page);

    await expectSignedOutDevice(page);
    await expect.poll(() => getUserStatus(buyer)).toBe(401);
  });

  test('works offline', async ({ page, api }) => {
    await openApp(page, await api.signIn(), '/profile');
    await expect(page.getByText('Money saved')).toBeVisible();
    await blockApi(page);

    await confirmSignOut(page);

    await expectSignedOutDevice(page);
  });
});

test.describe('deletion', () => {
  test('is blocked by a paid order and leads to the orders', async ({ page, api }) => {
    const { buyer, offer } = await arrangeOpenOffer(api);
    await api.createPaidOrder(buyer, offer);
    await openApp(page, buyer, '/profile/delete');

    await confirmDeletion(page);

    await expect(page.getByRole('alert')).toContainText('Collect or cancel your paid order');
    expect(await getUserStatus(buyer)).toBe(200);
    await page.getByRole('button', { name: 'Open orders' }).click();
    await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
  });

  test('closes the account and clears the device', async ({ page, api }) => {
    const { buyer, staff, offer } = await arrangeOpenOffer(api);
    await api.createCollectedOrder(buyer, staff, offer);
    await openApp(page, buyer, '/profile');
    await page.getByRole('button', { name: 'Delete my data' }).click();

    await confirmDeletion(page);

    await expect(page.getByText('Account closed. Your data will be erased.')).toBeVisible();
    await expectSignedOutDevice(page);
    expect(await getUserStatus(buyer)).toBe(401);
  });
});

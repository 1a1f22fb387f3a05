import { expect } from '@playwright/test';
import { getButtonContaining } from '../support/locators.ts';
import {
  blockApi,
  demoTest,
  failRequests,
  openApp,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const CITIES_URL = /\/v1\/cities$/;

demoTest('first city choice', async ({ page, api }) => {
  await openApp(page, await api.signIn({ cityId: null }));
  await expect(getButtonContaining(page, 'Yes, this is my city')).toBeVisible();
  await sweepScreen(page, 'city-initial');

  await page.getByRole('searchbox').fill('Бишкек');
  await sweepScreen(page, 'city-no-match');
});

test('city list loading and error states', async ({ page, api }) => {
  await failRequests(page, CITIES_URL);
  const resumeRequests = await suspendRequests(page, CITIES_URL);
  await openApp(page, await api.signIn({ cityId: null }));
  await expect(page.getByRole('heading', { name: 'Choose a city' })).toBeVisible();
  await sweepScreen(page, 'city-loading');

  resumeRequests();
  await expect(getButtonContaining(page, 'Try again')).toBeVisible();
  await sweepScreen(page, 'city-error');
});

test('city list offline', async ({ page, api }) => {
  await openApp(page, await api.signIn());
  await expect(getButtonContaining(page, 'Almaty')).toBeVisible();
  await blockApi(page);
  await getButtonContaining(page, 'Almaty').click();
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await sweepScreen(page, 'city-offline');
});

test('city change with a cart', async ({ page, api }) => {
  const offer = await api.publishOffer(await api.createStaff());
  await openApp(page, await api.signIn(), `/offers/${offer.id}`);
  await getButtonContaining(page, 'Add to cart').click();
  await page.goto('/city');
  await expect(page.getByRole('radio', { name: 'Almaty' })).toBeChecked();
  await sweepScreen(page, 'city-change');

  await page.getByRole('radio', { name: 'Astana' }).click();
  await sweepScreen(page, 'city-cart-dialog');
});

import { expect } from '@playwright/test';
import { TEST_BUYER } from '../../../dev/test-logins.ts';
import { grantPosition } from '../support/catalog-steps.ts';
import { getButtonContaining } from '../support/locators.ts';
import {
  blockApi,
  demoTest,
  failRequests,
  openApp,
  signInAsTestLogin,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const FAVORITES_URL = /\/v1\/favorites/;

demoTest('favorites', async ({ page, api }) => {
  await grantPosition(page);
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER), '/favorites');
  await expect(getButtonContaining(page, 'Remove from favourites').first()).toBeVisible();
  await sweepScreen(page, 'favorites');

  await blockApi(page);
  await page.reload();
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await expect(page.getByTestId('category-artwork').filter({ visible: true })).toHaveCount(3);
  await sweepScreen(page, 'favorites-offline');
});

test('favorites loading, error and empty states', async ({ page, api }) => {
  await failRequests(page, FAVORITES_URL);
  const resumeRequests = await suspendRequests(page, FAVORITES_URL);
  await openApp(page, await api.signIn(), '/favorites');
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await sweepScreen(page, 'favorites-loading');

  resumeRequests();
  await expect(getButtonContaining(page, 'Try again')).toBeVisible();
  await sweepScreen(page, 'favorites-error');

  await page.unroute(FAVORITES_URL);
  await getButtonContaining(page, 'Try again').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await sweepScreen(page, 'favorites-empty');
});

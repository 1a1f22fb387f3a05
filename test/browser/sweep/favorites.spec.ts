import { expect } from '@playwright/test';
import { TEST_BUYER } from '../../../dev/test-logins.ts';
import { getButton, grantPosition } from '../support/catalog-steps.ts';
import {
  demoTest,
  openApp,
  signInAsTestLogin,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

demoTest('favorites', async ({ page, api }) => {
  await grantPosition(page);
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER), '/favorites');
  await expect(getButton(page, 'Remove from favourites').first()).toBeVisible();
  await sweepScreen(page, 'favorites');
});

test('favorites loading and empty states', async ({ page, api }) => {
  const resumeRequests = await suspendRequests(page, /\/v1\/favorites/);
  await openApp(page, await api.signIn(), '/favorites');
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await sweepScreen(page, 'favorites-loading');

  resumeRequests();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await sweepScreen(page, 'favorites-empty');
});

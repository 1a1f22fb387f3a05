import { expect } from '@playwright/test';
import { TEST_BUYER, TEST_STAFF } from '../../../dev/test-logins.ts';
import {
  blockApi,
  demoTest,
  failRequests,
  openApp,
  signInAsTestLogin,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { arrangeOpenOffer } from '../support/profile-steps.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const STATS_URL = '**/v1/me/stats';

/** Scrolls in the smallest viewport, where the scroll range is the largest. */
async function scrollToEnd(page, lastElement) {
  await page.setViewportSize({ width: 320, height: 568 });
  await lastElement.evaluate(element => element.scrollIntoView());
}

demoTest("a buyer's profile", async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER), '/profile');
  await expect(page.getByText('Money saved')).toBeVisible();
  await sweepScreen(page, 'profile');

  await scrollToEnd(page, page.getByRole('button', { name: 'Delete my data' }));
  await sweepScreen(page, 'profile-scrolled');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await sweepScreen(page, 'profile-sign-out');
});

demoTest('a staff profile', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_STAFF), '/profile');
  await expect(page.getByRole('button', { name: 'City Almaty' })).toBeVisible();
  await sweepScreen(page, 'profile-staff');
});

test('savings while loading, failed, empty and offline', async ({ page, api }) => {
  await failRequests(page, STATS_URL);
  const resumeRequests = await suspendRequests(page, STATS_URL);
  await openApp(page, await api.signIn(), '/profile');
  await expect(page.getByRole('button', { name: 'City Almaty' })).toBeVisible();
  await sweepScreen(page, 'profile-loading');

  resumeRequests();
  await expect(page.getByText('Could not load your savings')).toBeVisible();
  await sweepScreen(page, 'profile-error');

  await page.unroute(STATS_URL);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Money saved')).toBeVisible();
  await blockApi(page);
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await sweepScreen(page, 'profile-empty-offline');
});

test('staff with a purchase and no location, and the notification toggles', async ({
  page,
  api,
}) => {
  const user = await api.signIn({ role: 'staff' });
  await api.createPaidOrder(user, await api.publishOffer(await api.createStaff()));
  await openApp(page, user, '/profile');
  await expect(page.getByText('Your purchases')).toBeVisible();
  await expect(page.getByText('Add your place')).toBeVisible();
  await sweepScreen(page, 'profile-staff-no-location');

  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Order paid' }).click();
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await sweepScreen(page, 'profile-notifications-requestable');

  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText('Notifications are allowed on this phone.')).toBeVisible();
  await sweepScreen(page, 'profile-notifications-granted');

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'blocked'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await sweepScreen(page, 'profile-notifications-blocked');
});

test('about', async ({ page, api }) => {
  await openApp(page, await api.signIn(), '/about');
  await expect(page.getByText('What we store')).toBeVisible();
  await sweepScreen(page, 'profile-about');

  await scrollToEnd(page, page.getByRole('button', { name: /Onest/ }));
  await sweepScreen(page, 'profile-about-credits');
});

test('deletion', async ({ page, api }) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  await api.createPaidOrder(buyer, offer);
  await openApp(page, staff, '/profile/delete');
  await expect(page.getByText(/Sales stop at once/)).toBeVisible();
  await sweepScreen(page, 'profile-deletion');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await sweepScreen(page, 'profile-deletion-confirm');

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Open orders' })).toBeVisible();
  await sweepScreen(page, 'profile-deletion-blocked');
});

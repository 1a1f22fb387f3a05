import { expect } from '@playwright/test';
import { TEST_PENDING_STAFF, TEST_STAFF } from '../../../dev/test-logins.ts';
import { buildOfferInput, toAlmatyTime } from '../../setup/api-driver.ts';
import {
  blockApi,
  demoTest,
  failRequests,
  openApp,
  signInAsTestLogin,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const LIST_REQUESTS = /staff\/offers/;

demoTest('offers and orders', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_STAFF), '/staff');
  await expect(page.getByText(/\d\d:\d\d/).first()).toBeVisible();
  await sweepScreen(page, 'staff-home');

  await page.getByRole('radio', { name: 'Orders' }).click();
  await sweepScreen(page, 'staff-orders');

  await page.getByRole('button', { name: 'Cancel order' }).first().click();
  await sweepScreen(page, 'staff-cancel-order');

  await getButton(page, 'Close').click();
  await blockApi(page);
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await sweepScreen(page, 'staff-orders-offline');
});

demoTest('pending location', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_PENDING_STAFF), '/staff');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await sweepScreen(page, 'staff-home-pending');
});

test('no location', async ({ page, api }) => {
  await openApp(page, await api.signIn({ role: 'staff' }), '/staff');
  await expect(getButton(page, 'Add your place')).toBeVisible();
  await sweepScreen(page, 'staff-onboarding');

  await page.getByRole('tab', { name: 'Code check' }).click();
  await sweepScreen(page, 'code-check-no-location');
});

test('loading, error and empty lists', async ({ page, api }) => {
  await failRequests(page, LIST_REQUESTS);
  const resumeRequests = await suspendRequests(page, LIST_REQUESTS);
  await openApp(page, await api.createStaff(), '/staff');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await sweepScreen(page, 'staff-home-loading');

  resumeRequests();
  await page.reload();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await sweepScreen(page, 'staff-home-error');

  await page.unroute(LIST_REQUESTS);
  await page.reload();
  await expect(page.getByText('No boxes yet')).toBeVisible();
  await sweepScreen(page, 'staff-home-empty');

  await page.getByRole('radio', { name: 'Orders' }).click();
  await sweepScreen(page, 'staff-orders-empty');
});

test('offer statuses', async ({ page, api }) => {
  const staff = await api.createStaff({ name: 'Кондитерская-пекарня «Тәтті нан» на Абая' });
  await api.publishOffer(staff, { title: 'Кешкі тоқаштар' });
  await api.setClock(toAlmatyTime('12:00', 1));
  await openApp(page, staff, '/staff');
  await expect(page.getByText('Repeat', { exact: true })).toBeVisible();
  await sweepScreen(page, 'staff-home-repeat');

  const window = { pickupStart: toAlmatyTime('19:00', 1), pickupEnd: toAlmatyTime('20:00', 1) };
  await api.createPaidOrder(await api.signIn(), await api.publishOffer(staff, window), 3);
  const pausedOffer = await api.publishOffer(staff, {
    ...window,
    title: 'Большой семейный бокс с выпечкой и десертами на весь вечер',
  });
  await staff.post(`/v1/staff/offers/${pausedOffer.id}/pause`);
  await staff.post('/v1/staff/offers', buildOfferInput(window));
  await page.reload();
  await page.getByText('Draft', { exact: true }).evaluate(element => element.scrollIntoView());
  await sweepScreen(page, 'staff-home-statuses');

  await api.backoffice.patch(`/v1/backoffice/locations/${staff.location.id}`, {
    status: 'suspended',
  });
  await page.reload();
  await expect(page.getByText('Sales are suspended')).toBeVisible();
  await sweepScreen(page, 'staff-home-suspended');
});

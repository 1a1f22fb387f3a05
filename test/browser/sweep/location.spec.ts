import { expect } from '@playwright/test';
import { buildLocationInput } from '../../setup/api-driver.ts';
import { allowPosition, createLocationWithOffer, waitForMap } from '../support/map-steps.ts';
import { getButton } from '../support/locators.ts';
import { demoTest, failRequests, openApp, suspendRequests, test } from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const LOCATION_URL = /\/v1\/locations\//;

function scrollToSection(page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '72px';
    heading.scrollIntoView();
  });
}

demoTest.describe('with a position', () => {
  demoTest.use(allowPosition());

  demoTest('location page', async ({ page, api }) => {
    const buyer = await api.signIn();
    const { items } = await buyer.get('/v1/map/pins?cityId=almaty');
    const [pin] = items.sort((a, b) => b.ratingCount - a.ratingCount);
    await openApp(page, buyer, `/locations/${pin.id}`);
    await expect(page.getByText(/Pickup ends/)).toBeVisible();
    await waitForMap(page);
    await sweepScreen(page, 'location');

    await scrollToSection(page, 'Where to collect');
    await sweepScreen(page, 'location-pickup');

    await getButton(page, 'Directions').click();
    await sweepScreen(page, 'location-directions');

    await getButton(page, 'Close').click();
    await scrollToSection(page, 'Reviews');
    await sweepScreen(page, 'location-reviews');
  });
});

test('location page while loading and after an error', async ({ page, api }) => {
  const { location } = await api.createStaff();
  await suspendRequests(page, LOCATION_URL);
  await openApp(page, await api.signIn(), `/locations/${location.id}`);
  await expect(getButton(page, 'Back')).toBeVisible();
  await sweepScreen(page, 'location-loading');

  await failRequests(page, LOCATION_URL);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await sweepScreen(page, 'location-error');
});

test('location without boxes, reviews or a photo', async ({ page, api }) => {
  const { location } = await api.createStaff({
    name: 'Кондитерская-пекарня «Шығыс тәттілері» у Зелёного базара',
  });
  await openApp(page, await api.signIn(), `/locations/${location.id}`);
  await expect(page.getByText('No boxes right now', { exact: true })).toBeVisible();
  await waitForMap(page);
  await sweepScreen(page, 'location-empty');
});

test('location page offline, without a position', async ({ page, api, context }) => {
  const { location } = await createLocationWithOffer(api);
  await openApp(page, await api.signIn(), `/locations/${location.id}`);
  await waitForMap(page);
  await context.setOffline(true);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await sweepScreen(page, 'location-offline');
});

test('pending location for its owner and for a buyer', async ({ page, api }) => {
  const staff = await api.signIn({ role: 'staff' });
  const { id } = await staff.post('/v1/staff/location', buildLocationInput());
  await openApp(page, staff, `/locations/${id}`);
  await waitForMap(page);
  await sweepScreen(page, 'location-owner-preview');

  await openApp(page, await api.signIn(), `/locations/${id}`);
  await expect(page.getByText('This place is not available')).toBeVisible();
  await sweepScreen(page, 'location-not-found');
});

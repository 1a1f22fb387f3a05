import { expect } from '@playwright/test';
import {
  allowPosition,
  createLocationWithOffer,
  disableWebGl,
  getPin,
  waitForMap,
} from '../support/map-steps.ts';
import { getButton } from '../support/locators.ts';
import {
  blockApi,
  demoTest,
  failRequests,
  openApp,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const PINS_URL = /\/v1\/map\/pins/;

demoTest.describe('with a position', () => {
  demoTest.use(allowPosition());

  demoTest('map of Almaty', async ({ page, api }) => {
    await openApp(page, await api.signIn(), '/map');
    await expect(getButton(page, /zoom in/).first()).toBeVisible();
    await waitForMap(page);
    await sweepScreen(page, 'map');

    await getButton(page, 'My location').click();
    await waitForMap(page);
    await getButton(page, /boxes from/)
      .first()
      .dispatchEvent('click');
    await expect(getButton(page, 'Close')).toBeVisible();
    await sweepScreen(page, 'map-selected');

    await getButton(page, 'Close').click();
    await getButton(page, 'List').click();
    await sweepScreen(page, 'map-list');
  });
});

demoTest('locations at one point', async ({ page, api }) => {
  const buyer = await api.signIn();
  const { items } = await buyer.get('/v1/map/pins?cityId=almaty');
  const mallPin = items.find(
    pin => items.filter(({ lat, lon }) => lat === pin.lat && lon === pin.lon).length > 2,
  );
  await openApp(page, buyer, `/map?locationId=${mallPin.id}`);
  await getButton(page, 'Close').click();
  await getButton(page, /places here/).click();
  await sweepScreen(page, 'map-group');
});

demoTest('map of Astana', async ({ page, api }) => {
  await openApp(page, await api.signIn({ cityId: 'astana' }), '/map');
  await expect(getButton(page, 'List')).toBeVisible();
  await waitForMap(page);
  await sweepScreen(page, 'map-astana');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No places match')).toBeVisible();
  await sweepScreen(page, 'map-no-matches');
});

test('map while loading, and of an empty city without a schematic', async ({ page, api }) => {
  const resumeRequests = await suspendRequests(page, PINS_URL);
  await openApp(page, await api.signIn({ cityId: 'shymkent' }), '/map');
  await waitForMap(page);
  await sweepScreen(page, 'map-loading');

  resumeRequests();
  await page.reload();
  await expect(page.getByText('No boxes in this city right now')).toBeVisible();
  await waitForMap(page);
  await sweepScreen(page, 'map-empty');
});

test('map after a server error, and offline', async ({ page, api }) => {
  const { location } = await createLocationWithOffer(api);
  await failRequests(page, PINS_URL);
  await openApp(page, await api.signIn(), '/map');
  await expect(page.getByText('Could not load the places')).toBeVisible();
  await waitForMap(page);
  await sweepScreen(page, 'map-error');

  await page.unroute(PINS_URL);
  await getButton(page, 'Try again').click();
  await expect(getPin(page, location.name)).toBeVisible();
  await blockApi(page);
  await page.reload();
  await getPin(page, location.name).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await sweepScreen(page, 'map-offline');
});

test('list in place of a failed map', async ({ page, api }) => {
  await createLocationWithOffer(
    api,
    { name: 'Кондитерская-пекарня «Шығыс тәттілері» у Зелёного базара' },
    { priceKzt: 12_500, originalPriceKzt: 30_000, stockTotal: 50 },
  );
  await disableWebGl(page);
  await openApp(page, await api.signIn(), '/map');
  await expect(page.getByText('The map is unavailable')).toBeVisible();
  await sweepScreen(page, 'map-fallback');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No places match')).toBeVisible();
  await sweepScreen(page, 'map-fallback-no-matches');
});

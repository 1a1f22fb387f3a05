import { expect } from '@playwright/test';
import {
  allowPosition,
  createLocationWithOffer,
  denyPosition,
  disableWebGl,
  dragMap,
  getMap,
  getPin,
  getPinCard,
  waitForMap,
} from './support/map-steps.ts';
import { getButton } from './support/locators.ts';
import { blockApi, openApp, test } from './support/fixtures.ts';

const BAKERY = { name: 'Тәтті нан', lat: 43.2425, lon: 76.9496 };
const NEARBY_CAFE = { name: 'Дала кофе', category: 'cafe', lat: 43.244, lon: 76.952 };
const REMOTE_STORE = { name: 'Береке маркет', category: 'store', lat: 43.14, lon: 76.9 };
const DISTANCE = /\d\sk?m/;

/** The bakery and the cafe share a cluster when the whole city is in view. */
async function openCityMap(page, api, path = '/map') {
  await createLocationWithOffer(api, BAKERY);
  await createLocationWithOffer(api, NEARBY_CAFE, { title: 'Обед дня' });
  await createLocationWithOffer(api, REMOTE_STORE, { title: 'Овощи и фрукты' });
  await openApp(page, await api.signIn(), path);
}

async function selectBakery(page) {
  await getButton(page, '2 places, zoom in').click();
  await getPin(page, BAKERY.name).click();
  await expect(getPinCard(page, BAKERY.name)).toContainText(
    /Today, 19:00–20:00.*3 left.*from 1\s500\s₸/,
  );
}

async function addOfferToCart(page) {
  await page.getByRole('button', { name: /Тәтті бокс/ }).click();
  await page.getByRole('button', { name: /^Add to cart/ }).click();
  await page.getByRole('button', { name: /^Go to cart/ }).click();
  await expect(page.getByRole('tab', { name: /Cart.*1/, selected: true })).toBeVisible();
}

function openTab(page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test.describe('with the position allowed', () => {
  test.use(allowPosition());

  test('goes from a cluster to the cart, with distances', async ({ page, api }) => {
    await openCityMap(page, api);
    await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();

    await selectBakery(page);
    await expect(getPinCard(page, BAKERY.name)).toContainText(/690\sm/);
    await getPinCard(page, BAKERY.name).click();

    await expect(page.getByText('About 12 min on foot')).toBeVisible();
    await expect(page.getByText('Pickup ends at 20:00, so leave by 19:38')).toBeVisible();
    await addOfferToCart(page);
  });
});

test('goes from a cluster to the cart with the position denied', async ({ page, api }) => {
  await denyPosition(page);
  await openCityMap(page, api);

  await selectBakery(page);
  await expect(getPinCard(page, BAKERY.name)).not.toContainText(DISTANCE);
  await getPinCard(page, BAKERY.name).click();

  await page.getByRole('button', { name: /Can I make it/ }).click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Close').click();
  await addOfferToCart(page);
});

test.describe('far outside the chosen city', () => {
  test.use(allowPosition({ latitude: 51.14, longitude: 71.43 }));

  test('shows the city without distances', async ({ page, api }) => {
    await openCityMap(page, api);

    await getPin(page, REMOTE_STORE.name).click();

    await expect(getPinCard(page, REMOTE_STORE.name)).not.toContainText(DISTANCE);
    await getButton(page, 'My location').click();
    await expect(page.getByRole('heading', { name: 'You are far from this city' })).toBeVisible();
  });
});

test('a tap lists all three locations at one point in a mall', async ({ page, api }) => {
  const names = ['Тәтті нан', 'Дала кофе', 'Береке маркет'];
  for (const name of names) {
    await createLocationWithOffer(api, { name });
  }
  await openApp(page, await api.signIn(), '/map');

  await getButton(page, '3 places here').click();

  for (const name of names) {
    await expect(getPinCard(page, name)).toBeVisible();
  }
  await getPinCard(page, 'Дала кофе').click();
  await expect(page.getByRole('heading', { name: 'Дала кофе' })).toBeVisible();
});

test('lists the same locations when the browser has no WebGL', async ({ page, api }) => {
  await disableWebGl(page);
  await openCityMap(page, api);
  await expect(page.getByRole('heading', { name: '3 places' })).toBeVisible();

  await getPinCard(page, REMOTE_STORE.name).click();

  await expect(page.getByRole('heading', { name: REMOTE_STORE.name })).toBeVisible();
  await expect(getButton(page, 'Show on the map')).toBeHidden();
});

test('the selected pin stays above its card on a small screen', async ({ page, api }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCityMap(page, api);
  const pin = getPin(page, REMOTE_STORE.name);

  await pin.click();

  await expect(async () => {
    const cardBox = await getPinCard(page, REMOTE_STORE.name).boundingBox();
    const pinBox = await pin.boundingBox();
    expect(pinBox.y + pinBox.height).toBeLessThan(cardBox.y - 20);
  }).toPass();
  await expect(pin).toBeInViewport({ ratio: 1 });
});

test('a tap on the map closes the card', async ({ page, api }) => {
  await openCityMap(page, api);
  await selectBakery(page);

  await getMap(page).click({ position: { x: 20, y: 120 } });

  await expect(getPinCard(page, BAKERY.name)).toBeHidden();
});

test("shows the results of the catalog's search", async ({ page, api }) => {
  await openCityMap(page, api, '/catalog');
  await page.getByRole('searchbox').fill('ovoshi');

  await openTab(page, 'Map');

  await expect(getButton(page, /boxes from|zoom in/)).toHaveCount(1);
  await expect(getPin(page, REMOTE_STORE.name)).toBeInViewport();
});

test('moves to a search result that is out of view', async ({ page, api }) => {
  await openCityMap(page, api);
  await getButton(page, '2 places, zoom in').click();
  await expect(getPin(page, REMOTE_STORE.name)).toBeHidden();

  await page.getByRole('searchbox').fill('береке');

  await expect(getPin(page, REMOTE_STORE.name)).toBeInViewport();
});

test('keeps the camera while another tab is open', async ({ page, api }) => {
  await openCityMap(page, api);
  await getButton(page, '2 places, zoom in').click();
  await dragMap(page, 30, 90);
  const pinBox = await getPin(page, BAKERY.name).boundingBox();

  await openTab(page, 'Orders');
  await openTab(page, 'Map');

  await waitForMap(page);
  await expect.poll(() => getPin(page, BAKERY.name).boundingBox()).toEqual(pinBox);
});

test('"Whole city" brings every location into view', async ({ page, api }) => {
  await openCityMap(page, api);
  await selectBakery(page);

  await getButton(page, 'Whole city').click();

  await expect(getPin(page, REMOTE_STORE.name)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, '2 places, zoom in')).toBeInViewport({ ratio: 1 });
});

test('follows a change of city', async ({ page, api }) => {
  await createLocationWithOffer(api, {
    name: 'Есіл нан',
    cityId: 'astana',
    lat: 51.13,
    lon: 71.43,
  });
  await openCityMap(page, api);
  await selectBakery(page);

  await page.getByRole('tab').first().click();
  await page.getByRole('button', { name: /Change city/ }).click();
  await page.getByText('Astana', { exact: true }).click();
  await openTab(page, 'Map');

  await expect(getPin(page, 'Есіл нан')).toBeInViewport();
  await expect(getPinCard(page, BAKERY.name)).toBeHidden();
});

test('shows cached pins under the banner after an offline restart', async ({ page, api }) => {
  await openCityMap(page, api);
  await expect(getPin(page, REMOTE_STORE.name)).toBeVisible();

  await blockApi(page);
  await page.reload();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getPin(page, REMOTE_STORE.name)).toBeInViewport();
});

test("the location page's snippet opens the Map tab on its pin", async ({ page, api }) => {
  await openCityMap(page, api);
  await getButton(page, 'List').click();
  await getPinCard(page, NEARBY_CAFE.name).click();

  await getButton(page, 'Show on the map').click();

  await expect(getPin(page, NEARBY_CAFE.name)).toHaveAttribute('aria-expanded', 'true');
  await expect(getPin(page, NEARBY_CAFE.name)).toBeInViewport({ ratio: 1 });
  await expect(getPin(page, BAKERY.name)).toBeVisible();
});

test('the location page copies the address', async ({ page, api, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { location } = await api.createStaff();
  await openApp(page, await api.signIn(), `/locations/${location.id}`);

  await getButton(page, 'Copy address').click();

  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(location.address);
});

test('draws the map without a request to another host', async ({ page, api, baseURL }) => {
  const origins = new Set();
  page.context().on('request', request => origins.add(new URL(request.url()).origin));

  await openCityMap(page, api);
  await waitForMap(page);

  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

import { expect } from '@playwright/test';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { uploadPhoto } from '../setup/test-photos.ts';
import {
  EMPTY_CATALOG_MESSAGE,
  getOfferCards,
  grantPosition,
  readVisibleTitles,
} from './support/catalog-steps.ts';
import { getButtonContaining } from './support/locators.ts';
import { blockApi, openApp, test, unblockApi } from './support/fixtures.ts';

const NEAREST = 'Тәтті бокс';
const CHEAPEST = 'Плов и самса';
const EARLIEST = 'Овощи и фрукты';

async function publishThreeOffers(api) {
  const bakery = await api.createStaff({ name: 'Наубай', lat: 43.245, lon: 76.935 });
  const cafe = await api.createStaff({ name: 'Дастархан', category: 'cafe', lat: 43.3 });
  const store = await api.createStaff({ name: 'Береке', category: 'store', lat: 43.26 });
  await api.publishOffer(bakery, { title: NEAREST, contentsCategory: 'desserts' });
  await api.publishOffer(cafe, {
    title: CHEAPEST,
    contentsCategory: 'meals',
    priceKzt: 900,
    diets: ['halal'],
    pickupStart: toAlmatyTime('09:00', 1),
    pickupEnd: toAlmatyTime('10:00', 1),
  });
  const openOffer = await api.publishOffer(store, {
    title: EARLIEST,
    contentsCategory: 'groceries',
    priceKzt: 2500,
    pickupStart: toAlmatyTime('11:00'),
  });
  return { store, openOffer };
}

async function openCatalog(page, api) {
  await openApp(page, await api.signIn());
  await expect(getOfferCards(page)).toHaveCount(3);
}

function expectTitles(page, expectedTitles) {
  return expect.poll(() => readVisibleTitles(page)).toEqual(expectedTitles);
}

test('acceptance check 2: a buyer sees a published offer with "3 left"', async ({ page, api }) => {
  await openApp(page, await api.signIn());
  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
  await page.getByRole('tab', { name: 'Cart' }).click();

  await api.publishOffer(await api.createStaff());
  await page.getByRole('tab', { name: 'Catalog' }).click();

  for (const text of ['3 left', '1 500 ₸', '4 000 ₸', '−62%', 'Today, 19:00–20:00', 'Тәтті нан']) {
    await expect(getOfferCards(page)).toContainText(text);
  }
});

test('searches titles and location names in any spelling', async ({ page, api }) => {
  await publishThreeOffers(api);
  await openCatalog(page, api);

  for (const [searchText, expectedTitles] of [
    ['ТӘТТІ', [NEAREST]],
    ['самсой плов', [CHEAPEST]],
    ['татти', [NEAREST]],
    ['bereke', [EARLIEST]],
    ['tatti', [NEAREST]],
    ['%', []],
  ]) {
    await page.getByRole('searchbox').fill(searchText);
    await expectTitles(page, expectedTitles);
  }
});

test('links to a matching location that has no offers', async ({ page, api }) => {
  const { location } = await api.createStaff({ name: 'Шаңырақ' });
  await openApp(page, await api.signIn());

  await page.getByRole('searchbox').fill('шанырак');
  await getButtonContaining(page, 'Шаңырақ').click();

  await expect(page).toHaveURL(`/locations/${location.id}`);
});

test('repeats a recent search after a restart', async ({ page, api }) => {
  await publishThreeOffers(api);
  await openCatalog(page, api);
  await page.getByRole('searchbox').fill('плов');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('searchbox')).not.toBeFocused();
  await page.reload();

  await page.getByRole('searchbox').click();
  await page.getByRole('group', { name: 'Recent searches' }).getByText('плов').click();

  await expectTitles(page, [CHEAPEST]);
});

test('each filter narrows the list until its chip is removed', async ({ page, api }) => {
  const { store, openOffer } = await publishThreeOffers(api);
  const reviewer = await api.signIn();
  const order = await api.createCollectedOrder(reviewer, store, openOffer);
  await reviewer.post(`/v1/orders/${order.id}/review`, { stars: 5 });
  await grantPosition(page);
  await openCatalog(page, api);
  await expectTitles(page, [NEAREST, EARLIEST, CHEAPEST]);
  await getButtonContaining(page, 'Add to favourites: Наубай').click();

  for (const [label, expectedTitle] of [
    ['Available now', EARLIEST],
    ['Tomorrow', CHEAPEST],
    ['Halal', CHEAPEST],
    ['Store', EARLIEST],
    ['4.5+', EARLIEST],
    ['Within 1 km', NEAREST],
    ['Favourites only', NEAREST],
  ]) {
    await getButtonContaining(page, 'Filters').click();
    await page.getByRole('checkbox', { name: label }).click();
    await getButtonContaining(page, 'Show 1 box').click();
    await expectTitles(page, [expectedTitle]);

    await getButtonContaining(page, 'Remove filter').filter({ hasText: label }).click();
    await expect(getOfferCards(page)).toHaveCount(3);
  }
});

test('filters by a price range as people type it', async ({ page, api }) => {
  await publishThreeOffers(api);
  await openCatalog(page, api);

  await getButtonContaining(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Price from' }).fill('1 000');
  await page.getByRole('textbox', { name: 'Price up to' }).fill('1500 ₸');
  await getButtonContaining(page, 'Show 1 box').click();

  await expectTitles(page, [NEAREST]);
});

test('dragging the filter sheet down discards its draft', async ({ page, api }) => {
  await publishThreeOffers(api);
  await openCatalog(page, api);
  await getButtonContaining(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();

  await page.getByRole('heading', { name: 'Filters' }).hover();
  await page.mouse.down();
  await page.mouse.move(170, 500, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Filters' })).toBeHidden();
  await expect(getButtonContaining(page, 'Remove filter')).toBeHidden();
});

test('sorts by distance, price and pickup start', async ({ page, api }) => {
  await publishThreeOffers(api);
  await grantPosition(page);
  await openCatalog(page, api);

  for (const [label, expectedTitles] of [
    ['Cheapest first', [CHEAPEST, NEAREST, EARLIEST]],
    ['Earliest pickup', [EARLIEST, NEAREST, CHEAPEST]],
    ['Nearest first', [NEAREST, EARLIEST, CHEAPEST]],
  ]) {
    await getButtonContaining(page, 'Sort:').click();
    await page.getByRole('radio', { name: label }).click();
    await expectTitles(page, expectedTitles);
  }
});

test('shows distances once the user shares the position', async ({ page, api }) => {
  await publishThreeOffers(api);
  await openCatalog(page, api);
  await expect(getOfferCards(page, NEAREST)).not.toContainText('400 m');

  await getButtonContaining(page, 'See what is near you').click();
  await grantPosition(page);
  await getButtonContaining(page, 'Use my location').click();

  await expect(getOfferCards(page, NEAREST)).toContainText('400 m');
  await expectTitles(page, [NEAREST, EARLIEST, CHEAPEST]);
});

test('a favorite appears on another device', async ({ page, api, openPage }) => {
  const buyer = await api.signIn();
  await api.publishOffer(await api.createStaff());
  await openApp(page, buyer);

  await getButtonContaining(page, 'Add to favourites: Тәтті нан').click();
  await expect.poll(async () => (await buyer.get('/v1/favorites')).items).toHaveLength(1);

  const otherPage = await openPage();
  await openApp(otherPage, buyer, '/favorites');
  await expect(getButtonContaining(otherPage, /^Тәтті нан/)).toContainText('1 box');
});

test('swipes between the photos of an offer', async ({ page, api }) => {
  const staff = await api.createStaff();
  const photos = [await uploadPhoto(staff), await uploadPhoto(staff)];
  const offer = await api.publishOffer(staff, { photos });
  await openApp(page, await api.signIn(), `/offers/${offer.id}`);
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

  await page.mouse.move(200, 120);
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
});

test.describe('offline cold start', () => {
  test.beforeEach(async ({ page, api }) => {
    await publishThreeOffers(api);
    await grantPosition(page);
    await openCatalog(page, api);
  });

  async function restartOffline(page) {
    await blockApi(page);
    await page.reload();
    await expect(page.getByText('You are offline')).toBeVisible();
  }

  test('shows the cached list with its age, then recovers by itself', async ({ page, api }) => {
    await restartOffline(page);
    await expect(page.getByText(/^Updated/)).toBeVisible();
    await expect(getOfferCards(page)).toHaveCount(3);

    const staff = await api.createStaff({ lat: 43.245, lon: 76.93 });
    await api.publishOffer(staff, { title: 'Жаңа бокс' });
    await unblockApi(page);

    await expect(getOfferCards(page, 'Жаңа бокс')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('You are offline')).toBeHidden();
  });

  test('shows the unfiltered list, even when it was cached with another sort', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Ready meals' }).click();
    await expectTitles(page, [CHEAPEST]);
    await page.context().clearPermissions();

    await restartOffline(page);

    await expect(getOfferCards(page)).toHaveCount(3);
  });

  test('opens a cached offer with ordering disabled', async ({ page }) => {
    await restartOffline(page);

    await getOfferCards(page, NEAREST).click();

    await expect(page.getByRole('heading', { name: NEAREST })).toBeVisible();
    await expect(getButtonContaining(page, 'Add to cart')).toBeDisabled();
  });
});

import { expect } from '@playwright/test';
import { TEST_BUYER } from '../../../dev/test-logins.ts';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import {
  EMPTY_CATALOG_MESSAGE,
  getOfferCards,
  grantPosition,
  OFFER_LIST_URL,
  scrollDown,
} from '../support/catalog-steps.ts';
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
import { denyPosition } from '../support/map-steps.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

demoTest('catalog with a position', async ({ page, api }) => {
  await grantPosition(page);
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER));
  await expect(getOfferCards(page).first()).toBeVisible();
  await sweepScreen(page, 'catalog');

  await getButtonContaining(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Today' }).click();
  await page.getByRole('textbox', { name: 'Price up to' }).fill('2000');
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await sweepScreen(page, 'catalog-filter-sheet');

  await getButtonContaining(page, /^Show \d+ box/).click();
  await expect(getButtonContaining(page, 'Remove filter: Halal')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await scrollDown(page, 400);
  await sweepScreen(page, 'catalog-filtered');

  await blockApi(page);
  await page.reload();
  await page.getByRole('searchbox').fill('плов');
  await expect(page.getByText('This is your last saved list')).toBeVisible();
  await sweepScreen(page, 'catalog-offline');
});

demoTest('catalog without a position', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER));
  await getButtonContaining(page, 'See what is near you').click();
  await sweepScreen(page, 'catalog-position-prompt');

  await getButtonContaining(page, 'Not now').click();
  await getButtonContaining(page, 'Sort: Earliest pickup').click();
  await sweepScreen(page, 'catalog-sort-sheet');
});

test('catalog with a failed and a blocked position', async ({ page, context, api }) => {
  await api.publishOffer(await api.createStaff());
  await openApp(page, await api.signIn());
  await getButtonContaining(page, 'See what is near you').click();
  await grantPosition(page, null);
  await getButtonContaining(page, 'Use my location').click();
  await expect(getButtonContaining(page, 'Locate me again')).toBeVisible();
  await sweepScreen(page, 'catalog-position-failed');

  await context.clearPermissions();
  await denyPosition(page);
  await getButtonContaining(page, 'Locate me again').click();
  await expect(getButtonContaining(page, 'Open Settings')).toBeVisible();
  await sweepScreen(page, 'catalog-position-blocked');
});

test('catalog without matches and after a failed refresh', async ({ page, api }) => {
  await api.publishOffer(await api.createStaff());
  await openApp(page, await api.signIn());
  await expect(getOfferCards(page)).toBeVisible();
  await page.getByRole('searchbox').fill('суши');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await sweepScreen(page, 'catalog-no-matches');

  await failRequests(page, OFFER_LIST_URL);
  await getButtonContaining(page, 'Clear filters').click();
  await expect(page.getByText('Could not update the list')).toBeVisible();
  await sweepScreen(page, 'catalog-refresh-failed');
});

demoTest('catalog search', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_BUYER));
  await page.getByRole('searchbox').fill('Тихая буханка');
  await expect(page.getByText('Places with no boxes right now')).toBeVisible();
  await sweepScreen(page, 'catalog-search-location');

  await getButtonContaining(page, 'Clear search').click();
  await page.getByRole('searchbox').click();
  await expect(getButtonContaining(page, 'Clear history')).toBeVisible();
  await sweepScreen(page, 'catalog-search-recent');
});

test('catalog loading, error and empty states', async ({ page, api }) => {
  await failRequests(page, OFFER_LIST_URL);
  const resumeRequests = await suspendRequests(page, OFFER_LIST_URL);
  await openApp(page, await api.signIn({ cityId: 'oskemen' }));
  await expect(getButtonContaining(page, 'Oskemen')).toBeVisible();
  await sweepScreen(page, 'catalog-loading');

  resumeRequests();
  await expect(getButtonContaining(page, 'Try again')).toBeVisible();
  await sweepScreen(page, 'catalog-error');

  await page.unroute(OFFER_LIST_URL);
  await page.reload();
  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
  await sweepScreen(page, 'catalog-empty');

  await api.backoffice.patch('/v1/backoffice/cities/oskemen', { active: false });
  await page.reload();
  await expect(page.getByText('City unavailable')).toBeVisible();
  await sweepScreen(page, 'catalog-city-inactive');
});

test('catalog with long texts, far from the city', async ({ page, api }) => {
  const staff = await api.createStaff({
    name: 'Семейная пекарня-кондитерская «Алтын дән» на Жибек Жолы',
  });
  await api.publishOffer(staff, {
    title: 'Большой семейный бокс с выпечкой, пирогами и пирожными',
    priceKzt: 12_500,
    originalPriceKzt: 125_000,
    stockTotal: 1,
    pickupStart: toAlmatyTime('11:00'),
    pickupEnd: toAlmatyTime('12:25'),
  });
  await grantPosition(page, { latitude: 51.14, longitude: 71.43 });
  await openApp(page, await api.signIn());
  await expect(getOfferCards(page)).toContainText('Last box');
  await sweepScreen(page, 'catalog-long-text');

  await getButtonContaining(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Price from' }).fill('1500,50');
  await expect(getButtonContaining(page, 'Locate me again')).toBeVisible();
  await sweepScreen(page, 'catalog-filter-sheet-no-position');
});

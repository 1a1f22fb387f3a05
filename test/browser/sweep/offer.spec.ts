import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { TEST_BUYER } from '../../../dev/test-logins.ts';
import { getOfferCards, grantPosition, scrollDown } from '../support/catalog-steps.ts';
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

const OFFER_URL = /\/v1\/offers\/[\da-f-]{36}$/;

demoTest('offer detail', async ({ page, api }) => {
  const buyer = await signInAsTestLogin(api, TEST_BUYER);
  const { items } = await buyer.get('/v1/offers?cityId=almaty&limit=100');
  const offer = items.find(({ photos, diets }) => photos.length > 1 && diets.length > 0);
  await grantPosition(page);
  await openApp(page, buyer, `/offers/${offer.id}`);
  await expect(getButtonContaining(page, 'Add to cart')).toBeVisible();
  await sweepScreen(page, 'offer');

  await scrollDown(page, 1000);
  await expect(page.getByText('Pay with Kaspi, then show')).toBeInViewport();
  await sweepScreen(page, 'offer-scrolled');
});

test('offer detail offline', async ({ page, api }) => {
  await api.publishOffer(await api.createStaff());
  await openApp(page, await api.signIn());
  await expect(getOfferCards(page)).toBeVisible();
  await blockApi(page);
  await getOfferCards(page).click();
  await expect(getButtonContaining(page, 'Add to cart')).toBeDisabled();
  await sweepScreen(page, 'offer-offline');
});

test('offer detail loading and error states', async ({ page, api }) => {
  await failRequests(page, OFFER_URL);
  const resumeRequests = await suspendRequests(page, OFFER_URL);
  await openApp(page, await api.signIn(), `/offers/${randomUUID()}`);
  await expect(getButtonContaining(page, 'Back')).toBeVisible();
  await sweepScreen(page, 'offer-loading');

  resumeRequests();
  await expect(getButtonContaining(page, 'Try again')).toBeVisible();
  await sweepScreen(page, 'offer-error');
});

test('unavailable offers', async ({ page, api }) => {
  const offer = await api.publishOffer(await api.createStaff(), { contentsCategory: 'desserts' });
  await api.createReservedOrder(await api.signIn(), offer, offer.stockTotal);
  await openApp(page, await api.signIn(), `/offers/${offer.id}`);
  await expect(page.getByText('This box has sold out')).toBeVisible();
  await sweepScreen(page, 'offer-sold-out');

  await api.setClock(offer.pickupEnd);
  await page.reload();
  await expect(page.getByText('Pickup for this box has ended')).toBeVisible();
  await sweepScreen(page, 'offer-ended');

  await page.goto(`/offers/${randomUUID()}`);
  await expect(page.getByText('This box is no longer on sale')).toBeVisible();
  await sweepScreen(page, 'offer-not-found');
});

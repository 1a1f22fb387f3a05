import type { Page } from '@playwright/test';
import { getButtonContaining } from './locators.ts';

export const OFFER_LIST_URL = /\/v1\/offers\?/;
const ALMATY_CENTER = { latitude: 43.245, longitude: 76.93 };
export const EMPTY_CATALOG_MESSAGE =
  'No boxes right now in this city — try later or widen filters.';

export function getOfferCards(page: Page, title = '') {
  return getButtonContaining(page, /usually/).filter({ hasText: title });
}

/** Returns the titles in the viewport from top to bottom. Recycling makes the DOM order differ. */
export function readVisibleTitles(page: Page) {
  return getOfferCards(page).evaluateAll(cards =>
    cards
      .map(card => ({ title: card.innerText.split('\n')[0], rect: card.getBoundingClientRect() }))
      .filter(({ rect }) => rect.bottom > 0 && rect.top < innerHeight)
      .sort((a, b) => a.rect.top - b.rect.top)
      .map(card => card.title),
  );
}

export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 380);
  await page.mouse.wheel(0, distance);
}

export async function grantPosition(page: Page, position = ALMATY_CENTER) {
  await page.context().setGeolocation(position);
  await page.context().grantPermissions(['geolocation']);
}

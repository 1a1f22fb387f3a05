import { expect, type Page } from '@playwright/test';
import { getButton } from './locators.ts';

export const ALMATY_POSITION = { latitude: 43.2445, longitude: 76.9415 };

/** `test.use` options for a device that allows access to its position. */
export function allowPosition(geolocation = ALMATY_POSITION) {
  return { geolocation, permissions: ['geolocation'] };
}

/** Headless Chromium leaves a permission prompt unanswered; an empty grant denies it. */
export function denyPosition(page: Page) {
  return page.context().grantPermissions([]);
}

export function disableWebGl(page: Page) {
  return page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    };
  });
}

export function getMap(page: Page) {
  return page.locator('.maplibregl-map:visible').last();
}

export function waitForMap(page: Page) {
  return expect(getMap(page)).toHaveAttribute('aria-busy', 'false');
}

export function getPin(page: Page, locationName: string) {
  return getButton(page, new RegExp(`^${locationName}, .*boxes from`));
}

export function getPinCard(page: Page, locationName: string) {
  return page.getByRole('button').filter({ hasText: locationName });
}

/** Creates an active location with one live offer. */
export async function createLocationWithOffer(api, locationOverrides = {}, offerOverrides = {}) {
  const staff = await api.createStaff(locationOverrides);
  return { staff, location: staff.location, offer: await api.publishOffer(staff, offerOverrides) };
}

export async function dragMap(page: Page, deltaX: number, deltaY: number) {
  await waitForMap(page);
  await page.mouse.move(20, 240);
  await page.mouse.down();
  await page.mouse.move(20 + deltaX, 240 + deltaY, { steps: 4 });
  await page.mouse.up();
  await waitForMap(page);
}

import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { openApp, test as baseTest } from './fixtures.ts';
import { getButton } from './locators.ts';

/** `offer` has 3 boxes at 1500 KZT for 19:00-20:00. */
export const test = baseTest.extend({
  staff: async ({ api }, use) => use(await api.createStaff()),
  buyer: async ({ api }, use) => use(await api.signIn()),
  offer: async ({ api, staff }, use) => use(await api.publishOffer(staff)),
});

export const ORDERS_URL = /\/v1\/orders(\?|$)/;

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Adds `qty` boxes on the offer's screen and opens the cart once it has been rechecked. */
export async function fillCart(page: Page, buyer, offer, qty = 1) {
  await openApp(page, buyer, `/offers/${offer.id}`);
  for (let count = 1; count < qty; count += 1) {
    await getButton(page, 'Increase quantity').click();
  }
  await getButton(page, 'Add to cart').click();
  const recheck = page.waitForResponse(`**/v1/offers/${offer.id}`);
  await page.getByRole('button', { name: 'Go to cart' }).click();
  await recheck;
}

export function choosePaymentOutcome(page: Page, outcome: 'Success' | 'Decline' | 'Timeout') {
  return page
    .frameLocator('iframe[title="Payment stand-in"]')
    .getByRole('button', { name: outcome })
    .click();
}

export async function payForCart(page: Page, outcome: 'Success' | 'Decline' | 'Timeout') {
  await getButton(page, 'Pay with Kaspi').click();
  await choosePaymentOutcome(page, outcome);
}

export async function expectPickupCode(page: Page, code: string) {
  const digits = page.getByRole('img', { name: `Pickup code: ${[...code].join(', ')}` });
  await expect(digits).toContainText(code);
  await expect.poll(() => decodeQrCode(page)).toBe(code);
}

async function decodeQrCode(page: Page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  return jsQR(pixels, info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

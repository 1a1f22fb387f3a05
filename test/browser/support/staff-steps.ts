import { expect, type Page } from '@playwright/test';
import QRCode from 'qrcode';
import { createImage } from '../../setup/test-photos.ts';
import { getButton } from './locators.ts';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Picks `file` from the library in the open editor. */
export async function addPhoto(page: Page, file?: Buffer) {
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const buffer = file ?? (await createImage().jpeg().toBuffer());
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function waitForUploads(page: Page) {
  return expect(page.getByRole('progressbar', { name: /^Uploading photo/ })).toHaveCount(0);
}

/** Searches for `query` in the location editor and confirms the pin of the first result. */
export async function chooseAddress(page: Page, query: string, resultName: RegExp) {
  await getTextbox(page, 'Address').fill(query);
  await getButton(page, 'Find this address').click();
  await page.getByRole('button', { name: resultName }).first().click();
  await getButton(page, 'Confirm pin').click();
  await expect(page.getByText('Pin confirmed')).toBeVisible();
}

/** `time` is `HH:MM`, with minutes divisible by 5. */
export async function setPickupTime(
  page: Page,
  label: 'Pickup starts' | 'Pickup ends',
  time: string,
) {
  const [hour, minute] = time.split(':');
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('radiogroup', { name: 'Hours' }).getByRole('radio', { name: hour }).click();
  await page
    .getByRole('radiogroup', { name: 'Minutes' })
    .getByRole('radio', { name: minute })
    .click();
  await getButton(page, `Set to ${time}`).click();
}

export async function fillOfferForm(
  page: Page,
  { title = 'Тәтті бокс', price = '1500', originalPrice = '4000', stock = '3' } = {},
) {
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Price').fill(price);
  await getTextbox(page, 'Original price').fill(originalPrice);
  await getTextbox(page, 'Number of boxes').fill(stock);
}

/** Presses Publish in the offer editor and waits for Staff home. */
export async function submitOfferForm(page: Page) {
  await getButton(page, 'Publish').click();
  await expect(page.getByText('The box is on sale')).toBeVisible();
}

/** Starts and ends on Staff home. The window is today's. */
export async function publishOfferInEditor(
  page: Page,
  { start = '19:00', end = '20:00', ...fields } = {},
) {
  await getButton(page, 'New box').click();
  await fillOfferForm(page, fields);
  await setPickupTime(page, 'Pickup starts', start);
  await setPickupTime(page, 'Pickup ends', end);
  await submitOfferForm(page);
}

/** Types on the Code check keypad. The sixth digit submits the code. */
export async function typePickupCode(page: Page, code: string) {
  for (const digit of code) {
    await getButton(page, digit).click();
  }
}

/** Holds a QR code in front of the fake camera until the next call. */
export async function showQrCode(page: Page, value: string) {
  const buffer = await QRCode.toBuffer(value);
  await page
    .getByLabel('QR image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

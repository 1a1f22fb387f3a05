import type { Page } from '@playwright/test';
import { type ApiDriver, toAlmatyTime } from '../../setup/api-driver.ts';
import { createImage } from '../../setup/test-photos.ts';

/** Returns a buyer, and the staff of an offer whose pickup window is open. */
export async function arrangeOpenOffer(api: ApiDriver) {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff, { pickupStart: toAlmatyTime('12:00') });
  return { staff, offer, buyer: await api.signIn() };
}

export async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

export function sendAgentMessage(api: ApiDriver, threadId: string, text: string) {
  return api.backoffice.post(`/v1/backoffice/threads/${threadId}/messages`, { text });
}

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachPhoto(page: Page) {
  await page.getByRole('button', { name: 'Attach a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/ }).click();
  const buffer = await createImage({ background: '#6e8f53' }).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'box.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

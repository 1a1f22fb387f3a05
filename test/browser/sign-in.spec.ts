import { expect } from '@playwright/test';
import { generatePhone } from '../setup/api-driver.ts';
import { openApp, test } from './support/fixtures.ts';
import { enterWrongCode, openPhoneEntry, requestSignInCode } from './support/sign-in-steps.ts';

test('a wrong code, Back and a restart leave the user signed out', async ({ page, api }) => {
  const phone = generatePhone();
  await requestSignInCode(page, phone);
  await enterWrongCode(page, api, phone);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('a language switch keeps the typed phone number', async ({ page }) => {
  await openPhoneEntry(page);
  await page.getByRole('textbox', { name: 'Phone number' }).pressSequentially('87071234');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Қазақша' }).click();
  await page.getByRole('button', { name: 'Бастау' }).click();
  await page.getByRole('button', { name: 'Жалғастыру' }).click();

  await expect(page.getByRole('textbox', { name: 'Телефон нөмірі' })).toHaveValue('707 123 4');
});

test('a revoked session returns to Welcome with an explanation', async ({ page, api }) => {
  const buyer = await api.signIn();
  await buyer.post('/v1/auth/sign-out');

  await openApp(page, buyer);

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

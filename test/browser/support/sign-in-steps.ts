import { expect, type Page } from '@playwright/test';
import type { ApiDriver } from '../../setup/api-driver.ts';

export async function openPhoneEntry(page: Page, roleName = 'Buyer') {
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('radio', { name: roleName }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function requestSignInCode(page: Page, phone: string, roleName?: string) {
  await openPhoneEntry(page, roleName);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
}

export async function signInBySms(page: Page, api: ApiDriver, phone: string, roleName?: string) {
  await requestSignInCode(page, phone, roleName);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(phone));
}

export async function enterWrongCode(page: Page, api: ApiDriver, phone: string) {
  const wrongCode = (await api.readSignInCode(phone)) === '111111' ? '222222' : '111111';
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(wrongCode);
  await expect(page.getByRole('alert')).toHaveText('Wrong code. Check the SMS and try again.');
}

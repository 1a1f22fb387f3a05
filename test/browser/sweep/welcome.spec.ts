import { expect } from '@playwright/test';
import { generatePhone } from '../../setup/api-driver.ts';
import { blockApi, test } from '../support/fixtures.ts';
import { enterWrongCode, openPhoneEntry, requestSignInCode } from '../support/sign-in-steps.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

test('welcome and role selection', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await sweepScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Get started' }).click();
  await sweepScreen(page, 'welcome-role');
});

test('phone entry', async ({ page }) => {
  await openPhoneEntry(page);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('70712');
  await page.getByRole('button', { name: 'Get code' }).click();
  await sweepScreen(page, 'welcome-phone-invalid');

  await blockApi(page);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(generatePhone());
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');
  await sweepScreen(page, 'welcome-phone-offline');
});

test('code entry', async ({ page, api }) => {
  const phone = generatePhone();
  await requestSignInCode(page, phone);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('407');
  await sweepScreen(page, 'welcome-code');

  await enterWrongCode(page, api, phone);
  await sweepScreen(page, 'welcome-code-wrong');
});

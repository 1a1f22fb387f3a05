import { expect } from '@playwright/test';
import { generatePhone, toAlmatyTime } from '../setup/api-driver.ts';
import { payForCart } from './support/order-steps.ts';
import { getOfferCards } from './support/catalog-steps.ts';
import { openApp, test } from './support/fixtures.ts';
import { signInBySms } from './support/sign-in-steps.ts';
import { publishOfferInEditor, typePickupCode } from './support/staff-steps.ts';
import { getButton } from './support/locators.ts';

test('staff publish a box, and a new buyer finds it, pays and collects it', async ({
  page: buyerPage,
  openPage,
  api,
}) => {
  const staffPage = await openPage();
  await openApp(staffPage, await api.createStaff());
  await publishOfferInEditor(staffPage, { price: '1500', originalPrice: '4000', stock: '3' });

  await signInBySms(buyerPage, api, generatePhone());
  await getButton(buyerPage, 'Yes, this is my city').click();
  await getOfferCards(buyerPage, '3 left').click();
  await getButton(buyerPage, 'Add to cart').click();
  await buyerPage.getByRole('button', { name: 'Go to cart' }).click();
  await payForCart(buyerPage, 'Success');
  const pickupCode = await buyerPage.getByRole('img', { name: /^Pickup code: / }).innerText();

  await api.setClock(toAlmatyTime('19:10'));
  await staffPage.getByRole('tab', { name: 'Code check' }).click();
  await typePickupCode(staffPage, pickupCode.replace(/\D/g, ''));

  await expect(staffPage.getByRole('dialog', { name: 'Hand over 1 box' })).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: /^Rate/ })).toBeVisible();
});

import { expect } from '@playwright/test';
import { generatePhone } from '../setup/api-driver.ts';
import { EMPTY_CATALOG_MESSAGE, getOfferCards } from './support/catalog-steps.ts';
import { getButtonContaining } from './support/locators.ts';
import { openApp, test } from './support/fixtures.ts';
import { signInBySms } from './support/sign-in-steps.ts';

test('acceptance check 1: sign-in suggests Almaty and the catalog is empty', async ({
  page,
  api,
}) => {
  await signInBySms(page, api, generatePhone());

  await expect(page.getByRole('group', { name: 'Suggested city' })).toContainText('Almaty');
  await expect(page.getByRole('radio')).toHaveCount(20);
  await getButtonContaining(page, 'Yes, this is my city').click();

  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
});

test('finds a city by a former name or in another script', async ({ page, api }) => {
  await openApp(page, await api.signIn({ cityId: null }));

  for (const [searchText, expectedName] of [
    ['Алма-Ата', 'Almaty'],
    ['нур султан', 'Astana'],
    ['Усть-Каменогорск', 'Oskemen'],
    ['Qaraghandy', 'Karaganda'],
    ['АҚТАУ', 'Aktau'],
  ]) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(page.getByRole('radio')).toHaveText([new RegExp(expectedName)]);
  }
});

test('changing the city empties a cart from the old city after confirmation', async ({
  page,
  api,
}) => {
  const buyer = await api.signIn();
  await api.publishOffer(await api.createStaff());
  await openApp(page, buyer);
  await getOfferCards(page).click();
  await getButtonContaining(page, 'Add to cart').click();
  await getButtonContaining(page, 'Back').click();

  await getButtonContaining(page, 'Almaty. Change city').click();
  await page.getByRole('radio', { name: 'Astana' }).click();
  await expect(page.getByText('Your cart has 1 box from another city.')).toBeVisible();
  await getButtonContaining(page, /^Change city/).click();

  await expect(getButtonContaining(page, 'Astana. Change city')).toBeVisible();
  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cart', exact: true })).toBeVisible();
  expect(await buyer.get('/v1/me')).toMatchObject({ cityId: 'astana' });
});

test('a deactivated city leads to the city list', async ({ page, api }) => {
  await api.publishOffer(await api.createStaff());
  await openApp(page, await api.signIn());
  await expect(getOfferCards(page)).toBeVisible();

  await api.backoffice.patch('/v1/backoffice/cities/almaty', { active: false });
  await page.reload();

  await expect(page.getByText('City unavailable')).toBeVisible();
  await getButtonContaining(page, /^Change city/).click();
  await expect(page.getByRole('radio')).toHaveCount(19);
});

import { expect } from '@playwright/test';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { uploadPhoto } from '../setup/test-photos.ts';
import {
  dropNextResponse,
  failRequests,
  openApp,
  suspendRequests,
  test,
} from './support/fixtures.ts';
import {
  addPhoto,
  fillOfferForm,
  getTextbox,
  publishOfferInEditor,
  setPickupTime,
  submitOfferForm,
  waitForUploads,
} from './support/staff-steps.ts';
import { getButton } from './support/locators.ts';

async function listOffers(staff) {
  return (await staff.get('/v1/staff/offers')).items;
}

async function openFilledEditor(page, api, fields?) {
  const staff = await api.createStaff();
  await openApp(page, staff, '/staff/offer');
  await fillOfferForm(page, fields);
  return staff;
}

test('acceptance check 2: a buyer sees a published offer with "3 left"', async ({
  page,
  api,
  openPage,
}) => {
  await openApp(page, await api.createStaff(), '/staff');

  await publishOfferInEditor(page, {
    price: '1500',
    originalPrice: '4000',
    stock: '3',
    start: '19:00',
    end: '20:00',
  });

  const buyerPage = await openPage();
  await openApp(buyerPage, await api.signIn(), '/catalog');
  const card = buyerPage.getByRole('button', { name: /Тәтті бокс/ });
  await expect(card).toContainText('3 left');
  await expect(card).toContainText('Today, 19:00–20:00');
});

test('acceptance check 3: a price above the original price blocks Publish', async ({
  page,
  api,
}) => {
  const staff = await openFilledEditor(page, api, { price: '5000', originalPrice: '4000' });
  await page.getByText('How buyers see it').scrollIntoViewIfNeeded();
  await expect(getTextbox(page, 'Price')).not.toBeInViewport();

  await getButton(page, 'Publish').click();

  await expect(page.getByText('The price must be lower than the original price')).toBeInViewport();
  expect(await listOffers(staff)).toEqual([]);
});

test('saves every field, with prices as people type them', async ({ page, api }) => {
  const staff = await openFilledEditor(page, api, { price: '1 500 тг', originalPrice: '4000,00' });
  await page.getByRole('radio', { name: 'Desserts' }).click();
  await page.getByRole('radio', { name: '21:00–22:00' }).click();
  await getTextbox(page, 'Description').fill('Эклеры');
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await getTextbox(page, 'Allergens').fill('Орехи');
  await getTextbox(page, 'Pickup terms').fill('Свой пакет');

  await submitOfferForm(page);

  expect(await listOffers(staff)).toMatchObject([
    {
      priceKzt: 1500,
      originalPriceKzt: 4000,
      contentsCategory: 'desserts',
      pickupStart: toAlmatyTime('21:00'),
      description: 'Эклеры',
      diets: ['halal'],
      allergenNote: 'Орехи',
      terms: 'Свой пакет',
    },
  ]);
});

test('publishes a window that crosses midnight', async ({ page, api }) => {
  const staff = await openFilledEditor(page, api);
  await setPickupTime(page, 'Pickup starts', '22:30');
  await setPickupTime(page, 'Pickup ends', '00:45');

  await submitOfferForm(page);

  expect(await listOffers(staff)).toMatchObject([
    { pickupStart: toAlmatyTime('22:30'), pickupEnd: toAlmatyTime('00:45', 1) },
  ]);
});

test('shows a field error from the server beside its field', async ({ page, api }) => {
  await openFilledEditor(page, api);
  await page.route('**/v1/staff/offers', async route => {
    await api.setClock(toAlmatyTime('20:01'));
    await route.fallback();
  });

  await getButton(page, 'Publish').click();

  await expect(page.getByText('This pickup time has already passed')).toBeInViewport();
});

test('restores the draft after a restart during photo selection', async ({ page, api }) => {
  await openFilledEditor(page, api, { price: '1 50' });
  await getButton(page, 'Add a photo').click();

  await page.reload();

  await expect(getTextbox(page, 'Title')).toHaveValue('Тәтті бокс');
  await expect(getTextbox(page, 'Price')).toHaveValue('1 50');
});

test('discards a restored draft on request', async ({ page, api }) => {
  await openFilledEditor(page, api);
  await getButton(page, 'Back').click();
  await getButton(page, 'New box').click();

  await getButton(page, 'Discard').click();

  await expect(getTextbox(page, 'Title')).toHaveValue('');
});

test('starts empty after a successful publish', async ({ page, api }) => {
  await openFilledEditor(page, api);
  await submitOfferForm(page);

  await getButton(page, 'New box').click();

  await expect(getTextbox(page, 'Title')).toHaveValue('');
});

for (const [request, urlPattern] of [
  ['create', '**/v1/staff/offers'],
  ['publish', '**/publish'],
]) {
  test(`a retry after a lost ${request} response leaves one offer`, async ({ page, api }) => {
    const staff = await openFilledEditor(page, api);
    await dropNextResponse(page, urlPattern);
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');

    await getTextbox(page, 'Price').fill('1200');
    await submitOfferForm(page);

    expect(await listOffers(staff)).toMatchObject([{ status: 'live', priceKzt: 1200 }]);
  });
}

test('an edit sends only the changed fields', async ({ page, api }) => {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff);
  await openApp(page, staff, `/staff/offer?offerId=${offer.id}`);
  await getTextbox(page, 'Price').fill('1200');

  const request = page.waitForRequest(
    candidate => candidate.method() === 'PATCH' && candidate.url().endsWith(offer.id),
  );
  await getButton(page, 'Save').click();

  expect((await request).postDataJSON()).toEqual({ priceKzt: 1200 });
});

test('retries a failed photo upload', async ({ page, api }) => {
  const staff = await openFilledEditor(page, api);
  await failRequests(page, '**/v1/photos');
  await addPhoto(page);
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await page.unroute('**/v1/photos');

  await getButton(page, 'Upload photo 1 again').click();
  await waitForUploads(page);
  await submitOfferForm(page);

  expect((await listOffers(staff))[0].photos).toHaveLength(1);
});

test('does not publish while a photo is uploading', async ({ page, api }) => {
  const staff = await openFilledEditor(page, api);
  await suspendRequests(page, '**/v1/photos');
  await addPhoto(page);

  await getButton(page, 'Publish').click();

  await expect(page.getByText('Wait for the upload to finish.')).toBeInViewport();
  expect(await listOffers(staff)).toEqual([]);
});

test('removes a photo and chooses the cover', async ({ page, api }) => {
  const staff = await api.createStaff();
  const photos = [await uploadPhoto(staff), await uploadPhoto(staff), await uploadPhoto(staff)];
  const offer = await api.publishOffer(staff, { photos });
  await openApp(page, staff, `/staff/offer?offerId=${offer.id}`);

  await getButton(page, 'Remove photo 2').click();
  await page.getByRole('radio', { name: 'Use photo 2 as the cover' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Box saved')).toBeVisible();
  expect((await listOffers(staff))[0].photos).toEqual([photos[2], photos[0]]);
});

test('deletes an offer without orders', async ({ page, api }) => {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff);
  await openApp(page, staff, `/staff/offer?offerId=${offer.id}`);

  await getButton(page, 'Delete box').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No boxes yet')).toBeVisible();
});

test('explains why an offer with an active order cannot be deleted', async ({ page, api }) => {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff);
  await api.createPaidOrder(await api.signIn(), offer);
  await openApp(page, staff, `/staff/offer?offerId=${offer.id}`);

  await getButton(page, 'Delete box').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('alert')).toContainText('This box has active orders');
});

import { expect } from '@playwright/test';
import { buildLocationInput, toAlmatyTime } from '../setup/api-driver.ts';
import {
  dropNextResponse,
  failRequests,
  openApp,
  suspendRequests,
  test,
} from './support/fixtures.ts';
import {
  addPhoto,
  chooseAddress,
  fillOfferForm,
  getTextbox,
  submitOfferForm,
  waitForUploads,
} from './support/staff-steps.ts';
import { getButton } from './support/locators.ts';

async function openHomeWithOffer(page, api) {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff);
  await openApp(page, staff, '/staff');
  await expect(page.getByText('0 of 3 sold')).toBeVisible();
  return { staff, offer, getSavedOffer: () => staff.get(`/v1/staff/offers/${offer.id}`) };
}

async function openHomeWithStatus(page, api, status) {
  const staff = await api.signIn({ role: 'staff' });
  const location = await staff.post('/v1/staff/location', buildLocationInput());
  if (status !== location.status) {
    await api.backoffice.patch(`/v1/backoffice/locations/${location.id}`, { status });
  }
  await openApp(page, staff, '/staff');
  return { location };
}

async function fillLocationForm(page) {
  await getTextbox(page, 'Name').fill('Тәтті нан');
  await page.getByRole('radio', { name: 'Bakery' }).click();
  await chooseAddress(page, 'Abay 10', /Abay Ave/);
}

test('a new staff account gets approved, publishes, repeats and cancels', async ({ page, api }) => {
  const staff = await api.signIn({ role: 'staff' });
  const buyer = await api.signIn();
  const getCatalogOffer = async () => (await buyer.get('/v1/offers?cityId=almaty')).items[0];
  await openApp(page, staff, '/staff');

  await test.step('creates the location', async () => {
    await getButton(page, 'Add your place').click();
    await fillLocationForm(page);
    await addPhoto(page);
    await getTextbox(page, 'Where to collect').fill('У кассы');
    await waitForUploads(page);
    await getButton(page, 'Send for approval').click();
    await expect(page.getByText('Waiting for approval')).toBeVisible();
  });

  await test.step('sees the approval without a reload', async () => {
    const location = await staff.get('/v1/staff/location');
    expect(location).toMatchObject({ pickupNote: 'У кассы', photoUrl: expect.any(String) });
    await api.backoffice.patch(`/v1/backoffice/locations/${location.id}`, { status: 'active' });
    await expect(page.getByText('Waiting for approval')).toBeHidden();
  });

  const firstOffer = await test.step('publishes an offer with a photo', async () => {
    await getButton(page, 'New box').click();
    await addPhoto(page);
    await fillOfferForm(page);
    await waitForUploads(page);
    await submitOfferForm(page);
    return getCatalogOffer();
  });
  expect(firstOffer.photos).toHaveLength(1);

  await test.step('repeats it the next day in two taps', async () => {
    await api.setClock(toAlmatyTime('12:00', 1));
    await page.reload();
    await page.getByRole('button', { name: /Repeat$/ }).click();
    await submitOfferForm(page);
    expect(await getCatalogOffer()).toMatchObject({
      title: firstOffer.title,
      photos: firstOffer.photos,
      stockRemaining: 3,
      pickupStart: toAlmatyTime('19:00', 1),
    });
  });

  await test.step('cancels an order with a reason', async () => {
    const order = await api.createPaidOrder(buyer, await getCatalogOffer());
    await page.getByRole('radio', { name: 'Orders · 1' }).click();
    await getButton(page, `Cancel order #${order.number}`).click();
    await getButton(page, 'Cancel and refund').click();
    await expect(page.getByText('Fill in this field')).toBeVisible();
    await getTextbox(page, 'Reason').fill('Сломалась печь');
    await getButton(page, 'Cancel and refund').click();
    await expect(page.getByText('Reason: Сломалась печь')).toBeVisible();
    expect(await buyer.get(`/v1/orders/${order.id}`)).toMatchObject({
      status: 'refunded',
      cancellationReason: 'Сломалась печь',
    });
  });
});

for (const status of ['active', 'pending', 'suspended']) {
  test(`the owner opens the buyers' page of a location that is ${status}`, async ({
    page,
    api,
  }) => {
    const { location } = await openHomeWithStatus(page, api, status);

    await page.getByRole('button', { name: 'Your page and reviews' }).click();

    await expect(page.getByText(location.pickupNote)).toBeVisible();
  });
}

test('a suspended location leads to Support', async ({ page, api }) => {
  await openHomeWithStatus(page, api, 'suspended');

  await getButton(page, 'Contact support').click();

  await expect(page.getByRole('heading', { name: 'Support', exact: true })).toBeVisible();
});

test('quick taps on the stepper add up', async ({ page, api }) => {
  const { offer, getSavedOffer } = await openHomeWithOffer(page, api);
  const resumeRequests = await suspendRequests(page, `**/v1/staff/offers/${offer.id}`);

  await getButton(page, 'Increase quantity').click();
  await getButton(page, 'Increase quantity').click();
  await getButton(page, 'Increase quantity').click();
  resumeRequests();

  await expect(page.getByText('0 of 6 sold')).toBeVisible();
  expect(await getSavedOffer()).toMatchObject({ stockRemaining: 6 });
});

test('a failed stock change is reported and reverted', async ({ page, api }) => {
  const { offer } = await openHomeWithOffer(page, api);
  await failRequests(page, `**/v1/staff/offers/${offer.id}`);

  await getButton(page, 'Increase quantity').click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(page.getByText('3', { exact: true })).toBeVisible();
});

test('one tap pauses an offer and another resumes it', async ({ page, api }) => {
  const { getSavedOffer } = await openHomeWithOffer(page, api);

  await getButton(page, 'Pause').click();
  await expect.poll(getSavedOffer).toMatchObject({ status: 'paused' });

  await getButton(page, 'Resume').click();
  await expect.poll(getSavedOffer).toMatchObject({ status: 'live' });
});

test('a changed address needs its pin confirmed again', async ({ page, api }) => {
  await openApp(page, await api.createStaff(), '/staff/location');

  await getTextbox(page, 'Address').fill('Достык 100');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Confirm the pin for this address')).toBeInViewport();
});

test('renaming an active location warns before it returns to pending', async ({ page, api }) => {
  const staff = await api.createStaff();
  await openApp(page, staff, '/staff/location');
  await getTextbox(page, 'Name').fill('Жаңа нан');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'This change needs approval' })).toBeVisible();
  expect(await staff.get('/v1/staff/location')).toMatchObject({ status: 'active' });

  await getButton(page, 'Send for approval').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
});

test('a retry after a lost response finishes creating the location', async ({ page, api }) => {
  await openApp(page, await api.signIn({ role: 'staff' }), '/staff/location');
  await fillLocationForm(page);
  await dropNextResponse(page, '**/v1/staff/location');
  await getButton(page, 'Send for approval').click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');

  // The button becomes Save if a refetch finds the location first.
  await page.getByRole('button', { name: /^(Send for approval|Save)$/ }).click();

  await expect(page.getByText('Waiting for approval')).toBeVisible();
});

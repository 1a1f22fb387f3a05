import { expect } from '@playwright/test';
import { TEST_STAFF } from '../../../dev/test-logins.ts';
import { buildLocationInput } from '../../setup/api-driver.ts';
import {
  blockApi,
  demoTest,
  openApp,
  signInAsTestLogin,
  suspendRequests,
  test,
} from '../support/fixtures.ts';
import {
  addPhoto,
  fillOfferForm,
  getTextbox,
  setPickupTime,
  waitForUploads,
} from '../support/staff-steps.ts';
import { getButton } from '../support/locators.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('new offer', async ({ page, api }) => {
  await openApp(page, await api.createStaff(), '/staff/offer');
  await expect(getTextbox(page, 'Title')).toBeVisible();
  await sweepScreen(page, 'offer-editor-new');

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await fillOfferForm(page, { price: '1.500', originalPrice: '4000,50', stock: '51' });
  await getButton(page, 'Publish').click();
  await sweepScreen(page, 'offer-editor-errors');

  await page.getByRole('button', { name: 'Pickup starts' }).click();
  await sweepScreen(page, 'offer-editor-time');
});

test('photos', async ({ page, api }) => {
  await openApp(page, await api.createStaff(), '/staff/offer');
  await getButton(page, 'Add a photo').click();
  await sweepScreen(page, 'photo-source');

  await getButton(page, 'Close').click();
  await addPhoto(page);
  await addPhoto(page, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  await waitForUploads(page);
  await suspendRequests(page, '**/v1/photos');
  await addPhoto(page);
  await expect(page.getByText('Use a JPEG, PNG or WebP photo.')).toBeVisible();
  await sweepScreen(page, 'offer-editor-photos');
});

test('restored draft and failed save at a pending location', async ({ page, api }) => {
  const staff = await api.signIn({ role: 'staff' });
  await staff.post('/v1/staff/location', buildLocationInput());
  await openApp(page, staff, '/staff/offer');
  await fillOfferForm(page);
  await page.reload();
  await expect(page.getByText('Unsaved changes restored')).toBeVisible();
  await blockApi(page);
  await getButton(page, 'Save draft').click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');
  await sweepScreen(page, 'offer-editor-restored');
});

demoTest('existing offer', async ({ page, api }) => {
  const staff = await signInAsTestLogin(api, TEST_STAFF);
  const { items: offers } = await staff.get('/v1/staff/offers');
  const offer = offers.find(
    ({ status, stockRemaining, stockTotal }) => status === 'live' && stockRemaining < stockTotal,
  );
  await openApp(page, staff, `/staff/offer?offerId=${offer.id}`);
  await expect(page.getByRole('textbox').first()).toHaveValue(offer.title);
  await sweepScreen(page, 'offer-editor-edit');

  await setPickupTime(page, 'Pickup ends', '00:30');
  await scrollToTop(page.getByText('Number of boxes', { exact: true }));
  await sweepScreen(page, 'offer-editor-window');

  await scrollToTop(page.getByText('How buyers see it'));
  await sweepScreen(page, 'offer-editor-preview');

  await getButton(page, 'Delete box').click();
  await sweepScreen(page, 'offer-editor-delete');
});

test('new location', async ({ page, api }) => {
  await openApp(page, await api.signIn({ role: 'staff' }), '/staff/location');
  await getButton(page, 'Send for approval').click();
  await expect(page.getByText('Confirm the pin for this address')).toBeVisible();
  await sweepScreen(page, 'location-editor-errors');

  await getButton(page, 'City: Almaty').click();
  await sweepScreen(page, 'location-editor-city');
});

demoTest('existing location', async ({ page, api }) => {
  await openApp(page, await signInAsTestLogin(api, TEST_STAFF), '/staff/location');
  await page.getByRole('textbox').first().fill('Жаңа нан');
  await scrollToTop(page.getByRole('textbox').last());
  await sweepScreen(page, 'location-editor-edit');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await sweepScreen(page, 'location-editor-reapproval');
});

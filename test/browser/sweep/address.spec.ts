import { expect } from '@playwright/test';
import { denyPosition, disableWebGl, dragMap, waitForMap } from '../support/map-steps.ts';
import { getButton } from '../support/locators.ts';
import { openApp, test } from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

async function searchAddress(page, api, address: string) {
  await openApp(page, await api.signIn({ role: 'staff' }), '/staff/location');
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await getButton(page, 'Find this address').click();
}

function scrollToAddress(page) {
  return page.getByText('Address', { exact: true }).evaluate(label => label.scrollIntoView());
}

test('address search and pin picker', async ({ page, api }) => {
  await searchAddress(page, api, 'Abay 10');
  await expect(getButton(page, /Abay Ave/)).toBeVisible();
  await scrollToAddress(page);
  await sweepScreen(page, 'address-results');

  await getButton(page, /Abay Ave/).click();
  await dragMap(page, 60, -10);
  await expect(getButton(page, /Use this address/)).toBeVisible();
  await sweepScreen(page, 'address-picker');

  await getButton(page, 'Confirm pin').click();
  await waitForMap(page);
  await sweepScreen(page, 'address-confirmed');
});

test('address without a map or a position', async ({ page, api }) => {
  await disableWebGl(page);
  await denyPosition(page);
  await searchAddress(page, api, 'Unknown 1');
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await scrollToAddress(page);
  await sweepScreen(page, 'address-errors');

  await getButton(page, 'Choose on the map').click();
  await page.getByRole('textbox', { name: 'Latitude and longitude' }).fill('43.2425, 76.9496');
  await sweepScreen(page, 'address-coordinates');
});

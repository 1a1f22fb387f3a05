import { expect } from '@playwright/test';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import { fillCart, getVisibleText, test } from '../support/order-steps.ts';
import { getButton } from '../support/locators.ts';
import { blockApi, openApp } from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

test('adding to the cart', async ({ page, api, staff, buyer, offer }) => {
  const laterOffer = await api.publishOffer(staff, {
    pickupStart: toAlmatyTime('21:00'),
    pickupEnd: toAlmatyTime('22:00'),
  });
  await openApp(page, buyer, `/offers/${offer.id}`);
  await getButton(page, 'Add to cart').click();
  await sweepScreen(page, 'cart-add');

  await page.goto(`/offers/${laterOffer.id}`);
  await getButton(page, 'Add to cart').click();
  await sweepScreen(page, 'cart-replace');
});

test('cart, empty', async ({ page, buyer }) => {
  await openApp(page, buyer, '/cart');
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
  await sweepScreen(page, 'cart-empty');
});

test('cart, changing stock', async ({ page, api, buyer, offer }) => {
  const otherBuyer = await api.signIn();
  await fillCart(page, buyer, offer, 3);
  await sweepScreen(page, 'cart-full');

  await api.setClock(toAlmatyTime('19:35'));
  await api.createPaidOrder(otherBuyer, offer, 2);
  await getButton(page, 'Pay with Kaspi').click();
  await expect(getButton(page, 'Confirm and pay')).toBeVisible();
  await sweepScreen(page, 'cart-confirm-changes');

  await getButton(page, 'Back to cart').click();
  await sweepScreen(page, 'cart-changed-closing-soon');

  await api.createPaidOrder(otherBuyer, offer);
  await getButton(page, 'Pay with Kaspi').click();
  await expect(getVisibleText(page, 'Only 0 left')).toBeVisible();
  await sweepScreen(page, 'cart-sold-out');
});

test('cart, offline with an unconfirmed order', async ({ page, buyer, offer }) => {
  await fillCart(page, buyer, offer);
  await blockApi(page);
  await getButton(page, 'Pay with Kaspi').click();
  await expect(page.getByText('We could not confirm your order')).toBeVisible();
  await sweepScreen(page, 'cart-unconfirmed');
});

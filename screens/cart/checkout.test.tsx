import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { RequestError } from '../../services/ports/RequestError';
import { MINUTE_MS } from '../../shared/rules/time';
import { TEST_START_TIME, toAlmatyTime } from '../../test/setup/api-driver';
import { buildLocation, buildOffer, buildOrder, buildPage } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const RESERVED_ORDER = buildOrder({
  status: 'reserved',
  pickupCode: null,
  paidAt: null,
  paymentUrl: 'https://pay.kaspi.invalid/1',
});

let ports;

beforeEach(() => {
  ports = createFakePorts();
});

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(10);
}

async function renderWithCart(path = '/cart', offer = buildOffer()) {
  const cart = { items: [{ offer, qty: 2, addedAt: TEST_START_TIME }], changes: [] };
  await AsyncStorage.setItem('session:cart', JSON.stringify(cart));
  await renderApp(ports, path);
  await advanceTime(10);
}

async function restartApp(path = '/cart') {
  screen.unmount();
  await renderApp(ports, path);
  await advanceTime(10);
}

function listIdempotencyKeys() {
  return ports.apiClient.createOrder.mock.calls.map(([, key]) => key);
}

describe('adding to the cart', () => {
  test('the stepper counts the boxes that are already in the cart', async () => {
    await renderWithCart('/offers/offer-1');

    expect(getButton('Increase quantity')).toBeDisabled();
  });

  test('an offer from another location replaces the cart after confirmation', async () => {
    await renderWithCart('/offers/offer-1', buildOffer({ id: 'other', locationId: 'location-2' }));

    await pressButton('Add to cart');
    await pressButton('Replace cart');

    const cart = JSON.parse(await AsyncStorage.getItem('session:cart'));
    expect(cart.items).toMatchObject([{ offer: { id: 'offer-1' }, qty: 1 }]);
  });

  test('is disabled offline', async () => {
    await renderWithCart('/offers/offer-1');

    act(() => onlineManager.setOnline(false));

    expect(getButton('Add to cart')).toBeDisabled();
  });

  test("is not offered at the user's own location", async () => {
    ports.apiClient.getStaffLocation.mockResolvedValue(buildLocation());

    await renderWithCart('/offers/offer-1');

    expect(await screen.findByText('You cannot order from your own place.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
  });
});

describe('the idempotency key', () => {
  test('is on disk before the request is sent', async () => {
    await renderWithCart();
    let storedAttempt;
    ports.apiClient.createOrder.mockImplementation(async () => {
      storedAttempt = JSON.parse(await AsyncStorage.getItem('session:checkoutAttempt'));
      return buildOrder();
    });

    await pressButton('Pay with Kaspi');

    expect(listIdempotencyKeys()).toEqual([storedAttempt.idempotencyKey]);
  });

  test.each([
    ['a timeout', new RequestError('timeout')],
    ['a server error', buildRequestError('INTERNAL_ERROR')],
    ['rate limiting', buildRequestError('RATE_LIMITED', { retryAfterSeconds: 1 })],
  ])('is reused after %s and a restart', async (_, error) => {
    ports.apiClient.createOrder.mockRejectedValueOnce(error);
    await renderWithCart();
    await pressButton('Pay with Kaspi');

    await restartApp();
    await pressButton('Pay with Kaspi');

    const [firstKey, secondKey] = listIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
  });

  test('is renewed after a definite error', async () => {
    ports.apiClient.createOrder.mockRejectedValueOnce(buildRequestError('PAYMENT_UNAVAILABLE'));
    await renderWithCart();

    await pressButton('Pay with Kaspi');
    await pressButton('Pay with Kaspi');

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    ports.apiClient.createOrder.mockRejectedValue(new RequestError('unreachable'));
    await renderWithCart();
    await pressButton('Pay with Kaspi');
  });

  test("the buyer's own reservation does not empty the cart", async () => {
    ports.apiClient.getOffer.mockResolvedValue(
      buildOffer({ status: 'sold_out', stockRemaining: 0 }),
    );

    await restartApp();

    expect(getButton('Pay with Kaspi')).toBeEnabled();
  });

  test("the buyer's own reservation does not make the offer look sold out", async () => {
    ports.apiClient.getOffer.mockResolvedValue(
      buildOffer({ status: 'sold_out', stockRemaining: 0 }),
    );

    await restartApp('/offers/offer-1');

    expect(screen.getByText('Finish the order in your cart first.')).toBeOnTheScreen();
  });

  test('the cart stays read-only while its reservation exists', async () => {
    const items = [{ ...buildOrder().items[0], qty: 2 }];
    const order = buildOrder({ status: 'reserved', paidAt: null, items, totalKzt: 3150 });
    ports.apiClient.listOrders.mockResolvedValue(buildPage([order]));
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

    await restartApp();

    expect(getButton('Decrease quantity')).toBeDisabled();
  });

  test('the cart is editable again once the order list shows no reservation', async () => {
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

    await restartApp();

    expect(getButton('Decrease quantity')).toBeEnabled();
  });
});

describe('when the buyer leaves the cart during the request', () => {
  let resolveRequest;
  let rejectRequest;

  async function openTab(name) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTime(10);
  }

  beforeEach(async () => {
    ports.apiClient.createOrder.mockReturnValue(
      new Promise((resolve, reject) => {
        resolveRequest = resolve;
        rejectRequest = reject;
      }),
    );
    await renderWithCart();
    await pressButton('Pay with Kaspi');
    await openTab('Profile');
  });

  test('Kaspi still opens', async () => {
    resolveRequest(RESERVED_ORDER);
    await advanceTime(10);

    expect(ports.paymentLauncher.openPaymentLink).toHaveBeenCalledWith(RESERVED_ORDER.paymentUrl);
  });

  test('Kaspi does not open after sign-out', async () => {
    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    resolveRequest(RESERVED_ORDER);
    await advanceTime(10);

    expect(ports.paymentLauncher.openPaymentLink).not.toHaveBeenCalled();
  });

  test('an error is shown on return', async () => {
    rejectRequest(buildRequestError('PAYMENT_UNAVAILABLE'));
    await advanceTime(10);

    await openTab(/^Cart/);

    expect(screen.getByText(/Kaspi is unavailable/)).toBeOnTheScreen();
  });
});

test('editing the cart removes the error of its previous contents', async () => {
  ports.apiClient.createOrder.mockRejectedValue(buildRequestError('WINDOWS_DO_NOT_OVERLAP'));
  const message = i18n.t('errors.WINDOWS_DO_NOT_OVERLAP', { lng: 'en' });
  await renderWithCart();
  await pressButton('Pay with Kaspi');
  await screen.findByText(message);

  await pressButton('Decrease quantity');

  expect(screen.queryByText(message)).toBeNull();
});

test.each([
  ['a timeout', new RequestError('timeout'), 'may already be reserved'],
  [
    'a sold-out box',
    buildRequestError('NOT_ENOUGH_STOCK', { offerId: 'offer-1', remaining: 0 }),
    'sold out',
  ],
])('screen readers announce %s at checkout', async (_, error, expected) => {
  ports.apiClient.createOrder.mockRejectedValue(error);
  await renderWithCart();

  await pressButton('Pay with Kaspi');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(expected),
  );
});

test('a successful checkout never reports an unconfirmed order', async () => {
  await renderWithCart();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Pay with Kaspi');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining('may already be reserved'),
  );
});

test('a rate-limited checkout says how long to wait', async () => {
  ports.apiClient.createOrder.mockRejectedValue(
    buildRequestError('RATE_LIMITED', { retryAfterSeconds: 40 }),
  );
  await renderWithCart();

  await pressButton('Pay with Kaspi');

  expect(screen.getByText(/Try again in 40 s/)).toBeOnTheScreen();
});

test('opening the cart reports a changed price', async () => {
  ports.apiClient.getOffer.mockResolvedValue(buildOffer({ priceKzt: 2000 }));

  await renderWithCart();

  expect(await screen.findByText(/now costs 2 000 ₸ instead of 1 500 ₸/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 4 200 ₸')).toBeOnTheScreen();
});

test.each([
  ['12:00', 'Free cancellation until 17:00 today'],
  ['17:01', 'This order cannot be cancelled once paid.'],
  ['19:40', 'Pickup ends in 20 min'],
])('at %s the cart says "%s"', async (time, expected) => {
  jest.setSystemTime(new Date(toAlmatyTime(time)));

  await renderWithCart();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an order without a payment link stays reserved with an explanation', async () => {
  const order = { ...RESERVED_ORDER, paymentUrl: null };
  ports.apiClient.createOrder.mockResolvedValue(order);
  ports.apiClient.getOrder.mockResolvedValue(order);
  await renderWithCart();

  await pressButton('Pay with Kaspi');

  expect(screen.getByText(/Kaspi is slow to respond/)).toBeOnTheScreen();
  expect(getButton('Continue payment')).toBeEnabled();
});

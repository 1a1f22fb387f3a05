import { screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOffer, buildOrder, buildPage, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { renderApp } from '../../test/setup/renderApp';
import { pressButton } from '../../test/setup/userActions';

const EXPIRED_OFFER = buildOffer({
  status: 'expired',
  pickupStart: toAlmatyTime('19:00', -1),
  pickupEnd: toAlmatyTime('20:00', -1),
});

let ports;

function mockTwoOfferPages(offer) {
  ports.apiClient.listStaffOffers.mockImplementation(async ({ cursor }) =>
    cursor ? buildPage([{ ...offer, id: 'offer-2', title: 'Самса' }]) : buildPage([offer], 'next'),
  );
}

beforeEach(() => {
  ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
});

test('"Show older boxes" loads the next page', async () => {
  mockTwoOfferPages(EXPIRED_OFFER);
  await renderApp(ports, '/staff');

  await pressButton('Show older boxes');

  expect(screen.getByText('Самса')).toBeVisible();
});

test('lists a live offer from the second page without a tap', async () => {
  mockTwoOfferPages(buildOffer());

  await renderApp(ports, '/staff');

  expect(await screen.findByText('Самса')).toBeVisible();
});

test("the stepper adds to the server's stock, not to the cached one", async () => {
  await renderApp(ports, '/staff');
  ports.apiClient.getStaffOffer.mockResolvedValue(buildOffer({ stockTotal: 1, stockRemaining: 1 }));

  await pressButton('Increase quantity');

  expect(ports.apiClient.updateStaffOffer).toHaveBeenCalledWith('offer-1', { stockTotal: 2 });
});

test('an offer cannot be repeated again while its first repeat is being created', async () => {
  ports.apiClient.listStaffOffers.mockResolvedValue(buildPage([EXPIRED_OFFER]));
  ports.apiClient.createStaffOffer.mockReturnValue(new Promise(() => {}));
  await renderApp(ports, '/staff');
  await pressButton(/Repeat/);
  await pressButton('Publish');
  await pressButton('Back');

  await pressButton(/Repeat/);

  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('an order whose window started yesterday is listed under Yesterday', async () => {
  const window = { pickupStart: toAlmatyTime('23:00', -1), pickupEnd: toAlmatyTime('01:00') };
  ports.apiClient.listStaffOrders.mockResolvedValue(buildPage([buildOrder(window)]));

  await renderApp(ports, '/staff?section=orders');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

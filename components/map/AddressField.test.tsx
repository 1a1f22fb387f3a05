import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import FakeMapView from '../../test/setup/fakes/FakeMapView';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { pressButton } from '../../test/setup/userActions';

const DOSTYK_100 = { address: 'Dostyk Ave, 100', lat: 43.2371, lon: 76.9577 };

/** Opens the editor of a saved location at Abay 10 and types another address. */
async function editAddress({ MapView = FakeMapView, address = 'Dostyk 100' } = {}) {
  const ports = { ...createFakePorts({ user: buildUser({ role: 'staff' }) }), MapView };
  ports.apiClient.geocodeAddress.mockResolvedValue(buildPage([DOSTYK_100]));
  await renderApp(ports, '/staff/location');
  expect(await screen.findByText('Pin confirmed')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  await advanceTime(10);
  return ports;
}

async function moveMap(center, durationMs = 10) {
  fireEvent(screen.getByTestId('map'), 'cameraChange', { center, zoom: 15 });
  await advanceTime(durationMs);
}

test('a changed address needs its pin confirmed again', async () => {
  await editAddress();

  expect(screen.queryByText('Pin confirmed')).toBeNull();
});

test('typing sends no geocoding request', async () => {
  const { apiClient } = await editAddress();

  await advanceTime(5000);

  expect(apiClient.geocodeAddress).not.toHaveBeenCalled();
});

test('a confirmed search result sets the address and the pin', async () => {
  await editAddress();

  await pressButton('Find this address');
  await pressButton(DOSTYK_100.address);
  await pressButton('Confirm pin');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(DOSTYK_100.address);
  expect(screen.getByText('43.23710, 76.95770')).toBeOnTheScreen();
});

test('a pin can be placed without a geocoder', async () => {
  const { apiClient } = await editAddress();
  apiClient.geocodeAddress.mockRejectedValue(buildRequestError('GEOCODER_UNAVAILABLE'));

  await pressButton('Choose on the map');
  await moveMap({ lat: 43.25, lon: 76.95 }, 2000);
  await pressButton('Confirm pin');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Dostyk 100');
  expect(screen.getByText('43.25000, 76.95000')).toBeOnTheScreen();
});

test('looks up the nearest address only after the map stops', async () => {
  const { apiClient } = await editAddress();
  await pressButton('Choose on the map');

  await moveMap({ lat: 43.25, lon: 76.94 }, 500);
  await moveMap({ lat: 43.25, lon: 76.95 }, 1100);
  await advanceTime(10);

  expect(apiClient.geocodeAddress.mock.calls).toEqual([
    [{ cityId: 'almaty', lat: 43.25, lon: 76.95 }],
  ]);
});

test('refuses a pin far outside the city', async () => {
  await editAddress();
  await pressButton('Choose on the map');

  await moveMap({ lat: 51.14, lon: 71.43 });

  expect(screen.getByText(/too far from the city/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
});

test("the user's position fills an empty address", async () => {
  await editAddress({ address: '' });

  await pressButton('Use my location');
  await advanceTime(10);
  await pressButton('Confirm pin');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(DOSTYK_100.address);
});

test('explains a position outside the city', async () => {
  const { geolocation } = await editAddress();
  geolocation.getCurrentPosition.mockResolvedValue({ lat: 51.14, lon: 71.43 });

  await pressButton('Use my location');

  expect(screen.getByText(/You are too far from the chosen city/)).toBeOnTheScreen();
});

test.each([
  ['43,25 76,95', '43.25000, 76.95000'],
  ['76.95, 43.25', /The latitude comes first/],
  ['Dostyk', /Enter two numbers/],
])('without a map, the coordinates %j show %s', async (text, expectedText) => {
  await editAddress({ MapView: null });

  await pressButton('Enter coordinates');
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), text);
  await pressButton('Confirm pin');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCity, buildOffer, buildPage, buildUser } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const ASTANA = buildCity({ id: 'astana', names: { en: 'Astana', ru: 'Астана', kk: 'Астана' } });

function createPorts(cityId) {
  const ports = createFakePorts({ user: buildUser({ cityId }) });
  ports.apiClient.listCities.mockResolvedValue(buildPage([buildCity(), ASTANA]));
  return ports;
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

async function selectAstanaWithCart(ports) {
  await renderApp(ports, `/offers/${buildOffer().id}`);
  await pressControl('button', 'Add to cart');
  await pressControl('button', 'Back');
  await pressControl('button', 'Almaty. Change city');
  await pressControl('radio', /Astana/);
}

test('the first run saves a city other than the suggested one', async () => {
  const ports = createPorts(null);
  await renderApp(ports);

  await pressControl('radio', /Astana/);

  expect(ports.apiClient.updateUser).toHaveBeenCalledWith({ cityId: 'astana' });
  expect(await screen.findByRole('button', { name: 'Astana. Change city' })).toBeOnTheScreen();
});

test('the first run has no back button', async () => {
  await renderApp(createPorts(null));

  expect(await screen.findByText('Suggested city')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('suggests nothing for an unknown IP address', async () => {
  const ports = createPorts(null);
  ports.apiClient.getCitySuggestion.mockResolvedValue({ city: null });

  await renderApp(ports);

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByText('Suggested city')).toBeNull();
});

test('links to DB-IP', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderApp(createPorts(null));

  await pressControl('link', 'IP Geolocation by DB-IP');

  expect(Linking.openURL).toHaveBeenCalledWith('https://db-ip.com');
});

test("hides the old city's offers while the new city loads", async () => {
  const ports = createPorts('almaty');
  await renderApp(ports);
  await screen.findByText(buildOffer().title);
  await pressControl('button', 'Almaty. Change city');
  ports.apiClient.listOffers.mockReturnValue(new Promise(() => {}));

  await pressControl('radio', /Astana/);

  expect(await screen.findByRole('button', { name: 'Astana. Change city' })).toBeOnTheScreen();
  expect(screen.queryByText(buildOffer().title)).toBeNull();
});

test('keeping the cart keeps the city', async () => {
  const ports = createPorts('almaty');
  await selectAstanaWithCart(ports);

  await pressControl('button', 'Keep my cart');

  expect(ports.apiClient.updateUser).not.toHaveBeenCalled();
  expect(screen.getByRole('radio', { name: /Almaty/ })).toBeChecked();
});

test('a failed city change keeps the cart', async () => {
  const ports = createPorts('almaty');
  ports.apiClient.updateUser.mockRejectedValue(buildRequestError('CITY_UNAVAILABLE'));
  await selectAstanaWithCart(ports);

  await pressControl('button', 'Change city');
  await pressControl('button', 'Back');

  expect(screen.getByRole('tab', { name: /^Cart, 1/ })).toBeOnTheScreen();
});

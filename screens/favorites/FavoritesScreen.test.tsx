import { screen } from '@testing-library/react-native';
import { buildLocation, buildPage } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { renderApp } from '../../test/setup/renderApp';
import { pressButton } from '../../test/setup/userActions';

const ADD_LABEL = 'Add to favourites: Тәтті нан';
const REMOVE_LABEL = 'Remove from favourites: Тәтті нан';

test('lists the locations with offers first', async () => {
  const ports = createFakePorts();
  ports.apiClient.listFavorites.mockResolvedValue(
    buildPage([
      buildLocation({ id: 'a', name: 'Bakery A', liveOfferCount: 0 }),
      buildLocation({ id: 'b', name: 'Bakery B', liveOfferCount: 2 }),
    ]),
  );

  await renderApp(ports, '/favorites');

  const names = await screen.findAllByText(/^Bakery [AB]$/);
  expect(names.map(name => name.props.children)).toEqual(['Bakery B', 'Bakery A']);
});

test('a removed location can be restored with a second tap', async () => {
  const ports = createFakePorts();
  ports.apiClient.listFavorites.mockResolvedValueOnce(buildPage([buildLocation()]));
  await renderApp(ports, '/favorites');
  await pressButton(REMOVE_LABEL);

  await pressButton(ADD_LABEL);

  expect(ports.apiClient.removeFavorite).toHaveBeenCalledWith('location-1');
  expect(ports.apiClient.addFavorite).toHaveBeenCalledWith('location-1');
});

test('marks a favorite before the server responds', async () => {
  const ports = createFakePorts();
  ports.apiClient.addFavorite.mockReturnValue(new Promise(() => {}));
  await renderApp(ports);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

test('rolls back a favorite that the server rejects', async () => {
  const ports = createFakePorts();
  ports.apiClient.addFavorite.mockRejectedValue(buildRequestError('FAVORITE_LIMIT_REACHED'));
  ports.apiClient.listFavorites.mockReturnValue(new Promise(() => {}));
  await renderApp(ports);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  expect(screen.getByText(/^Your favourites are full/)).toBeOnTheScreen();
});

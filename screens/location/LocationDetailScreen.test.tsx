import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TEST_START_TIME, toAlmatyTime } from '../../test/setup/api-driver';
import { buildLocation, buildOffer, buildPage, buildUser } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import FakeMapView from '../../test/setup/fakes/FakeMapView';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

function createPorts(user = buildUser()) {
  const ports = { ...createFakePorts({ user }), MapView: FakeMapView };
  ports.geolocation.getPermissionStatus.mockResolvedValue('granted');
  return ports;
}

async function renderLocation(ports) {
  await renderApp(ports, '/locations/location-1');
  await advanceTime(10);
}

function buildReview(text) {
  return { id: text, stars: 4, text, createdAt: TEST_START_TIME, editedAt: null };
}

test('warns that the walk is longer than the rest of the pickup window', async () => {
  const ports = createPorts();
  ports.apiClient.listLocationOffers.mockResolvedValue(
    buildPage([
      buildOffer({ pickupStart: toAlmatyTime('11:00'), pickupEnd: toAlmatyTime('12:15') }),
    ]),
  );

  await renderLocation(ports);

  expect(screen.getByText('About 27 min on foot')).toBeOnTheScreen();
  expect(
    screen.getByText('You would not make it on foot. Pickup ends at 12:15.'),
  ).toBeOnTheScreen();
});

test('has no walking time for a location in another city', async () => {
  const ports = createPorts();
  ports.apiClient.getLocation.mockResolvedValue(buildLocation({ lat: 51.14, lon: 71.43 }));

  await renderLocation(ports);

  expect(screen.getByRole('heading', { name: 'Тәтті нан' })).toBeOnTheScreen();
  expect(screen.queryByText(/on foot/)).toBeNull();
});

test('breaks the rating down from 5 stars to 1', async () => {
  await renderLocation(createPorts());

  expect(screen.getAllByLabelText(/stars:/).map(row => row.props['aria-label'])).toEqual([
    '5 out of 5 stars: 1 review',
    '4 out of 5 stars: 1 review',
    '3 out of 5 stars: 0 reviews',
    '2 out of 5 stars: 0 reviews',
    '1 out of 5 stars: 0 reviews',
  ]);
});

test('loads the next page of reviews at the end of the list', async () => {
  const ports = createPorts();
  ports.apiClient.listLocationReviews.mockImplementation(async (_, { cursor }) =>
    cursor === 'page-2'
      ? buildPage([buildReview('Older')])
      : buildPage([buildReview('Newer')], 'page-2'),
  );
  await renderLocation(ports);

  fireEvent(screen.getByText('Newer'), 'endReached');
  await advanceTime(10);

  expect(screen.getByText('Older')).toBeOnTheScreen();
});

test('opens directions in the chosen app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderLocation(createPorts());

  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  fireEvent.press(screen.getByRole('button', { name: '2GIS' }));

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/2gis\.kz.*76\.949600,43\.242500/),
  );
});

test('hides a location that is suspended while its page is open', async () => {
  const ports = createPorts();
  await renderLocation(ports);
  ports.apiClient.listLocationOffers.mockRejectedValue(buildRequestError('NOT_FOUND'));

  await advanceTime(61_000);
  await advanceTime(10);

  expect(screen.getByText('This place is not available')).toBeOnTheScreen();
});

test('the map snippet is not a link for staff, who have no Map tab', async () => {
  await renderLocation(createPorts(buildUser({ role: 'staff' })));

  expect(screen.getByTestId('map', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show on the map' })).toBeNull();
});

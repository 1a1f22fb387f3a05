import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { TEST_START_TIME } from '../../test/setup/api-driver';
import { buildLocation, buildPage } from '../../test/setup/builders';
import FakeMapView from '../../test/setup/fakes/FakeMapView';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { buildPin } from '../../test/setup/mapBuilders';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import MapScreen from './MapScreen';

const FAR_PIN = buildPin({ id: 'far', name: 'Far bakery', lon: 76.98 });
const NEAR_PIN = buildPin({ id: 'near', name: 'Near bakery', lon: 76.935 });

async function renderMap({
  pins = [FAR_PIN, NEAR_PIN],
  MapView = FakeMapView,
  permission = 'requestable',
  path = '/map',
} = {}) {
  const ports = { ...createFakePorts(), MapView };
  ports.apiClient.listMapPins.mockResolvedValue(buildPage(pins));
  ports.geolocation.getPermissionStatus.mockResolvedValue(permission);
  await renderApp(ports, path);
  const [root, header] = screen
    .UNSAFE_getByType(MapScreen)
    .findAll(node => node.type === 'View' && node.props.onLayout);
  fireEvent(root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(header, 'layout', { nativeEvent: { layout: { width: 390, height: 68 } } });
  await advanceTime(10);
  return ports;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
  await advanceTime(10);
}

function getTargetCamera() {
  return screen.getByTestId('map').props.targetCamera;
}

test('lists the locations by distance when the build has no map', async () => {
  await renderMap({ MapView: null, permission: 'granted' });

  expect(screen.getAllByText(/ bakery$/).map(node => node.props.children)).toEqual([
    'Near bakery',
    'Far bakery',
  ]);
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('retries a failed map from the list', async () => {
  await renderMap();
  fireEvent(screen.getByTestId('map'), 'error');

  await pressButton('Show map');

  expect(screen.getByRole('button', { name: /Near bakery, Bakery, boxes from/ })).toBeOnTheScreen();
});

test('hides a cached pin whose offers have all ended', async () => {
  await renderMap({
    pins: [FAR_PIN, { ...NEAR_PIN, offerCount: 2, lastPickupEnd: TEST_START_TIME }],
  });

  expect(screen.getByRole('button', { name: /boxes from/ })).toHaveAccessibleName(/Far bakery/);
});

test('keeps a cached pin after the end of its earliest window', async () => {
  await renderMap({ pins: [{ ...NEAR_PIN, offerCount: 2, pickupEnd: TEST_START_TIME }] });

  expect(screen.getByRole('button', { name: /Near bakery/ })).toBeOnTheScreen();
});

test('a background refresh does not move the camera', async () => {
  const { apiClient } = await renderMap();
  const camera = getTargetCamera();
  apiClient.listMapPins.mockResolvedValue(buildPage([FAR_PIN]));

  await advanceTime(61_000);

  expect(screen.getAllByRole('button', { name: /boxes from/ })).toHaveLength(1);
  expect(getTargetCamera()).toBe(camera);
});

test('closes the card when the selected location sells out', async () => {
  const { apiClient } = await renderMap();
  await pressButton(/Near bakery/);
  expect(screen.getByText('Near bakery')).toBeOnTheScreen();
  apiClient.listMapPins.mockResolvedValue(buildPage([FAR_PIN]));

  await advanceTime(61_000);

  expect(screen.queryByText('Near bakery')).toBeNull();
});

test('does not reopen the card when a sold-out location returns', async () => {
  const { apiClient } = await renderMap();
  await pressButton(/Near bakery/);
  apiClient.listMapPins.mockResolvedValueOnce(buildPage([FAR_PIN]));
  await advanceTime(61_000);

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: /Near bakery/ })).toBeCollapsed();
});

describe('Android Back', () => {
  let backHandlers;

  beforeEach(() => {
    backHandlers = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
  });

  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  function pressBack() {
    act(() => void [...backHandlers].reverse().some(handler => handler()));
  }

  test('closes the card', async () => {
    await renderMap();
    await pressButton(/Near bakery/);

    pressBack();

    expect(screen.getByRole('button', { name: /Near bakery/ })).toBeCollapsed();
  });

  test('returns from the list to the map', async () => {
    await renderMap();
    await pressButton(/list/i);

    pressBack();

    expect(screen.getByRole('button', { name: 'Whole city' })).toBeOnTheScreen();
  });
});

test('shows a linked location that has no pin', async () => {
  const { id, name } = buildLocation();

  await renderMap({ path: `/map?locationId=${id}` });

  expect(screen.getByRole('button', { name, expanded: true })).toBeOnTheScreen();
});

test('moves to the position once the permission is granted', async () => {
  await renderMap();
  await pressButton('My location');

  await pressButton('Use my location');

  expect(getTargetCamera().center.lon).toBeCloseTo(76.93, 5);
});

test('"My location" follows a user who has moved since startup', async () => {
  const { geolocation } = await renderMap({ permission: 'granted' });
  geolocation.getCurrentPosition.mockResolvedValue({ lat: 43.25, lon: 76.9 });

  await pressButton('My location');

  expect(getTargetCamera().center.lon).toBeCloseTo(76.9, 5);
});

test('offers Settings after a permanent denial', async () => {
  const { openSystemSettings } = await renderMap({ permission: 'blocked' });
  await pressButton('My location');

  await pressButton('Open Settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

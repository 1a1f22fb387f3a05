import '@rnmapbox/maps/setup-jest';
import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { createMapboxMapView } from './createMapboxMapView';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const ALMATY = { lat: 43.245, lon: 76.93 };
const ASTANA_CAMERA = { center: { lat: 51.14, lon: 71.43 }, zoom: 13 };

// The library's mock lacks two event types that both of its native modules export.
Object.assign(RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

async function renderMap(overrides = {}) {
  const MapboxMapView = createMapboxMapView('pk.test');
  const props = {
    targetCamera: { center: ALMATY, zoom: 11 },
    markers: [],
    language: 'en',
    colorScheme: 'light',
    bottomInset: 0,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<MapboxMapView {...props} />);
  await act(async () =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } }),
  );
  const updateProps = changes =>
    act(async () => screen.rerender(<MapboxMapView {...props} {...changes} />));
  return { props, updateProps };
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function emitMapEvent(handlerName, payload?) {
  return act(async () => getMapProps()[handlerName](payload));
}

function listCameraCommands() {
  return RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => ({
    center: JSON.parse(stop.centerCoordinate).geometry.coordinates,
    zoom: stop.zoom,
  }));
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('has no map and makes no SDK call with the token %j', token => {
  expect(createMapboxMapView(token)).toBeNull();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('sets the token and disables telemetry', () => {
  createMapboxMapView('pk.test');

  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('starts at the target camera, longitude first', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings).toEqual({
    centerCoordinate: [76.93, 43.245],
    zoomLevel: 11,
  });
});

test('positions a marker that may overlap others', async () => {
  await renderMap({
    markers: [{ id: 'pin', point: ALMATY, anchor: 'bottom', isRaised: true, element: <Text /> }],
  });

  expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
    coordinate: [76.93, 43.245],
    anchor: { x: 0.5, y: 1 },
    isSelected: true,
    allowOverlap: true,
  });
});

test('defers a camera change until the style has loaded', async () => {
  const { updateProps } = await renderMap();
  await updateProps({ targetCamera: ASTANA_CAMERA });
  expect(listCameraCommands()).toEqual([]);

  await emitMapEvent('onDidFinishLoadingStyle');

  expect(listCameraCommands()).toEqual([{ center: [71.43, 51.14], zoom: 13 }]);
});

test('sends one command per target object, whatever its values', async () => {
  const { updateProps } = await renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  await updateProps({ targetCamera: ASTANA_CAMERA });
  await updateProps({ targetCamera: ASTANA_CAMERA, bottomInset: 200 });
  await updateProps({ targetCamera: { ...ASTANA_CAMERA } });

  expect(listCameraCommands()).toHaveLength(2);
});

test('reports camera changes', async () => {
  const { props } = await renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  await emitMapEvent('onCameraChanged', { properties: { center: [71.43, 51.14], zoom: 13 } });

  expect(props.onCameraChange).toHaveBeenCalledWith(ASTANA_CAMERA);
});

test('reports the pressed point', async () => {
  const { props } = await renderMap();

  await emitMapEvent('onPress', { geometry: { coordinates: [76.93, 43.245] } });

  expect(props.onPress).toHaveBeenCalledWith(ALMATY);
});

test('reports a style that fails to load', async () => {
  const { props } = await renderMap();

  await emitMapEvent('onMapLoadingError');

  expect(props.onError).toHaveBeenCalled();
});

test('ignores a tile that fails to load', async () => {
  const { props } = await renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  await emitMapEvent('onMapLoadingError');

  expect(props.onError).not.toHaveBeenCalled();
});

test('uses Russian labels for Kazakh', async () => {
  await renderMap({ language: 'kk' });

  expect(getMapProps().localizeLabels).toEqual({ locale: 'ru' });
});

test('keeps the logo and the attribution above the overlays', async () => {
  await renderMap({ bottomInset: 200 });

  expect(getMapProps()).toMatchObject({
    logoPosition: { bottom: 208 },
    attributionPosition: { bottom: 208 },
  });
});

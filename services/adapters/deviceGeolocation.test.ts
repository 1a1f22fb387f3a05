import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { deviceGeolocation } from './deviceGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

function buildError(name) {
  return { code: ERROR_CODES[name], message: name, ...ERROR_CODES };
}

function failPositionRequests(errorName) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError(buildError(errorName)),
  );
}

function resolvePositionRequests() {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 43.2, longitude: 76.9 } }),
  );
}

beforeEach(() => {
  Geolocation.requestAuthorization.mockReset();
  Geolocation.getCurrentPosition.mockReset();
});

test('disables implicit prompts and background updates', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('reads a position with a bounded timeout and age', async () => {
  resolvePositionRequests();

  expect(await deviceGeolocation.getCurrentPosition()).toEqual({ lat: 43.2, lon: 76.9 });
  expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
    timeout: 10_000,
    maximumAge: 60_000,
  });
});

test('rejects when the position request times out', async () => {
  failPositionRequests('TIMEOUT');

  await expect(deviceGeolocation.getCurrentPosition()).rejects.toThrow('code 3');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('counts the coarse permission as granted', async () => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => permission === ACCESS_COARSE_LOCATION);

    expect(await deviceGeolocation.getPermissionStatus()).toBe('granted');
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['never_ask_again', 'blocked'],
  ])('maps the coarse result %s to %s', async (result, expectedStatus) => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_FINE_LOCATION]: 'denied', [ACCESS_COARSE_LOCATION]: result });

    expect(await deviceGeolocation.requestPermission()).toBe(expectedStatus);
  });

  test('still reports a permanent denial when the app returns to the foreground', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_COARSE_LOCATION]: 'never_ask_again' });

    await deviceGeolocation.requestPermission();

    expect(await deviceGeolocation.getPermissionStatus()).toBe('blocked');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('reads the initial status without a prompt', async () => {
    expect(await deviceGeolocation.getPermissionStatus()).toBe('requestable');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  test('reports a denied prompt as blocked', async () => {
    Geolocation.requestAuthorization.mockImplementation((_onSuccess, onError) =>
      onError(buildError('PERMISSION_DENIED')),
    );

    expect(await deviceGeolocation.requestPermission()).toBe('blocked');
  });

  test('settles a request when the unchanged status triggers no callback', async () => {
    resolvePositionRequests();

    expect(await deviceGeolocation.requestPermission()).toBe('granted');
  });

  test.each([
    ['PERMISSION_DENIED', 'blocked'],
    ['TIMEOUT', 'granted'],
  ])('after a granted prompt, reads %s as %s', async (errorName, expectedStatus) => {
    Geolocation.requestAuthorization.mockImplementation(onSuccess => onSuccess());
    await deviceGeolocation.requestPermission();

    failPositionRequests(errorName);

    expect(await deviceGeolocation.getPermissionStatus()).toBe(expectedStatus);
  });
});

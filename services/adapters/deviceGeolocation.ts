import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Coordinates } from '../../shared/contract/common';
import { MINUTE_MS, SECOND_MS } from '../../shared/rules/time';
import type { GeolocationService } from '../ports/GeolocationService';
import type { PermissionStatus } from '../ports/PermissionStatus';

/** The library's defaults are a 10-minute timeout and a cached position of any age. */
const POSITION_OPTIONS = { timeout: 10 * SECOND_MS, maximumAge: MINUTE_MS };
const IOS_PROBE_TIMEOUT_MS = 300;
const IOS_PROMPT_STORAGE_KEY = 'hasRequestedLocationPermission';

// By default the library prompts on any position request and enables background updates.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

/** Android reports `blocked` only as the result of a request, so the last result is kept. */
let isAndroidPermissionBlocked = false;

async function getAndroidPermissionStatus(): Promise<PermissionStatus> {
  if (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION)) {
    return 'granted';
  }
  return isAndroidPermissionBlocked ? 'blocked' : 'requestable';
}

/** Android 12 requires both permissions in one request, and the user can grant the coarse one only. */
async function requestAndroidPermission(): Promise<PermissionStatus> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const statusByResult = {
    granted: 'granted',
    denied: 'requestable',
    never_ask_again: 'blocked',
  } as const;
  const status = statusByResult[results[ACCESS_COARSE_LOCATION]];
  isAndroidPermissionBlocked = status === 'blocked';
  return status;
}

function getStatusFromError(error: GeolocationError): PermissionStatus {
  return error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted';
}

/** The library has no status call, but a position request fails at once after a denial. */
function probeIosPermission(timeout: number): Promise<PermissionStatus> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(getStatusFromError(error)),
      { ...POSITION_OPTIONS, timeout },
    );
  });
}

async function getIosPermissionStatus(): Promise<PermissionStatus> {
  const hasRequested = (await AsyncStorage.getItem(IOS_PROMPT_STORAGE_KEY)) !== null;
  return hasRequested ? probeIosPermission(IOS_PROBE_TIMEOUT_MS) : 'requestable';
}

async function requestIosPermission(): Promise<PermissionStatus> {
  await AsyncStorage.setItem(IOS_PROMPT_STORAGE_KEY, 'true');
  const promptResult = new Promise<PermissionStatus>(resolve => {
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('blocked'),
    );
  });
  // `requestAuthorization` calls back only when the status changes, so it can stay pending.
  return Promise.race([promptResult, probeIosPermission(POSITION_OPTIONS.timeout)]);
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error => reject(new Error(`Geolocation failed with code ${error.code}: ${error.message}`)),
      POSITION_OPTIONS,
    );
  });
}

export const deviceGeolocation: GeolocationService = {
  getPermissionStatus: () =>
    Platform.OS === 'android' ? getAndroidPermissionStatus() : getIosPermissionStatus(),
  requestPermission: () =>
    Platform.OS === 'android' ? requestAndroidPermission() : requestIosPermission(),
  getCurrentPosition,
};

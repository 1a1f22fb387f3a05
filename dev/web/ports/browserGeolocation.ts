import type { GeolocationService } from '../../../services/ports/GeolocationService';
import type { PermissionStatus } from '../../../services/ports/PermissionStatus';
import type { Coordinates } from '../../../shared/contract/common';

const STATUS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'blocked' } as const;

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return STATUS_BY_STATE[state];
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error => reject(new Error(error.message)),
      { timeout: 10_000 },
    );
  });
}

export const browserGeolocation: GeolocationService = {
  getPermissionStatus,
  getCurrentPosition,
  // A browser shows its prompt only when a position is requested.
  requestPermission: () => getCurrentPosition().then(() => 'granted', getPermissionStatus),
};

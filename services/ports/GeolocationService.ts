import type { Coordinates } from '../../shared/contract/common';
import type { PermissionStatus } from './PermissionStatus';

export interface GeolocationService {
  /** Never shows a prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when no position is available within the adapter's timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

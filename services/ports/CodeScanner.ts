import type { ReactElement, ReactNode } from 'react';

export type ScannerError =
  | { code: 'permissionRequired'; requestPermission: () => void }
  | { code: 'permissionBlocked' }
  | { code: 'cameraUnavailable' };

/** A QR scanner that fills its parent. Mounting it requests the camera permission. */
export interface CodeScannerProps {
  /** Called for every frame that contains a QR code, so one code is reported many times. */
  onScan: (value: string) => void;
  /** Replaces the camera preview and `children` while scanning is impossible. */
  renderError: (error: ScannerError) => ReactElement;
  /** Rendered over the camera preview. */
  children?: ReactNode;
}

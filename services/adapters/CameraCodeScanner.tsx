import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeScannerProps } from '../ports/CodeScanner';

/** A constant, because a new array makes the library reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function ScanningCamera({ onScan, renderError, children }: CodeScannerProps): ReactElement {
  const device = useCameraDevice('back');
  const [hasFailed, setHasFailed] = useState(false);
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    // Reports one frame that could not be analysed. The library continues with the next frame.
    onError: () => undefined,
  });

  if (!device || hasFailed) {
    return renderError({ code: 'cameraUnavailable' });
  }
  return (
    <>
      <Camera
        device={device}
        isActive={isAppActive}
        outputs={[scannerOutput]}
        // Android's default preview surface cannot be clipped to rounded corners.
        implementationMode="compatible"
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}

export default function CameraCodeScanner(props: CodeScannerProps): ReactElement {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();

  useEffect(() => {
    if (canRequestPermission) {
      void requestPermission();
    }
  }, [canRequestPermission, requestPermission]);

  if (hasPermission) {
    return <ScanningCamera {...props} />;
  }
  return props.renderError(
    canRequestPermission
      ? { code: 'permissionRequired', requestPermission: () => void requestPermission() }
      : { code: 'permissionBlocked' },
  );
}

import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import CameraCodeScanner from './CameraCodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'scanner-output'),
}));

function renderScanner({ status = 'authorized', hasCamera = true } = {}) {
  const requestPermission = jest.fn(async () => false);
  const onScan = jest.fn();
  useCameraPermission.mockReturnValue({
    status,
    requestPermission,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
  });
  useCameraDevice.mockReturnValue(hasCamera ? { id: 'back' } : undefined);
  render(<CameraCodeScanner onScan={onScan} renderError={({ code }) => <Text>{code}</Text>} />);
  return { requestPermission, onScan };
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('runs the back camera with a QR output', () => {
  renderScanner();

  expect(useCameraDevice).toHaveBeenCalledWith('back');
  expect(useBarcodeScannerOutput.mock.lastCall[0].barcodeFormats).toEqual(['qr-code']);
  expect(Camera.mock.lastCall[0]).toMatchObject({ isActive: true, outputs: ['scanner-output'] });
});

test('reports only the barcodes that have a text value', () => {
  const { onScan } = renderScanner();

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    { rawValue: undefined },
    { rawValue: '012345' },
  ]);

  expect(onScan.mock.calls).toEqual([['012345']]);
});

test('stops the camera in the background', () => {
  renderScanner();

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});

test('requests an undetermined permission once', () => {
  const { requestPermission } = renderScanner({ status: 'not-determined' });

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('permissionRequired')).toBeVisible();
});

test.each(['denied', 'restricted'])('does not request a %s permission', status => {
  const { requestPermission } = renderScanner({ status });

  expect(requestPermission).not.toHaveBeenCalled();
  expect(screen.getByText('permissionBlocked')).toBeVisible();
});

test('reports a missing camera', () => {
  renderScanner({ hasCamera: false });

  expect(screen.getByText('cameraUnavailable')).toBeVisible();
});

test('reports a camera session error', () => {
  renderScanner();

  act(() => Camera.mock.lastCall[0].onError(new Error('Camera is in use')));

  expect(screen.getByText('cameraUnavailable')).toBeVisible();
});

test('keeps scanning after a frame error', () => {
  renderScanner();

  act(() => useBarcodeScannerOutput.mock.lastCall[0].onError(new Error('Frame has no image')));

  expect(screen.queryByText('cameraUnavailable')).toBeNull();
});

import { act, renderHook } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { usePhotoPicker } from './usePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

async function pickPhoto(source) {
  const onPick = jest.fn();
  const { result } = renderHook(() => usePhotoPicker(onPick));
  await act(() => result.current.pickPhoto(source));
  return { onPick, errorCode: result.current.errorCode };
}

function mockAndroidPermission(result) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  launchCamera.mockReset().mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
});

afterEach(() => jest.restoreAllMocks());

test('opens the Android camera after the permission is granted', async () => {
  mockAndroidPermission('granted');

  const { onPick } = await pickPhoto('camera');

  expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.CAMERA');
  expect(onPick).toHaveBeenCalledWith('file:///photo.jpg');
});

test('does not open the Android camera without the permission', async () => {
  mockAndroidPermission('never_ask_again');

  const { errorCode } = await pickPhoto('camera');

  expect(errorCode).toBe('permission');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('cancelling is not an error', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  const { onPick, errorCode } = await pickPhoto('library');

  expect(onPick).not.toHaveBeenCalled();
  expect(errorCode).toBeUndefined();
});

test('a double tap opens one picker', async () => {
  const { result } = renderHook(() => usePhotoPicker(jest.fn()));

  await act(() =>
    Promise.all([result.current.pickPhoto('camera'), result.current.pickPhoto('camera')]),
  );

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

test('reports a library photo on iOS only after the picker has closed', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const onPick = jest.fn();
  const { result } = renderHook(() => usePhotoPicker(onPick));

  await act(async () => void result.current.pickPhoto('library'));
  expect(onPick).not.toHaveBeenCalled();

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onPick).toHaveBeenCalledWith('file:///photo.jpg');
});

import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PortsProvider } from '../../contexts/PortsContext';
import { usePhotoPicker } from './usePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function renderPhotoPicker(onPick, hasCameraPermission = true) {
  const value = { requestCameraPermission: async () => hasCameraPermission };
  return renderHook(() => usePhotoPicker(onPick), {
    wrapper: ({ children }) => createElement(PortsProvider, { value }, children),
  });
}

async function pickPhoto(source, { hasCameraPermission = true } = {}) {
  const onPick = jest.fn();
  const { result } = renderPhotoPicker(onPick, hasCameraPermission);
  await act(() => result.current.pickPhoto(source));
  return { onPick, errorCode: result.current.errorCode };
}

beforeEach(() => {
  launchCamera.mockReset().mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
});

test('opens the camera after the permission is granted', async () => {
  const { onPick } = await pickPhoto('camera');

  expect(onPick).toHaveBeenCalledWith('file:///photo.jpg');
});

test('does not open the camera without the permission', async () => {
  const { errorCode } = await pickPhoto('camera', { hasCameraPermission: false });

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
  const { result } = renderPhotoPicker(jest.fn());

  await act(() =>
    Promise.all([result.current.pickPhoto('camera'), result.current.pickPhoto('camera')]),
  );

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

test('reports a library photo on iOS only after the picker has closed', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const onPick = jest.fn();
  const { result } = renderPhotoPicker(onPick);

  await act(async () => void result.current.pickPhoto('library'));
  expect(onPick).not.toHaveBeenCalled();

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onPick).toHaveBeenCalledWith('file:///photo.jpg');
});

import { useRef, useState } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

type PickerSource = 'camera' | 'library';

/** Resizing with a `quality` below 1 makes both platforms re-encode HEIC as JPEG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const IOS_DISMISS_ANIMATION_MS = 600;

async function launchLibrary(): Promise<ImagePickerResponse> {
  const response = await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: 1 });
  // On iOS the response can arrive while the picker is still closing, and no event follows it.
  // A modal under the picker that is closed at that moment stays presented and blocks all touches.
  if (Platform.OS === 'ios' && response.assets) {
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISS_ANIMATION_MS));
  }
  return response;
}

async function launchCameraWithPermission(): Promise<ImagePickerResponse> {
  // The manifest declares CAMERA for the code scanner, so Android requires it for this intent too.
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
    if (result !== PermissionsAndroid.RESULTS.GRANTED) {
      return { errorCode: 'permission' };
    }
  }
  return launchCamera(PICKER_OPTIONS);
}

interface PhotoPicker {
  pickPhoto: (source: PickerSource) => Promise<void>;
  errorCode?: ErrorCode;
}

/** `onPick` is not called when the user cancels or the picker fails. */
export function usePhotoPicker(onPick: (localUri: string) => void): PhotoPicker {
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // The native module holds one callback, which a second launch would replace.
  const isPickingRef = useRef(false);

  async function pickPhoto(source: PickerSource): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const response = await (source === 'library' ? launchLibrary() : launchCameraWithPermission());
    isPickingRef.current = false;
    setErrorCode(response.errorCode);
    const localUri = response.assets?.[0]?.uri;
    if (localUri) {
      onPick(localUri);
    }
  }

  return { pickPhoto, errorCode };
}

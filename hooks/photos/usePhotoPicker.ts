import { useState } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

export type PickerSource = 'camera' | 'library';

/** Resizing with a `quality` below 1 makes both platforms re-encode HEIC as JPEG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function launchPicker(source: PickerSource): Promise<ImagePickerResponse> {
  if (source === 'library') {
    return launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: 1 });
  }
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

  async function pickPhoto(source: PickerSource): Promise<void> {
    const response = await launchPicker(source);
    setErrorCode(response.errorCode);
    const localUri = response.assets?.[0]?.uri;
    if (localUri) {
      onPick(localUri);
    }
  }

  return { pickPhoto, errorCode };
}

import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { usePorts } from '../../contexts/PortsContext';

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

interface PhotoPicker {
  pickPhoto: (source: PickerSource) => Promise<void>;
  errorCode?: ErrorCode;
}

/** `onPick` is not called when the user cancels or the picker fails. */
export function usePhotoPicker(onPick: (localUri: string) => void): PhotoPicker {
  const { requestCameraPermission } = usePorts();
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // The native module holds one callback, which a second launch would replace.
  const isPickingRef = useRef(false);

  /** The picker neither requests the permission on Android nor reports its denial on iOS. */
  async function launchCameraWithPermission(): Promise<ImagePickerResponse> {
    return (await requestCameraPermission())
      ? launchCamera(PICKER_OPTIONS)
      : { errorCode: 'permission' };
  }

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

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const ANDROID_PICKER_FILE_NAME = /^rn_image_picker_lib_temp_/;
const IOS_PICKER_FILE_NAME = /^[\dA-F-]{36}\.(jpg|png|gif)$/;

/** react-native-image-picker copies each picked photo to a temporary file and never deletes it. */
function deletePickerFiles(directory: Directory, fileNamePattern: RegExp): void {
  for (const entry of directory.list()) {
    if (fileNamePattern.test(entry.name)) {
      entry.delete();
    }
  }
}

export async function deleteCachedPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  if (Platform.OS === 'android') {
    deletePickerFiles(Paths.cache, ANDROID_PICKER_FILE_NAME);
  } else {
    deletePickerFiles(new Directory(Paths.document.parentDirectory, 'tmp'), IOS_PICKER_FILE_NAME);
  }
}

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteCachedPhotos } from './deleteCachedPhotos';

function createFiles(directory, names) {
  directory.create({ idempotent: true, intermediates: true });
  names.forEach(name => new File(directory, name).create());
}

test("on Android deletes only the picker's files from the cache directory", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createFiles(Paths.cache, ['rn_image_picker_lib_temp_1.jpg', 'other.jpg']);

  await deleteCachedPhotos();

  expect(Paths.cache.list().map(file => file.name)).toEqual(['other.jpg']);
});

test("on iOS deletes only the picker's files from the temporary directory", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const directory = new Directory(Paths.document.parentDirectory, 'tmp');
  createFiles(directory, ['E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpg', 'other.jpg']);

  await deleteCachedPhotos();

  expect(directory.list().map(file => file.name)).toEqual(['other.jpg']);
});

import { keychainItems, nativeKeychain } from '../../test/phone/support/fakeNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychainTokenStorage } from './keychainTokenStorage';

beforeEach(() => keychainItems.clear());

test('has no token after a first install', async () => {
  expect(await keychainTokenStorage.readToken()).toBeNull();
});

test('reads the last written token', async () => {
  await keychainTokenStorage.writeToken('first-token');
  await keychainTokenStorage.writeToken('second-token');

  expect(await keychainTokenStorage.readToken()).toBe('second-token');
});

test('binds the token to this device, without a biometric prompt', async () => {
  await keychainTokenStorage.writeToken('token');

  expect(nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('deletes the keychain item', async () => {
  await keychainTokenStorage.writeToken('token');

  await keychainTokenStorage.deleteToken();

  expect(keychainItems.size).toBe(0);
});

test('ignores a keychain item left by an earlier install', async () => {
  await keychainTokenStorage.writeToken('token');

  await AsyncStorage.clear();

  expect(await keychainTokenStorage.readToken()).toBeNull();
});

test('has no token after the system resets the keychain', async () => {
  await keychainTokenStorage.writeToken('token');

  keychainItems.clear();

  expect(await keychainTokenStorage.readToken()).toBeNull();
});

test('rejects when the library reports a failed write', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(keychainTokenStorage.writeToken('token')).rejects.toThrow('returned false');
});

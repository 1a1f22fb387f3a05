import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../../../services/ports/TokenStorage';

const STORAGE_KEY = 'sessionToken';

export const browserTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(STORAGE_KEY),
  writeToken: token => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};

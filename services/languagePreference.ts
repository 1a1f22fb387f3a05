import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import { FALLBACK_LANGUAGE, i18n } from '../i18n/i18n';
import { type Language, LANGUAGES } from '../shared/contract/common';

const STORAGE_KEY = 'language';

function findSupportedLanguage(languageCode: string | null | undefined): Language | undefined {
  return LANGUAGES.find(language => language === languageCode);
}

export async function loadLanguagePreference(): Promise<void> {
  const storedLanguage = findSupportedLanguage(await AsyncStorage.getItem(STORAGE_KEY));
  const deviceLanguage = findSupportedLanguage(getLocales()[0]?.languageCode);
  await i18n.changeLanguage(storedLanguage ?? deviceLanguage ?? FALLBACK_LANGUAGE);
}

export async function saveLanguagePreference(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

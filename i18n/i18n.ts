// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../shared/contract/common';
import en from './resources/en';
import kk from './resources/kk';
import ru from './resources/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const FALLBACK_LANGUAGE: Language = 'ru';

export const LANGUAGE_NAMES: Record<Language, string> = {
  ru: 'Русский',
  kk: 'Қазақша',
  en: 'English',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ru: { translation: ru }, kk: { translation: kk }, en: { translation: en } },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

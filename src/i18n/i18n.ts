// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance, type FormatterModule, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@domain/language';
import { formatNumber } from '@domain/money';
import { banglaCatalogue } from './banglaCatalogue';
import { englishCatalogue } from './englishCatalogue';

export type TranslationKey = ParseKeys;

/** Maps a language code to a supported language; the default is English. */
export function resolveLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'bn' ? 'bn' : 'en';
}

/** Writes every interpolated number in the language's digits. There are no named formats. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _formatName, languageCode) =>
    typeof value === 'number' ? formatNumber(value, resolveLanguage(languageCode)) : value,
};

export const i18n = createInstance();

void i18n
  .use(numberFormatter)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: englishCatalogue }, bn: { translation: banglaCatalogue } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Output is plain text: React renders it as such, and documents escape it themselves.
    interpolation: { alwaysFormat: true, escapeValue: false, skipOnVariables: true },
  });

/** Returns `t` fixed to `language`, for code outside React. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

export function isTranslationKey(text: string): text is TranslationKey {
  return i18n.exists(text);
}

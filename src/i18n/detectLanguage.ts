import { getLocales } from 'expo-localization';
import type { Language } from '@domain/language';
import { resolveLanguage } from './i18n';

export function detectLanguage(): Language {
  return resolveLanguage(getLocales()[0].languageCode);
}

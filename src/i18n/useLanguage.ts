import { useSyncExternalStore } from 'react';
import type { Language } from '@domain/language';
import { i18n, resolveLanguage } from './i18n';

function subscribeToLanguage(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** List rows call this several times, and `useTranslation` clones `i18n` on every mount. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => resolveLanguage(i18n.language));
}

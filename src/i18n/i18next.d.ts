import 'i18next';
import type { englishCatalogue } from './englishCatalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}

import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

const formattersByLanguage = { en: createFormatters('en'), bn: createFormatters('bn') };

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}

import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/store/hooks';
import { languageSelected } from '@/store/settingsSlice';
import type { Language } from '@domain/language';

export function useSelectLanguage(): (language: Language) => void {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();

  return function selectLanguage(language) {
    dispatch(languageSelected(language));
    void i18n.changeLanguage(language);
  };
}

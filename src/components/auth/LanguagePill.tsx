import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { useSelectLanguage } from '@/hooks/useSelectLanguage';
import { useLanguage } from '@/i18n/useLanguage';

/** Switches to the other language, and is labelled in that language. */
export function LanguagePill() {
  const { t } = useTranslation();
  const selectLanguage = useSelectLanguage();
  const otherLanguage = useLanguage() === 'en' ? 'bn' : 'en';

  return (
    <Chip
      icon="language-outline"
      label={t('settings.languageName', { lng: otherLanguage })}
      onPress={() => selectLanguage(otherLanguage)}
    />
  );
}

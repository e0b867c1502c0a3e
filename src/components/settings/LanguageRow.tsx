import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SettingsRow } from '@/components/ui';
import { useSelectLanguage } from '@/hooks/useSelectLanguage';
import { useLanguage } from '@/i18n/useLanguage';
import { LANGUAGES } from '@domain/language';

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectLanguage = useSelectLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon="language-outline"
        tone="blue"
        label={t('settings.language')}
        detail={t('settings.languageName')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t('settings.languageName', { lng: value }),
        }))}
        value={language}
        onChange={selectLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

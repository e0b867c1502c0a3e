import { useTranslation } from 'react-i18next';
import { RowGroup, SettingsRow, useCopyText } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useSupportContact } from '@/hooks/useSupportContact';
import { useFormatters } from '@/i18n/useFormatters';

export function SupportRows() {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { telephony } = useDevice();
  const copyText = useCopyText();
  const contact = useSupportContact();
  if (!contact) return null;
  const { phone, email } = contact;

  return (
    <RowGroup title={t('settings.support.title')}>
      <SettingsRow
        icon="call-outline"
        label={t('settings.support.call')}
        detail={formatPhone(phone)}
        // A tablet has no dialler.
        onPress={() => telephony.openDialler(phone).catch(() => copyText(phone))}
      />
      {email ? (
        <SettingsRow
          icon="mail-outline"
          tone="blue"
          label={t('settings.support.email')}
          detail={email}
          onPress={() => telephony.openEmailDraft(email).catch(() => copyText(email))}
        />
      ) : null}
    </RowGroup>
  );
}

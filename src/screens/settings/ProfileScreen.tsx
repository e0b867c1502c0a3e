import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameFieldSchema } from '@/components/auth/formSchemas';
import { SettingsForm } from '@/components/settings/SettingsForm';
import { Card, DetailRow, FormTextField, Text } from '@/components/ui';
import { useAccountChanges } from '@/hooks/settings/useAccountChanges';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import { MAX_NAME_LENGTH } from '@domain/contracts/common';

const profileFormSchema = z.object({ name: nameFieldSchema });

export function ProfileScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const account = useAccount();
  const { form, controls } = useSettingsForm({
    schema: profileFormSchema,
    defaultValues: { name: account.name },
    sendRequest: useAccountChanges().updateProfile,
    savedMessage: t('settings.saved'),
  });

  return (
    <SettingsForm title={t('settings.profile.title')} controls={controls}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.fields.name')}
          errorValues={{ maximum: MAX_NAME_LENGTH }}
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={controls.submitForm}
        />
      </Card>
      <Card>
        <DetailRow label={t('auth.fields.phone')} value={formatPhone(account.phone)} />
        <Text variant="caption" color="textSecondary">
          {t('settings.profile.phoneHint')}
        </Text>
      </Card>
    </SettingsForm>
  );
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFieldSchema } from '@/components/auth/formSchemas';
import { SettingsForm } from '@/components/settings/SettingsForm';
import { Card, FormTextField } from '@/components/ui';
import { useAccountChanges } from '@/hooks/settings/useAccountChanges';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';
import { useAccount } from '@/hooks/useAccount';
import { MAX_PAYMENT_INSTRUCTIONS_LENGTH, profileUpdateSchema } from '@domain/contracts/accounts';
import { MAX_NAME_LENGTH } from '@domain/contracts/common';

const MESSAGES = { invalid: 'auth.fieldErrors.tooLong' } as const;
const shopFormSchema = z.object({
  shopName: createFieldSchema(profileUpdateSchema.shape.shopName, MESSAGES),
  paymentInstructions: createFieldSchema(profileUpdateSchema.shape.paymentInstructions, MESSAGES),
});

export function ShopDetailsScreen() {
  const { t } = useTranslation();
  const { shopName, paymentInstructions } = useAccount();
  const { form, controls } = useSettingsForm({
    schema: shopFormSchema,
    defaultValues: { shopName: shopName ?? '', paymentInstructions: paymentInstructions ?? '' },
    sendRequest: useAccountChanges().updateProfile,
    savedMessage: t('settings.saved'),
  });

  return (
    <SettingsForm title={t('settings.shop.title')} controls={controls}>
      <Card title={t('settings.shop.cardTitle')}>
        <FormTextField
          control={form.control}
          name="shopName"
          label={t('settings.shop.name')}
          hint={t('settings.shop.nameHint')}
          errorValues={{ maximum: MAX_NAME_LENGTH }}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('paymentInstructions')}
        />
        <FormTextField
          control={form.control}
          name="paymentInstructions"
          label={t('settings.shop.instructions')}
          hint={t('settings.shop.instructionsHint')}
          errorValues={{ maximum: MAX_PAYMENT_INSTRUCTIONS_LENGTH }}
          onSubmitEditing={controls.submitForm}
        />
      </Card>
    </SettingsForm>
  );
}

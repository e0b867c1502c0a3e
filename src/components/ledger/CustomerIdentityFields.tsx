import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPhoneField, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@domain/contracts/common';
import type { CustomerFormInput, CustomerFormValues } from './customerFormModel';

interface CustomerIdentityFieldsProps {
  form: UseFormReturn<CustomerFormInput, unknown, CustomerFormValues>;
  onPhoneSubmit: () => void;
}

export function CustomerIdentityFields({ form, onPhoneSubmit }: CustomerIdentityFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('ledger.customerForm.name')}
        errorValues={{ maxLength: MAX_NAME_LENGTH }}
        autoFocus={!form.formState.defaultValues?.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t('ledger.customerForm.phone')}
        placeholder={t('ledger.customerForm.phonePlaceholder')}
        // A customer's number may be a landline or foreign.
        prefix={null}
        returnKeyType="next"
        onSubmitEditing={onPhoneSubmit}
      />
    </>
  );
}

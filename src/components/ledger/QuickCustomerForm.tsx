import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerForm } from '@/hooks/ledger/useLedgerForm';
import { useLanguage } from '@/i18n/useLanguage';
import type { CustomerPrefill } from '@/navigation/params/ledger';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { customerFormSchema, toCustomerFormInput } from './customerFormModel';
import { CustomerIdentityFields } from './CustomerIdentityFields';
import { DuplicateWarning } from './DuplicateWarning';
import { SaveErrorBanner } from './SaveErrorBanner';

interface QuickCustomerFormProps {
  prefill: CustomerPrefill;
  onChange: (draft: CustomerPrefill) => void;
  /** Receives the new customer, or the existing one that the user chose instead. */
  onSelect: (customer: StoredCustomer) => void;
  onCancel: () => void;
}

export function QuickCustomerForm({
  prefill,
  onChange,
  onSelect,
  onCancel,
}: QuickCustomerFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const ledger = useLedger();
  const [id] = useState(ledger.createId);
  const { form, submitForm, saveError } = useLedgerForm({
    schema: customerFormSchema,
    defaultValues: toCustomerFormInput(prefill, language),
    async saveValues({ name, phone }) {
      await ledger.saveCustomer({ id, name, phone });
      const customer = await ledger.findCustomer(id);
      if (customer) onSelect(customer);
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, values: { name, phone } }) => {
          if (type === 'change') onChange({ name, phone });
        },
      }),
    [form, onChange]
  );

  return (
    <>
      <CustomerIdentityFields form={form} onPhoneSubmit={submitForm} />
      <DuplicateWarning
        control={form.control}
        customerId={id}
        actionLabel={t('ledger.customerForm.chooseDuplicate')}
        onAction={onSelect}
      />
      <SaveErrorBanner message={saveError} />
      <Button label={t('ledger.customerForm.save')} onPress={submitForm} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

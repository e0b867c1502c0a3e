import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerFormControl } from '@/components/ledger/customerFormModel';
import { Card, DateField, FormTextField } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@domain/contracts/common';

interface CustomerDetailsCardProps {
  control: CustomerFormControl;
}

export function CustomerDetailsCard({ control }: CustomerDetailsCardProps) {
  const { t } = useTranslation();
  const { field: dateField } = useController({ control, name: 'promisedDate' });

  return (
    <Card title={t('ledger.customerForm.details')}>
      <FormTextField
        control={control}
        name="note"
        label={t('ledger.customerForm.note')}
        placeholder={t('ledger.customerForm.notePlaceholder')}
        errorValues={{ maxLength: MAX_NOTE_LENGTH }}
        multiline
      />
      <DateField
        label={t('ledger.customerForm.promisedDate')}
        value={dateField.value}
        onChange={dateField.onChange}
        onClear={() => dateField.onChange(null)}
      />
    </Card>
  );
}

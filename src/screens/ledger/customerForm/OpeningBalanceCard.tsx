import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerFormControl } from '@/components/ledger/customerFormModel';
import { Card, ChoiceGrid, FormAmountField } from '@/components/ui';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { MAX_ENTRY_AMOUNT } from '@domain/ledger/limits';

interface OpeningBalanceCardProps {
  control: CustomerFormControl;
  onSubmit: () => void;
}

export function OpeningBalanceCard({ control, onSubmit }: OpeningBalanceCardProps) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'openingType' });

  return (
    <Card title={t('ledger.customerForm.openingBalance')}>
      <ChoiceGrid
        label={t('ledger.customerForm.openingBalance')}
        columnCount={ENTRY_TYPES.length}
        options={ENTRY_TYPES.map((value) => ({
          value,
          label: t(`ledger.customerForm.openingType.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormAmountField
        control={control}
        name="openingAmount"
        label={t('ledger.customerForm.openingAmount')}
        maximum={MAX_ENTRY_AMOUNT}
        large={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}

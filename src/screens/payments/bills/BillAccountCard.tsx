import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BillAccountField } from '@/components/payments/form/BillAccountField';
import { Card, Chip, ChipGroup, ChipRow, FieldError, useFieldBinding } from '@/components/ui';
import { usePayees } from '@/hooks/payments/usePayees';
import { useFormatters } from '@/i18n/useFormatters';
import type { Payee } from '@domain/contracts/payees';
import type { Biller } from '@domain/contracts/paymentCatalog';
import type { CalendarDate } from '@domain/dates';
import { listBillMonths } from './billViewModel';

interface BillAccountCardProps {
  biller: Biller;
  /** The saved account that the field holds, if any. */
  payee: Payee | undefined;
  today: CalendarDate;
  autoFocus: boolean;
  onSubmit: () => void;
}

/** The `account` and `month` fields of the surrounding form. */
export function BillAccountCard({
  biller,
  payee,
  today,
  autoFocus,
  onSubmit,
}: BillAccountCardProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { data: payees = [] } = usePayees();
  const { control, setValue, setFocus } =
    useFormContext<Record<'account' | 'month' | 'amount', string>>();
  const accountInput = useWatch({ control, name: 'account' });
  const monthField = useFieldBinding({ control, name: 'month' });
  const savedAccounts = payees.filter(
    ({ kind, operatorOrBiller }) => kind === 'bill' && operatorOrBiller === biller.code
  );

  return (
    <Card title={payee?.nickname ?? t('payments.bill.accountTitle')}>
      <BillAccountField
        control={control}
        name="account"
        biller={biller}
        autoFocus={autoFocus}
        returnKeyType={biller.fetchSupported ? 'search' : 'next'}
        onSubmitEditing={biller.fetchSupported ? onSubmit : () => setFocus('amount')}
      />
      {accountInput === '' && savedAccounts.length > 0 && (
        <ChipRow scrollable>
          {savedAccounts.map(({ id, nickname, target }) => (
            <Chip
              key={id}
              icon="star-outline"
              label={nickname}
              onPress={() => setValue('account', target, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      {biller.monthRequired && (
        <View>
          <ChipGroup
            showLabel
            scrollable
            label={t('payments.bill.month')}
            options={listBillMonths(today).map((month) => ({
              value: month,
              label: formatMonth(month),
            }))}
            value={monthField.value}
            onChange={monthField.onChangeText}
          />
          <FieldError message={monthField.error} />
        </View>
      )}
    </Card>
  );
}

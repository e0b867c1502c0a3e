import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CustomerPickerSheet } from '@/components/ledger/CustomerPickerSheet';
import {
  Avatar,
  Button,
  Card,
  Divider,
  FormAmountField,
  ListRow,
  SwitchRow,
} from '@/components/ui';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import { useDeferredAction } from '@/hooks/payments/useDeferredAction';
import { createStyles } from '@/theme/createStyles';
import { MAX_SERVICE_CHARGE } from '@domain/payments/limits';
import type { CreditSaleInput } from './paymentFields';

interface CreditSaleCardProps {
  /** Takes precedence over the customer who has `recipient.phone`. */
  suggestedCustomerId?: string;
  /** Also prefills a customer who is added on the spot. */
  recipient: { name?: string; phone?: string };
}

/** The `customer` and `serviceCharge` fields of the surrounding form. */
export function CreditSaleCard({ suggestedCustomerId, recipient }: CreditSaleCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatBalance = useFormatBalance();
  const { control, setValue, resetField } = useFormContext<CreditSaleInput>();
  const customer = useWatch({ control, name: 'customer' });
  const customerBalance = useCustomer(customer?.id ?? null).data?.balance;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: suggestedCustomer, isPending: isSuggestionPending } = useLedgerQuery(
    ['creditSaleSuggestion', suggestedCustomerId, recipient.phone],
    async (ledger) => {
      if (suggestedCustomerId) return ledger.findCustomer(suggestedCustomerId);
      return recipient.phone ? ledger.findCustomerByPhone(recipient.phone) : null;
    }
  );

  function selectCustomer({ id, name }: NonNullable<CreditSaleInput['customer']>) {
    setValue('customer', { id, name });
  }

  const { requestAction: enableCreditSale } = useDeferredAction(
    () => (suggestedCustomer ? selectCustomer(suggestedCustomer) : setIsPickerOpen(true)),
    { isReady: !isSuggestionPending }
  );

  function disableCreditSale() {
    resetField('serviceCharge');
    setValue('customer', null);
  }

  const disabledHint = suggestedCustomer
    ? t('payments.credit.suggestion', { name: suggestedCustomer.name })
    : t('payments.credit.hint');

  return (
    <Card flush style={!customer && suggestedCustomer && styles.suggested}>
      <View style={styles.section}>
        <SwitchRow
          label={t('payments.credit.toggle')}
          hint={customer ? t('payments.credit.enabledHint') : disabledHint}
          value={customer !== null}
          onChange={customer ? disableCreditSale : enableCreditSale}
        />
      </View>
      {customer && (
        <>
          <Divider />
          <ListRow
            leading={<Avatar name={customer.name} seed={customer.id} />}
            title={customer.name}
            subtitle={customerBalance === undefined ? undefined : formatBalance(customerBalance)}
            trailing={
              <Button
                variant="text"
                size="small"
                label={t('payments.credit.change')}
                aria-label={t('payments.credit.changeCustomer')}
                onPress={() => setIsPickerOpen(true)}
              />
            }
          />
          <Divider />
          <View style={styles.section}>
            <FormAmountField
              control={control}
              name="serviceCharge"
              large={false}
              label={t('payments.credit.serviceCharge')}
              hint={t('payments.credit.serviceChargeHint')}
              maximum={MAX_SERVICE_CHARGE}
              returnKeyType="done"
            />
          </View>
        </>
      )}
      <CustomerPickerSheet
        visible={isPickerOpen}
        initialName={recipient.name}
        initialPhone={recipient.phone}
        onSelect={selectCustomer}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ tones, spacing }) => ({
  suggested: { borderColor: tones.amber.solid },
  section: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));

import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { AmountFields } from '@/components/payments/form/AmountFields';
import { CreditSaleCard } from '@/components/payments/form/CreditSaleCard';
import { OperatorField } from '@/components/payments/form/OperatorField';
import {
  createRechargeSchema,
  toCreditSale,
  toCreditSaleInput,
  toPhoneFieldText,
} from '@/components/payments/form/paymentFields';
import { PaymentScreen } from '@/components/payments/form/PaymentScreen';
import { useConfirmSheet } from '@/components/payments/form/useConfirmSheet';
import { Card } from '@/components/ui';
import { useDeferredAction } from '@/hooks/payments/useDeferredAction';
import { useRecipient } from '@/hooks/payments/useRecipient';
import { useLanguage } from '@/i18n/useLanguage';
import type { RechargePrefill } from '@/navigation/params/payments';
import { toAmountFieldText } from '@/utils/amountFieldText';
import type { Operator } from '@domain/contracts/paymentCatalog';
import { type AmountRange, getRechargeRange, RECHARGE_RANGE } from '@domain/payments/limits';
import { RecipientField } from './RecipientField';

const PRESETS_IN_TAKA = [20, 50, 100, 200, 500];

interface RechargeFormProps {
  operators: readonly Operator[];
  prefill: RechargePrefill;
}

export function RechargeForm({ operators, prefill }: RechargeFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({
    // Lazy, because the range depends on the operator, which depends on this form's number.
    resolver: zodResolver(z.lazy(() => createRechargeSchema(range))),
    defaultValues: {
      ...toCreditSaleInput(prefill.creditSale, language),
      phone: toPhoneFieldText(prefill.phone ?? '', language),
      amount: toAmountFieldText(prefill.amount, language),
    },
  });
  const { dirtyFields } = form.formState;
  const phoneInput = useWatch({ control: form.control, name: 'phone' });
  const recipient = useRecipient(phoneInput, operators, prefill.operator);
  const { phone, name, operator } = recipient;
  const range: AmountRange = operator ? getRechargeRange(operator) : RECHARGE_RANGE;
  const { openConfirmSheet, formOverlays } = useConfirmSheet(dirtyFields.phone === true);

  const submitForm = form.handleSubmit((values) => {
    // The keyboard may be covering the operator options and their error.
    if (!operator) return Keyboard.dismiss();
    openConfirmSheet({
      kind: 'recharge',
      target: values.phone,
      recipientName: name,
      operatorOrBiller: operator.code,
      operatorOrBillerName: operator.localizedName,
      amount: values.amount,
      fee: operator.fee,
      creditSale: toCreditSale(values),
    });
  });
  const { requestAction: requestSubmit, isDeferred } = useDeferredAction(submitForm, {
    isReady: !recipient.isOperatorPending,
    isRequestedOnMount: prefill.openConfirm,
  });

  return (
    <FormProvider {...form}>
      <PaymentScreen
        title={t('payments.recharge.title')}
        submitAction={{ label: t('common.continue'), busy: isDeferred, onPress: requestSubmit }}
      >
        <Card>
          <RecipientField recipient={recipient} autoFocus={!prefill.phone} />
          <OperatorField
            operators={operators}
            value={operator}
            isRequired={phone !== null && !recipient.isOperatorPending}
            onChange={recipient.selectOperator}
          />
        </Card>
        <Card>
          <AmountFields range={range} presetsInTaka={PRESETS_IN_TAKA} onSubmit={requestSubmit} />
        </Card>
        <CreditSaleCard
          suggestedCustomerId={prefill.customerId}
          recipient={{ name, phone: phone ?? undefined }}
        />
        {formOverlays}
      </PaymentScreen>
    </FormProvider>
  );
}

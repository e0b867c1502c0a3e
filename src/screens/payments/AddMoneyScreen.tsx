import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { AmountFields } from '@/components/payments/form/AmountFields';
import { PaymentScreen } from '@/components/payments/form/PaymentScreen';
import { PendingPaymentWarning } from '@/components/payments/PendingPaymentWarning';
import { Banner, Card, Text, useToast } from '@/components/ui';
import { useNewPaymentBlock } from '@/hooks/payments/useNewPaymentBlock';
import { useTopupSender } from '@/hooks/payments/useTopupSender';
import { usePendingPayments } from '@/hooks/transactions/useLatestTransactions';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useLanguage } from '@/i18n/useLanguage';
import type { StackScreenProps } from '@/navigation/types';
import { createAmountFieldSchema } from '@/utils/amountFieldSchema';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { TOPUP_RANGE } from '@domain/payments/limits';

const PRESETS_IN_TAKA = [100, 500, 1000, 2000, 5000, 10_000];

const topupFormSchema = z.object({ amount: createAmountFieldSchema(TOPUP_RANGE) });

export function AddMoneyScreen({ navigation, route }: StackScreenProps<'AddMoney'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const block = useNewPaymentBlock();
  const { showToast } = useToast();
  const sendTopup = useTopupSender();
  const pendingTopup = usePendingPayments().find(({ kind }) => kind === 'topup');
  const initialAmount = route.params?.amount;

  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: topupFormSchema,
    defaultValues: { amount: toAmountFieldText(initialAmount, language) },
    async sendRequest({ amount }) {
      // The keyboard's return key submits even while the button is disabled.
      if (block) return;
      Keyboard.dismiss();
      const outcome = await sendTopup(amount);
      if (outcome.status === 'storageFailed') {
        showToast({ message: t('payments.confirm.unsent.storageFailed'), isError: true });
      } else if (outcome.status === 'checkoutClosed' && navigation.isFocused()) {
        const { transaction, checkoutUrl } = outcome.response;
        navigation.replace('Result', { transactionId: transaction.id, checkoutUrl });
      }
    },
  });

  return (
    <FormProvider {...form}>
      <PaymentScreen
        title={t('payments.addMoney.title')}
        submitAction={{
          label: t('payments.addMoney.submit'),
          busy: isPending,
          onPress: submitForm,
        }}
      >
        <RequestErrorBanner error={requestError} onRetry={block ? undefined : submitForm} />
        {pendingTopup && !isPending && <PendingPaymentWarning payment={pendingTopup} />}
        <Card title={t('payments.addMoney.amountTitle')}>
          <AmountFields
            range={TOPUP_RANGE}
            presetsInTaka={PRESETS_IN_TAKA}
            presetColumnCount={3}
            autoFocus={initialAmount === undefined}
            onSubmit={submitForm}
          />
        </Card>
        <Banner message={t('payments.addMoney.note')} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('payments.addMoney.checkoutNote')}
        </Text>
      </PaymentScreen>
    </FormProvider>
  );
}

import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PayeeDraft } from '@/components/payees/PayeeForm';
import { PayeeSheet } from '@/components/payees/PayeeSheet';
import { AmountFields } from '@/components/payments/form/AmountFields';
import { CreditSaleCard } from '@/components/payments/form/CreditSaleCard';
import { PaymentScreen } from '@/components/payments/form/PaymentScreen';
import { Banner, Card, HeaderButton } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { BillPrefill } from '@/navigation/params/payments';
import type { Biller } from '@domain/contracts/paymentCatalog';
import { toDhakaDate } from '@domain/dates';
import { BillAccountCard } from './BillAccountCard';
import { BillLookupResult } from './BillLookupResult';
import { findPaymentThisMonth } from './billViewModel';
import { useBillForm } from './useBillForm';

const PRESETS_IN_TAKA = [500, 1000, 1500, 2000];

interface BillFormProps {
  biller: Biller;
  prefill: BillPrefill;
}

export function BillForm({ biller, prefill }: BillFormProps) {
  const { t } = useTranslation();
  const { formatTaka, formatShortDate } = useFormatters();
  const language = useLanguage();
  const [payeeDraft, setPayeeDraft] = useState<PayeeDraft | null>(null);
  const { form, submitForm, account, payee, lookup, today, formOverlays } = useBillForm(
    biller,
    prefill
  );
  const { bill } = lookup;
  const needsLookup = biller.fetchSupported && !bill;
  const isCreditSale = useWatch({ control: form.control, name: 'customer' }) !== null;
  const paymentThisMonth = findPaymentThisMonth(biller, payee);

  const submitLabel = bill
    ? t('payments.bill.pay', { amount: formatTaka(bill.amount) })
    : t(needsLookup ? 'payments.bill.fetch' : 'common.continue');
  const saveButton = account !== null && !payee && (
    <HeaderButton
      icon="star-outline"
      label={t('payees.saveTitle.bill')}
      onPress={() =>
        setPayeeDraft({ kind: 'bill', target: account, operatorOrBiller: biller.code })
      }
    />
  );

  return (
    <FormProvider {...form}>
      <PaymentScreen
        title={biller.localizedName[language]}
        headerActions={saveButton}
        submitAction={{ label: submitLabel, busy: lookup.isLoading, onPress: submitForm }}
      >
        <BillAccountCard
          biller={biller}
          payee={payee}
          today={today}
          autoFocus={!prefill.account}
          onSubmit={submitForm}
        />
        {paymentThisMonth && (
          <Banner
            tone="green"
            title={t('payments.bill.paidThisMonthTitle')}
            message={t('payments.bill.paidThisMonth', {
              amount: formatTaka(paymentThisMonth.amount),
              date: formatShortDate(toDhakaDate(paymentThisMonth.at)),
            })}
          />
        )}
        {biller.fetchSupported && account !== null && (
          <BillLookupResult
            lookup={lookup}
            account={account}
            accountLabel={biller.accountLabel}
            today={today}
          />
        )}
        {!biller.fetchSupported && (
          <Card>
            <AmountFields range={biller} presetsInTaka={PRESETS_IN_TAKA} onSubmit={submitForm} />
          </Card>
        )}
        {biller.prepaid && (
          <Banner icon="keypad-outline" message={t('payments.bill.prepaidNote')} />
        )}
        {(!needsLookup || isCreditSale) && (
          <CreditSaleCard
            suggestedCustomerId={prefill.customerId}
            recipient={{ name: bill?.name }}
          />
        )}
        <PayeeSheet draft={payeeDraft} onClose={() => setPayeeDraft(null)} />
        {formOverlays}
      </PaymentScreen>
    </FormProvider>
  );
}

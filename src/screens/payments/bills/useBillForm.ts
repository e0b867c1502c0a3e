import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toCreditSale, toCreditSaleInput } from '@/components/payments/form/paymentFields';
import { useConfirmSheet } from '@/components/payments/form/useConfirmSheet';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useBillLookup } from '@/hooks/payments/useBillLookup';
import { useDeferredAction } from '@/hooks/payments/useDeferredAction';
import { usePayees } from '@/hooks/payments/usePayees';
import { useLanguage } from '@/i18n/useLanguage';
import type { BillPrefill } from '@/navigation/params/payments';
import { toAmountFieldText } from '@/utils/amountFieldText';
import type { Biller } from '@domain/contracts/paymentCatalog';
import { parseBillAccount } from '@domain/payments/billAccount';
import { findByTarget } from '@domain/payments/paymentTarget';
import { canSkipForm, createBillSchema, getDefaultBillMonth } from './billViewModel';

/** Submitting fetches the bill if the biller has one to fetch, and otherwise opens Confirm. */
export function useBillForm(biller: Biller, prefill: BillPrefill) {
  const language = useLanguage();
  const today = useLedger().getToday();
  const { data: payees = [], isPending: arePayeesPending } = usePayees();
  const form = useForm({
    resolver: zodResolver(createBillSchema(biller)),
    defaultValues: {
      ...toCreditSaleInput(prefill.creditSale, language),
      account: prefill.account ?? '',
      month: prefill.month ?? getDefaultBillMonth(biller, today),
      amount: toAmountFieldText(prefill.amount, language),
    },
  });
  const [accountInput, month] = useWatch({ control: form.control, name: ['account', 'month'] });
  const account = parseBillAccount(accountInput, biller);
  const selectedMonth = biller.monthRequired ? month : undefined;
  const payee = account
    ? findByTarget(payees, { kind: 'bill', target: account, operatorOrBiller: biller.code })
    : undefined;
  const lookup = useBillLookup(
    biller.fetchSupported && account ? { biller: biller.code, account, month: selectedMonth } : null
  );
  const { bill } = lookup;
  // Leaving after looking a bill up is a normal end to this screen.
  const hasUnsubmittedText = form.formState.dirtyFields.account === true && !bill && !lookup.error;
  const { openConfirmSheet, formOverlays } = useConfirmSheet(hasUnsubmittedText);

  const submitForm = form.handleSubmit((values) => {
    const amount = bill?.amount ?? values.amount;
    if (amount === undefined) {
      Keyboard.dismiss();
      lookup.submitLookup();
      return;
    }
    openConfirmSheet({
      kind: 'bill',
      target: values.account,
      recipientName: bill?.name ?? payee?.nickname,
      operatorOrBiller: biller.code,
      operatorOrBillerName: biller.localizedName,
      amount,
      fee: biller.fee,
      billAccountLabel: biller.accountLabel,
      billMonth: selectedMonth ?? bill?.month,
      billNumber: bill?.number,
      creditSale: toCreditSale(values),
    });
  });
  useDeferredAction(() => canSkipForm(biller, payee) && submitForm(), {
    isReady: !arePayeesPending,
    isRequestedOnMount: prefill.openConfirm,
  });

  return { form, submitForm: () => void submitForm(), account, payee, lookup, today, formOverlays };
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveErrorBanner } from '@/components/ledger/SaveErrorBanner';
import {
  Button,
  Card,
  FormTextField,
  PushedHeader,
  ScrollScreen,
  SegmentedControl,
  useToast,
} from '@/components/ui';
import { useCustomerMessaging } from '@/hooks/ledger/useCustomerMessaging';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { useLedgerForm } from '@/hooks/ledger/useLedgerForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useFormatters } from '@/i18n/useFormatters';
import { MAX_NOTE_LENGTH } from '@domain/contracts/common';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { BalanceAfterRow } from './BalanceAfterRow';
import { EntryAmountField } from './EntryAmountField';
import { EntryDateField } from './EntryDateField';
import {
  type EntryFormInput,
  entryFormSchema,
  type EntryFormValues,
  requiresMultilineInput,
} from './entryFormModel';
import { MissingCustomerBanner } from './MissingCustomerBanner';
import { useEntryCustomer } from './useEntryCustomer';

interface EntryFormProps {
  entryId: string;
  defaultValues: EntryFormInput;
  /** Replaces the type and amount fields, for an entry whose amount is fixed. */
  fixedAmount?: ReactNode;
  saveEntry: (values: EntryFormValues) => Promise<void>;
  /** An action that leaves the screen calls `allowLeaving` to skip the discard question. */
  renderActions?: (allowLeaving: () => void) => ReactNode;
}

export function EntryForm({
  entryId,
  defaultValues,
  fixedAmount,
  saveEntry,
  renderActions,
}: EntryFormProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const formatBalance = useFormatBalance();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { shareEntry } = useCustomerMessaging();
  const { form, submitForm, saveError } = useLedgerForm<EntryFormInput, EntryFormValues>({
    schema: entryFormSchema,
    defaultValues,
    saveValues,
  });
  const { control } = form;
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: customerField } = useController({ control, name: 'customerId' });
  const customer = useEntryCustomer(customerField.value, entryId);

  async function saveValues(values: EntryFormValues): Promise<void> {
    await saveEntry(values);
    allowLeaving();
    navigation.goBack();
    showToast({
      message: t(`ledger.entryForm.saved.${values.type}`, { amount: formatTaka(values.amount) }),
      action: { label: t('common.share'), onPress: () => shareEntry(values) },
    });
  }

  return (
    <ScrollScreen
      offlineMessage={null}
      header={
        <PushedHeader
          title={customer?.name ?? t('ledger.entryForm.title')}
          subtitle={customer ? formatBalance(customer.balance) : undefined}
        >
          {!fixedAmount && (
            <SegmentedControl
              label={t('ledger.entryForm.type')}
              options={ENTRY_TYPES.map((value) => ({
                value,
                label: t(`ledger.entryType.${value}`),
              }))}
              value={typeField.value}
              onChange={typeField.onChange}
            />
          )}
        </PushedHeader>
      }
      footer={
        <>
          <SaveErrorBanner message={saveError} />
          {customer && !saveError && (
            <BalanceAfterRow control={control} balanceBefore={customer.balanceBefore} />
          )}
          <Button
            label={t('ledger.entryForm.save')}
            disabled={customer === null}
            onPress={submitForm}
          />
        </>
      }
    >
      {customer === null && (
        <MissingCustomerBanner
          customerId={customerField.value}
          onReplace={customerField.onChange}
        />
      )}
      {fixedAmount}
      <Card>
        {!fixedAmount && (
          <EntryAmountField
            control={control}
            balanceBefore={customer?.balanceBefore}
            autoFocus={defaultValues.amount === ''}
            onSubmit={submitForm}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('ledger.entryForm.note')}
          placeholder={t(`ledger.entryForm.notePlaceholder.${typeField.value}`)}
          errorValues={{ maxLength: MAX_NOTE_LENGTH }}
          autoComplete="off"
          multiline={requiresMultilineInput(defaultValues.note)}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <EntryDateField control={control} />
      </Card>
      {renderActions?.(allowLeaving)}
      {discardDialog}
    </ScrollScreen>
  );
}

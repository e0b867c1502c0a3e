import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CustomerDraft,
  customerFormSchema,
  toCustomerFormInput,
} from '@/components/ledger/customerFormModel';
import { CustomerIdentityFields } from '@/components/ledger/CustomerIdentityFields';
import { DuplicateWarning } from '@/components/ledger/DuplicateWarning';
import { SaveErrorBanner } from '@/components/ledger/SaveErrorBanner';
import { Button, Card, PushedHeader, ScrollScreen } from '@/components/ui';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerForm } from '@/hooks/ledger/useLedgerForm';
import { useContactPicker } from '@/hooks/useContactPicker';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { createStyles } from '@/theme/createStyles';
import { parseContactPhone } from '@domain/phone';
import { CustomerDetailsCard } from './CustomerDetailsCard';
import { OpeningBalanceCard } from './OpeningBalanceCard';

const PICKED_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CustomerFormProps {
  customerId: string;
  draft: CustomerDraft;
  isNew?: boolean;
  /** Must leave the screen. */
  onSaved: () => void;
  /** An action that leaves the screen calls `allowLeaving` to skip the discard question. */
  renderActions?: (allowLeaving: () => void) => ReactNode;
}

export function CustomerForm({
  customerId,
  draft,
  isNew,
  onSaved,
  renderActions,
}: CustomerFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPhone } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { form, submitForm, saveError } = useLedgerForm({
    schema: customerFormSchema,
    defaultValues: toCustomerFormInput(draft, language),
    async saveValues({ openingAmount: amount, openingType: type, ...fields }): Promise<void> {
      const openingBalance = { type, amount, note: t('ledger.customerForm.openingBalance') };
      await ledger.saveCustomer({ ...fields, id: customerId }, amount > 0 ? openingBalance : null);
      allowLeaving();
      onSaved();
    },
  });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { pickContact, contactPickerOverlays } = useContactPicker(({ name, phone }) => {
    if (form.getValues('name').trim() === '') form.setValue('name', name, PICKED_VALUE_OPTIONS);
    if (phone) form.setValue('phone', formatPhone(phone), PICKED_VALUE_OPTIONS);
  }, parseContactPhone);

  return (
    <ScrollScreen
      header={
        <PushedHeader
          title={t(isNew ? 'ledger.customerForm.addTitle' : 'ledger.customerForm.editTitle')}
        />
      }
      offlineMessage={null}
      footer={
        <>
          <SaveErrorBanner message={saveError} />
          <Button label={t('ledger.customerForm.save')} onPress={submitForm} />
        </>
      }
    >
      <Card
        title={t('ledger.customerForm.contact')}
        trailing={
          <Button
            variant="text"
            size="small"
            icon="people-outline"
            label={t('ledger.customerForm.fromContacts')}
            onPress={pickContact}
            style={styles.contactsButton}
          />
        }
      >
        <CustomerIdentityFields
          form={form}
          onPhoneSubmit={() => form.setFocus(isNew ? 'openingAmount' : 'note')}
        />
        <DuplicateWarning
          control={form.control}
          customerId={customerId}
          actionLabel={t('ledger.customerForm.openDuplicate')}
          onAction={({ id }) => navigation.navigate('CustomerDetail', { customerId: id })}
        />
      </Card>
      {isNew && <OpeningBalanceCard control={form.control} onSubmit={submitForm} />}
      <CustomerDetailsCard control={form.control} />
      {renderActions?.(allowLeaving)}
      {contactPickerOverlays}
      {discardDialog}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Keeps the button's touch target from making the card's title row taller.
  contactsButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField, useToast } from '@/components/ui';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerErrors } from '@/hooks/ledger/useLedgerErrors';
import { useFormatters } from '@/i18n/useFormatters';
import { getBalanceStatus } from '@domain/ledger/balance';
import { isConfirmationWord, requiresConfirmationWord } from '@domain/ledger/customerDeletion';
import { toAbsolutePoisha } from '@domain/money';

interface DeleteCustomerButtonProps {
  customerId: string;
  onDeleted: () => void;
}

export function DeleteCustomerButton({ customerId, onDeleted }: DeleteCustomerButtonProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const ledger = useLedger();
  const { showToast } = useToast();
  const { showErrorToast } = useLedgerErrors();
  const { data: customer } = useCustomer(customerId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [typedWord, setTypedWord] = useState('');
  if (!customer) return null;

  const { name, balance } = customer;
  const isWordRequired = requiresConfirmationWord(balance);

  function closeDialog() {
    setIsDialogVisible(false);
    setTypedWord('');
  }

  async function deleteCustomer() {
    try {
      await ledger.deleteCustomer(customerId, balance);
      showToast({ message: t('ledger.deleteCustomer.done', { name }) });
      onDeleted();
    } catch (error) {
      closeDialog();
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('ledger.deleteCustomer.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        destructive
        visible={isDialogVisible}
        title={t('ledger.deleteCustomer.title', { name })}
        message={t(`ledger.deleteCustomer.message.${getBalanceStatus(balance)}`, {
          amount: formatTaka(toAbsolutePoisha(balance)),
        })}
        confirm={{
          label: t('common.delete'),
          disabled: isWordRequired && !isConfirmationWord(typedWord),
          onPress: deleteCustomer,
        }}
        onClose={closeDialog}
      >
        {isWordRequired && (
          <TextField
            label={t('ledger.deleteCustomer.wordLabel')}
            value={typedWord}
            onChangeText={setTypedWord}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </Dialog>
    </>
  );
}

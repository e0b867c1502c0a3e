import { useTranslation } from 'react-i18next';
import { Button, useToast } from '@/components/ui';
import { usePayeeChanges } from '@/hooks/payments/usePayees';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PayeeDraft } from './PayeeForm';

interface RemovePayeeButtonProps {
  payeeId: string;
  draft: PayeeDraft;
  onRemoved: () => void;
}

export function RemovePayeeButton({ payeeId, draft, onRemoved }: RemovePayeeButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { savePayee, removePayee } = usePayeeChanges();
  const { kind, target, operatorOrBiller, nickname = '' } = draft;

  const showError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), isError: true });
  const undoRemoval = () =>
    savePayee({ kind, target, operatorOrBiller, nickname }).catch(showError);

  function reportRemoval() {
    onRemoved();
    showToast({
      message: t('payees.removed', { name: nickname }),
      action: { label: t('common.undo'), onPress: undoRemoval },
    });
  }

  return (
    <Button
      variant="destructive"
      label={t('payees.remove')}
      onPress={() => removePayee(payeeId).then(reportRemoval, showError)}
    />
  );
}

import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '@/components/ui';
import { usePayeeChanges } from '@/hooks/payments/usePayees';
import type { PayeeDraft } from './PayeeForm';

interface RemovePayeeButtonProps {
  payeeId: string;
  draft: PayeeDraft;
  onRemoved: () => void;
}

export function RemovePayeeButton({ payeeId, draft, onRemoved }: RemovePayeeButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { savePayee, removePayee } = usePayeeChanges();
  const { kind, target, operatorOrBiller, nickname = '' } = draft;

  const undoRemoval = () =>
    savePayee({ kind, target, operatorOrBiller, nickname }).catch(showErrorToast);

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
      onPress={() => removePayee(payeeId).then(reportRemoval, showErrorToast)}
    />
  );
}

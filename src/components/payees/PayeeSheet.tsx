import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { type PayeeDraft, PayeeForm } from './PayeeForm';
import { RemovePayeeButton } from './RemovePayeeButton';

interface PayeeSheetProps {
  /** Null hides the sheet. */
  draft: PayeeDraft | null;
  onClose: () => void;
}

export function PayeeSheet({ draft, onClose }: PayeeSheetProps) {
  const { t } = useTranslation();
  const title = draft ? t(`payees.${draft.id ? 'editTitle' : 'saveTitle'}.${draft.kind}`) : '';
  return (
    <Sheet visible={draft !== null} title={title} onClose={onClose}>
      {draft && <PayeeForm draft={draft} onDone={onClose} />}
      {draft?.id !== undefined && (
        <RemovePayeeButton payeeId={draft.id} draft={draft} onRemoved={onClose} />
      )}
    </Sheet>
  );
}

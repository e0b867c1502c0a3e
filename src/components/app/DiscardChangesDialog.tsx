import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';

interface DiscardChangesDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({ visible, onDiscard, onClose }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      title={t('errors.unsavedChanges.title')}
      message={t('errors.unsavedChanges.message')}
      cancelLabel={t('errors.unsavedChanges.keepEditing')}
      confirm={{ label: t('errors.unsavedChanges.discard'), onPress: onDiscard }}
      destructive
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useSignOut } from '@/hooks/session/useSignOut';

interface SignOutDialogProps {
  visible: boolean;
  /** Replaces the default explanation. */
  message?: string;
  onClose: () => void;
}

export function SignOutDialog({ visible, message, onClose }: SignOutDialogProps) {
  const { t } = useTranslation();
  const { syncAndSignOut, forceSignOut, cancelSignOut, unsyncedCount } = useSignOut();

  function closeDialog() {
    cancelSignOut();
    onClose();
  }

  const content =
    unsyncedCount > 0
      ? {
          title: t('settings.signOut.unsyncedTitle', { count: unsyncedCount }),
          message: t('settings.signOut.unsyncedMessage'),
          confirm: { label: t('settings.signOut.confirmUnsynced'), onPress: forceSignOut },
        }
      : {
          title: t('settings.signOut.title'),
          message: message ?? t('settings.signOut.message'),
          confirm: { label: t('settings.signOut.label'), onPress: syncAndSignOut },
        };

  return <Dialog {...content} visible={visible} destructive onClose={closeDialog} />;
}

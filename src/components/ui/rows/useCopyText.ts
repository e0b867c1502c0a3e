import { useTranslation } from 'react-i18next';
import { useDevice } from '@/hooks/useDevice';
import { useToast } from '../overlays/ToastProvider';

/** Returns a function that copies text to the clipboard and reports the outcome in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { showToast } = useToast();

  return async function copyText(text: string): Promise<void> {
    try {
      await clipboard.copyText(text);
      showToast({ message: t('common.copied') });
    } catch {
      showToast({ message: t('common.copyFailed'), isError: true });
    }
  };
}

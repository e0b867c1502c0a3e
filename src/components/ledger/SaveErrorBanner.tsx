import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

interface SaveErrorBannerProps {
  message: string | null;
}

export function SaveErrorBanner({ message }: SaveErrorBannerProps) {
  const { t } = useTranslation();
  return message ? <Banner tone="red" title={t('ledger.notSaved')} message={message} /> : null;
}

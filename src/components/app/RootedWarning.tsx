import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';

/** Shown once per launch on a rooted or jailbroken phone. */
export function RootedWarning() {
  const { t } = useTranslation();
  const { rootCheck } = useDevice();
  const [isVisible, setIsVisible] = useState(() => rootCheck.isRooted());

  return (
    <Dialog
      visible={isVisible}
      title={t('errors.rooted.title')}
      message={t('errors.rooted.message')}
      onClose={() => setIsVisible(false)}
    />
  );
}

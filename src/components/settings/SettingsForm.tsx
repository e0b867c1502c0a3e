import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '@/components/app/SubmitFooter';
import { PushedHeader, ScrollScreen } from '@/components/ui';
import type { SettingsFormControls } from '@/hooks/settings/useSettingsForm';

interface SettingsFormProps {
  title: string;
  controls: SettingsFormControls;
  children: ReactNode;
}

export function SettingsForm({ title, controls, children }: SettingsFormProps) {
  const { t } = useTranslation();
  const { submitForm, isPending, requestError, discardDialog } = controls;

  return (
    <ScrollScreen
      header={<PushedHeader title={title} />}
      offlineMessage={t('settings.offline')}
      footer={
        <SubmitFooter
          label={t('common.save')}
          busy={isPending}
          error={requestError}
          onSubmit={submitForm}
        />
      }
    >
      {children}
      {discardDialog}
    </ScrollScreen>
  );
}

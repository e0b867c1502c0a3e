import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '@/components/app/SubmitFooter';
import { FactList } from '@/components/settings/FactList';
import { SupportRows } from '@/components/settings/SupportRows';
import { Card, PushedHeader, ScrollScreen } from '@/components/ui';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useFormatters } from '@/i18n/useFormatters';
import type { SignInScreenProps } from '@/navigation/params/signIn';

export function ForgotPasswordScreen({ navigation, route }: SignInScreenProps<'ForgotPassword'>) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { startPasswordReset } = useSignIn();
  const { mutate, isPending, error } = useMutation({
    mutationFn: startPasswordReset,
    onSuccess: (challenge) => navigation.navigate('Code', { purpose: 'reset', phone, challenge }),
  });
  const sendCode = () => mutate(phone);

  return (
    <ScrollScreen
      offlineMessage={t('common.offlineSignIn')}
      header={
        <PushedHeader
          title={t('auth.reset.title')}
          subtitle={formatPhone(phone)}
          step={{ current: 1, total: 3 }}
        />
      }
      footer={
        <SubmitFooter
          label={t('auth.sendCode')}
          busy={isPending}
          error={error}
          onSubmit={sendCode}
        />
      }
    >
      <Card title={t('auth.reset.factsTitle')}>
        <FactList
          facts={[
            { icon: 'chatbubble-ellipses-outline', text: t('auth.reset.codeFact') },
            { icon: 'keypad-outline', text: t('auth.reset.pinFact') },
            { icon: 'phone-portrait-outline', text: t('auth.reset.deviceFact') },
          ]}
        />
      </Card>
      <SupportRows />
    </ScrollScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';

interface ResendControlProps {
  resendsLeft: number;
  resendInMs: number;
  busy: boolean;
  onResend: () => void;
}

export function ResendControl({ resendsLeft, resendInMs, busy, onResend }: ResendControlProps) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();

  if (resendsLeft === 0 || resendInMs > 0) {
    return (
      <Text color="textSecondary" align="center">
        {resendsLeft === 0
          ? t('auth.code.lastCode')
          : t('auth.code.resendIn', { time: formatCountdown(resendInMs) })}
      </Text>
    );
  }

  return (
    <>
      <Button variant="outline" label={t('auth.code.resend')} busy={busy} onPress={onResend} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.code.resendsLeft', { count: resendsLeft })}
      </Text>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme/useTheme';

export function Spinner() {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  return (
    <ActivityIndicator
      accessible
      // The native indicator ignores `aria-label`.
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={{ padding: spacing.lg }}
    />
  );
}

import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';

export const IsOfflineContext = createContext(false);

interface OfflineBannerProps {
  message?: string;
}

export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = use(IsOfflineContext);
  const isScreenFocused = useIsScreenFocused();
  const text = message ?? t('common.offline');
  useAnnouncement(isOffline && isScreenFocused ? text : null);
  if (!isOffline) return null;

  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="amber" />
      <Text variant="label" color="amber" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.headerGutter,
    backgroundColor: tones.amber.tint,
  },
  text: { flex: 1 },
}));

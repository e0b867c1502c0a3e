import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { type Action, Button } from '../buttons/Button';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  amber: 'warning-outline',
  blue: 'information-circle-outline',
  red: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  /** Spoken in any tone, instead of `title` and `message`: for a result, or a ticking `message`. */
  announcement?: string;
}

/** Red and amber banners are announced to screen readers. */
export function Banner({ tone = 'blue', icon, title, message, action, announcement }: BannerProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const isAlert = tone === 'red' || tone === 'amber';
  const defaultParts = isAlert ? [title, message] : [];
  useAnnouncement(...(announcement ? [announcement] : defaultParts));

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="row" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
        {action && <Button {...action} variant="neutral" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.panel },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -spacing.xs },
}));

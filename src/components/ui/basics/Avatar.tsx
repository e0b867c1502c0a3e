import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { getAvatarTone, getInitials } from './avatarIdentity';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Fixes the hue across renames; defaults to `name`. */
  seed?: string;
  size?: number;
  onHeader?: boolean;
}

export function Avatar({ name, seed = name, size = sizes.avatar, onHeader }: AvatarProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const tone = getAvatarTone(seed);
  const initials = getInitials(name);
  const color = onHeader ? 'onHeader' : tone;
  const backgroundColor = onHeader ? colors.headerButton : tones[tone].tint;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials === '' ? (
        <Icon name="person-outline" size={size * 0.5} color={color} />
      ) : (
        <Text
          variant="button"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));

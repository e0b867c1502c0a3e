import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'green', size = sizes.iconTile, round }: IconTileProps) {
  const { tones, radii } = useTheme();
  const borderRadius = round ? radii.pill : radii.input;
  const backgroundColor = tones[tone].tint;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

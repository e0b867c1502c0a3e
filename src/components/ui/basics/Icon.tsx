// Not @expo/vector-icons: whenever that is installed, Paper bundles its 1.3 MB Material font.
import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { type ForegroundColor, resolveForegroundColor } from '@/theme/foregroundColor';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function isIconName(name: string): name is IconName {
  return name in glyphMap;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={resolveForegroundColor(theme, color)} />
  );
}

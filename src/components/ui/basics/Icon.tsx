// The package's index would bundle every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { type ForegroundColor, resolveForegroundColor } from '@/theme/foregroundColor';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={resolveForegroundColor(theme, color)} />
  );
}

import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Touchable } from '../basics/Touchable';

interface HeaderPanelProps {
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeaderPanel({ onPress, style, ...props }: HeaderPanelProps) {
  const panelStyle = [useStyles().panel, style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={panelStyle} />;
  return <View {...props} role="group" style={panelStyle} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  panel: {
    paddingVertical: spacing.panelVertical,
    paddingHorizontal: spacing.panelHorizontal,
    borderRadius: radii.panel,
    backgroundColor: colors.headerPanel,
  },
}));

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ForegroundColor, resolveForegroundColor } from '@/theme/foregroundColor';
import { BASELINE_OFFSET_EM, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export const MAX_FONT_SCALE = 2;
/** For text in a box that cannot grow, such as a tab or a key. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const theme = useTheme();
  const variantStyle = theme.typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyle,
        {
          top: variantStyle.fontSize * BASELINE_OFFSET_EM,
          color: resolveForegroundColor(theme, color),
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { MAX_FONT_SCALE, Text, type TextProps } from './Text';

/** Upper bounds of the font's advance widths, in em. */
const DIGIT_WIDTH_EM = 0.62;
const SEPARATOR_WIDTH_EM = 0.28;

interface FittedTextProps extends Pick<TextProps, 'variant' | 'color' | 'align' | 'testID'> {
  children: string;
}

function estimateWidthEm(figure: string): number {
  const digitCount = figure.replace(/[,. ]/g, '').length;
  return digitCount * DIGIT_WIDTH_EM + (figure.length - digitCount) * SEPARATOR_WIDTH_EM;
}

/**
 * A figure that shrinks to its parent's width, since a wrapped or truncated amount is misread.
 * The parent's width must not depend on its content.
 */
export function FittedText({ variant = 'amount', children, ...props }: FittedTextProps) {
  const { typography } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fittingFontSize = availableWidth / estimateWidthEm(children) / fontScale;
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);

  return (
    <Text
      {...props}
      variant={variant}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports zero width.
        if (layout.width > 0) setAvailableWidth(layout.width);
      }}
      style={{ alignSelf: 'stretch', fontSize }}
    >
      {children}
    </Text>
  );
}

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
  const { fontSize, lineHeight } = useTheme().typography[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fittingFontSize = availableWidth / estimateWidthEm(children);

  return (
    <Text
      {...props}
      variant={variant}
      // Android 14 scales each font size by its own factor, so only a size set here is exact.
      allowFontScaling={false}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports zero width.
        if (layout.width > 0) setAvailableWidth(layout.width);
      }}
      style={{
        alignSelf: 'stretch',
        fontSize: Math.min(fontSize * fontScale, fittingFontSize),
        lineHeight: lineHeight * fontScale,
      }}
    >
      {children}
    </Text>
  );
}

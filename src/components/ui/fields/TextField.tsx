import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { BASELINE_OFFSET_EM } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { MAX_FONT_SCALE } from '../basics/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useEchoedText } from './useEchoedText';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  prefix?: ReactNode;
  suffix?: ReactNode;
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  onPage,
  style,
  value,
  onChangeText,
  prefix,
  suffix,
  large,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useEchoedText(value, onChangeText);

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, onPage, style, isFocused }}>
      {prefix ? <View style={styles.prefix}>{prefix}</View> : null}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // Keeps the keyboard open while focus moves to the next field.
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...inputProps}
        {...textProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(prefix) && styles.prefixedInput,
          large && styles.largeInput,
          inputProps.multiline && styles.multilineInput,
        ]}
      />
      {suffix}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, typography }) => ({
  prefix: { paddingLeft: spacing.md },
  // No line height: on iOS it moves a single-line input's text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    position: 'relative',
    top: typography.input.fontSize * BASELINE_OFFSET_EM,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prefixedInput: { paddingLeft: spacing.sm },
  largeInput: {
    minHeight: 56,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    top: typography.figure.fontSize * BASELINE_OFFSET_EM,
  },
  multilineInput: {
    minHeight: 80,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));

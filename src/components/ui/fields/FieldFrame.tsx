import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string | null;
  /** Gives a field that lies directly on the page the card colour. */
  onPage?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  onPage,
  style,
  isFocused,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {!hideLabel && <FieldLabel label={label} />}
      <View
        style={[
          styles.box,
          onPage && styles.boxOnPage,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders }) => ({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: borders.hairline,
    borderColor: colors.inputOutline,
    backgroundColor: colors.page,
  },
  boxOnPage: { backgroundColor: colors.card },
  // An outline thickens the border without moving the content.
  focusedBox: {
    borderColor: colors.accent,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: borders.hairline,
    outlineColor: colors.accent,
  },
  invalidBox: { borderColor: tones.red.text, outlineColor: tones.red.text },
}));

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { type CalendarDate, toDhakaDate } from '@domain/dates';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Adds a clear button, for an optional date. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormatters();
  const { datePicker } = useDevice();
  const styles = useStyles();
  const { label } = frameProps;
  const text = value ? formatMediumDate(value) : t('common.fields.chooseDate');

  async function pickDate() {
    Keyboard.dismiss();
    const initialDate = value || toDhakaDate(Date.now());
    const pickedDate = await datePicker.pickDate({ value: initialDate, minimumDate, maximumDate });
    if (pickedDate !== null) onChange(pickedDate);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={`${label}: ${text}`} onPress={pickDate} style={styles.button}>
        <Icon name="calendar-outline" size={18} />
        <Text variant="input" color={value ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {onClear && value ? (
        <IconButton
          icon="close-circle"
          label={t('common.fields.clearDate', { label })}
          onPress={onClear}
        />
      ) : null}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
}));

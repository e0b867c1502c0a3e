import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { createRef, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/useTheme';
import type { DatePicker, DatePickerOptions } from '../types';

// Both pickers work in the phone's time zone, so a calendar date maps to that local day.
function toPickerProps({ value, minimumDate, maximumDate }: DatePickerOptions) {
  return {
    mode: 'date' as const,
    value: moment(value).hour(12).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}

function toCalendarDate(localDate: Date): string {
  return moment(localDate).locale('en').format('YYYY-MM-DD');
}

const androidDatePicker: DatePicker = {
  pickDate: (options) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...toPickerProps(options),
        onValueChange: (_event, date) => resolve(toCalendarDate(date)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};

interface PendingPick extends DatePickerOptions {
  resolve: (date: string | null) => void;
}

const iosSheetRef = createRef<Pick<DatePicker, 'pickDate'>>();

/** iOS has no date dialog, so its calendar view is shown in a sheet. */
function IosDateSheet() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const [pendingPick, setPendingPick] = useState<PendingPick | null>(null);

  useImperativeHandle(iosSheetRef, () => ({
    pickDate: (options) => new Promise((resolve) => setPendingPick({ ...options, resolve })),
  }));

  function resolvePendingPick(date: string | null) {
    pendingPick?.resolve(date);
    setPendingPick(null);
  }

  return (
    <Sheet
      visible={pendingPick !== null}
      title={t('common.fields.chooseDate')}
      onClose={() => resolvePendingPick(null)}
    >
      {pendingPick && (
        <>
          <DateTimePicker
            {...toPickerProps(pendingPick)}
            display="inline"
            locale={language}
            accentColor={colors.accent}
            style={styles.calendar}
            onValueChange={(_event, date) =>
              setPendingPick({ ...pendingPick, value: toCalendarDate(date) })
            }
          />
          <Button label={t('common.done')} onPress={() => resolvePendingPick(pendingPick.value)} />
        </>
      )}
    </Sheet>
  );
}

const iosDatePicker: DatePicker = {
  pickDate: async (options) => iosSheetRef.current?.pickDate(options) ?? null,
  Host: IosDateSheet,
};

export const datePicker = Platform.OS === 'ios' ? iosDatePicker : androidDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

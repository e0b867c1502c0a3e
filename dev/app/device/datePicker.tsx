import type { DatePicker } from '@/services/device/types';
import { openSystemSheet } from '../frame/SystemSheet';

export const datePicker: DatePicker = {
  pickDate: ({ value, minimumDate, maximumDate }) =>
    openSystemSheet<string>('Choose a date', (close) => (
      <form action={(formData) => close(String(formData.get('date')))}>
        <input
          type="date"
          name="date"
          aria-label="Date"
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          required
          autoFocus
        />
        <button className="dev-button">OK</button>
      </form>
    )),
};

import { describe, expect, it, jest } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import {
  KeyboardAvoidingView,
  Linking,
  NativeModules,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { apiClient } from '@/api/client';
import { ApiError } from '@/api/errors/ApiError';
import { fillField, findButton, launchApp, openTab, pressButton, t } from './support/app';
import { openEntryForm, openRechargeForm } from './support/flows';
import { hideKeyboard, KEYBOARD_HEIGHT, showKeyboard, WINDOW_HEIGHT } from './support/systemEvents';

describe('the date picker', () => {
  const dateLabel = `${t('ledger.entryForm.date')}: `;

  async function pickAndroidDate(date: Date) {
    const result = { action: 'dateSetAction', timestamp: date.getTime() };
    NativeModules.RNCDatePicker.open.mockResolvedValue(result);
    await pressButton(new RegExp(dateLabel));
  }

  async function pickIosDate(date: Date) {
    await pressButton(new RegExp(dateLabel));
    const doneButton = await findButton(t('common.done'));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(doneButton);
  }

  it('keeps the day picked late in the evening in another time zone', async () => {
    const pickDate = Platform.OS === 'ios' ? pickIosDate : pickAndroidDate;
    await openEntryForm();

    await pickDate(new Date('2025-08-01T23:30'));

    expect(await findButton(`${dateLabel}1 Aug 2025`)).toBeTruthy();
  });
});

describe('the keyboard', () => {
  it('shortens the screens, since the window is not resized', async () => {
    await launchApp();
    const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
    const layout = { y: 0, height: WINDOW_HEIGHT };
    fireEvent(container, 'layout', { nativeEvent: { layout }, persist: jest.fn() });

    await showKeyboard();

    expect(StyleSheet.flatten(container.props.style).paddingBottom).toBe(KEYBOARD_HEIGHT);
  });

  it("hides a form's request error, which would cover the fields", async () => {
    await launchApp();
    await openTab('Settings');
    await pressButton(t('settings.profile.title'));
    await fillField(t('auth.fields.name'), 'Karim');
    jest.spyOn(apiClient, 'patch').mockRejectedValueOnce(new ApiError('timeout'));
    await pressButton(t('common.save'));
    await screen.findByText(t('errors.codes.timeout'));

    await showKeyboard();

    expect(screen.queryByText(t('errors.codes.timeout'))).toBeNull();
  });

  it('hides the tab bar while it is open', async () => {
    await launchApp();

    await showKeyboard();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);

    await hideKeyboard();
    expect(screen.queryAllByRole('tab')).toHaveLength(5);
  });
});

describe('the contact picker', () => {
  it('fills in the number as the address book formats it', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
    jest.mocked(Contact.presentPicker).mockResolvedValue({
      getFullName: async () => 'Amma',
      getPhones: async () => [{}, { number: '\u202A+880 1812-345678\u202C' }],
    } as never);
    await openRechargeForm();

    await pressButton(t('payments.recharge.pickContact'));

    expect(await screen.findByDisplayValue(/1812-?345678$/)).toBeTruthy();
  });

  it('leads to the system settings when the permission is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await openRechargeForm();

    await pressButton(t('payments.recharge.pickContact'));
    await pressButton(t('common.contacts.openSettings'));

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});

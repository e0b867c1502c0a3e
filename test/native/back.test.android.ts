import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { enterPin, fillField, findButton, launchApp, lockApp, t } from './support/app';
import { completeRecharge, openConfirmSheet, openEntryForm } from './support/flows';
import { pressAndroidBack } from './support/systemEvents';

it('closes a sheet and stays on its screen', async () => {
  await openConfirmSheet();
  await pressAndroidBack();

  expect(screen.queryByText(t('payments.confirm.enterPin'))).toBeNull();
  expect(screen.getByLabelText(t('payments.amount')).props.value).toBe('100');
});

it('goes from Result to Home, never to Confirm', async () => {
  await completeRecharge();
  await pressAndroidBack();

  expect(await findButton(t('home.addMoney'))).toBeTruthy();
  expect(screen.queryByText(t('payments.confirm.enterPin'))).toBeNull();
});

it('asks before leaving a filled form, and a second Back keeps the form', async () => {
  await openEntryForm();
  await fillField(t('ledger.entryForm.amount'), '250');

  await pressAndroidBack();
  await screen.findByText(t('errors.unsavedChanges.title'));
  await pressAndroidBack();

  expect(screen.getByLabelText(t('ledger.entryForm.amount')).props.value).toBe('250');
});

it('leaves the app from the lock without reaching the sheet behind it', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await openConfirmSheet();
  await lockApp();

  await pressAndroidBack();
  await enterPin();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(await screen.findByText(t('payments.confirm.enterPin'))).toBeTruthy();
});

it('does not dismiss a warning that waits behind the lock', async () => {
  await launchApp({ isLocked: true, deviceOverrides: { rootCheck: { isRooted: () => true } } });

  await pressAndroidBack();
  await enterPin();

  expect(await screen.findByText(t('errors.rooted.title'))).toBeTruthy();
});

import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { Concealable } from '@/components/ui';
import { fundWallet } from '@test/support/testPayments';
import {
  enterPin,
  fillField,
  findButton,
  launchApp,
  lockApp,
  recreateActivity,
  t,
} from './support/app';
import { openEntryForm } from './support/flows';
import { setAppState } from './support/systemEvents';

describe('the lock', () => {
  it('hides a half-filled form and restores it', async () => {
    await openEntryForm();
    await fillField(t('ledger.entryForm.amount'), '250');

    await lockApp();
    expect(screen.queryByDisplayValue('250')).toBeNull();

    await enterPin();
    expect(await screen.findByDisplayValue('250')).toBeTruthy();
  });

  it('uses display: none only where that keeps the native views', async () => {
    await launchApp({ isLocked: true });

    const { style } = screen.UNSAFE_getByType(Concealable).findByType(View).props;

    expect(style.display).toBe(Platform.select({ android: 'none' }));
  });
});

describe('the app switcher cover', () => {
  it('appears on iOS alone when the app becomes inactive', async () => {
    await launchApp();

    await setAppState('inactive');

    const expectedCoverCount = Platform.select({ ios: 1, android: 0 });
    expect(screen.queryAllByTestId('app-switcher-cover')).toHaveLength(expectedCoverCount);
  });

  it('is removed when the app becomes active', async () => {
    await launchApp();

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  });
});

describe('a recreated activity', () => {
  it('keeps receiving live updates', async () => {
    const account = await launchApp();
    await recreateActivity();
    await findButton(t('home.addMoney'));

    await fundWallet(account, 500_00);

    expect(await screen.findByText('৳500')).toBeTruthy();
  });
});

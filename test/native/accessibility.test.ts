import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions, StyleSheet } from 'react-native';
import { fundWallet } from '@test/support/testPayments';
import { launchApp, openTab, pressButton, t } from './support/app';
import { completeRecharge } from './support/flows';
import * as reanimated from './support/reanimatedMock';

it("announces a payment's result", async () => {
  await completeRecharge();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Recharge successful, ৳100')
  );
});

describe('with text at 130%', () => {
  async function layOutBalance(width: number) {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });
    await launchApp({ seedAccount: (account) => fundWallet(account, 25_000_00) });
    const balance = await screen.findByText('৳25,000');
    fireEvent(balance, 'layout', { nativeEvent: { layout: { width } } });
    return StyleSheet.flatten(balance.props.style);
  }

  it('enlarges an amount that has room', async () => {
    const { fontSize } = await layOutBalance(300);

    expect(fontSize).toBeCloseTo(32 * 1.3);
  });

  it('shrinks an amount that would wrap', async () => {
    const { fontSize } = await layOutBalance(100);

    expect(fontSize).toBeCloseTo(25);
  });
});

describe('with reduced motion', () => {
  const reducedMotionSpy = jest.spyOn(reanimated, 'useReducedMotion');
  afterEach(() => reducedMotionSpy.mockRestore());

  it('opens a dialog without a fade', async () => {
    reducedMotionSpy.mockReturnValue(true);
    await launchApp();
    await openTab('Settings');
    const timingSpy = jest.spyOn(Animated, 'timing');

    await pressButton('Sign out');
    await screen.findByText(t('settings.signOut.title'));

    expect(timingSpy.mock.calls.map(([, { duration }]) => duration)).toEqual([0]);
  });
});

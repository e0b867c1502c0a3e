import { describe, expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import NativeWebBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { AccessibilityInfo, Platform } from 'react-native';
import { CHECKOUT_RETURN_URL } from '@domain/contracts/payments';
import { getSuccessBody } from '@test/support/apiClient';
import { enterPin, fillField, launchApp, pressButton, t } from './support/app';
import { completeRecharge, openConfirmSheet, openRechargeForm } from './support/flows';
import { openLink, setAppState } from './support/systemEvents';

describe('the return from checkout', () => {
  /** A Custom Tab resolves at once, and the library then waits for a link or the foreground. */
  function mockAndroidBrowser() {
    NativeWebBrowser.openBrowserAsync = jest.fn(async () => ({ type: 'opened' }));
    return {
      openMock: NativeWebBrowser.openBrowserAsync,
      async redirectToApp() {
        await openLink(CHECKOUT_RETURN_URL);
        await setAppState('active');
      },
      closeBrowser: () => setAppState('active'),
    };
  }

  function mockIosBrowser() {
    let endSession: (result: object) => void;
    const session = new Promise((resolve) => (endSession = resolve));
    NativeWebBrowser.openAuthSessionAsync = jest.fn(() => session);
    return {
      openMock: NativeWebBrowser.openAuthSessionAsync,
      redirectToApp: () => endSession({ type: 'success', url: CHECKOUT_RETURN_URL }),
      closeBrowser: () => endSession({ type: 'cancel' }),
    };
  }

  async function completeCheckout() {
    const browser = Platform.OS === 'ios' ? mockIosBrowser() : mockAndroidBrowser();
    const { api } = await launchApp();
    await pressButton(t('home.addMoney'));
    await fillField(t('payments.amount'), '500');
    await pressButton(t('payments.addMoney.submit'));
    await waitFor(() => expect(browser.openMock).toHaveBeenCalled());

    const { pathname } = new URL(browser.openMock.mock.lastCall[0]);
    await getSuccessBody(api.post(pathname, { outcome: 'success' }));
    return browser;
  }

  it('shows the result after the redirect', async () => {
    const browser = await completeCheckout();
    await browser.redirectToApp();
    expect(await screen.findByText(t('payments.result.titles.topup.success'))).toBeTruthy();
  });

  it('P3: shows the result after the user closes the browser', async () => {
    const browser = await completeCheckout();
    await browser.closeBrowser();
    expect(await screen.findByText(t('payments.result.titles.topup.success'))).toBeTruthy();
  });
});

describe('feedback', () => {
  it('plays a haptic for each PIN digit and for the result', async () => {
    await completeRecharge();

    const playKeyHaptic = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;
    expect(playKeyHaptic).toHaveBeenCalledTimes(4);
    await waitFor(() => expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]));
  });

  it('announces a wrong PIN to the screen reader', async () => {
    await openConfirmSheet();
    await enterPin('9753');

    const { children: message } = (await screen.findByRole('alert')).props;
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message)
    );
  });

  it('announces the message of an alert as well as its title', async () => {
    await openRechargeForm();
    await fillField(t('payments.recharge.number'), '01712345678');
    await fillField(t('payments.amount'), '600');
    await screen.findByText('Grameenphone');
    await pressButton(t('common.continue'));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Insufficient balance\nYou have ৳500 and need ৳100 more.'
      )
    );
  });
});

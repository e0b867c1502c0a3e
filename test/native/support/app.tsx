import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { getTranslator } from '@/i18n/i18n';
import { LOCK_TIMEOUT_MS } from '@/security/lockTimeout';
import { createAppRuntime } from '@/services/appRuntime';
import { createNativeDevice } from '@/services/device/native/createNativeDevice';
import type { Device } from '@/services/device/types';
import { createAccount, fetchUser, TEST_PIN, type TestAccount } from '@test/support/testAccounts';
import { setAppState } from './systemEvents';

const API_URL = String(process.env.TEST_API_URL);

export const t = getTranslator('en');

type Element = typeof screen.root;

interface LaunchOptions {
  /** Prepares the new account on the server. */
  seedAccount?: (account: TestAccount) => Promise<unknown>;
  deviceOverrides?: Partial<Device>;
  isLocked?: boolean;
}

/** Mounts the app with its real device adapters, signed in to a new account. */
export async function launchApp({ seedAccount, deviceOverrides, isLocked }: LaunchOptions = {}) {
  const account = await createAccount(API_URL);
  await seedAccount?.(account);
  const user = await fetchUser(account);
  const device = { ...createNativeDevice(undefined), ...deviceOverrides };

  const session = { accountId: user.id, token: account.token };
  await device.secureStore.setItem('session', JSON.stringify(session));
  // redux-persist serialises each field of a slice separately.
  const sessionSlice = {
    account: JSON.stringify(user),
    lockReason: JSON.stringify(isLocked ? 'inactivity' : null),
  };
  await AsyncStorage.setItem('session', JSON.stringify(sessionSlice));

  render(<App runtime={createAppRuntime(device, API_URL)} />);
  await findButton(isLocked ? '0' : t('home.addMoney'));
  return account;
}

/** Mounts the root again in the same JavaScript runtime, as Android does. */
export async function recreateActivity() {
  const { runtime } = screen.UNSAFE_getByType(App).props;
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
  render(<App runtime={runtime} />);
}

function getEnclosingButton(element: Element | null): Element | null {
  if (element === null || element.props.role === 'button') return element;
  return getEnclosingButton(element.parent);
}

/** Starts from the name, because `findByRole` runs two queries for every button in the app. */
export function findButton(name: string | RegExp) {
  return waitFor(() => {
    const button = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)]
      .map(getEnclosingButton)
      .find((element) => element !== null);
    if (!button || button.props.accessibilityState.disabled) {
      throw new Error(`No enabled button is named ${name}`);
    }
    return button;
  });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

export async function openTab(name: 'Home' | 'Ledger' | 'History' | 'Reports' | 'Settings') {
  fireEvent.press(await screen.findByRole('tab', { name: t(`settings.tabs.${name}`) }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) await pressButton(digit);
}

export async function lockApp() {
  await setAppState('background');
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + LOCK_TIMEOUT_MS);
  await setAppState('active');
  dateSpy.mockRestore();
}

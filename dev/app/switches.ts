import { createObservable } from './observable';

export const SWITCHES_STORAGE_KEY = 'dev.switches';

const DEFAULT_SWITCHES = {
  isOffline: false,
  isRooted: false,
  isContactsDenied: false,
  isNotificationsDenied: false,
  isSecureStoreUnreadable: false,
};

export type Switches = typeof DEFAULT_SWITCHES;

/** The simulated phone's condition. */
export const switches = createObservable(DEFAULT_SWITCHES);

export function restoreSwitches(): void {
  updateSwitches(JSON.parse(localStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}'));
}

export function updateSwitches(changes: Partial<Switches>): void {
  switches.setValue({ ...switches.getValue(), ...changes });
  localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches.getValue()));
}

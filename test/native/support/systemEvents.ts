import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Linking, Platform } from 'react-native';

export const WINDOW_HEIGHT = 800;
export const KEYBOARD_HEIGHT = 300;

/** The preset's AppState and Linking mocks discard their listeners. */
export function connectSystemEvents() {
  AppState.currentState = 'active';
  jest.mocked(Linking.openSettings).mockResolvedValue();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  DeviceEventEmitter.emit('keyboardDidHide');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
}

function emitEvent(name: string, payload?: unknown) {
  return act(async () => DeviceEventEmitter.emit(name, payload));
}

export function pressAndroidBack() {
  return emitEvent('hardwareBackPress');
}

export function openLink(url: string) {
  return emitEvent('url', { url });
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  return emitEvent('change', appState);
}

export async function showKeyboard() {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  if (Platform.OS === 'ios') await emitEvent('keyboardWillShow', { endCoordinates });
  await emitEvent('keyboardDidShow', { endCoordinates });
}

export async function hideKeyboard() {
  if (Platform.OS === 'ios') await emitEvent('keyboardWillHide');
  await emitEvent('keyboardDidHide');
}

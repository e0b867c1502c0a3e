import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import type * as ReactNative from 'react-native';
import { Platform } from 'react-native';
import { createCrashReporter } from '@/services/device/native/crashReporter';
import type * as RootCheckModule from '@/services/device/native/rootCheck';

jest.mock('@/App', () => ({ App: 'App' }));
jest.mock('@/services/appRuntime', () => ({
  createAppRuntime: (_device: unknown, apiUrl: string) => ({ apiUrl }),
}));
jest.mock('@/services/device/native/createNativeDevice', () => ({ createNativeDevice: jest.fn() }));

// The entry and the root check do their work once, so each test loads them anew.
beforeEach(() => void jest.resetModules());

describe('the production entry', () => {
  function loadEntry(apiUrl: string) {
    const registerRootComponent = jest.fn<(Root: () => { props: { runtime: object } }) => void>();
    jest.doMock('expo', () => ({ registerRootComponent }));
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    jest.requireActual('../../index');
    return registerRootComponent.mock.lastCall?.[0];
  }

  it('starts the app with an https address', () => {
    const renderRoot = loadEntry('https://api.example');
    expect(renderRoot?.().props.runtime).toEqual({ apiUrl: 'https://api.example' });
  });

  it.each(['http://api.example', ''])('rejects the address "%s"', (apiUrl) => {
    expect(() => loadEntry(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  });
});

describe('the root check', () => {
  it.each([true, false])('reports the native result %s', (isRooted) => {
    const { NativeModules } = jest.requireActual<typeof ReactNative>('react-native');
    // jail-monkey exports a constant on iOS and a method on Android.
    NativeModules.JailMonkey = { isJailBroken: Platform.OS === 'ios' ? isRooted : () => isRooted };

    const { rootCheck } = jest.requireActual<typeof RootCheckModule>(
      '@/services/device/native/rootCheck'
    );

    expect(rootCheck.isRooted()).toBe(isRooted);
  });
});

describe('the crash reporter', () => {
  function getSentryOptions() {
    createCrashReporter('https://key@sentry.example/1');
    return jest.mocked(Sentry.init).mock.lastCall?.[0];
  }

  it('handles native crashes on Android alone', () => {
    expect(getSentryOptions()?.enableNativeCrashHandling).toBe(Platform.OS === 'android');
  });

  it('lets the native SDK collect nothing that the user saw or typed', () => {
    expect(getSentryOptions()).toMatchObject({
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
    });
  });
});

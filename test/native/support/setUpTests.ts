import { format } from 'node:util';
import { afterAll, afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { removeDatabaseDirectory } from './sqliteMock';
import { connectSystemEvents } from './systemEvents';

// The app calls a real server, whose responses arrive outside `act`.
const ACT_WARNING = /not wrapped in act/;

const consoleMessages: string[] = [];

configure({ asyncUtilTimeout: 30_000 });

// The query cache's garbage collection timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  jest.clearAllMocks();
  connectSystemEvents();
  await AsyncStorage.clear();
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0).filter((message) => !ACT_WARNING.test(message))).toEqual([]);
  expect(captureException).not.toHaveBeenCalled();
});

afterAll(removeDatabaseDirectory);

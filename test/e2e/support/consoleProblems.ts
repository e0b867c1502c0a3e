import type { Page } from '@playwright/test';

/** Messages from Chromium or a library that the app does not cause. */
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
  /Blocked call to navigator\.vibrate/,
  // expo-sqlite's browser storage, after a reload interrupts its creation of a file.
  /^Disassociating file with bad digest/,
  // redux-persist in a development export, when a test fills the disk.
  /^Error storing data QuotaExceededError/,
  // A development export looks for Metro, which is not running.
  /^WebSocket connection to/,
  /Failed to initialize devtools client/,
];

export function recordConsoleProblems(page: Page) {
  const messages: string[] = [];
  const allowedPatterns = [...THIRD_PARTY_MESSAGES];

  page.on('pageerror', (error) => messages.push(error.stack || error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });

  return {
    allowMessage: (pattern: RegExp) => allowedPatterns.push(pattern),
    getUnexpectedMessages: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}

import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.shots.ts',
  timeout: 300_000,
  // Chromium applies `text-size-adjust` only under mobile emulation.
  use: { isMobile: true },
  projects: [
    { name: 'english', use: { locale: 'en-US' } },
    { name: 'bangla', use: { locale: 'bn-BD' } },
  ],
});

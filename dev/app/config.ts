export interface DevConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
  isSmsInboxEnabled: boolean;
  hasPushChannel: boolean;
}

declare global {
  /** Set by the browser tests, where one export of the app serves several API servers. */
  var devConfigOverrides: Partial<DevConfig> | undefined;
}

export const devConfig: DevConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  isSmsInboxEnabled: true,
  hasPushChannel: true,
  ...globalThis.devConfigOverrides,
};

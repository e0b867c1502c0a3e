import type { SupportContact } from '@domain/contracts/accounts';
import type { Logger } from 'pino';
import type { SecretHasher } from './accounts/secrets';
import type { ChangeListener } from './changes/changeListener';
import type { Database } from './db/database';
import type { PaymentProviders } from './providers/payments';
import type { PushProvider } from './providers/push';
import type { SmsProvider } from './providers/sms';

/** The only source of the current time, so that an entry point can substitute a movable one. */
export interface Clock {
  now(): Date;
}

export interface Providers extends PaymentProviders {
  sms: SmsProvider;
  push?: PushProvider;
}

export interface ServerSettings {
  supportContact: SupportContact;
  /** The number of reverse proxies in front of the server that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
  addressLimits: { authRequestsPerMinute: number; codesPerHour: number };
}

/** Injected by the entry point. */
export interface ServerDependencies {
  database: Database;
  changeListener: ChangeListener;
  clock: Clock;
  logger: Logger;
  secretHasher: SecretHasher;
  providers: Providers;
  settings: ServerSettings;
}

export interface ServerEnv {
  Variables: { dependencies: ServerDependencies };
}

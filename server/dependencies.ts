import type { Logger } from 'pino';
import type { Database } from './db/database';

/** The only source of the current time, so that an entry point can substitute a movable one. */
export interface Clock {
  now(): Date;
}

/** Everything that an entry point hands to the server. */
export interface ServerDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}

export interface ServerEnv {
  Variables: { dependencies: ServerDependencies };
}

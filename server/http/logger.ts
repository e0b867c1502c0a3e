import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** A provider adapter's error can quote a code, a phone number or a meter token. */
const LONG_NUMBER = /\d{6,}/g;
const STACK_FRAME = /^ +at .*/gm;

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Query failed: ${error.query}`;
  return error.message.replace(LONG_NUMBER, '[number]');
}

/** Omits the message, which `stack` repeats as it was when the error was constructed. */
function getStackFrames({ stack = '', message }: Error): string {
  const messageEnd = stack.includes(message) ? stack.indexOf(message) + message.length : 0;
  return (stack.slice(messageEnd).match(STACK_FRAME) ?? []).join('\n').trim();
}

/**
 * Logs an allow-list of error fields. Drizzle's message contains the bound parameters and
 * PostgreSQL's can quote a value, so both are replaced by the statement and the SQLSTATE.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error;
    return { type: 'DatabaseError', sqlState: code, routine, table, constraint };
  }
  return {
    type: error.name,
    message: getSafeMessage(error),
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Pass errors as `{ err }` together with a message: pino otherwise logs `err.message` as is. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

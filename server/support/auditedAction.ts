import { lockUserByPhone } from '../accounts/users';
import type { Database, QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { supportAuditLog } from './tables';

type AuditRow = typeof supportAuditLog.$inferInsert;

export interface ActionContext {
  executor: QueryExecutor;
  now: Date;
}

export interface ActionResult extends Pick<AuditRow, 'userId' | 'details'> {
  message: string;
  rows?: object[];
  /** Makes the command exit with status 1. */
  isFailure?: boolean;
}

export interface Invocation extends Pick<AuditRow, 'operator' | 'command' | 'note'> {
  runAction(context: ActionContext): Promise<ActionResult>;
}

/** The action and its audit row commit together, or neither does. */
export function runAuditedAction(
  database: Database,
  { runAction, ...invocation }: Invocation,
  now: Date
): Promise<ActionResult> {
  return database.runTransaction(async (executor) => {
    const result = await runAction({ executor, now });
    const { userId, details } = result;
    await executor.insert(supportAuditLog).values({ ...invocation, userId, details, at: now });
    return result;
  });
}

export async function lockAccount(executor: QueryExecutor, phone: string) {
  const user = await lockUserByPhone(executor, phone);
  if (!user) throw new RequestError('not_found', `No account has the number ${phone}`);
  return user;
}

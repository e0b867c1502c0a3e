import type { Payee, SavePayeeRequest } from '@domain/contracts/payees';
import { MAX_SAVED_PAYEE_COUNT } from '@domain/payments/limits';
import { findByTarget } from '@domain/payments/paymentTarget';
import { and, eq } from 'drizzle-orm';
import { normalizeTarget } from '../catalog/catalog';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { lockWallet } from '../wallet/wallets';
import { listPayees } from './listPayees';
import { type PayeeRow, payees } from './tables';

function createNotFoundError(id: string): RequestError {
  return new RequestError('not_found', `No payee has the id ${id}`);
}

/** The id of the row to overwrite, or undefined to add one. */
function findReplacedId(savedPayees: PayeeRow[], payee: SavePayeeRequest, editedId?: string) {
  const sameTargetId = findByTarget(savedPayees, payee)?.id;
  if (editedId === undefined) {
    if (sameTargetId !== undefined || savedPayees.length < MAX_SAVED_PAYEE_COUNT) {
      return sameTargetId;
    }
    throw new RequestError(
      'too_many_payees',
      `At most ${MAX_SAVED_PAYEE_COUNT} payees can be saved`
    );
  }
  if (!savedPayees.some(({ id }) => id === editedId)) throw createNotFoundError(editedId);
  if (sameTargetId === undefined || sameTargetId === editedId) return editedId;
  throw new RequestError('duplicate_payee', 'Another payee has this target');
}

/** Without `editedId`, saving a target again updates its payee, so a retry adds nothing. */
export async function savePayee(
  dependencies: ServerDependencies,
  userId: string,
  request: SavePayeeRequest,
  editedId?: string
): Promise<Payee> {
  const now = dependencies.clock.now();
  const { id } = await dependencies.database.runTransaction(async (executor) => {
    const fields = { ...request, target: await normalizeTarget(executor, request), updatedAt: now };
    // The wallet's lock serialises the account's count and duplicate checks.
    await lockWallet(executor, userId);
    const savedPayees = await executor.select().from(payees).where(eq(payees.userId, userId));
    const rows = await executor
      .insert(payees)
      .values({
        ...fields,
        id: findReplacedId(savedPayees, fields, editedId),
        userId,
        createdAt: now,
      })
      .onConflictDoUpdate({ target: payees.id, set: fields })
      .returning({ id: payees.id });
    await publishChange(executor, userId, 'wallet');
    return getFirstRow(rows);
  });

  const payee = (await listPayees(dependencies, userId)).find((item) => item.id === id);
  if (!payee) throw createNotFoundError(id);
  return payee;
}

export async function deletePayee(
  executor: QueryExecutor,
  userId: string,
  id: string
): Promise<void> {
  const { rowCount } = await executor
    .delete(payees)
    .where(and(eq(payees.userId, userId), eq(payees.id, id)));
  if (rowCount === 0) throw createNotFoundError(id);
  await publishChange(executor, userId, 'wallet');
}

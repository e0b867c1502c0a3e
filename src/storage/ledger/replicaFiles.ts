import { createExecutor } from './executor';
import { type DatabaseTask, getDriverLock, getFileName } from './LedgerDatabase';
import type { SqliteDriver } from './sqliteDriver';
import { cachedValues, syncState } from './tables';

/** Deletes the replicas of accounts that are not signed in. */
export function createReplicaFiles(driver: SqliteDriver) {
  async function runReplicaTask<Result>(accountId: string, task: DatabaseTask<Result>) {
    const connection = await driver.openDatabase(getFileName(accountId));
    try {
      return await task(createExecutor(connection));
    } finally {
      await connection.close();
    }
  }

  async function isResendIncomplete(accountId: string): Promise<boolean> {
    const [state] = await runReplicaTask(accountId, (executor) =>
      executor
        // The file is not migrated here, so it may lack newer columns.
        .select({ resendPosition: syncState.resendPosition })
        .from(syncState)
        // The read fails for a corrupt file, and for a missing one, which opening has just created.
        .catch(() => [])
    );
    return Boolean(state?.resendPosition);
  }

  /** The replica must be closed. Another account's may be open. */
  async function deleteReplica(accountId: string): Promise<void> {
    // Opening creates a missing file, which `deleteDatabase` would reject.
    await runReplicaTask(accountId, () => Promise.resolve());
    await driver.deleteDatabase(getFileName(accountId));
  }

  /**
   * Deletes the replica once it is closed. During a resend it holds records that exist nowhere
   * else, so only its cache is deleted, and the resend resumes at the next sign-in.
   */
  function deleteSyncedReplica(accountId: string): Promise<'deleted' | 'retained'> {
    return getDriverLock(driver).runExclusive(async () => {
      if (await isResendIncomplete(accountId)) {
        await runReplicaTask(accountId, (executor) => executor.delete(cachedValues));
        return 'retained';
      }
      await deleteReplica(accountId);
      return 'deleted';
    });
  }

  return { deleteReplica, deleteSyncedReplica };
}

export type ReplicaFiles = ReturnType<typeof createReplicaFiles>;

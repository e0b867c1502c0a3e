import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { checkDeletion, revokeSession } from '@/api/auth';
import { ApiError, getErrorCode } from '@/api/errors/ApiError';
import type { Device } from '@/services/device/types';
import type { ReplicaFiles } from '@/storage/ledger/replicaFiles';
import { createSecureValue } from '@/storage/secureValue';
import { accountDeleted, replicaDeleted, replicaRetained } from '@/store/sessionSlice';
import type { AppStore, RootState } from '@/store/store';
import { type StoredSession, storedSessionSchema } from './storedSession';

interface CleanupDependencies {
  device: Pick<Device, 'secureStore' | 'crashReporter'>;
  store: AppStore;
  replicaFiles: ReplicaFiles;
}

/** The signed-out accounts that have ledger data or unresolved payments on this phone. */
function selectRetainedAccountIds({ ledgerQueue, unresolvedPayments, session }: RootState) {
  const accountIds = new Set([
    ...Object.keys(ledgerQueue.accounts),
    ...session.retainedReplicaIds,
    ...unresolvedPayments.payments.map(({ accountId }) => accountId),
  ]);
  return [...accountIds].filter((accountId) => accountId !== session.account?.id);
}

/** The parts of a sign-out that can fail. Each is persisted, and retried until it succeeds. */
export function createSignOutCleanup({ device, store, replicaFiles }: CleanupDependencies) {
  const pendingRevocations = createSecureValue(
    device.secureStore,
    'pendingRevocations',
    z.array(storedSessionSchema)
  );
  const mutex = new Mutex();
  const readRevocations = async () => (await pendingRevocations.read()) ?? [];

  function updateRevocations(getNextSessions: (sessions: StoredSession[]) => StoredSession[]) {
    return mutex.runExclusive(async () =>
      pendingRevocations.write(getNextSessions(await readRevocations()))
    );
  }

  async function deleteOrphanedReplica(accountId: string): Promise<void> {
    const outcome = await replicaFiles.deleteSyncedReplica(accountId);
    store.dispatch(outcome === 'deleted' ? replicaDeleted(accountId) : replicaRetained(accountId));
  }

  async function sendRevocations(): Promise<void> {
    for (const { token } of await mutex.runExclusive(readRevocations)) {
      await revokeSession(token).catch((error: unknown) => {
        const isAlreadyRevoked = getErrorCode(error) === 'unauthorized';
        if (!isAlreadyRevoked) throw error;
      });
      await updateRevocations((sessions) => sessions.filter((session) => session.token !== token));
    }
  }

  async function purgeDeletedAccounts(): Promise<void> {
    for (const accountId of selectRetainedAccountIds(store.getState())) {
      const { deleted } = await checkDeletion(accountId);
      if (!deleted) continue;
      if (store.getState().session.retainedReplicaIds.includes(accountId)) {
        await replicaFiles.deleteReplica(accountId);
      }
      store.dispatch(accountDeleted(accountId));
    }
  }

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
  }

  return {
    queueRevocation: (session: StoredSession) =>
      updateRevocations((sessions) => [...sessions, session]),

    /** Call at sign-in: a revocation ends every session of the account on this device. */
    cancelRevocation: (accountId: string) =>
      updateRevocations((sessions) =>
        sessions.filter((session) => session.accountId !== accountId)
      ),

    /** Never rejects. */
    async runPendingTasks(): Promise<void> {
      const deletions = store.getState().session.orphanedReplicaIds.map(deleteOrphanedReplica);
      // The deletions decide which replicas are retained, and so which accounts to ask about.
      const purge = Promise.allSettled(deletions).then(purgeDeletedAccounts);
      const tasks = [...deletions, sendRevocations(), purge];
      await Promise.all(tasks.map((task) => task.catch(reportUnexpectedError)));
    },
  };
}

export type SignOutCleanup = ReturnType<typeof createSignOutCleanup>;

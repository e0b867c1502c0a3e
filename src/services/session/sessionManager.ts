import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { revokeSession } from '@/api/auth';
import { readClocks } from '@/security/lockTimeout';
import type { OfflineCredentials } from '@/security/offlineCredentials';
import type { Device } from '@/services/device/types';
import { expoSqliteDriver } from '@/storage/ledger/expoSqliteDriver';
import { deleteSyncedReplica } from '@/storage/ledger/LedgerDatabase';
import { createSecureValue } from '@/storage/secureValue';
import { activityRecorded, signedIn, signedOut } from '@/store/sessionSlice';
import type { AppStore } from '@/store/store';
import type { User } from '@domain/contracts/accounts';
import type { SessionResponse } from '@domain/contracts/auth';
import type { Credential } from '@domain/contracts/credentials';

// `accountId` keeps one account's token from being used with another's saved state.
const storedSessionSchema = z.object({ accountId: z.string(), token: z.string() });

interface SessionDependencies {
  device: Device;
  store: AppStore;
  queryClient: QueryClient;
  offlineCredentials: OfflineCredentials;
}

/** Owns the session token, which is kept only in memory and in the secure store. */
export function createSessionManager({
  device,
  store,
  queryClient,
  offlineCredentials,
}: SessionDependencies) {
  const { crashReporter } = device;
  const storedSession = createSecureValue(device.secureStore, 'session', storedSessionSchema);
  let currentToken: string | null = null;

  /** Hashes in the background. Until that is done, the lock needs the server for `credential`. */
  function cacheCredential(credential: Credential, account: User): void {
    offlineCredentials.saveCredential(credential, account).catch(crashReporter.reportError);
  }

  async function startSession({ token, user }: SessionResponse, credential: Credential) {
    await storedSession.write({ accountId: user.id, token });
    currentToken = token;
    crashReporter.setUserId(user.id);
    store.dispatch(signedIn(user));
    store.dispatch(activityRecorded(readClocks()));
    cacheCredential(credential, user);
  }

  /** Removes the session from this phone. The device key and the ledger queue are kept. */
  async function clearSession({ wasRevoked }: { wasRevoked: boolean }) {
    currentToken = null;
    store.dispatch(signedOut({ wasRevoked }));
    queryClient.clear();
    crashReporter.setUserId(null);
    try {
      await Promise.all([storedSession.remove(), offlineCredentials.removeAllHashes()]);
      device.documents.deleteOutputFiles();
    } catch (error) {
      // The next launch finds no account and repeats this cleanup.
      crashReporter.reportError(error);
    }
  }

  /** Call after rehydration. It makes no request, so starting offline never signs out. */
  async function restoreSession() {
    const session = await storedSession.read();
    const { account, wasRevoked } = store.getState().session;
    if (session && session.accountId === account?.id) {
      currentToken = session.token;
      crashReporter.setUserId(session.accountId);
      return;
    }

    // The ledger provider, which deletes the copy at a normal sign-out, is not mounted yet.
    if (account) deleteSyncedReplica(expoSqliteDriver, account.id).catch(crashReporter.reportError);
    await clearSession({ wasRevoked });
  }

  async function signOut() {
    // Offline, the token is only discarded, and expires on the server by itself.
    if (currentToken !== null) revokeSession(currentToken).catch(() => undefined);
    await clearSession({ wasRevoked: false });
  }

  return {
    getToken: () => currentToken,
    cacheCredential,
    startSession,
    clearSession,
    restoreSession,
    signOut,
  };
}

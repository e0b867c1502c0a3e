import type { QueryClient } from '@tanstack/react-query';
import type { ApiError } from '@/api/errors/ApiError';
import { readClocks } from '@/security/lockTimeout';
import type { OfflineCredentials } from '@/security/offlineCredentials';
import type { Device } from '@/services/device/types';
import { createSecureValue } from '@/storage/secureValue';
import {
  activityRecorded,
  sessionExpired,
  signedIn,
  signedOut,
  type SignOutOptions,
} from '@/store/sessionSlice';
import type { AppStore } from '@/store/store';
import type { User } from '@domain/contracts/accounts';
import type { SessionResponse } from '@domain/contracts/auth';
import type { Credential } from '@domain/contracts/credentials';
import type { SignOutCleanup } from './signOutCleanup';
import { type StoredSession, storedSessionSchema } from './storedSession';

interface SessionDependencies {
  device: Device;
  store: AppStore;
  queryClient: QueryClient;
  offlineCredentials: OfflineCredentials;
  signOutCleanup: SignOutCleanup;
}

/** Owns the session token, which is kept only in memory and in the secure store. */
export function createSessionManager({
  device,
  store,
  queryClient,
  offlineCredentials,
  signOutCleanup,
}: SessionDependencies) {
  const { crashReporter } = device;
  const storedSession = createSecureValue(device.secureStore, 'session', storedSessionSchema);
  let currentSession: StoredSession | null = null;

  function setCurrentSession(session: StoredSession | null): void {
    currentSession = session;
    crashReporter.setUserId(session?.accountId ?? null);
  }

  /** Hashes in the background. Until that is done, the lock needs the server for `credential`. */
  function cacheCredential(credential: Credential, account: User): void {
    // A response can arrive after its account has signed out.
    if (account.id !== currentSession?.accountId) return;
    offlineCredentials.saveCredential(credential, account).catch(crashReporter.reportError);
  }

  async function startSession({ token, user }: SessionResponse, credential: Credential) {
    const session = { accountId: user.id, token };
    await signOutCleanup.cancelRevocation(user.id);
    await storedSession.write(session);
    setCurrentSession(session);
    store.dispatch(signedIn(user));
    store.dispatch(activityRecorded(readClocks(device.bootClock)));
    cacheCredential(credential, user);
    // The number may have registered again after support deleted its previous account.
    void signOutCleanup.runPendingTasks();
  }

  /** Removes the session from this phone. The device key and the ledger queue are kept. */
  async function clearSession(options: SignOutOptions) {
    setCurrentSession(null);
    store.dispatch(signedOut(options));
    queryClient.clear();
    void signOutCleanup.runPendingTasks();
    try {
      await Promise.all([storedSession.remove(), offlineCredentials.removeAllHashes()]);
      device.documents.deleteOutputFiles();
    } catch (error) {
      // The next launch finds no account and repeats this cleanup.
      crashReporter.reportError(error);
    }
  }

  /** Call after rehydration. It waits for no request, so starting offline never signs out. */
  async function restoreSession() {
    const session = await storedSession.read();
    const { account, wasRevoked } = store.getState().session;
    if (!session || session.accountId !== account?.id) return clearSession({ wasRevoked });

    setCurrentSession(session);
    void signOutCleanup.runPendingTasks();
  }

  /** Call with the server's 401 for the current token. */
  async function handleUnauthorized({ code, details }: ApiError) {
    if (code === 'session_expired') store.dispatch(sessionExpired());
    if (code !== 'unauthorized') return;
    // A database restore that lost the session may also have lost records that the replica holds.
    await clearSession({ wasRevoked: true, retainsReplica: details.reason === 'unknown' });
  }

  async function signOut() {
    if (currentSession) {
      await signOutCleanup.queueRevocation(currentSession).catch(crashReporter.reportError);
    }
    await clearSession({ wasRevoked: false });
  }

  return {
    getToken: () => currentSession?.token ?? null,
    cacheCredential,
    startSession,
    clearSession,
    restoreSession,
    handleUnauthorized,
    signOut,
  };
}

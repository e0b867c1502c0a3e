import { useMutation } from '@tanstack/react-query';
import { renewSession, verifyCredential } from '@/api/auth';
import { getErrorCode, isTransientError } from '@/api/errors/ApiError';
import { getDeviceIdentity } from '@/services/session/deviceIdentity';
import { sessionUnlocked } from '@/store/sessionSlice';
import type { Credential } from '@domain/contracts/credentials';
import { SECOND_MS } from '@domain/duration';
import { useAccount } from '../useAccount';
import { useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';
import { useDevice } from '../useDevice';
import { useIsOnline } from '../useIsOnline';

// On a stalled network the lock falls back to its offline check after this long.
const UNLOCK_TIMEOUT_MS = 5 * SECOND_MS;

/** Opens the lock. The server decides when it can be reached, and the offline hashes otherwise. */
export function useUnlock() {
  const { store, queryClient, sessionManager, offlineCredentials } = useAppRuntime();
  const device = useDevice();
  const savedAccount = useAccount();
  const { setAccount } = useAccountCache();
  const isOnline = useIsOnline();

  async function verifyCredentialOnServer(credential: Credential) {
    try {
      const account = await verifyCredential(credential, UNLOCK_TIMEOUT_MS);
      setAccount(account);
      sessionManager.cacheCredential(credential, account);
    } catch (error) {
      const token = sessionManager.getToken();
      if (getErrorCode(error) !== 'session_expired' || token === null) throw error;

      const session = await renewSession({
        ...credential,
        token,
        device: await getDeviceIdentity(device),
      });
      await sessionManager.startSession(session, credential);
      void queryClient.invalidateQueries();
    }
  }

  async function checkCredential(credential: Credential) {
    if (!isOnline) return offlineCredentials.checkCredential(credential, savedAccount);
    try {
      await verifyCredentialOnServer(credential);
    } catch (error) {
      if (isTransientError(error)) {
        return offlineCredentials.checkCredential(credential, savedAccount);
      }
      // Going offline after five rejections must not grant five more attempts.
      if (getErrorCode(error) !== 'unauthorized') await offlineCredentials.recordFailedAttempt();
      throw error;
    }
  }

  return useMutation({
    mutationFn: checkCredential,
    onSuccess: () => store.dispatch(sessionUnlocked()),
  });
}

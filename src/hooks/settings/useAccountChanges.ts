import { useRef } from 'react';
import * as accountApi from '@/api/account';
import * as authApi from '@/api/auth';
import { getErrorCode, isTransientError } from '@/api/errors/ApiError';
import type {
  ChangePasswordRequest,
  ProfileUpdate,
  SetPinRequest,
  User,
} from '@domain/contracts/accounts';
import type { Credential } from '@domain/contracts/credentials';
import { useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';

/** Requests that change the account. Each one also updates the cached account. */
export function useAccountChanges() {
  const { setAccount } = useAccountCache();
  const { cacheCredential } = useAppRuntime().sessionManager;
  const hasUnconfirmedChangeRef = useRef(false);

  function applyAcceptedCredential(credential: Credential, account: User) {
    setAccount(account);
    cacheCredential(credential, account);
  }

  async function sendPasswordChange(request: ChangePasswordRequest): Promise<User> {
    try {
      return await authApi.changePassword(request);
    } catch (error) {
      if (isTransientError(error)) hasUnconfirmedChangeRef.current = true;
      if (!hasUnconfirmedChangeRef.current || getErrorCode(error) !== 'wrong_password') throw error;
      // An earlier request whose response was lost may have replaced the password already.
      return authApi.verifyCredential({ password: request.newPassword });
    }
  }

  return {
    async updateProfile(update: ProfileUpdate) {
      setAccount(await accountApi.updateProfile(update));
    },
    async verifyPassword(password: string) {
      applyAcceptedCredential({ password }, await authApi.verifyCredential({ password }));
    },
    async changePassword(request: ChangePasswordRequest) {
      applyAcceptedCredential({ password: request.newPassword }, await sendPasswordChange(request));
    },
    async setPin(request: SetPinRequest) {
      applyAcceptedCredential({ pin: request.pin }, await authApi.setPin(request));
    },
    async requestDeletion(password: string) {
      setAccount(await accountApi.requestDeletion({ password }));
    },
  };
}

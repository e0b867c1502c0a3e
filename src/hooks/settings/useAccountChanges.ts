import * as accountApi from '@/api/account';
import * as authApi from '@/api/auth';
import type {
  ChangePasswordRequest,
  ProfileUpdate,
  SetPinRequest,
  User,
} from '@domain/contracts/accounts';
import type { Credential } from '@domain/contracts/credentials';
import { useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';

/** Requests that change the account. Each one also updates the copy on this phone. */
export function useAccountChanges() {
  const { setAccount } = useAccountCache();
  const { cacheCredential } = useAppRuntime().sessionManager;

  function applyAcceptedCredential(credential: Credential, account: User) {
    setAccount(account);
    cacheCredential(credential, account);
  }

  return {
    async updateProfile(update: ProfileUpdate) {
      setAccount(await accountApi.updateProfile(update));
    },
    async verifyPassword(password: string) {
      applyAcceptedCredential({ password }, await authApi.verifyCredential({ password }));
    },
    async changePassword(request: ChangePasswordRequest) {
      applyAcceptedCredential(
        { password: request.newPassword },
        await authApi.changePassword(request)
      );
    },
    async setPin(request: SetPinRequest) {
      applyAcceptedCredential({ pin: request.pin }, await authApi.setPin(request));
    },
    async requestDeletion(password: string) {
      setAccount(await accountApi.requestDeletion({ password }));
    },
  };
}

import * as authApi from '@/api/auth';
import { getDeviceIdentity } from '@/services/session/deviceIdentity';
import type {
  ChallengeResponse,
  CompleteResetRequest,
  RegisterRequest,
  VerifyCodeRequest,
} from '@domain/contracts/auth';
import { useAppRuntime } from '../useAppRuntime';
import { useDevice } from '../useDevice';

/** The steps of signing in. A step that starts a session replaces the sign-in screens. */
export function useSignIn() {
  const device = useDevice();
  const { startSession } = useAppRuntime().sessionManager;

  return {
    checkPhone: authApi.checkPhone,
    resendCode: authApi.resendCode,
    verifyResetCode: authApi.verifyResetCode,

    async registerAccount(request: Omit<RegisterRequest, 'device'>) {
      return authApi.registerAccount({ ...request, device: await getDeviceIdentity(device) });
    },

    /** Resolves with a challenge if this phone is not trusted yet. */
    async submitPassword(phone: string, password: string): Promise<ChallengeResponse | null> {
      const response = await authApi.submitLogin({
        phone,
        password,
        device: await getDeviceIdentity(device),
      });
      if ('challengeId' in response) return response;
      await startSession(response, { password });
      return null;
    },

    async verifySignInCode(request: VerifyCodeRequest, password: string) {
      await startSession(await authApi.verifySignInCode(request), { password });
    },

    async startPasswordReset(phone: string) {
      return authApi.startPasswordReset({ phone, device: await getDeviceIdentity(device) });
    },

    async completePasswordReset(request: CompleteResetRequest) {
      await startSession(await authApi.completePasswordReset(request), {
        password: request.newPassword,
      });
    },
  };
}

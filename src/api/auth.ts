import type { ChangePasswordRequest, SetPinRequest, User } from '@domain/contracts/accounts';
import type {
  ChallengeResponse,
  CompleteResetRequest,
  LoginRequest,
  LoginResponse,
  RegisterRequest,
  RenewSessionRequest,
  SessionResponse,
  StartResetRequest,
  VerifyCodeRequest,
  VerifyResetResponse,
} from '@domain/contracts/auth';
import type { Credential } from '@domain/contracts/credentials';
import { postJson } from './client';

export const checkPhone = (phone: string) =>
  postJson<{ known: boolean }>('/auth/phone-check', { phone });

export const registerAccount = (request: RegisterRequest) =>
  postJson<ChallengeResponse>('/auth/register', request);

export const submitLogin = (request: LoginRequest) =>
  postJson<LoginResponse>('/auth/login', request);

export const resendCode = (challengeId: string) =>
  postJson<ChallengeResponse>('/auth/otp/send', { challengeId });

export const verifySignInCode = (request: VerifyCodeRequest) =>
  postJson<SessionResponse>('/auth/otp/verify', request);

export const startPasswordReset = (request: StartResetRequest) =>
  postJson<ChallengeResponse>('/auth/password-reset', request);

export const verifyResetCode = (request: VerifyCodeRequest) =>
  postJson<VerifyResetResponse>('/auth/password-reset/verify', request);

export const completePasswordReset = (request: CompleteResetRequest) =>
  postJson<SessionResponse>('/auth/password-reset/complete', request);

export const renewSession = (request: RenewSessionRequest) =>
  postJson<SessionResponse>('/auth/renew', request);

export const verifyCredential = (credential: Credential, timeoutMs?: number) =>
  postJson<User>('/auth/unlock', credential, { timeout: timeoutMs });

export const revokeSession = (token: string) => postJson('/auth/logout', { token });

export const checkDeletion = (accountId: string) =>
  postJson<{ deleted: boolean }>('/auth/deletion-check', { accountId });

export const setPin = (request: SetPinRequest) => postJson<User>('/auth/pin', request);

export const changePassword = (request: ChangePasswordRequest) =>
  postJson<User>('/auth/password', request);

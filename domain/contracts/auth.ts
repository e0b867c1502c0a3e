import { z } from 'zod';
import { userSchema } from './accounts';
import { accountPhoneSchema, createTextSchema, idSchema, nameSchema } from './common';
import {
  codeSchema,
  credentialSchema,
  newPasswordSchema,
  passwordSchema,
  pinSchema,
} from './credentials';

export const MAX_DEVICE_LABEL_LENGTH = 100;
const MAX_TOKEN_LENGTH = 128;

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

const deviceIdentitySchema = z.object({
  /** A random UUID that the phone generates once and keeps secret. */
  key: idSchema,
  label: createTextSchema(MAX_DEVICE_LABEL_LENGTH).min(1),
});

export const phoneCheckRequestSchema = z.object({ phone: accountPhoneSchema });
export const phoneCheckResponseSchema = z.object({ known: z.boolean() });

export const registerRequestSchema = z.object({
  phone: accountPhoneSchema,
  name: nameSchema,
  password: newPasswordSchema,
  device: deviceIdentitySchema,
});

export const loginRequestSchema = z.object({
  phone: accountPhoneSchema,
  password: passwordSchema,
  device: deviceIdentitySchema,
});

/** Durations rather than instants, so that countdowns are right on a phone with a wrong clock. */
export const challengeResponseSchema = z.object({
  challengeId: idSchema,
  expiresInSeconds: z.int(),
  resendAfterSeconds: z.int(),
  resendsLeft: z.int(),
});

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export const loginResponseSchema = z.union([sessionResponseSchema, challengeResponseSchema]);

export const resendCodeRequestSchema = z.object({ challengeId: idSchema });
export const verifyCodeRequestSchema = z.object({ challengeId: idSchema, code: codeSchema });

export const renewSessionRequestSchema = credentialSchema.safeExtend({
  /** The expired session's token. */
  token: tokenSchema,
  device: deviceIdentitySchema,
});

export const logoutRequestSchema = z.object({ token: tokenSchema });

export const deletionCheckRequestSchema = z.object({ accountId: idSchema });
export const deletionCheckResponseSchema = z.object({ deleted: z.boolean() });

export const startResetRequestSchema = z.object({
  phone: accountPhoneSchema,
  device: deviceIdentitySchema,
});

export const verifyResetResponseSchema = z.object({
  resetToken: z.string(),
  pinRequired: z.boolean(),
});

export const completeResetRequestSchema = z.object({
  resetToken: tokenSchema,
  newPassword: newPasswordSchema,
  pin: pinSchema.optional(),
});

export type DeviceIdentity = z.output<typeof deviceIdentitySchema>;
export type RegisterRequest = z.output<typeof registerRequestSchema>;
export type LoginRequest = z.output<typeof loginRequestSchema>;
export type LoginResponse = z.output<typeof loginResponseSchema>;
export type ChallengeResponse = z.output<typeof challengeResponseSchema>;
export type SessionResponse = z.output<typeof sessionResponseSchema>;
export type VerifyCodeRequest = z.output<typeof verifyCodeRequestSchema>;
export type RenewSessionRequest = z.output<typeof renewSessionRequestSchema>;
export type StartResetRequest = z.output<typeof startResetRequestSchema>;
export type VerifyResetResponse = z.output<typeof verifyResetResponseSchema>;
export type CompleteResetRequest = z.output<typeof completeResetRequestSchema>;

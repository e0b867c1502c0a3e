import { z } from 'zod';
import { poishaSchema } from '../money';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  languageSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from './common';
import { newPasswordSchema, passwordSchema, pinSchema } from './credentials';

export const MAX_PAYMENT_INSTRUCTIONS_LENGTH = 120;
export const DELETION_DEADLINE_DAYS = 30;
const MAX_PUSH_TOKEN_LENGTH = 1024;

export const USER_STATUSES = ['active', 'locked', 'deletionRequested'] as const;
const PAYMENT_BLOCK_REASONS = ['frozen', 'deletionRequested', 'passwordReset'] as const;
export const ACTIVITY_EVENT_TYPES = [
  'signIn',
  'newDevice',
  'passwordChanged',
  'pinChanged',
  'deletionRequested',
] as const;

const paymentBlockSchema = z.object({
  reason: z.enum(PAYMENT_BLOCK_REASONS),
  /** Null when only support can lift the block. */
  until: instantSchema.nullable(),
});

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    name: z.string(),
    language: languageSchema,
    shopName: z.string().nullable(),
    /** The "how to pay" line of reminders. */
    paymentInstructions: z.string().nullable(),
    passwordSet: z.boolean(),
    pinSet: z.boolean(),
    /** True after five wrong PINs, until the password is given. */
    pinDisabled: z.boolean(),
    /** A phone drops its offline hash of a secret when the secret's timestamp changes. */
    passwordChangedAt: instantSchema,
    pinChangedAt: instantSchema.nullable(),
    walletBalance: poishaSchema,
    status: z.enum(USER_STATUSES),
    paymentBlock: paymentBlockSchema.nullable(),
    deletionDeadline: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

/** An omitted field is unchanged. Null or an empty string clears an optional one. */
export const profileUpdateSchema = z.object({
  name: nameSchema.optional(),
  language: languageSchema.optional(),
  shopName: createTextSchema(MAX_NAME_LENGTH).nullish(),
  paymentInstructions: createTextSchema(MAX_PAYMENT_INSTRUCTIONS_LENGTH).nullish(),
});

export const setPinRequestSchema = z.object({ password: passwordSchema, pin: pinSchema });

export const changePasswordRequestSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

const trustedDeviceSchema = z.object({
  id: idSchema,
  label: z.string(),
  trusted: z.boolean(),
  current: z.boolean(),
  lastSeenAt: instantSchema,
  createdAt: instantSchema,
});

export const deviceListSchema = z.object({ items: z.array(trustedDeviceSchema) });

export const pushTokenRequestSchema = z.object({
  pushToken: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[ -~]+$/, 'Expected printable ASCII')
    .nullable(),
});

export const supportContactSchema = z.object({ phone: z.string(), email: z.string().nullable() });

export type User = z.output<typeof userSchema>;
export type PaymentBlock = z.output<typeof paymentBlockSchema>;
export type ActivityEventType = (typeof ACTIVITY_EVENT_TYPES)[number];
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
export type SetPinRequest = z.output<typeof setPinRequestSchema>;
export type ChangePasswordRequest = z.output<typeof changePasswordRequestSchema>;
export type TrustedDevice = z.output<typeof trustedDeviceSchema>;
export type DeviceList = z.output<typeof deviceListSchema>;
export type SupportContact = z.output<typeof supportContactSchema>;

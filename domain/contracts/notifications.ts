import { z } from 'zod';
import { poishaSchema } from '../money';
import { idSchema, instantSchema } from './common';

const paymentContentSchema = z.object({
  kind: z.enum(['paymentSucceeded', 'paymentRefunded', 'paymentFailed', 'paymentSentToSupport']),
  params: z.object({
    paymentKind: z.enum(['recharge', 'bill', 'topup']),
    amount: poishaSchema,
    fee: poishaSchema,
    /** The number in E.164, or the bill account. A top-up's is not shown. */
    target: z.string(),
    billerName: z.object({ en: z.string(), bn: z.string() }).optional(),
  }),
});

/** A customer was deleted with a balance other than the one that the deleting phone showed. */
const customerDeletedContentSchema = z.object({
  kind: z.literal('customerDeletedWithBalance'),
  params: z.object({
    customerId: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    balance: poishaSchema,
  }),
});

const newDeviceContentSchema = z.object({
  kind: z.literal('newDevice'),
  params: z.object({ deviceLabel: z.string() }),
});

const accountContentSchema = z.object({
  kind: z.enum([
    'passwordChanged',
    'passwordResetAllowed',
    'paymentsHeld',
    'pinChanged',
    'deletionRequested',
    'deletionCancelled',
    'accountFrozen',
    'accountUnfrozen',
  ]),
  params: z.object({}),
});

const notificationFields = {
  id: idSchema,
  /** `title` and `body` are in the request's `Accept-Language`, or else the account's language. */
  title: z.string(),
  body: z.string(),
  transactionId: idSchema.nullable(),
  read: z.boolean(),
  at: instantSchema,
};

const notificationSchema = z.union([
  paymentContentSchema.extend(notificationFields),
  customerDeletedContentSchema.extend(notificationFields),
  newDeviceContentSchema.extend(notificationFields),
  accountContentSchema.extend(notificationFields),
]);

/** `unreadCount` saturates here, so that counting stays cheap on a busy account. */
export const MAX_UNREAD_COUNT = 100;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationPageSchema = unreadCountSchema.extend({
  items: z.array(notificationSchema),
  nextCursor: z.string().nullable(),
});

export type NotificationContent = z.output<
  | typeof paymentContentSchema
  | typeof customerDeletedContentSchema
  | typeof newDeviceContentSchema
  | typeof accountContentSchema
>;
export type NotificationKind = NotificationContent['kind'];
export type AccountNotificationKind = z.output<typeof accountContentSchema>['kind'];
export type PaymentNotificationContent = z.output<typeof paymentContentSchema>;
export type AppNotification = z.output<typeof notificationSchema>;
export type NotificationPage = z.output<typeof notificationPageSchema>;
export type UnreadCount = z.output<typeof unreadCountSchema>;

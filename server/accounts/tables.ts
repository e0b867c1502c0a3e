import { ACTIVITY_EVENT_TYPES, USER_STATUSES } from '@domain/contracts/accounts';
import { LANGUAGES } from '@domain/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../db/columns';

export const languageEnum = pgEnum('language', LANGUAGES);
export const activityEventTypeEnum = pgEnum('activity_event_type', ACTIVITY_EVENT_TYPES);
export const attemptScopeEnum = pgEnum('attempt_scope', [
  'signInPassword',
  'sessionPassword',
  'pin',
]);
export const challengePurposeEnum = pgEnum('challenge_purpose', [
  'register',
  'signIn',
  'passwordReset',
]);
export const deletionStatusEnum = pgEnum('deletion_status', ['open', 'done', 'cancelled']);

/** A deleted account keeps its row, with empty identity columns, for the money rows to reference. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().notNull(),
    name: text().notNull(),
    language: languageEnum().notNull(),
    shopName: text(),
    paymentInstructions: text(),
    passwordHash: text().notNull(),
    passwordChangedAt: defineInstantColumn().notNull(),
    pinHash: text(),
    pinChangedAt: defineInstantColumn(),
    // Generated, because a freeze and a deletion request can overlap and end independently.
    status: text({ enum: USER_STATUSES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when frozen_at is not null then 'locked' when deletion_requested_at is not null then 'deletionRequested' else 'active' end`
      ),
    frozenAt: defineInstantColumn(),
    deletionRequestedAt: defineInstantColumn(),
    paymentsHeldUntil: defineInstantColumn(),
    resetAllowedUntil: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
    deletedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('users_phone_index')
      .on(table.phone)
      .where(sql`deleted_at is null`),
  ]
);

export const defineUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    keyHash: text().notNull(),
    label: text().notNull(),
    pushToken: text(),
    trusted: boolean().notNull().default(false),
    lastSeenAt: defineInstantColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('devices_key_index').on(table.userId, table.keyHash),
    index('devices_push_token_index')
      .on(table.pushToken)
      .where(sql`push_token is not null`),
  ]
);

/** Revoking a session deletes its row. An expired row stays, because renewal requires it. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [index('sessions_device_index').on(table.deviceId)]
);

/** A trigger adds every deleted session. A token in neither table was lost in a database restore. */
export const revokedSessions = pgTable('revoked_sessions', { tokenHash: text().primaryKey() });

/** Consecutive attempts since the last correct secret, per account and scope. */
export const credentialAttempts = pgTable(
  'credential_attempts',
  {
    userId: defineUserIdColumn(),
    scope: attemptScopeEnum().notNull(),
    /** Includes attempts whose hash is still being computed. */
    attemptCount: integer().notNull().default(0),
    failureCount: integer().notNull().default(0),
    lastAttemptAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'credential_attempts_pkey', columns: [table.userId, table.scope] }),
  ]
);

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    purpose: challengePurposeEnum().notNull(),
    phone: text().notNull(),
    language: languageEnum().notNull(),
    /** The account to create. Set only when `purpose` is `register`. */
    registration: jsonb().$type<{ name: string; passwordHash: string }>(),
    deviceKeyHash: text().notNull(),
    deviceLabel: text().notNull(),
    codeHash: text().notNull(),
    codeSentAt: defineInstantColumn().notNull(),
    resendCount: integer().notNull().default(0),
    failureCount: integer().notNull().default(0),
    /** Set once the code of a password reset has been used. */
    resetTokenHash: text(),
  },
  (table) => [
    index('challenges_phone_index').on(table.phone),
    uniqueIndex('challenges_reset_token_index').on(table.resetTokenHash),
  ]
);

export const activityEvents = pgTable(
  'activity_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    type: activityEventTypeEnum().notNull(),
    // No foreign key, and a copy of the label: an event outlives the removal of its device.
    deviceId: uuid().notNull(),
    deviceLabel: text().notNull(),
    at: defineInstantColumn().notNull(),
  },
  (table) => [index('activity_events_page_index').on(table.userId, table.at, table.id)]
);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    status: deletionStatusEnum().notNull().default('open'),
    at: defineInstantColumn().notNull(),
    closedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('deletion_requests_open_index')
      .on(table.userId)
      .where(sql`status = 'open'`),
  ]
);

/** Has one row. */
export const pepperFingerprint = pgTable('pepper_fingerprint', {
  id: integer().primaryKey().default(1),
  fingerprint: text().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type DeviceRow = typeof devices.$inferSelect;
export type ChallengeRow = typeof challenges.$inferSelect;
export type CredentialAttemptsRow = typeof credentialAttempts.$inferSelect;

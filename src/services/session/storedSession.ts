import { z } from 'zod';

/** `accountId` keeps one account's token from being used with another's saved state. */
export const storedSessionSchema = z.object({ accountId: z.string(), token: z.string() });

export type StoredSession = z.output<typeof storedSessionSchema>;

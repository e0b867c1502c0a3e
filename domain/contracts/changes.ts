import { z } from 'zod';
import { SECOND_MS } from '../duration';

export const CHANGE_TOPICS = ['wallet', 'ledger', 'notifications'] as const;

/** How long the server holds a poll open. A client's request timeout must be longer. */
export const LONG_POLL_TIMEOUT_MS = 25 * SECOND_MS;

/** A poll with no cursor, or with an expired one, returns every topic immediately. */
export const changesQuerySchema = z.object({ cursor: z.string().optional() });

export const changesResponseSchema = z.object({
  cursor: z.string(),
  topics: z.array(z.enum(CHANGE_TOPICS)),
});

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];
export type ChangesResponse = z.output<typeof changesResponseSchema>;

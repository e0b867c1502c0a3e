import { dateSchema, idSchema, instantSchema } from '@domain/contracts/common';
import { z } from 'zod';
import { RequestError } from '../http/errors';

const FIELD_SEPARATOR = '_';

const integerFieldSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

const positionSchema = z.union([
  z.tuple([]),
  z.tuple([z.literal('customers'), integerFieldSchema, idSchema]),
  z.tuple([z.literal('entries'), integerFieldSchema]),
  z.tuple([
    z.literal('entries'),
    integerFieldSchema,
    idSchema,
    dateSchema,
    instantSchema,
    idSchema,
  ]),
]);

const cursorSchema = z.object({
  epoch: z.string().regex(/^[0-9a-f]{8}$/),
  /** The last version received or, during a restore, the version that the restore is pinned to. */
  version: integerFieldSchema,
  /** Empty unless restoring: the phase, the number of rows received, and the last row's key. */
  position: positionSchema,
});

export type SyncCursor = z.output<typeof cursorSchema>;

export function encodeCursor({ epoch, version, position }: SyncCursor): string {
  return [epoch, version, ...position].join(FIELD_SEPARATOR);
}

export function decodeCursor(text: string): SyncCursor {
  const [epoch, version, ...position] = text.split(FIELD_SEPARATOR);
  const result = cursorSchema.safeParse({ epoch, version, position });
  if (!result.success) throw new RequestError('invalid_request', 'cursor: Invalid sync cursor');
  return result.data;
}

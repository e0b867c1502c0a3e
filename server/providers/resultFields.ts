import { normalizeLine } from '@domain/text';
import { z } from 'zod';

/** Normalised, since one NUL in a provider's text would fail every attempt to store it. */
export const providerTextSchema = z.string().overwrite(normalizeLine);

/** A field that an adapter may omit, or set to null or an empty string, as providers do. */
export function defineOptionalField<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional())
    .optional();
}

import { pathToFileURL } from 'node:url';
import { DAY_MS, MINUTE_MS } from '@domain/duration';
import type { Logger } from 'pino';
import { z } from 'zod';
import { toConfigError } from './config';
import type { Providers } from './dependencies';

const functionSchema = z.custom<(argument: unknown) => unknown>(
  (value) => typeof value === 'function',
  'Expected a function'
);

/** A value given in seconds by mistake would refund a payment that is still being sent. */
const durationSchema = z.number().min(MINUTE_MS);

const moduleSchema = z.object({ createProviders: functionSchema });

const deliveryProviderSchema = z.object({
  notFoundFinalAfterMs: durationSchema,
  sendPayment: functionSchema,
  queryPayment: functionSchema,
  verifyCallback: functionSchema,
});

const providersSchema = z.object({
  sms: z.object({ sendCode: functionSchema }),
  push: z.object({ sendPush: functionSchema }).optional(),
  airtime: deliveryProviderSchema,
  bills: deliveryProviderSchema.extend({ fetchBill: functionSchema }),
  checkout: z.object({
    // The sweep sends a checkout that has not expired after a day to support.
    unpaidFinalAfterMs: durationSchema.max(DAY_MS),
    createSession: functionSchema,
    queryPayment: functionSchema,
    verifyCallback: functionSchema,
  }),
} satisfies { [Name in keyof Providers]-?: z.ZodType<MembersOf<Providers[Name]>> });

/** Makes the compiler demand a schema for every member of every provider interface. */
type MembersOf<Provider> = { [Member in keyof Provider]: unknown };

/** Imports the deployer's adapters. An incomplete one fails here instead of during a payment. */
export async function loadProviders(modulePath: string, logger: Logger): Promise<Providers> {
  const providersModule = moduleSchema.safeParse(await import(pathToFileURL(modulePath).href));
  if (!providersModule.success) throw toConfigError('PROVIDERS_MODULE', providersModule.error);

  const providers = await providersModule.data.createProviders({ logger });
  const { error } = providersSchema.safeParse(providers);
  if (error) throw toConfigError('result of createProviders', error);
  // The originals, because zod's copies would detach a class instance's methods from its state.
  return providers as Providers;
}

import { existsSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { contactPhoneSchema } from '@domain/contracts/common';
import { z } from 'zod';
import type { ServerSettings } from './dependencies';
import type { ListenOptions } from './http/httpServer';

const MIN_PEPPER_LENGTH = 32;
const MAX_PORT = 65_535;

/** Its message names each invalid setting and never contains a value. */
export class ConfigError extends Error {}

export function toConfigError(source: string, { issues }: z.ZodError): ConfigError {
  const lines = issues.map(({ path, message }) => `  ${path.join('.') || 'value'}: ${message}`);
  return new ConfigError([`Invalid ${source}:`, ...lines].join('\n'));
}

const requiredTextSchema = z.string('Required');
const filePathSchema = requiredTextSchema.refine(existsSync, 'The file does not exist');
const countSchema = z.coerce.number().int().min(0);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    SECRET_PEPPER: requiredTextSchema.min(
      MIN_PEPPER_LENGTH,
      `Expected at least ${MIN_PEPPER_LENGTH} characters`
    ),
    PROVIDERS_MODULE: filePathSchema,
    SUPPORT_PHONE: requiredTextSchema.pipe(contactPhoneSchema),
    SUPPORT_EMAIL: z.email().optional(),
    TLS_CERT_FILE: filePathSchema.optional(),
    TLS_KEY_FILE: filePathSchema.optional(),
    TRUSTED_PROXY_COUNT: countSchema.default(0),
    HOST: z.string().optional(),
    PORT: countSchema.max(MAX_PORT).default(3000),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
    ADDRESS_AUTH_REQUESTS_PER_MINUTE: countSchema.min(1).default(600),
    ADDRESS_CODES_PER_HOUR: countSchema.min(1).default(500),
  })
  .refine((env) => (env.TLS_CERT_FILE === undefined) === (env.TLS_KEY_FILE === undefined), {
    path: ['TLS_KEY_FILE'],
    message: 'Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither',
  })
  .refine((env) => env.TLS_CERT_FILE !== undefined || env.TRUSTED_PROXY_COUNT > 0, {
    path: ['TLS_CERT_FILE'],
    message: 'Required, unless TRUSTED_PROXY_COUNT declares a proxy that terminates TLS',
  });

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: object) {
  // `NAME=` in an env file means that the setting is absent.
  const settings = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(settings));
  if (!result.success) throw toConfigError('configuration', result.error);
  return result.data;
}

/** The process's variables, plus those of `.env` that it does not already define. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function parseDatabaseUrl(environment: object): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

function readCertificate(certFile: string, keyFile: string): ListenOptions['tls'] {
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new ConfigError(
      `Expected a PEM certificate in TLS_CERT_FILE and its key in TLS_KEY_FILE (${error})`
    );
  }
}

export function parseServerConfig(environment: object) {
  const env = parseEnvironment(serverEnvironmentSchema, environment);
  const tls =
    env.TLS_CERT_FILE && env.TLS_KEY_FILE
      ? readCertificate(env.TLS_CERT_FILE, env.TLS_KEY_FILE)
      : undefined;
  // Plain HTTP is for the proxy alone, so it is exposed beyond loopback only on request.
  const listenOptions: ListenOptions = {
    host: env.HOST ?? (tls ? undefined : '127.0.0.1'),
    port: env.PORT,
    tls,
  };
  const settings: ServerSettings = {
    supportContact: { phone: env.SUPPORT_PHONE, email: env.SUPPORT_EMAIL ?? null },
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    addressLimits: {
      authRequestsPerMinute: env.ADDRESS_AUTH_REQUESTS_PER_MINUTE,
      codesPerHour: env.ADDRESS_CODES_PER_HOUR,
    },
  };
  return {
    databaseUrl: env.DATABASE_URL,
    secretPepper: env.SECRET_PEPPER,
    providersModule: env.PROVIDERS_MODULE,
    logLevel: env.LOG_LEVEL,
    listenOptions,
    settings,
  };
}

import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@domain/credentials';
import { hash, verify } from '@node-rs/argon2';

const TOKEN_BYTE_COUNT = 32;

/** One of OWASP's equivalent minimum settings. The library's default algorithm is Argon2id. */
const ARGON2_COST = { memoryCost: 7168, timeCost: 5, parallelism: 1 };

export interface SecretHasher {
  /** A slow, salted hash, for passwords and PINs. */
  hashSecret(secret: string): Promise<string>;
  verifySecret(secretHash: string, secret: string): Promise<boolean>;
  /** A fast, deterministic hash, for values too short to resist enumeration without a key. */
  computeKeyedHash(value: string): string;
}

export function createSecretHasher(pepper: string): SecretHasher {
  const deriveKey = (purpose: string) => createHmac('sha256', pepper).update(purpose).digest();
  const argon2Options = { ...ARGON2_COST, secret: deriveKey('argon2') };
  const hmacKey = deriveKey('hmac');
  return {
    hashSecret: (secret) => hash(secret, argon2Options),
    verifySecret: (secretHash, secret) => verify(secretHash, secret, argon2Options),
    computeKeyedHash: (value) => createHmac('sha256', hmacKey).update(value).digest('base64url'),
  };
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** For session tokens, reset tokens and device keys, which are random and need no salt or key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

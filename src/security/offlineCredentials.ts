import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { ApiError } from '@/api/errors/ApiError';
import type { SecureStore } from '@/services/device/types';
import { createSecureValue } from '@/storage/secureValue';
import type { User } from '@domain/contracts/accounts';
import type { Credential } from '@domain/contracts/credentials';
import { MAX_FAILED_ATTEMPT_COUNT, normalizePassword } from '@domain/credentials';

// 1 MiB. Hermes has no JIT, and interpreted scrypt takes about 0.2 s per MiB on a server core.
const SCRYPT_OPTIONS = { N: 2 ** 10, r: 8, p: 1, dkLen: 32, asyncTick: 50 };

/** `changedAt` is the account's timestamp for the secret when it was hashed. */
const hashSchema = z.object({
  salt: z.string(),
  digest: z.string(),
  changedAt: z.string().nullable(),
});
const recordSchema = z.object({
  pin: hashSchema.optional(),
  password: hashSchema.optional(),
  failedAttemptCount: z.int(),
});

type HashRecord = z.output<typeof recordSchema>;
type SecretVersions = Pick<User, 'pinChangedAt' | 'passwordChangedAt' | 'pinDisabled'>;

function getSecret({ pin, password = '' }: Credential) {
  return pin === undefined
    ? ({ kind: 'password', text: normalizePassword(password) } as const)
    : ({ kind: 'pin', text: pin } as const);
}

async function computeDigest(text: string, salt: string): Promise<string> {
  return bytesToHex(await scryptAsync(text, salt, SCRYPT_OPTIONS));
}

function omitStaleHashes(
  { pin, password, ...rest }: HashRecord,
  account: SecretVersions
): HashRecord {
  return {
    ...rest,
    pin: pin?.changedAt === account.pinChangedAt ? pin : undefined,
    password: password?.changedAt === account.passwordChangedAt ? password : undefined,
  };
}

/** Salted hashes that open the lock without the server. They never approve a payment. */
export function createOfflineCredentials(secureStore: SecureStore, generateSalt: () => string) {
  const storedRecord = createSecureValue(secureStore, 'offlineCredentials', recordSchema);
  const mutex = new Mutex();
  const readRecord = async (): Promise<HashRecord> =>
    (await storedRecord.read()) ?? { failedAttemptCount: 0 };

  function updateRecord(getNextRecord: (record: HashRecord) => HashRecord | Promise<HashRecord>) {
    return mutex.runExclusive(async () => {
      const nextRecord = await getNextRecord(await readRecord());
      await storedRecord.write(nextRecord);
      return nextRecord;
    });
  }

  const recordFailedAttempt = () =>
    updateRecord((record) => ({ ...record, failedAttemptCount: record.failedAttemptCount + 1 }));

  /** Stores a credential that the server has just accepted, and clears the failed attempts. */
  function saveCredential(credential: Credential, account: SecretVersions) {
    const { kind, text } = getSecret(credential);
    return updateRecord(async (storedHashes) => {
      const record = omitStaleHashes(storedHashes, account);
      const salt = generateSalt();
      const changedAt = account[`${kind}ChangedAt`];
      record[kind] ??= { salt, digest: await computeDigest(text, salt), changedAt };
      return { ...record, failedAttemptCount: 0 };
    });
  }

  /** Rejects with the same error as the server would, or with an `offline_…` code. */
  async function checkCredential(credential: Credential, account: SecretVersions): Promise<void> {
    const { kind, text } = getSecret(credential);
    const hash = omitStaleHashes(await mutex.runExclusive(readRecord), account)[kind];
    if (kind === 'pin' && account.pinDisabled) throw new ApiError('pin_disabled');
    if (!hash)
      throw new ApiError(kind === 'pin' ? 'offline_pin_unavailable' : 'offline_unlock_unavailable');

    // Counted before the comparison, so that killing the app gives no free attempt.
    const { failedAttemptCount } = await recordFailedAttempt();
    const attemptsLeft = MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount;

    if (attemptsLeft >= 0 && (await computeDigest(text, hash.salt)) === hash.digest) {
      await updateRecord((record) => ({ ...record, failedAttemptCount: 0 }));
      return;
    }
    if (attemptsLeft <= 0) throw new ApiError('offline_attempt_limit');
    throw new ApiError(`wrong_${kind}`, { details: { attemptsLeft } });
  }

  return {
    saveCredential,
    checkCredential,
    recordFailedAttempt,
    removeStaleHashes: (account: SecretVersions) =>
      updateRecord((record) => omitStaleHashes(record, account)),
    removeAllHashes: () => mutex.runExclusive(storedRecord.remove),
  };
}

export type OfflineCredentials = ReturnType<typeof createOfflineCredentials>;

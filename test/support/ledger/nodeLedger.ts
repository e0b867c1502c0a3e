import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLibsqlDriver } from './libsqlDriver';
import { createMemoryStorage } from './memoryStorage';
import { apiClient } from '@/api/client';
import { sendSyncRequest } from '@/api/ledger';
import { openLedger } from '@/services/ledger/openLedger';
import { createAppStore, waitForRehydration } from '@/store/store';

export interface LedgerSession {
  serverUrl: string;
  userId: string;
  token: string;
}

/** The app's engine and API client on an empty SQLite file, with its usual durability. */
export async function openNodeLedger(
  { serverUrl, userId, token }: LedgerSession,
  createDriver = createLibsqlDriver
) {
  const directory = mkdtempSync(join(tmpdir(), 'doel-khata-bench-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const persistence = createAppStore(createMemoryStorage());
  await waitForRehydration(persistence);

  const reopenLedger = () =>
    openLedger({
      accountId: userId,
      persistence,
      driver: createDriver(directory),
      createId: randomUUID,
      getDeviceTime: Date.now,
      sendSyncRequest(request, options) {
        apiClient.defaults.baseURL = serverUrl;
        apiClient.defaults.headers.common.Authorization = `Bearer ${token}`;
        apiClient.defaults.headers.common['Accept-Language'] = 'en';
        return sendSyncRequest(request, options);
      },
    });
  return { ledger: await reopenLedger(), reopenLedger };
}

import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type SyncRequest, type SyncResponse, syncResponseSchema } from '@domain/contracts/ledger';
import { ApiError } from '@/api/errors/ApiError';
import { type Ledger, openLedger } from '@/services/ledger/openLedger';
import { createReplicaFiles } from '@/storage/ledger/replicaFiles';
import type { SqliteDriver } from '@/storage/ledger/sqliteDriver';
import type { LedgerChange } from '@/store/ledgerQueueSlice';
import { createAppStore, waitForRehydration } from '@/store/store';
import type { ApiClient } from '../apiClient';
import { createLibsqlDriver } from './libsqlDriver';
import { createMemoryStorage } from './memoryStorage';

export type SendRequest = (request: SyncRequest) => Promise<SyncResponse>;
export type Network = (request: SyncRequest, deliverRequest: SendRequest) => Promise<SyncResponse>;

export const ONLINE: Network = (request, deliverRequest) => deliverRequest(request);
export const OFFLINE: Network = () => Promise.reject(new ApiError('network_error'));
export const DROPS_RESPONSES: Network = async (request, deliverRequest) => {
  await deliverRequest(request);
  throw new ApiError('network_error');
};

export interface PhoneAccount {
  userId: string;
  api?: ApiClient;
}

/** The app's real store and ledger engine, on a disk, a network and a clock that a test controls. */
export class SimulatedPhone {
  ledger!: Ledger;
  network = ONLINE;
  getDeviceTime = () => Date.now();
  createId: () => string = randomUUID;
  /** Runs before each durable write. An error that it throws fails the write. */
  beforeWrite: ((target: 'queue' | 'replica') => void) | null = null;
  readonly storedValues = new Map<string, string>();
  readonly directory = mkdtempSync(join(tmpdir(), 'doel-khata-phone-'));
  private appProcess = { isKilled: true };

  constructor(public account: PhoneAccount) {}

  get isKilled(): boolean {
    return this.appProcess.isKilled;
  }

  get replicaPath(): string {
    return join(this.directory, `ledger-${this.account.userId}.db`);
  }

  /** From now on the running app reaches neither the disk nor the network. */
  kill(): void {
    this.appProcess.isKilled = true;
  }

  /** Kills the app if it runs, then starts it from what is on disk. */
  async restart(): Promise<void> {
    this.kill();
    await this.ledger?.close();
    const appProcess = (this.appProcess = { isKilled: false });
    const assertRunning = () => {
      if (appProcess.isKilled) throw new Error('The app was killed');
    };

    const persistence = createAppStore(this.createStorage(assertRunning));
    await waitForRehydration(persistence);
    // Rehydration schedules writes on a timer, which would make the order of writes vary.
    await persistence.persistor.flush();
    this.ledger = await openLedger({
      accountId: this.account.userId,
      persistence,
      driver: this.createDriver(assertRunning),
      createId: () => this.createId(),
      getDeviceTime: () => this.getDeviceTime(),
      sendSyncRequest: async (request) => {
        assertRunning();
        return this.network(request, (delivered) => this.deliverRequest(delivered));
      },
    });
  }

  /** Builds a long queue quickly: copies a change on disk, under new ids, and restarts. */
  async duplicateQueuedChange(recordId: string, duplicateCount: number): Promise<void> {
    const persisted = JSON.parse(this.storedValues.get('ledgerQueue') ?? '');
    const accounts = JSON.parse(persisted.accounts);
    const { pending } = accounts[this.account.userId];
    const change = pending.find(({ record }: LedgerChange) => record.id === recordId);
    for (let index = 0; index < duplicateCount; index++) {
      pending.push({ ...change, record: { ...change.record, id: this.createId() } });
    }
    this.storedValues.set(
      'ledgerQueue',
      JSON.stringify({ ...persisted, accounts: JSON.stringify(accounts) })
    );
    await this.restart();
  }

  async restartWithCorruptQueue(): Promise<void> {
    this.storedValues.set('ledgerQueue', '{"accounts":');
    await this.restart();
  }

  async signOut(): Promise<void> {
    this.kill();
    await this.ledger?.close();
    const replicaFiles = createReplicaFiles(createLibsqlDriver(this.directory));
    await replicaFiles.deleteSyncedReplica(this.account.userId);
  }

  async dispose(): Promise<void> {
    this.kill();
    await this.ledger?.close();
    rmSync(this.directory, { recursive: true });
  }

  private async deliverRequest(request: SyncRequest): Promise<SyncResponse> {
    if (!this.account.api) throw new ApiError('network_error');
    const { status, body, errorCode } = await this.account.api.post('/sync/ledger', request);
    if (status !== 200) throw new ApiError(errorCode, { status });
    return syncResponseSchema.parse(body);
  }

  private createStorage(assertRunning: () => void) {
    const storage = createMemoryStorage(this.storedValues);
    return {
      ...storage,
      setItem: async (key: string, value: string) => {
        assertRunning();
        this.beforeWrite?.('queue');
        await storage.setItem(key, value);
      },
    };
  }

  private createDriver(assertRunning: () => void): SqliteDriver {
    const driver = createLibsqlDriver(this.directory);
    return {
      ...driver,
      openDatabase: async (fileName) => {
        const connection = await driver.openDatabase(fileName);
        // A kill is not a power failure, so fsync would only slow tests. A corrupt file fails here.
        await connection.runQuery('pragma synchronous = off', []).catch(() => undefined);
        return {
          ...connection,
          runQuery: async (statement, parameters) => {
            assertRunning();
            if (statement === 'commit') this.beforeWrite?.('replica');
            return connection.runQuery(statement, parameters);
          },
        };
      },
    };
  }
}

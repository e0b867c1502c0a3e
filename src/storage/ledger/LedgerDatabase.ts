import { Mutex } from 'async-mutex';
import { createExecutor, type LedgerExecutor, runStatements, runTransaction } from './executor';
import { LedgerError, toLedgerError } from './LedgerError';
import { MIGRATIONS } from './migrations';
import { reindexCustomers } from './recordWrites';
import type { SqliteConnection, SqliteDriver } from './sqliteDriver';

const CONNECTION_PRAGMAS = [
  'pragma page_size = 16384',
  // With an exclusive lock the journal is truncated after a commit, and deleted only on close.
  'pragma locking_mode = exclusive',
  'pragma journal_size_limit = 0',
  'pragma temp_store = memory',
  // In KiB. It holds 100,000 entries while their indexes are built; smaller ledgers use less.
  'pragma cache_size = -32768',
];

export type DatabaseTask<Result> = (executor: LedgerExecutor) => Promise<Result>;

/** Held from open to close, so that a remount cannot open a file that is still being closed. */
const driverLocks = new WeakMap<SqliteDriver, Mutex>();

export function getDriverLock(driver: SqliteDriver): Mutex {
  const lock = driverLocks.get(driver) ?? new Mutex();
  driverLocks.set(driver, lock);
  return lock;
}

export const getFileName = (accountId: string) => `ledger-${accountId}.db`;

async function migrateSchema(executor: LedgerExecutor): Promise<void> {
  const [version] = await executor.get<[number]>('pragma user_version');
  if (version === MIGRATIONS.length) return;
  // A replica written by a newer release is as unusable as a corrupt one.
  if (version > MIGRATIONS.length) throw new LedgerError('storage_corrupt');
  const statements = [
    ...MIGRATIONS.slice(version).flat(),
    `pragma user_version = ${MIGRATIONS.length}`,
  ];
  await runTransaction(executor, async () => {
    await runStatements(executor, statements);
    await reindexCustomers(executor);
  });
}

/** An account's SQLite replica. It replaces its file whenever a task finds it corrupt. */
export class LedgerDatabase {
  private connection: SqliteConnection | null = null;
  private executor: LedgerExecutor | null = null;
  private releaseDriver: (() => void) | null = null;
  private readonly taskLock = new Mutex();

  /** `initialize` runs after each connection, before any other task. */
  constructor(
    private readonly driver: SqliteDriver,
    private readonly accountId: string,
    private readonly initialize: DatabaseTask<void>
  ) {}

  /** Waits until the driver's previous replica is closed. */
  async open(): Promise<void> {
    this.releaseDriver = await getDriverLock(this.driver).acquire();
    try {
      await this.runTask(() => Promise.resolve());
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  /** Runs `task` while no other runs, so it sees one consistent state. Rejects with LedgerError. */
  runTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.taskLock
      .runExclusive(() => this.runWithRecovery(task))
      .catch((error: unknown) => Promise.reject(toLedgerError(error)));
  }

  /** Tasks that were submitted earlier still run. */
  close(): Promise<void> {
    return this.taskLock.runExclusive(() => {
      const { releaseDriver } = this;
      this.releaseDriver = null;
      return this.disconnect().finally(() => releaseDriver?.());
    });
  }

  private async runWithRecovery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    if (!this.releaseDriver) throw new Error('The ledger database is closed');
    try {
      return await task(this.executor ?? (await this.connect()));
    } catch (error) {
      if (toLedgerError(error).code !== 'storage_corrupt') throw error;
      await this.disconnect();
      await this.driver.deleteDatabase(getFileName(this.accountId));
      return task(await this.connect());
    }
  }

  private async connect(): Promise<LedgerExecutor> {
    this.connection ??= await this.driver.openDatabase(getFileName(this.accountId));
    const executor = createExecutor(this.connection);
    await runStatements(executor, CONNECTION_PRAGMAS);
    await migrateSchema(executor);
    await this.initialize(executor);
    this.executor = executor;
    return executor;
  }

  private async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    this.executor = null;
    await connection?.close();
  }
}

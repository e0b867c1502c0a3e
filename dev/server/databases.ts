import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { ConfigError, loadEnvironment } from '@server/config';
import { getConnectionFailureReason } from '@server/startupErrors';
import pg from 'pg';

const DEV_DATABASE_NAME = 'doel_khata_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Its message is the one line that tells the developer what to set. */
class DatabaseSetupError extends ConfigError {
  constructor(cause: unknown) {
    const reason = getConnectionFailureReason(cause);
    super(
      `Cannot use PostgreSQL (${reason}): start it, or set DATABASE_URL to ` +
        `postgresql://USER:PASSWORD@HOST/${DEV_DATABASE_NAME} with a role that can create databases.`
    );
  }
}

/** Follows `psql`: the `PG*` variables, then the Unix socket and the operating system's user. */
function getLocalDatabaseUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const hasSocket = (directory: string) => existsSync(`${directory}/.s.PGSQL.${PGPORT}`);
  const host = encodeURIComponent(PGHOST ?? SOCKET_DIRECTORIES.find(hasSocket) ?? 'localhost');
  return `postgresql://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/${DEV_DATABASE_NAME}`;
}

function getDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL || getLocalDatabaseUrl();
}

// `URL` rejects `postgresql://user@/name?host=/socket`, which PostgreSQL accepts.
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE) return false;
    throw new DatabaseSetupError(error);
  }
}

async function createDatabase(adminUrl: string, name: string): Promise<void> {
  // A server installed without a locale defaults to SQL_ASCII, which treats Bangla text as bytes.
  const statement = `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`;
  await runStatement(adminUrl, statement).catch((error) => {
    throw new DatabaseSetupError(error);
  });
}

async function dropDatabase(adminUrl: string, name: string): Promise<void> {
  // `force` fails if only a superuser can end a connection, as with autovacuum's. A plain drop
  // cancels autovacuum.
  await runStatement(adminUrl, `drop database ${name} with (force)`).catch(() =>
    runStatement(adminUrl, `drop database ${name}`)
  );
}

/** Returns the development database's URL, after creating the database if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  if (!(await hasDatabase(url))) {
    const { database = DEV_DATABASE_NAME } = new pg.Client(url);
    await createDatabase(replaceDatabaseName(url, 'postgres'), database);
  }
  return url;
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the same PostgreSQL server as the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = getDatabaseUrl();
  const adminUrl = (await hasDatabase(url)) ? url : replaceDatabaseName(url, 'postgres');
  const name = `doel_khata_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(adminUrl, name);
  return {
    url: replaceDatabaseName(url, name),
    drop: () => dropDatabase(adminUrl, name),
  };
}

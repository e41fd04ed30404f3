import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/vigie_dev';

// Like the server, connect as the operating system's user when the URL names none.
defaults.user = userInfo().username;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(statement: string, values?: unknown[]): Promise<QueryResultRow[]> {
  return runQuery(getDatabaseUrl('postgres'), statement, values);
}

export async function checkDatabaseReachable(): Promise<void> {
  try {
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL does not accept a connection (${message || code}): start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST/vigie_dev for a role that may create databases.',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) {
    await runMaintenanceQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates a database with a random name, empty or as a copy of `templateUrl`; returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `vigie_tmp_${randomUUID().replaceAll('-', '')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)}`);
  return getDatabaseUrl(name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
}

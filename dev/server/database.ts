import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

import { checkMinimumVersion } from '../scripts/prerequisites';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/vigie_dev';
const DATABASE_URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@HOST/vigie_dev';

// Like the server, connect as the operating system's user when the URL names none.
defaults.user = userInfo().username;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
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

async function readServerProperties(): Promise<QueryResultRow | undefined> {
  try {
    const [row] = await runMaintenanceQuery(
      `SELECT current_setting('server_version') AS version, rolcreatedb OR rolsuper AS can_create
       FROM pg_roles WHERE rolname = current_user`,
    );
    return row;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    // pg reports a missing password as a failure of the SASL exchange.
    const cause = message.startsWith('SASL') ? 'it needs a password' : message || code;
    const remedy = code === 'ECONNREFUSED' ? 'start it, or set' : 'set';
    throw new Error(
      `PostgreSQL does not accept a connection (${cause}): ${remedy} ${DATABASE_URL_EXAMPLE}.`,
    );
  }
}

/** Also checks PostgreSQL's version, and that the role may create databases. */
export async function checkDatabaseReachable(): Promise<void> {
  const properties = await readServerProperties();
  if (!properties?.can_create) {
    throw new Error(
      `The PostgreSQL role may not create databases: give it CREATEDB, or set ${DATABASE_URL_EXAMPLE}.`,
    );
  }
  checkMinimumVersion('PostgreSQL', String(properties.version));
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

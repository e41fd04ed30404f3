import { expect } from '@playwright/test';
import { Client } from 'pg';

import type { TestServer } from '../../support/server';

const COUNT_WAITING_QUERIES = `
  SELECT count(*)::int FROM pg_locks
  WHERE NOT granted AND relation = $1::regclass
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;

/** Blocks every query on `tableName`, so that a test can cause a fault in the middle of a request. */
export async function lockTable(server: TestServer, tableName: string) {
  const client = new Client(server.installation.settings.DATABASE_URL);
  await client.connect();
  await client.query(`BEGIN; LOCK ${tableName}`);
  const countWaitingQueries = async () =>
    (await client.query(COUNT_WAITING_QUERIES, [tableName])).rows[0].count;
  return {
    waitForQueries: (queryCount: number) => expect.poll(countWaitingQueries).toBe(queryCount),
    release: () => client.end(),
  };
}

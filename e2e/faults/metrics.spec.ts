import { findFreePort } from '../../dev/server/process';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{ fetchMetric: (series: string) => Promise<number> }>({
  fetchMetric: async ({ databaseProxy, startReplica }, use) => {
    const address = `127.0.0.1:${await findFreePort()}`;
    await startReplica({ DATABASE_URL: databaseProxy.databaseUrl, METRICS_ADDRESS: address });
    await use(async series => {
      const lines = (await (await fetch(`http://${address}/metrics`)).text()).split('\n');
      return Number(lines.find(line => line.startsWith(series))?.slice(series.length));
    });
  },
});

test('a job reports the time of its last success', async ({ fetchMetric }) => {
  const series = 'vigie_job_last_success_timestamp_seconds{name="confirm_snapshots"}';

  await expect.poll(() => fetchMetric(series)).toBeGreaterThan(Date.now() / 1000);
});

test('a job counts its failures from 0', async ({ databaseProxy, fetchMetric }) => {
  const series = 'vigie_job_failures_total{name="confirm_snapshots"}';
  expect(await fetchMetric(series)).toBe(0);

  databaseProxy.setMode('reset');

  await expect.poll(() => fetchMetric(series)).toBeGreaterThan(0);
});

import { BERRE } from '../../dev/demo/municipalities';
import { fetchSnapshot, publishEvent } from '../../dev/demo/staffActions';
import { signInStaff } from '../../dev/demo/staffClient';
import { isUrlReady, type ServerProcess } from '../../dev/server/process';
import { expect, REPLICA_POOL_SIZE, test } from './support/fixtures';
import { lockTable } from './support/locks';

/** Dropped traffic is only noticed by timeouts, several of which can follow each other. */
const READINESS_TIMEOUT_MS = 60_000;

async function waitForReadiness(replica: ServerProcess, isReady: boolean) {
  await expect
    .poll(() => isUrlReady(`${replica.url}/health/ready`), { timeout: READINESS_TIMEOUT_MS })
    .toBe(isReady);
}

for (const mode of ['reset', 'dropTraffic'] as const) {
  test.describe(`PostgreSQL cut off by ${mode}`, () => {
    test('polls keep their alerts and get no newer confirmation', async ({
      replica,
      databaseProxy,
    }) => {
      const replicaStaff = await signInStaff(replica.url);
      const event = await publishEvent(replicaStaff, BERRE);

      databaseProxy.setMode(mode);
      const outageStartTime = Date.now();
      await waitForReadiness(replica, false);

      const response = await fetch(`${replica.url}/municipalities/${BERRE.id}/events`);
      expect(await response.json()).toMatchObject({ events: [{ id: event.id }] });
      const confirmationTime = Date.parse(response.headers.get('X-Confirmed-At'));
      expect(confirmationTime).toBeLessThanOrEqual(outageStartTime);
    });

    test('the public page says unknown instead of no alert', async ({ replica, databaseProxy }) => {
      const fetchPage = async () =>
        (await fetch(`${replica.url}/alerts/${BERRE.id}?lang=en`)).text();
      expect(await fetchPage()).toContain('No current alert');

      databaseProxy.setMode(mode);
      await waitForReadiness(replica, false);

      const html = await fetchPage();
      expect(html).toContain('Current situation unknown');
      expect(html).not.toContain('No current alert');
    });

    test('a write gets 503', async ({ replica, databaseProxy }) => {
      const replicaStaff = await signInStaff(replica.url);

      databaseProxy.setMode(mode);

      await expect(publishEvent(replicaStaff, BERRE)).rejects.toThrow('answered 503');
    });

    test('the replica recovers alone and delivers the alert that it missed', async ({
      replica,
      databaseProxy,
      startSimulation,
    }) => {
      const simulation = await startSimulation(replica.url);
      databaseProxy.setMode(mode);
      await waitForReadiness(replica, false);
      await simulation.publishWarning([BERRE], 4);

      databaseProxy.setMode('forward');

      await waitForReadiness(replica, true);
      await simulation.expectAlertsInForce();
    });
  });
}

test('a replica recovers when traffic was dropped while its whole pool was in use', async ({
  server,
  replica,
  databaseProxy,
}) => {
  const replicaStaff = await signInStaff(replica.url);
  const lock = await lockTable(server, 'session');
  const requests = Promise.allSettled(
    Array.from({ length: REPLICA_POOL_SIZE }, () => publishEvent(replicaStaff, BERRE)),
  );
  await lock.waitForQueries(REPLICA_POOL_SIZE);
  databaseProxy.setMode('dropTraffic');
  await lock.release();
  await requests;

  databaseProxy.setMode('forward');

  await waitForReadiness(replica, true);
  await expect(publishEvent(replicaStaff, BERRE)).resolves.toMatchObject({ status: 'open' });
});

test('a replica cut off in the middle of a publication does not block the other one', async ({
  server,
  staff,
  replica,
  databaseProxy,
}) => {
  const replicaStaff = await signInStaff(replica.url);
  // A publication writes this table after it has locked its municipality.
  const lock = await lockTable(server, 'audit_entry');
  publishEvent(replicaStaff, BERRE).catch(() => {});
  await lock.waitForQueries(1);
  databaseProxy.setMode('dropTraffic');
  await lock.release();

  const event = await publishEvent(staff, BERRE);

  expect(await fetchSnapshot(staff, BERRE.id)).toMatchObject({ events: [{ id: event.id }] });
});

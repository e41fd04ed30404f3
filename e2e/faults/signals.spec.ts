import { randomUUID } from 'node:crypto';

import { BERRE } from '../../dev/demo/municipalities';
import { fetchSnapshot, publishEvent, setReporting } from '../../dev/demo/staffActions';
import { createGreyJpeg } from '../../dev/fakes/FakePhotoStore';
import type { TestServer } from '../support/server';
import { fetchReports } from '../support/staffReports';
import { registerDevice, submitReport } from '../support/testData';
import { expect, test } from './support/fixtures';

const CLIENT_COUNT = 6;
const ACKNOWLEDGEMENTS_BEFORE_SIGKILL = 10;
const STOP_TIMEOUT_MS = 5000;

/** Kills `server` while clients repeat `sendRequest`, restarts it, and returns the acknowledged ids. */
async function killDuringRequests(
  server: TestServer,
  sendRequest: (id: string) => Promise<unknown>,
) {
  const acknowledgedIds: string[] = [];
  const sendUntilFailure = async () => {
    while (true) {
      const id = randomUUID();
      await sendRequest(id);
      acknowledgedIds.push(id);
      if (acknowledgedIds.length === ACKNOWLEDGEMENTS_BEFORE_SIGKILL) {
        await server.stop('SIGKILL');
      }
    }
  };
  await Promise.allSettled(Array.from({ length: CLIENT_COUNT }, sendUntilFailure));
  expect(server.process.child.signalCode).toBe('SIGKILL');
  await server.restart();
  return acknowledgedIds;
}

test('after SIGKILL, every acknowledged event is stored and notified', async ({
  server,
  staff,
}) => {
  const { url, headers } = await registerDevice(server);

  const acknowledgedIds = await killDuringRequests(server, id =>
    publishEvent(staff, BERRE, { id }),
  );

  const storedIds = (await fetchSnapshot(staff, BERRE.id)).events.map(({ id }) => id);
  const notifications = await (await fetch(`${url}/notifications`, { headers })).json();
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(notifications.map(({ eventId }) => eventId).sort()).toEqual(storedIds.sort());
});

test('after SIGKILL, every acknowledged report is stored with its photo', async ({
  server,
  staff,
}) => {
  await setReporting(staff, BERRE.id, true);
  const photo = await createGreyJpeg();

  const notes = await killDuringRequests(server, note => submitReport(server, { note, photo }));

  const reports = await fetchReports(staff);
  expect(reports.map(({ note }) => note)).toEqual(expect.arrayContaining(notes));
  for (const { id } of reports) {
    const params = { path: { id } };
    const { data } = await staff.GET('/reports/{id}/photo', { params, parseAs: 'blob' });
    expect(data.size).toBeGreaterThan(0);
  }
});

for (const mode of ['forward', 'dropTraffic'] as const) {
  test(`SIGTERM with open streams exits within 5 s, with PostgreSQL in mode ${mode}`, async ({
    server,
    replica,
    databaseProxy,
  }) => {
    const { url, headers } = await registerDevice(server);
    const streams = await Promise.all([
      fetch(`${url.replace(server.url, replica.url)}/notifications/stream`, { headers }),
      fetch(`${replica.url}/municipalities/${BERRE.id}/events/stream`),
    ]);
    databaseProxy.setMode(mode);

    const timer = setTimeout(() => replica.child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await replica.stop('SIGTERM');
    clearTimeout(timer);

    expect(streams.map(({ status }) => status)).toEqual([200, 200]);
    expect(replica.child.exitCode).toBe(0);
  });
}

import { BERRE } from '../../dev/demo/municipalities';
import { signInStaff } from '../../dev/demo/staffClient';
import { runQuery } from '../../dev/server/database';
import { expect, test } from './support/fixtures';
import { lockTable } from './support/locks';
import { SmtpServer } from './support/SmtpServer';

test('a phone whose replica dies shows each alert once, through the other replica', async ({
  server,
  replica,
  reverseProxy,
  startSimulation,
}) => {
  const simulation = await startSimulation(reverseProxy.url);
  await simulation.publishWarning([BERRE], 3);
  await simulation.expectAlertsInForce();

  await replica.stop('SIGKILL');
  await simulation.publishWarning([BERRE], 4);
  reverseProxy.upstreamPort = server.process.port;

  await simulation.expectAlertsInForce();
  simulation.expectNoDuplicate();
});

test('an alert whose NOTIFY is lost is shown once', async ({
  replica,
  databaseProxy,
  startSimulation,
}) => {
  const simulation = await startSimulation(replica.url);
  databaseProxy.setMode('dropNotify');

  await simulation.publishWarning([BERRE], 4);

  await expect.poll(() => databaseProxy.droppedNotifyCount).toBeGreaterThan(0);
  await simulation.expectAlertsInForce();
  simulation.expectNoDuplicate();
});

test('two replicas that run the jobs send each mail once', ({ server, startReplica }) =>
  new SmtpServer().listenDuring(async smtpServer => {
    const settings = { SMTP_URL: smtpServer.url };
    const [replica] = await Promise.all([startReplica(settings), startReplica(settings)]);
    const staff = await signInStaff(replica.url);
    const emails = Array.from({ length: 10 }, (_, index) => `agent-${index}@town.example`);

    for (const email of emails) {
      const body = { identifier: email, email, role: 'agent', municipalityId: BERRE.id } as const;
      await staff.POST('/staff/accounts', { body });
    }
    // Makes both schedulers read the outbox at the same instant.
    const lock = await lockTable(server, 'outgoing_mail');
    await lock.waitForQueries(2);
    await lock.release();

    const { DATABASE_URL } = server.installation.settings;
    await expect.poll(() => runQuery(DATABASE_URL, 'SELECT id FROM outgoing_mail')).toEqual([]);
    expect(smtpServer.recipients.sort()).toEqual(emails);
  }));

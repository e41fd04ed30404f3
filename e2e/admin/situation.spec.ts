import { BERRE, SALON } from '../../dev/demo/municipalities';
import { publishEvent, publishWarning, setCrisis, setReporting } from '../../dev/demo/staffActions';
import { expect, test } from './support/fixtures';
import { registerDevice, submitReport } from '../support/testData';

test('the figures count devices, connections, events and reports', async ({
  server,
  staff,
  openBackOffice,
}) => {
  await setReporting(staff, BERRE.id, true);
  await publishEvent(staff, BERRE);
  await submitReport(server, { note: 'Le fossé déborde.' });
  const { url, headers } = await registerDevice(server);
  const stream = await fetch(`${url}/notifications/stream`, { headers });

  const backOffice = await openBackOffice();

  await expect(backOffice.getListItems('Chiffres')).toHaveText([
    '2 appareils inscrits ici',
    '1 connecté en ce moment',
    '1 événement en cours',
    '1 signalement à valider',
  ]);
  await stream.body?.cancel();
});

test('a colleague’s warning and event appear without a reload', async ({
  staff,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  await expect(backOffice.getByText('Aucun événement en cours')).toBeVisible();

  await publishWarning(staff, [BERRE.id]);
  await publishEvent(staff, BERRE);

  await expect(backOffice.getByRole('link', /Vigilance orange · 3 sur 4/)).toBeVisible();
  await expect(backOffice.getListItems('Événements')).toContainText(['Fuite de gaz']);
});

test('the situation is unknown two minutes after the last confirmation, until the server is back', async ({
  server,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.page.clock.install();
  await backOffice.page.reload();
  await expect(backOffice.getByText('En direct')).toBeVisible();

  await server.stop();
  await backOffice.page.clock.fastForward('02:30');

  await expect(backOffice.getByRole('heading', 'Situation inconnue')).toBeVisible();
  await expect(backOffice.getByText(/En direct|Aucun événement|Pas de cellule/)).toHaveCount(0);

  await server.restart();
  await expect(backOffice.getByText('En direct')).toBeVisible();
});

test('a server that answers with an unconfirmed snapshot is not live', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();

  await backOffice.page.route(`/municipalities/${BERRE.id}/events`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: { ...response.headers(), 'x-confirmed-at': '2020-01-01T00:00:00Z' },
    });
  });

  await expect(
    backOffice.getByText(/Aucune confirmation du serveur depuis le 1er janvier 2020/),
  ).toBeVisible();
  await expect(backOffice.getByText('En direct')).toBeHidden();
  await backOffice.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('with no bulletin the levels read "no data", never green', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();

  await expect(backOffice.getByText('Pas de données')).toHaveCount(2);
});

test('an agent outside a crisis has no crisis, reporting or publishing control', async ({
  openBackOffice,
}) => {
  const agent = await openBackOffice('', { identifier: 'agent.berre' });

  await expect(agent.getByText('Signalements fermés')).toBeVisible();
  await expect(agent.getByRole('button', /Activer|Publier/)).toHaveCount(0);
  await expect(agent.getByRole('switch')).toHaveCount(0);
});

test('an admin starts on all municipalities, with those in crisis first', async ({
  staff,
  openBackOffice,
}) => {
  await setCrisis(staff, SALON.id, { level: 'active' });
  await publishWarning(staff, [BERRE.id]);

  const admin = await openBackOffice('/admin/', { identifier: 'admin' });

  await expect(admin.getListItems('Communes').nth(0)).toHaveText(/Salon.*Cellule de crise activée/);
  await expect(admin.getListItems('Communes').nth(1)).toHaveText(/Berre.*Orange/);
  await expect(
    admin.getByRole('group', /^Carte/).getByRole('button', { name: /Salon/ }),
  ).toBeVisible();
});

import { BERRE, SALON } from '../../dev/demo/municipalities';
import { fetchSnapshot, publishEvent, setCrisis, updateEvent } from '../../dev/demo/staffActions';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { draftGasLeak, publishWithLostResponse } from './support/steps';
import { registerDevice } from '../support/testData';

test.describe('a new event', () => {
  let backOffice: BackOffice;

  test.beforeEach(async ({ openBackOffice }) => {
    backOffice = await openBackOffice('events');
    await draftGasLeak(backOffice);
  });

  test('is previewed in both languages with its device count before anything is sent', async ({
    server,
    staff,
  }) => {
    await registerDevice(server);
    await registerDevice(server);

    await backOffice.clickButton('Voir l’aperçu');

    await expect(backOffice.dialog).toContainText(
      /Alerter 2 appareils.*fuite de gaz.*à l’abri.*gas leak/is,
    );
    expect((await fetchSnapshot(staff, BERRE.id)).events).toEqual([]);
  });

  test('is announced as silent and unmapped when it will be', async () => {
    await backOffice.selectSegment('Mineur');

    await backOffice.clickButton('Voir l’aperçu');

    await expect(backOffice.dialog).toContainText(/Publier sans notification.*pas sur sa carte/);
  });

  test('takes coordinates typed with a decimal comma', async ({ staff }) => {
    await backOffice.fillFields({
      Latitude: '43,487',
      Longitude: '5,176',
      'Rayon de la zone, en mètres': '2 000',
    });

    await backOffice.clickButton('Voir l’aperçu');
    await backOffice.submitDialog('Publier et alerter');

    expect((await fetchSnapshot(staff, BERRE.id)).events).toMatchObject([
      { lat: 43.487, lng: 5.176, radiusMeters: 2000 },
    ]);
  });

  test('takes its position from a click on the map', async () => {
    await backOffice.fillFields({ Latitude: '' });

    await backOffice.getByRole('group', /^Carte/).click();

    await expect(backOffice.getField('Latitude')).toHaveValue(/^43\.\d{5}$/);
  });

  test('is refused at the field when its point is outside the municipality', async () => {
    await backOffice.fillFields({ Latitude: String(SALON.position.lat) });

    await backOffice.clickButton('Voir l’aperçu');

    await expect(backOffice.getField('Latitude')).toHaveAccessibleDescription(
      'Ce point est hors de la commune.',
    );
  });

  test('is published once when it is retried after a lost response', async ({ staff }) => {
    await publishWithLostResponse(backOffice, `/staff/municipalities/${BERRE.id}/events`);

    await backOffice.clickButton('Voir l’aperçu');

    await expect(backOffice.dialog).toContainText('Votre premier envoi a abouti');
    await backOffice.submitDialog('Terminé');
    expect((await fetchSnapshot(staff, BERRE.id)).events).toHaveLength(1);
  });
});

test('an agent raises the severity during a crisis, which notifies', async ({
  staff,
  openBackOffice,
}) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await publishEvent(staff, BERRE, { severity: 2 });
  const agent = await openBackOffice('events', { identifier: 'agent.berre' });

  await agent.clickButton('Mettre à jour');
  await agent.fillFields({ 'Message (français)': 'Le nuage approche du centre.' });
  await agent.selectSegment('Extrême');
  await agent.clickButton('Voir l’aperçu');
  await agent.submitDialog('Publier et alerter');

  await expect(agent.getByRole('article')).toContainText(/Extrême.*Le nuage approche du centre/);
});

test('an update does not undo a colleague’s concurrent instruction', async ({
  staff,
  openBackOffice,
}) => {
  const event = await publishEvent(staff, BERRE);
  const backOffice = await openBackOffice('events');
  await backOffice.clickButton('Mettre à jour');
  await backOffice.fillFields({ 'Message (français)': 'Les secours sont sur place.' });

  await updateEvent(staff, event.id, {
    updateText: { fr: 'Partez.', en: null },
    instruction: 'evacuate',
  });
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.submitDialog('Publier');

  expect((await fetchSnapshot(staff, BERRE.id)).events).toMatchObject([
    { instruction: 'evacuate' },
  ]);
});

test('an update edited after a lost response can be published as a second one', async ({
  staff,
  openBackOffice,
}) => {
  const event = await publishEvent(staff, BERRE);
  const backOffice = await openBackOffice('events');
  await backOffice.clickButton('Mettre à jour');
  await backOffice.fillFields({ 'Message (français)': 'Les secours arrivent.' });
  await publishWithLostResponse(backOffice, `/staff/events/${event.id}/updates`);

  await backOffice.fillFields({ 'Message (français)': 'Les secours sont sur place.' });
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.clickButton('Garder ma saisie');
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.submitDialog('Publier');

  await expect(backOffice.getByRole('article')).toContainText(/sont sur place.*arrivent/);
});

test('a wording fix changes the title with no preview', async ({ staff, openBackOffice }) => {
  await publishEvent(staff, BERRE, { title: { fr: 'Fuite de gza', en: null } });
  const backOffice = await openBackOffice('events');

  await backOffice.clickButton('Corriger le texte');
  await backOffice.fillFields({ 'Titre (français)': 'Fuite de gaz' });
  await backOffice.submitDialog('Enregistrer');

  await expect(backOffice.getByRole('article', 'Fuite de gaz')).toBeVisible();
});

test('closing previews the all-clear and moves the event to the ended ones', async ({
  staff,
  openBackOffice,
}) => {
  await publishEvent(staff, BERRE);
  const backOffice = await openBackOffice('events');

  await backOffice.clickButton('Terminer');
  await backOffice.fillFields({ 'Message (français)': 'Vous pouvez sortir.' });
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.submitDialog('Terminer et prévenir');

  await expect(backOffice.getByText('Aucun événement en cours')).toBeVisible();
  await backOffice.selectSegment('Terminés');
  await expect(backOffice.getByRole('article')).toContainText('Vous pouvez sortir.');
});

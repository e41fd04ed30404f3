import { BERRE } from '../../dev/demo/municipalities';
import { fetchSnapshot, publishEvent, setCrisis, setReporting } from '../../dev/demo/staffActions';
import { submitReport } from '../support/testData';
import { expect, test } from './support/fixtures';
import { draftGasLeak } from './support/steps';

test('starting a crisis previews the notifications of the events already open', async ({
  staff,
  openBackOffice,
}) => {
  await publishEvent(staff, BERRE, {
    category: 'natural',
    title: { fr: 'Éboulement', en: 'Rockfall' },
  });
  const backOffice = await openBackOffice();

  await backOffice.clickButton('Activer la cellule de crise');

  await expect(backOffice.dialog).toContainText(
    /1 notification sera envoyée.*éboulement.*rockfall/is,
  );
  expect(await fetchSnapshot(staff, BERRE.id)).toMatchObject({ crisisLevel: 'none' });
});

test('lowering a crisis closes only the events that were ticked', async ({
  staff,
  openBackOffice,
}) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await publishEvent(staff, BERRE);
  await publishEvent(staff, BERRE, { title: { fr: 'Route inondée', en: null } });
  const backOffice = await openBackOffice();

  await backOffice.clickButton('Passer en veille');
  await backOffice.getByRole('checkbox', /Fuite de gaz/).check();
  await backOffice.submitDialog('Passer en veille');

  await expect(backOffice.getByRole('heading', 'Cellule de crise en veille')).toBeVisible();
  await expect(backOffice.getListItems('Événements')).toHaveText([/Route inondée/]);
});

test('a crisis can be declared from a 320 px phone', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('contacts', {
    viewport: { width: 320, height: 568 },
    hasTouch: true,
  });

  await backOffice.clickButton('Menu');
  await backOffice.openSection('Situation');
  await backOffice.changeCrisisLevel('Activer la cellule de crise');

  await expect(backOffice.getByRole('heading', 'Cellule de crise activée')).toBeVisible();
});

test('an exercise is labelled in the header, the preview, the event and the log', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.changeCrisisLevel('Lancer un exercice');
  await backOffice.openSection('Événements');
  await expect(backOffice.getByRole('banner')).toContainText('Mode exercice');

  await draftGasLeak(backOffice);
  await backOffice.clickButton('Voir l’aperçu');
  await expect(backOffice.dialog).toContainText(/Notification normale.*exercice.*exercise/is);
  await backOffice.submitDialog('Publier et alerter');

  await expect(backOffice.getByRole('article')).toContainText('Exercice');
  await backOffice.openSection('Main courante');
  await expect(backOffice.getTableRows().first()).toHaveText(/^Exercice.*fuite de gaz/i);
});

test.describe('during an exercise', () => {
  test.beforeEach(({ staff }) => setCrisis(staff, BERRE.id, { level: 'active', isExercise: true }));

  test('declaring a real crisis announces that the exercise’s events close', async ({
    staff,
    openBackOffice,
  }) => {
    await publishEvent(staff, BERRE);
    const backOffice = await openBackOffice();

    await backOffice.clickButton('Déclarer une crise réelle');
    await expect(backOffice.dialog).toContainText('1 événement d’exercice sera terminé');
    await backOffice.submitDialog('Déclarer une crise réelle');

    await expect(backOffice.getByRole('heading', 'Cellule de crise activée')).toBeVisible();
    await expect(backOffice.getByText('Aucun événement en cours')).toBeVisible();
  });

  test('a report is labelled in the table and on the map', async ({
    server,
    staff,
    openBackOffice,
  }) => {
    await setReporting(staff, BERRE.id, true);
    await submitReport(server, { note: 'Le fossé déborde.' });

    const backOffice = await openBackOffice('reports');

    await expect(backOffice.getTableRows()).toContainText('Exercice');
    await expect(backOffice.getByRole('button', /^Exercice.*Le fossé déborde/)).toBeVisible();
  });

  test('a draft is not published as real once the exercise has ended', async ({
    staff,
    openBackOffice,
  }) => {
    const backOffice = await openBackOffice();
    await draftGasLeak(backOffice);
    await backOffice.clickButton('Voir l’aperçu');
    await expect(backOffice.getByRole('button', 'Publier et alerter')).toBeVisible();

    await setCrisis(staff, BERRE.id, { level: 'none' });
    await backOffice.clickButton('Publier et alerter');

    await expect(backOffice.getByText('Quelqu’un a fait un changement')).toBeVisible();
    await expect(backOffice.getByRole('button', 'Continuer comme événement réel')).toBeVisible();
    expect((await fetchSnapshot(staff, BERRE.id)).events).toEqual([]);
  });

  test('"end the exercise" cannot end a real crisis declared meanwhile', async ({
    staff,
    openBackOffice,
  }) => {
    const backOffice = await openBackOffice();
    await backOffice.clickButton('Terminer l’exercice');

    await setCrisis(staff, BERRE.id, { level: 'active', isExercise: false });

    await expect(backOffice.getByRole('alert')).toContainText(
      'vient de changer le niveau de crise',
    );
    await expect(backOffice.getByRole('button', 'Terminer l’exercice')).toBeDisabled();
  });

  test('"end the exercise" is refused when a real crisis is declared during its request', async ({
    staff,
    openBackOffice,
  }) => {
    const backOffice = await openBackOffice();
    await backOffice.page.route(`/staff/municipalities/${BERRE.id}/crisis`, async route => {
      await setCrisis(staff, BERRE.id, { level: 'active', isExercise: false });
      await route.continue();
    });
    await backOffice.clickButton('Terminer l’exercice');

    await backOffice.dialog.getByRole('button', { name: 'Terminer l’exercice' }).click();

    await expect(backOffice.dialog).toContainText('Une crise réelle a été déclarée');
    expect((await fetchSnapshot(staff, BERRE.id)).crisisActive).toBe(true);
  });
});

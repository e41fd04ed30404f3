import { addDays, format, subDays } from 'date-fns';

import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import { fetchSnapshot, publishWarning } from '../../dev/demo/staffActions';
import { expect, test } from './support/fixtures';
import { publishWithLostResponse } from './support/steps';
import { expectNotifications } from '../support/notifications';
import { createForestBulletin, importForestBulletin, registerDevice } from '../support/testData';
import { createVigilanceMap } from '../support/vigilanceMap';

function formatEveningInput(dayOffset: number) {
  return format(addDays(new Date(), dayOffset), "yyyy-MM-dd'T18:00'");
}

test('an admin publishes one warning to several municipalities', async ({
  staff,
  openBackOffice,
}) => {
  const admin = await openBackOffice('warnings', { identifier: 'admin' });

  await admin.clickButton('Publier une vigilance');
  await admin.getField('Phénomène').selectOption('wind');
  await admin.selectSegment('Orange');
  await admin.getByRole('checkbox', 'Salon-de-Provence').check();
  await admin.clickButton('Voir l’aperçu');
  await admin.submitDialog('Publier et alerter');

  await expect(admin.getTableRows()).toHaveText([
    /Vent violent.*Vigilance orange.*Berre.* et Salon/,
  ]);
  expect((await fetchSnapshot(staff, SALON.id)).warnings).toMatchObject([{ hazard: 'wind' }]);
  expect((await fetchSnapshot(staff, PELISSANNE.id)).warnings).toEqual([]);
});

test('a warning retried after a lost response is published once', async ({
  staff,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice('warnings');
  await backOffice.clickButton('Publier une vigilance');
  await publishWithLostResponse(backOffice, '/staff/warnings');

  await backOffice.clickButton('Voir l’aperçu');

  await expect(backOffice.dialog).toContainText('Votre premier envoi a abouti');
  await backOffice.submitDialog('Terminé');
  expect((await fetchSnapshot(staff, BERRE.id)).warnings).toHaveLength(1);
});

test('times are typed in the territory’s time zone, wherever the browser is', async ({
  staff,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice('warnings', { timezoneId: 'America/New_York' });

  await backOffice.clickButton('Publier une vigilance');
  await backOffice.fillFields({ Fin: formatEveningInput(2) });
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.submitDialog('Publier et alerter');

  const [{ validTo }] = (await fetchSnapshot(staff, BERRE.id)).warnings;
  expect(new Date(validTo).toLocaleTimeString('fr', { timeZone: 'Europe/Paris' })).toBe('18:00:00');
  await expect(backOffice.getTableRows()).toContainText(['18:00']);
});

for (const { problem, dayOffset, message } of [
  { problem: 'in the past', dayOffset: -2, message: 'La fin est déjà passée.' },
  { problem: 'before the start', dayOffset: 2, message: 'La fin doit être après le début.' },
]) {
  test(`an end ${problem} is refused at the field`, async ({ openBackOffice }) => {
    const backOffice = await openBackOffice('warnings');
    await backOffice.clickButton('Publier une vigilance');

    await backOffice.fillFields({
      Début: formatEveningInput(3),
      Fin: formatEveningInput(dayOffset),
    });
    await backOffice.clickButton('Voir l’aperçu');

    await expect(backOffice.getField('Fin')).toHaveAccessibleDescription(message);
    await expect(backOffice.getField('Fin')).toBeFocused();
  });
}

test('lowering a warning is previewed as silent', async ({ staff, openBackOffice }) => {
  await publishWarning(staff, [BERRE.id]);
  const backOffice = await openBackOffice('warnings');

  await backOffice.clickButton('Modifier Pluie-inondation');
  await backOffice.selectSegment('Jaune');
  await backOffice.clickButton('Voir l’aperçu');
  await expect(backOffice.dialog).toContainText('Publier sans notification');
  await backOffice.submitDialog('Publier');

  await expect(backOffice.getTableRows()).toHaveText([/Vigilance jaune/]);
});

test('a warning is withdrawn after a confirmation', async ({ staff, openBackOffice }) => {
  await publishWarning(staff, [BERRE.id], { hazard: 'heatwave' });
  const backOffice = await openBackOffice('warnings');

  await backOffice.clickButton('Retirer Canicule');
  await backOffice.submitDialog('Retirer');

  await expect(backOffice.getByText('Aucune vigilance publiée')).toBeVisible();
});

test('a warning that also covers another municipality is read-only for an editor', async ({
  staff,
  openBackOffice,
}) => {
  await publishWarning(staff, [BERRE.id, SALON.id]);

  const backOffice = await openBackOffice('warnings');

  await expect(backOffice.getTableRows()).toHaveText([/Lecture seule/]);
});

test('a bulletin shows its changes and its recipients before it is imported', async ({
  server,
  staff,
  openBackOffice,
}) => {
  await registerDevice(server);
  const backOffice = await openBackOffice('warnings', { identifier: 'admin' });

  await backOffice.clickButton('Importer un bulletin');
  await backOffice.chooseFile(createForestBulletin());

  await expect(backOffice.dialog).toContainText('1 appareil sera prévenu');
  await expect(backOffice.getListItems('Changements')).toHaveText([
    /Danger élevé.*Berre.*Nouvelle/,
    /Danger modéré/,
  ]);
  expect((await fetchSnapshot(staff, BERRE.id)).warnings).toEqual([]);

  await backOffice.submitDialog('Importer et alerter');
  await expect(backOffice.getTableRows()).toHaveText([/Danger élevé/, /Danger modéré/]);
});

test('a vigilance map imported by an admin notifies a phone', async ({
  openBackOffice,
  openPhone,
}) => {
  const phone = await openPhone({ systemLanguage: 'en', municipalityId: SALON.id });
  const backOffice = await openBackOffice('warnings', { identifier: 'admin' });

  await backOffice.clickButton('Importer un bulletin');
  await backOffice.chooseFile(
    createVigilanceMap([
      [0, 'yellow'],
      [4, 'orange'],
    ]),
  );
  await backOffice.submitDialog('Importer et alerter');

  await expectNotifications(phone, [/^Salon-de-Provence: Orange warning – Rain and flooding/]);
});

test('a file that is not a bulletin cannot be imported', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('warnings', { identifier: 'admin' });
  await backOffice.clickButton('Importer un bulletin');

  await backOffice.chooseFile({
    name: 'carte.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"product":'),
  });

  await expect(backOffice.getByRole('alert')).toContainText('Rien n’a été modifié');
  await expect(backOffice.getByRole('button', 'Importer')).toBeDisabled();
});

test('a source whose last bulletin has lapsed is flagged with its age', async ({
  server,
  openBackOffice,
}) => {
  await importForestBulletin(server, subDays(new Date(), 5));

  const backOffice = await openBackOffice('warnings');

  await expect(backOffice.getListItems('Sources')).toHaveText([
    /Aucun bulletin/,
    /Bulletin périmé.*il y a \d\sj/,
  ]);
  await backOffice.openSection('Situation');
  await expect(backOffice.getByRole('alert')).toContainText('Bulletin périmé');
});

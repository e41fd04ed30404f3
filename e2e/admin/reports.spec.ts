import { addDays, format } from 'date-fns';

import { BERRE } from '../../dev/demo/municipalities';
import { fetchSnapshot, setReporting } from '../../dev/demo/staffActions';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { downloadCsv } from './support/steps';
import { submitReport } from '../support/testData';

const NOTE = 'Le fossé déborde.';
const PAGE_SIZE = 50;

let backOffice: BackOffice;

test.beforeEach(async ({ server, staff, openBackOffice }) => {
  await setReporting(staff, BERRE.id, true);
  await submitReport(server, { note: NOTE });
  backOffice = await openBackOffice('reports');
});

test('a report accepted from its map marker becomes public', async ({ staff }) => {
  await backOffice.clickButton(`Signalement : ${NOTE}`);
  await backOffice.submitDialog('Accepter');

  await expect(backOffice.getByText('Aucun signalement à valider')).toBeVisible();
  expect((await fetchSnapshot(staff, BERRE.id)).reports).toMatchObject([{ note: NOTE }]);
});

test('a rejected report shows its reviewer and reason', async () => {
  await backOffice.getField('État').selectOption('');
  await backOffice.clickButton('Examiner');
  await backOffice.clickButton('Refuser');
  await backOffice.clickButton('Déjà signalé');
  await backOffice.submitDialog('Refuser');

  await backOffice.clickButton('Voir');

  await expect(backOffice.dialog).toContainText(/Refusé par editeur\.berre.*Déjà signalé/);
});

test('a withdrawn report is no longer public', async ({ staff }) => {
  await backOffice.clickButton('Examiner');
  await backOffice.submitDialog('Accepter');
  await backOffice.getField('État').selectOption('accepted');

  await backOffice.clickButton('Voir');
  await backOffice.clickButton('Retirer de la carte');
  await backOffice.fillFields({ Motif: 'Une plaque est lisible.' });
  await backOffice.submitDialog('Retirer de la carte');

  expect((await fetchSnapshot(staff, BERRE.id)).reports).toEqual([]);
});

test('the second reviewer is told that the report is already reviewed', async ({
  openBackOffice,
}) => {
  const agent = await openBackOffice('reports', { identifier: 'agent.berre' });
  await agent.clickButton('Examiner');
  await agent.clickButton('Refuser');
  await agent.clickButton('Situation résolue');
  await backOffice.clickButton('Examiner');
  await backOffice.submitDialog('Accepter');

  await agent.clickButton('Refuser');

  await expect(agent.getByRole('alert')).toHaveText('Quelqu’un a déjà traité ce signalement.');
});

test('the theme filter narrows the table', async ({ server }) => {
  await submitReport(server, { themeId: 'technological', note: 'Forte odeur.' });

  await backOffice.getField('Thème').selectOption('technological');

  await expect(backOffice.getTableRows()).toHaveText([/Forte odeur/]);
});

test('a period with no report says how to widen it', async () => {
  await backOffice.fillFields({ Du: format(addDays(new Date(), 2), 'yyyy-MM-dd') });

  await expect(backOffice.getByText('Élargissez la période')).toBeVisible();
});

test('older reports are on the next page', async ({ server }) => {
  for (let index = 0; index < PAGE_SIZE; index++) {
    await submitReport(server, { note: `Signalement ${index}` });
  }

  await backOffice.clickButton('Page suivante');

  await expect(backOffice.getTableRows()).toHaveText([/Le fossé déborde/]);
});

test('markup in a note is displayed as text', async ({ server }) => {
  const note = '<img src=x onerror=alert(1)>';

  await submitReport(server, { note });

  await expect(backOffice.getTableRows().first()).toContainText(note);
});

test('the export opens in French Excel and holds no formula', async ({ server }) => {
  await submitReport(server, { note: '=1+1' });

  const csv = await downloadCsv(backOffice);

  expect(csv).toMatch(/^\uFEFF.*;/);
  expect(csv).toContain(NOTE);
  expect(csv).toContain("'=1+1");
});

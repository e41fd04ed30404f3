import { getDemoFilePath } from '../../dev/demo/content';
import { SALON } from '../../dev/demo/municipalities';
import { getResponseBody, type StaffClient } from '../../dev/demo/staffClient';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { draftArticle } from './support/steps';

const RISK_LIST = 'Risques de la commune';
const FLOOD_PATH = 'risks/article/flood';
const SUMMARY = 'L’Arc déborde en automne.';

async function fetchSalonFloodSummary(staff: StaffClient) {
  const params = { path: { id: SALON.id } };
  const { risks } = getResponseBody(await staff.GET('/municipalities/{id}/content', { params }));
  return risks.find(risk => risk.articleId === 'flood')?.summary.fr;
}

async function saveSummary(backOffice: BackOffice, summary: string) {
  await backOffice.fillFields({ 'Résumé (français)': summary });
  await backOffice.clickButton('Enregistrer');
}

function getRisk(backOffice: BackOffice, text: string) {
  return backOffice.getListItems(RISK_LIST).filter({ hasText: text });
}

test('an editor’s change to a shared sheet makes a copy for their municipality alone', async ({
  staff,
  openBackOffice,
}) => {
  const originalSummary = await fetchSalonFloodSummary(staff);
  const backOffice = await openBackOffice(FLOOD_PATH);

  await saveSummary(backOffice, SUMMARY);

  await expect(getRisk(backOffice, SUMMARY)).toContainText('Copie de la commune');
  expect(await fetchSalonFloodSummary(staff)).toBe(originalSummary);
});

test('an admin changes a shared sheet for every municipality', async ({
  staff,
  openBackOffice,
}) => {
  const admin = await openBackOffice(FLOOD_PATH, { identifier: 'admin' });

  await admin.selectSegment('Toutes les communes');
  await saveSummary(admin, SUMMARY);

  await expect.poll(() => fetchSalonFloodSummary(staff)).toBe(SUMMARY);
});

test('deleting a copy restores the shared sheet', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice(FLOOD_PATH);
  await saveSummary(backOffice, SUMMARY);
  await getRisk(backOffice, SUMMARY).getByRole('link').click();

  await backOffice.clickButton('Revenir à la fiche partagée');
  await backOffice.submitDialog('Supprimer la copie');

  await expect(getRisk(backOffice, 'Inondation').first()).toContainText('Fiche partagée');
});

test('the second editor to copy a shared sheet gets a conflict and can replace the copy', async ({
  openBackOffice,
}) => {
  const second = await openBackOffice(FLOOD_PATH);
  await second.waitUntilLoaded();
  const first = await openBackOffice(FLOOD_PATH);
  await saveSummary(first, 'Première version.');
  await expect(getRisk(first, 'Première version.')).toBeVisible();

  await saveSummary(second, SUMMARY);

  await expect(second.getByRole('alert')).toContainText('Première version.');
  await second.clickButton('Remplacer par ma version');
  await expect(getRisk(second, SUMMARY)).toBeVisible();
});

test('a removed risk can be added back from the available sheets', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('risks');
  await backOffice.clickButton('Retirer Inondation');
  await backOffice.submitDialog('Retirer');

  await backOffice.clickButton('Ajouter Inondation');

  await expect(backOffice.getListItems(RISK_LIST).last()).toHaveText(/^Inondation/);
});

test.describe('a new sheet', () => {
  let backOffice: BackOffice;

  test.beforeEach(async ({ openBackOffice }) => {
    backOffice = await openBackOffice('risks/article');
    await draftArticle(backOffice);
  });

  test('is previewed with its Markdown and one action per line', async () => {
    await backOffice.clickButton('Aperçu');

    await expect(backOffice.getByRole('heading', 'Les reconnaître')).toBeVisible();
    await expect(backOffice.getByRole('listitem')).toHaveText([
      '1Sortez de l’eau.',
      '2Rincez-vous.',
    ]);
  });

  test('is marked as untranslated when saved in French only', async () => {
    await backOffice.clickButton('Enregistrer');

    await expect(getRisk(backOffice, 'Algues toxiques')).toContainText('À traduire');
  });

  test('takes an uploaded image, with its description selected for typing', async () => {
    await backOffice.chooseFile(getDemoFilePath('flood-zones.png'));
    await expect(backOffice.getField('Texte (français)')).toHaveValue(/\]\(\/files\//);
    await backOffice.page.keyboard.type('Plan des plages');

    await backOffice.clickButton('Aperçu');

    await expect(backOffice.getByRole('img', 'Plan des plages')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  });

  for (const [problem, markdown] of [
    ['HTML', '<script>alert(1)</script>'],
    ['an image from another host', '![Plan](https://images.example/plan.png)'],
  ]) {
    test(`is refused at the line that holds ${problem}`, async () => {
      await backOffice.fillFields({ 'Texte (français)': `Introduction\n\n${markdown}` });

      await backOffice.clickButton('Enregistrer');

      await expect(backOffice.getField('Texte (français)')).toHaveAccessibleDescription(
        /ligne\s3\..*ni HTML, ni image/,
      );
    });
  }
});

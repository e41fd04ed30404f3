import { DEMO_ADMIN, DEMO_PASSWORD } from '../../dev/demo/accounts';
import { getDemoFilePath } from '../../dev/demo/content';
import { BERRE } from '../../dev/demo/municipalities';
import { expect, test } from './support/fixtures';
import { draftArticle, draftGasLeak, inviteAccount, setPassword, signIn } from './support/steps';

const EDITOR_PASSWORD = 'une phrase assez longue';

test.use({ hasDemoTeam: false });

test('a municipality goes from one admin account to the end of a crisis in the browser', async ({
  openBackOffice,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone({ municipalityId: BERRE.id });
  const openPhoneTab = (name: string) => phone.page.getByRole('tab', { name }).click();
  const getPhoneText = (text: string) =>
    phone.page.getByText(text).filter({ visible: true }).first();
  const getNotificationTitles = async () =>
    (await phone.getNotifications()).map(({ title }) => title);

  const editor = await test.step('the admin invites an editor', async () => {
    const admin = await openBackOffice('/admin/', { identifier: null });
    await signIn(admin, DEMO_ADMIN.identifier, DEMO_PASSWORD);
    await admin.getByRole('link', /^Berre/).click();
    await admin.openSection('Équipe');
    const link = await inviteAccount(admin, 'mairie.berre', 'Éditeur');

    const invited = await openBackOffice(link, { identifier: null });
    await setPassword(invited, EDITOR_PASSWORD);
    await signIn(invited, 'mairie.berre', EDITOR_PASSWORD);
    await expect(invited.getByRole('heading', /^Berre/)).toBeVisible();
    return invited;
  });

  await test.step('the editor writes a sheet', async () => {
    await editor.openSection('Risques et fiches');
    await editor.getByRole('link', 'Rédiger une fiche').click();
    await draftArticle(editor);
    await editor.clickButton('Enregistrer');
    await expect(editor.getByRole('heading', 'Risques et fiches')).toBeVisible();

    // Unlike alerts, content is not streamed: the app fetches it at launch and every few minutes.
    await phone.restartApp();
    await getPhoneText('Sanitaires').click();
    await getPhoneText('Algues toxiques').click();
    await expect(getPhoneText('Les reconnaître')).toBeVisible();
  });

  await test.step('the editor uploads the risk document', async () => {
    await editor.openSection('Infos');
    await editor.clickButton('Ajouter une info');
    await editor.selectSegment('Document PDF');
    await editor.chooseFile(getDemoFilePath('risk-document.pdf'));
    await editor.fillFields({ 'Titre (français)': 'DICRIM de la commune' });
    await editor.submitDialog('Enregistrer');

    await phone.restartApp();
    await openPhoneTab('Infos');
    await expect(getPhoneText('DICRIM de la commune')).toBeVisible();
  });

  await test.step('the editor opens reporting', async () => {
    await editor.openSection('Situation');
    await editor.getByRole('switch', 'Signalements ouverts').click();

    await openPhoneTab('Carte');
    await expect(phone.page.getByRole('button', { name: 'Signaler' })).toBeVisible();
  });

  await test.step('the editor declares a crisis', async () => {
    await editor.changeCrisisLevel('Activer la cellule de crise');

    await openPhoneTab('Accueil');
    await expect(getPhoneText('Cellule de crise activée')).toBeVisible();
  });

  await test.step('the editor publishes an event', async () => {
    await draftGasLeak(editor);
    await editor.clickButton('Voir l’aperçu');
    await expect(editor.dialog).toContainText('Alerter 1 appareil');
    await editor.submitDialog('Publier et alerter');

    await expect(getPhoneText('Mettez-vous à l’abri dans un bâtiment')).toBeVisible();
    await expect.poll(getNotificationTitles).toEqual([expect.stringMatching(/fuite de gaz/i)]);
  });

  await test.step('the editor ends the crisis and its event', async () => {
    await editor.clickButton('Mettre fin à la crise');
    await editor.getByRole('checkbox', /Fuite de gaz/).check();
    await editor.submitDialog('Mettre fin à la crise');

    await expect(getPhoneText('Aucune alerte en cours')).toBeVisible();
    await expect.poll(getNotificationTitles).toEqual([expect.stringMatching(/fin d/i)]);
  });
});

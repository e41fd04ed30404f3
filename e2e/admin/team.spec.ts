import { BERRE } from '../../dev/demo/municipalities';
import { publishEvent, setReporting } from '../../dev/demo/staffActions';
import { signInStaff } from '../../dev/demo/staffClient';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { downloadCsv, inviteAccount, setPassword, signIn } from './support/steps';

const PASSWORD = 'une phrase de passe';

let editor: BackOffice;

test.describe('the team page', () => {
  test.beforeEach(async ({ openBackOffice }) => {
    editor = await openBackOffice('team');
  });

  test('gives an invitation link that works once', async ({ openBackOffice }) => {
    const link = await inviteAccount(editor, 'astreinte.berre', 'Agent');
    const invited = await openBackOffice(link, { identifier: null });
    await setPassword(invited, PASSWORD);
    await expect(invited.getByRole('heading', 'Connexion')).toBeVisible();

    await invited.page.goto(link);
    await setPassword(invited, PASSWORD);

    await expect(invited.getByRole('alert')).toContainText('a déjà servi');
  });

  test('offers an editor no role above their own', async () => {
    await editor.clickButton('Inviter une personne');

    await expect(editor.getByRole('radio')).toHaveText(['Agent', 'Éditeur']);
  });

  test('refuses a taken identifier at the field', async () => {
    await editor.clickButton('Inviter une personne');
    await editor.fillFields({ Identifiant: 'agent.berre' });

    await editor.clickButton('Inviter');

    await expect(editor.getField('Identifiant')).toHaveAccessibleDescription(
      'Cet identifiant est déjà utilisé.',
    );
  });

  test('changes a role', async () => {
    await editor.clickButton('Modifier agent.berre');
    await editor.selectSegment('Éditeur');
    await editor.submitDialog('Enregistrer');

    await expect(editor.getTableRows().filter({ hasText: 'agent.berre' })).toContainText('Éditeur');
  });

  test('shows a colleague’s concurrent change instead of undoing it', async ({
    openBackOffice,
  }) => {
    await editor.clickButton('Modifier agent.berre');
    await editor.selectSegment('Éditeur');
    const admin = await openBackOffice('team', { identifier: 'admin' });
    await admin.clickButton('Désactiver agent.berre');
    await admin.submitDialog('Désactiver');

    await editor.clickButton('Enregistrer');

    await expect(editor.getByRole('alert')).toContainText('Désactivé');
    await editor.submitDialog('Remplacer par ma version');
    await expect(editor.getTableRows().first()).toHaveText(/agent\.berre.*Éditeur.*Désactivé/);
  });

  test('says that a change cancels a pending invitation', async () => {
    await inviteAccount(editor, 'astreinte.berre', 'Agent');

    await editor.clickButton('Modifier astreinte.berre');

    await expect(editor.dialog).toContainText('annule le lien d’invitation');
  });

  test('ends the sessions of an account that it disables', async ({ openBackOffice }) => {
    const agent = await openBackOffice('', { identifier: 'agent.berre' });
    await agent.waitUntilLoaded();

    await editor.clickButton('Désactiver agent.berre');
    await editor.submitDialog('Désactiver');

    await expect(agent.dialog).toContainText('Votre session a expiré');
  });

  test('resets a password through a link', async ({ openBackOffice }) => {
    await editor.clickButton('Réinitialiser le mot de passe de agent.berre');
    await editor.clickButton('Créer le lien');
    const link = await editor.getField('Lien à transmettre').inputValue();

    const agent = await openBackOffice(link, { identifier: null });
    await setPassword(agent, PASSWORD);
    await signIn(agent, 'agent.berre', PASSWORD);

    await expect(agent.getByText('En direct')).toBeVisible();
  });

  test('sorts by a column', async () => {
    await editor.clickButton('Compte');
    await editor.clickButton('Compte');

    await expect(editor.getTableRows()).toHaveText([/^editeur/, /^agent/]);
  });
});

test.describe('the log', () => {
  test.beforeEach(async ({ server, staff, openBackOffice }) => {
    await setReporting(staff, BERRE.id, true);
    await publishEvent(await signInStaff(server.url, 'editeur.berre'), BERRE);
    editor = await openBackOffice('audit-log');
  });

  test('shows who did what and when, newest first', async () => {
    await expect(editor.getTableRows().first()).toHaveText(
      /Événement publié.*editeur\.berre.*\d\d:\d\d/,
    );
  });

  test('filters by author', async () => {
    await editor.fillFields({ Auteur: 'admin' });

    await expect(editor.getTableRows()).toHaveText([/Signalements ouverts/]);
  });

  test('exports the entries that match its filters', async () => {
    await editor.getField('Action').selectOption('eventPublished');

    const csv = await downloadCsv(editor);

    expect(csv).toContain('Événement publié');
    expect(csv).not.toContain('Signalements');
  });
});

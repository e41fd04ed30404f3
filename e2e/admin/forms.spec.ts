import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { draftArticle } from './support/steps';
import { createContact, expireSessions } from '../support/testData';

test.describe('a dialog with unsaved text', () => {
  const LABEL_FIELD = 'Libellé (français)';
  const TYPED_LABEL = 'Standard de la mairie';
  let backOffice: BackOffice;

  test.beforeEach(async ({ staff, openBackOffice }) => {
    await createContact(staff, 'Accueil');
    backOffice = await openBackOffice('contacts');
    await backOffice.clickButton('Modifier Accueil');
    await backOffice.fillFields({ [LABEL_FIELD]: TYPED_LABEL });
  });

  test('keeps it beside a colleague’s version after a conflict', async ({ openBackOffice }) => {
    const colleague = await openBackOffice('contacts', { identifier: 'admin' });
    await colleague.clickButton('Modifier Accueil');
    await colleague.fillFields({ [LABEL_FIELD]: 'Hôtel de ville' });
    await colleague.submitDialog('Enregistrer');

    await backOffice.clickButton('Enregistrer');

    await expect(backOffice.getByRole('alert')).toContainText('Hôtel de ville');
    await backOffice.submitDialog('Remplacer par ma version');
    await expect(backOffice.getListItems('Contacts')).toContainText([TYPED_LABEL]);
  });

  test('keeps it through an expired session', async ({ server }) => {
    await expireSessions(server);

    await backOffice.fillFields({ 'Mot de passe': DEMO_PASSWORD });
    await backOffice.clickButton('Se connecter');

    await backOffice.submitDialog('Enregistrer');
    await expect(backOffice.getListItems('Contacts')).toContainText([TYPED_LABEL]);
  });

  test('keeps it when the server is unreachable', async ({ server }) => {
    await server.stop();

    await backOffice.clickButton('Enregistrer');

    await expect(backOffice.getByRole('alert')).toContainText('Le serveur ne répond pas');
    await expect(backOffice.getField(LABEL_FIELD)).toHaveValue(TYPED_LABEL);
  });

  test('shows the field whole when a phone’s keyboard leaves little room', async () => {
    await backOffice.page.setViewportSize({ width: 320, height: 240 });

    await backOffice.getField(LABEL_FIELD).scrollIntoViewIfNeeded();

    await expect(backOffice.getField(LABEL_FIELD)).toBeInViewport({ ratio: 0.95 });
  });

  test('asks before Escape closes it', async () => {
    await backOffice.page.keyboard.press('Escape');

    await backOffice.clickButton('Continuer la saisie');

    await expect(backOffice.getField(LABEL_FIELD)).toHaveValue(TYPED_LABEL);
  });

  test('asks before the tab closes', async () => {
    const browserDialog = backOffice.page.waitForEvent('dialog');

    await backOffice.page.close({ runBeforeUnload: true });

    expect((await browserDialog).type()).toBe('beforeunload');
    await (await browserDialog).dismiss();
  });
});

test('leaving an unsaved sheet needs a confirmation', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('risks/article');
  await draftArticle(backOffice);

  await backOffice.openSection('Contacts');
  await backOffice.submitDialog('Continuer la saisie');
  await expect(backOffice.getField('Titre (français)')).toHaveValue('Algues toxiques');

  await backOffice.openSection('Contacts');
  await backOffice.submitDialog('Abandonner');
  await expect(backOffice.getByRole('heading', 'Contacts')).toBeVisible();
});

test('a text over its limit is refused with the limit, and is not truncated', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice('risks/article');
  const title = backOffice.getField('Titre (français)');

  await title.fill('🌊'.repeat(121));
  await backOffice.clickButton('Enregistrer');

  await expect(title).toHaveAccessibleDescription(/120 caractères au plus.*121/);
});

test('a page that failed to load recovers on retry', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.page.route('/staff/accounts', route =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  );
  await backOffice.openSection('Équipe');
  await expect(backOffice.getByRole('alert')).toContainText('Chargement impossible');

  await backOffice.page.unrouteAll();
  await backOffice.clickButton('Réessayer');

  await expect(backOffice.getByText('agent.berre')).toBeVisible();
});

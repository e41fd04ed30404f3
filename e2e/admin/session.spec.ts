import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { SALON } from '../../dev/demo/municipalities';
import { expect, test } from './support/fixtures';
import { signIn } from './support/steps';

const NEW_PASSWORD = 'une autre phrase secrète';

test('signing in leads to the page that was requested', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('contacts', { identifier: null });

  await signIn(backOffice, 'editeur.berre', DEMO_PASSWORD);

  await expect(backOffice.getByRole('heading', 'Contacts')).toBeVisible();
});

test('a wrong password is refused with a message', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('', { identifier: null });

  await signIn(backOffice, 'editeur.berre', 'not the password');

  await expect(backOffice.getByRole('alert')).toHaveText('Identifiant ou mot de passe incorrect.');
});

test('signing out ends the session', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();

  await backOffice.clickButton('Se déconnecter');

  await expect(backOffice.getByRole('heading', 'Connexion')).toBeVisible();
  expect((await backOffice.page.request.get('/sessions/current')).status()).toBe(401);
});

test('a stranger at the same address cannot lock a known browser out', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice('contacts');
  await backOffice.clickButton('Se déconnecter');
  const stranger = await openBackOffice('', { identifier: null });
  const guessPassword = async () => {
    const response = await stranger.page.request.post('/sessions', {
      data: { identifier: 'editeur.berre', password: 'not the password' },
    });
    return response.status();
  };
  await expect.poll(guessPassword, { intervals: [0] }).toBe(429);

  await signIn(backOffice, 'editeur.berre', DEMO_PASSWORD);

  await expect(backOffice.getByRole('button', 'Se déconnecter')).toBeVisible();
});

test('an agent is offered only the pages of their role', async ({ openBackOffice }) => {
  const agent = await openBackOffice('', { identifier: 'agent.berre' });

  await expect(agent.getByRole('navigation').getByRole('link')).toHaveText([
    'Situation',
    'Événements',
    'Signalements',
    'Lieux d’accueil',
    'Main courante',
  ]);
});

test('an agent cannot open an editor’s page by its address', async ({ openBackOffice }) => {
  const agent = await openBackOffice('team', { identifier: 'agent.berre' });

  await expect(agent.getByRole('alert')).toContainText('Accès réservé');
});

test('an editor cannot open another municipality', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice(`/admin/${SALON.id}`);

  await expect(backOffice.getByRole('alert')).toContainText('Accès réservé');
});

test('an admin switches municipality and stays in the same section', async ({ openBackOffice }) => {
  const admin = await openBackOffice('team', { identifier: 'admin' });

  await admin.getField('Commune').selectOption(SALON.id);

  await expect(admin.getByText('editeur.salon')).toBeVisible();
  await expect(admin.getByText('editeur.berre')).toBeHidden();
});

test('a changed password signs in', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('account');
  await backOffice.fillFields({
    'Mot de passe actuel': DEMO_PASSWORD,
    'Nouveau mot de passe': NEW_PASSWORD,
  });
  await backOffice.clickButton('Changer le mot de passe');
  await expect(backOffice.getByText('Mot de passe enregistré')).toBeVisible();

  await backOffice.clickButton('Se déconnecter');
  await signIn(backOffice, 'editeur.berre', NEW_PASSWORD);

  await expect(backOffice.getByText('En direct')).toBeVisible();
});

test('a wrong current password is refused at its field', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('account');

  await backOffice.fillFields({
    'Mot de passe actuel': 'wrong',
    'Nouveau mot de passe': NEW_PASSWORD,
  });
  await backOffice.clickButton('Changer le mot de passe');

  await expect(backOffice.getField('Mot de passe actuel')).toHaveAccessibleDescription(
    /pas votre mot de passe/,
  );
});

test('the chosen language and appearance survive a reload', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('account');
  await backOffice.selectSegment('Sombre');
  await backOffice.selectSegment('English');

  await backOffice.page.reload();

  await expect(backOffice.getByRole('heading', 'My account')).toBeVisible();
  await expect(backOffice.page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a browser set to Italian gets English', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice('', { identifier: null, locale: 'it-IT' });

  await expect(backOffice.getByRole('heading', 'Sign in')).toBeVisible();
});

import { expect, test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  app: async ({ page, server }, use) => {
    await page.goto(`${process.env.VIGIE_PREVIEW_URL}/?apiUrl=${server.url}`);
    const app = page.getByTitle('Phone').contentFrame();
    await page.getByRole('combobox', { name: 'Position' }).selectOption('Berre-l’Étang');
    await app.getByRole('button', { name: 'Autoriser pendant l’utilisation' }).click();
    await app.getByRole('button', { name: 'Autoriser en arrière-plan' }).click();
    await app.getByRole('button', { name: 'Activer les notifications' }).click();
    await expect(app.getByRole('tab', { name: 'Accueil' })).toBeVisible();
    await use(app);
  },
});

test('a demo scenario reaches the tray, and its notification opens the event', async ({
  page,
  app,
}) => {
  await page.getByRole('button', { name: 'Gas leak' }).click();

  await page.getByRole('button', { name: 'Vigie · urgent' }).click();

  await expect(app.getByText('Un nuage irritant se déplace vers le sud.')).toBeVisible();
});

test('the panel moves the phone to another municipality', async ({ page, app }) => {
  await page.getByRole('combobox', { name: 'Position' }).selectOption('Salon-de-Provence');

  await expect(app.getByRole('button', { name: /Salon-de-Provence/ }).first()).toBeVisible();
});

test('reinstalling the app starts onboarding again', async ({ page, app }) => {
  await page.getByRole('button', { name: 'Reinstall the app' }).click();

  await expect(app.getByText('Soyez alerté là où vous êtes')).toBeVisible();
});

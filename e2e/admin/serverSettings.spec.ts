import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { getDemoFilePath } from '../../dev/demo/content';
import { expect, test } from './support/fixtures';

// The server's own tests cover delivery, so this listener only has to exist.
const testWithMail = test.extend({
  serverSettings: async ({ serverSettings }, use) => {
    const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address() as AddressInfo;
    await use({ ...serverSettings, SMTP_URL: `smtp://127.0.0.1:${port}` });
    listener.close();
  },
});

testWithMail(
  'with mail, an invitation link is not shown to the inviter',
  async ({ openBackOffice }) => {
    const editor = await openBackOffice('team');
    await editor.clickButton('Inviter une personne');
    await editor.fillFields({
      Identifiant: 'astreinte',
      'E-mail (facultatif)': 'astreinte@mairie.example',
    });

    await editor.clickButton('Inviter');

    await expect(editor.dialog).toContainText('envoyé par e-mail à astreinte@mairie.example');
    await expect(editor.getField('Lien à transmettre')).toBeHidden();
  },
);

testWithMail(
  'with mail, a forgotten password is reset from the sign-in page',
  async ({ openBackOffice }) => {
    const backOffice = await openBackOffice('/admin/forgot-password', { identifier: null });

    await backOffice.fillFields({ Identifiant: 'editeur.berre' });
    await backOffice.clickButton('Recevoir un lien');

    await expect(backOffice.getByText('un lien vient d’y être envoyé')).toBeVisible();
  },
);

test('by default the map requests nothing from another host', async ({
  server,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  const origins = new Set<string>();
  backOffice.page.on('request', request => origins.add(new URL(request.url()).origin));

  await backOffice.page.reload();
  await backOffice.waitUntilLoaded();

  expect([...origins]).toEqual([server.url]);
});

test.describe('with MAP_TILE_URL', () => {
  test.use({ serverSettings: { MAP_TILE_URL: 'https://tiles.example/{z}/{x}/{y}.png' } });

  test('the map displays tiles from that host', async ({ openBackOffice }) => {
    const backOffice = await openBackOffice('contacts');
    await backOffice.page.route('https://tiles.example/**', route =>
      route.fulfill({ path: getDemoFilePath('flood-zones.png') }),
    );

    await backOffice.openSection('Situation');

    await expect(backOffice.page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  });
});

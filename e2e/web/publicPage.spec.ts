import AxeBuilder from '@axe-core/playwright';

import { BERRE, PELISSANNE } from '../../dev/demo/municipalities';
import { publishInitialAlerts } from '../../dev/demo/scenarios';
import { publishEvent } from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';

test('a visitor switches the page to English and reads the instruction', async ({
  browser,
  server,
  staff,
}) => {
  await publishEvent(staff, BERRE);
  const page = await browser.newPage({ locale: 'fr-FR', javaScriptEnabled: false });
  await page.goto(`${server.url}/alerts/${BERRE.id}`);

  await page.getByRole('link', { name: 'English' }).click();

  await expect(page.getByRole('heading', { name: 'Take shelter in a building' })).toBeVisible();
  await page.close();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation on the ${colorScheme} page`, async ({ page, server }) => {
    await publishInitialAlerts(server.url);
    await page.emulateMedia({ colorScheme });

    for (const { id } of [BERRE, PELISSANNE]) {
      await page.goto(`${server.url}/alerts/${id}`);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}

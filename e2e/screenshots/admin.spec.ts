import { test, type BackOfficeOptions } from '../admin/support/fixtures';
import { TOURS } from '../admin/support/views';
import { saveScreenshot } from '../support/screenshots';

const VARIANTS: Record<string, BackOfficeOptions> = {
  'admin-fr-light-1366': {},
  'admin-en-dark-1366': { locale: 'en-GB', colorScheme: 'dark' },
  'admin-fr-light-320': { viewport: { width: 320, height: 720 }, hasTouch: true },
  'admin-en-dark-390': {
    locale: 'en-GB',
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
  },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  for (const { title, identifier, visitViews } of TOURS) {
    test(`${title} (${variantName})`, async ({ server, staff, openBackOffice }) => {
      const backOffice = await openBackOffice('', { ...options, identifier });

      async function inspectView(name: string) {
        await backOffice.waitUntilLoaded();
        await saveScreenshot(backOffice.page, variantName, name);
      }

      await visitViews({ server, staff, backOffice, inspectView });
    });
  }
}

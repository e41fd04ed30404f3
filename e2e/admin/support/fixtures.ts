import type { BrowserContext, BrowserContextOptions, ConsoleMessage } from '@playwright/test';

import { DEMO_PASSWORD } from '../../../dev/demo/accounts';
import { BERRE } from '../../../dev/demo/municipalities';
import { expect, test as baseTest } from '../../support/fixtures';
import { BackOffice } from './BackOffice';

export { expect };

export interface BackOfficeOptions extends BrowserContextOptions {
  /** The signed-in account: Berre's editor by default, and nobody when null. */
  identifier?: string | null;
}

interface BackOfficeFixtures {
  /** Opens `path` in a new browser context. A relative path starts from Berre's situation page. */
  openBackOffice: (path?: string, options?: BackOfficeOptions) => Promise<BackOffice>;
}

/** Chromium logs every API refusal as an error, although the page handles it. */
function isFailedApiRequest(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    !message.location().url.includes('/admin/')
  );
}

export const test = baseTest.extend<BackOfficeFixtures>({
  openBackOffice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (path = '', { identifier = 'editeur.berre', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/admin/${BERRE.id}/`,
        viewport: { width: 1366, height: 860 },
        locale: 'fr-FR',
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(String(webError.error().stack)));
      // Chromium reports each content security policy violation as a console error.
      context.on('console', message => {
        if (message.type() === 'error' && !isFailedApiRequest(message)) {
          pageErrors.push(message.text());
        }
      });
      if (identifier !== null) {
        await context.request.post('/sessions/cookie', {
          headers: { 'X-Requested-With': 'vigie-admin' },
          data: { identifier, password: DEMO_PASSWORD },
          failOnStatusCode: true,
        });
      }
      const page = await context.newPage();
      await page.goto(path || `/admin/${BERRE.id}`);
      return new BackOffice(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

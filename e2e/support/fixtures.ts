import { test as baseTest } from '@playwright/test';

import { DEMO_ACCOUNTS, DEMO_ADMIN } from '../../dev/demo/accounts';
import { signInStaff, type StaffClient } from '../../dev/demo/staffClient';
import { dropDatabase } from '../../dev/server/database';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { createTemplateDatabase, TestServer } from './server';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  /** When false, the database holds the admin account only. */
  hasDemoTeam: boolean;
  templateDatabaseUrl: string;
}

interface TestFixtures {
  /** Environment variables added to the server's. */
  serverSettings: Record<string, string>;
  server: TestServer;
  /** An API client signed in as the admin. */
  staff: StaffClient;
  openPhone: (options?: Partial<PhoneOptions>) => Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  hasDemoTeam: [true, { scope: 'worker', option: true }],
  serverSettings: [{}, { option: true }],

  templateDatabaseUrl: [
    async ({ hasDemoTeam }, use) => {
      const accounts = hasDemoTeam ? DEMO_ACCOUNTS : [DEMO_ADMIN];
      const databaseUrl = await createTemplateDatabase(process.env.VIGIE_SERVER_BINARY, accounts);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  server: async ({ templateDatabaseUrl, serverSettings }, use, testInfo) => {
    const server = await TestServer.create(process.env.VIGIE_SERVER_BINARY, templateDatabaseUrl, {
      CORS_ALLOWED_ORIGINS: process.env.VIGIE_PREVIEW_URL,
      ...serverSettings,
    });
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.process.getLog() });
    }
    await server.dispose();
  },

  staff: async ({ server }, use) => {
    await use(await signInStaff(server.url));
  },

  openPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async options => {
      const urls = { previewUrl: process.env.VIGIE_PREVIEW_URL, apiUrl: server.url };
      const phone = await openPhone(browser, { ...urls, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
  },
});

import { BERRE, PELISSANNE } from '../../dev/demo/municipalities';
import { test as baseTest } from '../support/fixtures';
import type { PhoneOptions } from '../support/phone';
import { ReportScreens } from '../support/ReportScreens';

interface ReportFixtures {
  /** Opens a phone in English, located in Berre-l’Étang by GPS. */
  openResident: (options?: Partial<PhoneOptions>) => Promise<ReportScreens>;
  /** Opens another phone and signs in. */
  openAgent: (identifier?: string) => Promise<ReportScreens>;
}

export const test = baseTest.extend<ReportFixtures>({
  openResident: ({ openPhone }, use) =>
    use(async options => {
      const location = { locationMode: 'foreground', position: BERRE.position } as const;
      return new ReportScreens(await openPhone({ systemLanguage: 'en', ...location, ...options }));
    }),

  openAgent: ({ openResident }, use) =>
    use(async identifier => {
      const agent = await openResident({ position: PELISSANNE.position });
      await agent.signIn(identifier);
      return agent;
    }),
});

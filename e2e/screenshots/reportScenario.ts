import { BERRE } from '../../dev/demo/municipalities';
import { setReporting } from '../../dev/demo/staffActions';
import type { StaffClient } from '../../dev/demo/staffClient';
import { en } from '../../src/i18n/locales/en';
import { fr } from '../../src/i18n/locales/fr';
import { ReportScreens } from '../support/ReportScreens';
import { definePhoneScenario } from '../support/screenshots';
import type { TestServer } from '../support/server';

export const FLOOD_NOTE = 'L’eau recouvre la route sous le pont, les voitures font demi-tour.';

interface ReportScenarioContext {
  app: ReportScreens;
  server: TestServer;
  staff: StaffClient;
  /** Waits for `expectedText`, then saves the screenshot `name`. */
  captureState: (name: string, expectedText: string | RegExp) => Promise<void>;
}

/** A scenario on one phone in Berre-l’Étang, where reporting is open. */
export function defineReportScenario(
  title: string,
  runScenario: (context: ReportScenarioContext) => Promise<void>,
): void {
  definePhoneScenario(title, async ({ server, staff, openPhone, selectText, captureScreen }) => {
    await setReporting(staff, BERRE.id, true);
    const phone = await openPhone({
      locationMode: 'foreground',
      position: BERRE.position,
      notificationPermission: 'granted',
    });
    const app = new ReportScreens(phone, selectText(fr, en));
    await runScenario({
      app,
      server,
      staff,
      captureState: async (name, expectedText) => {
        await app.getText(expectedText).first().scrollIntoViewIfNeeded();
        await phone.page.waitForFunction(() => [...document.images].every(image => image.complete));
        await captureScreen(phone, name);
      },
    });
  });
}

import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import { publishInitialAlerts } from '../../dev/demo/scenarios';
import { publishEvent, setCrisis, updateEvent } from '../../dev/demo/staffActions';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { importVigilanceMap } from '../support/vigilanceMap';

const VARIANTS = [
  { lang: 'fr', colorScheme: 'light', width: 390 },
  { lang: 'en', colorScheme: 'dark', width: 320 },
] as const;

for (const { lang, colorScheme, width } of VARIANTS) {
  const variantName = `public-page-${lang}-${colorScheme}-${width}`;

  test(`public page (${variantName})`, async ({ page, server, staff }) => {
    await importVigilanceMap(server, [
      [0, 'green'],
      [24, 'orange'],
    ]);
    await publishInitialAlerts(server.url);
    await setCrisis(staff, SALON.id, { level: 'active', isExercise: true });
    const event = await publishEvent(staff, SALON);
    await updateEvent(staff, event.id, { updateText: { fr: 'Le vent tourne.', en: null } });
    await page.setViewportSize({ width, height: 1500 });
    await page.emulateMedia({ colorScheme });

    const municipalityByState = { 'no-alert': BERRE, exercise: SALON, crisis: PELISSANNE };
    for (const [state, { id }] of Object.entries(municipalityByState)) {
      await page.goto(`${server.url}/alerts/${id}?lang=${lang}`);
      await saveScreenshot(page, variantName, state);
    }
  });
}

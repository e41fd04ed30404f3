import AxeBuilder from '@axe-core/playwright';

import { createDemoContent } from '../../dev/demo/content';
import { BERRE } from '../../dev/demo/municipalities';
import { publishEvent, publishWarning, setCrisis } from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getButton, getHeading } from './residentActions';

const MIN_TARGET_SIZE = 48;

/** Each screen's deep link path, and a heading that shows that it has loaded. */
const SCREENS = [
  ['home', 'Take shelter in a building'],
  ['map', 'Warnings in force'],
  ['info', 'Town hall notices'],
  ['contacts', 'Your town hall'],
  [`municipalities/${BERRE.id}/articles/flood`, 'Reflex sheet'],
  ['kit', 'My emergency kit'],
  ['sirens', 'Alert signal'],
  ['coordinates', 'My coordinates'],
  ['settings', 'Alert me about'],
  ['settings/followed', 'No followed municipality'],
  ['settings/delivery', 'What Vigie can receive'],
  ['settings/privacy', 'What is stored'],
];
/** The screens whose path holds an id from the server. */
let alertScreens: string[][];

async function checkEachScreen(phone: Phone, findViolations: () => Promise<unknown[]>) {
  await getButton(phone, /^Natural, \d+ risks/).waitFor();
  for (const [path, heading] of [...SCREENS, ...alertScreens]) {
    await phone.openDeepLink(`vigie://${path}`);
    await getHeading(phone, heading).waitFor();
    expect.soft(await findViolations(), path).toEqual([]);
  }
}

test.beforeEach(async ({ staff }) => {
  await createDemoContent(staff, BERRE.id);
  await setCrisis(staff, BERRE.id, { level: 'active' });
  const event = await publishEvent(staff, BERRE);
  const warning = await publishWarning(staff, [BERRE.id]);
  alertScreens = [
    [`municipalities/${BERRE.id}/events/${event.id}`, 'Updates'],
    [`municipalities/${BERRE.id}/warnings/${warning.id}`, 'What this level means'],
  ];
});

test('level, municipality and instruction are whole at 200% text and 320 points', async ({
  openPhone,
}) => {
  const phone = await openPhone({ municipalityId: BERRE.id, width: 320, fontScale: 2 });

  for (const pattern of [/^Berre-l.Étang$/, /^Mettez-vous à l’abri/, /^Vigilance orange/]) {
    const text = phone.page.getByText(pattern);
    await text.evaluate(element => element.scrollIntoView({ block: 'center' }));

    await expect(text).toBeInViewport({ ratio: 0.99 });
    expect(await text.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
  }
});

test('axe finds no serious violation on the residents’ screens', async ({ openPhone }) => {
  const phone = await openPhone({ municipalityId: BERRE.id, systemLanguage: 'en' });

  await checkEachScreen(phone, async () => {
    // Keyboard scrolling is a concern of the browser, not of a phone.
    const { violations } = await new AxeBuilder({ page: phone.page })
      .disableRules('scrollable-region-focusable')
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });
});

test('every control is at least 48 points wide and high', async ({ openPhone }) => {
  const phone = await openPhone({ municipalityId: BERRE.id, systemLanguage: 'en' });
  const controls = phone.page
    .locator('[role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]')
    .filter({ visible: true });

  await checkEachScreen(phone, () =>
    controls.evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    ),
  );
});

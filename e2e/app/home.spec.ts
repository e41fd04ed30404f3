import { BERRE, PELISSANNE, OUTSIDE_POSITION, SALON } from '../../dev/demo/municipalities';
import { closeEvent, publishEvent, publishWarning, setCrisis } from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getButton, getHeading } from './residentActions';

const ORANGE = 'rgb(251, 146, 60)';
const IN_BERRE = { systemLanguage: 'en', municipalityId: BERRE.id };

async function followMunicipalities(phone: Phone, names: string[]) {
  await phone.openDeepLink('vigie://settings/followed');
  for (const name of names) {
    await getButton(phone, 'Follow a municipality').click();
    await getButton(phone, name).click();
  }
  await getButton(phone, 'Back').click();
}

test('a refused location leads to the picker, then to the chosen municipality’s themes', async ({
  openPhone,
}) => {
  const phone = await openPhone({ systemLanguage: 'en', locationPermission: 'denied' });

  await getButton(phone, 'Allow while using').click();
  await phone.page.getByRole('textbox', { name: 'Name or postcode' }).fill('berre l etang');
  await getButton(phone, 'Berre').click();

  await expect(getButton(phone, /^Berre-l.Étang, Chosen/)).toBeVisible();
  await expect(getButton(phone, /^Natural, \d+ risks/)).toBeVisible();
  await expect(getButton(phone, /^Technological, \d+ risks/)).toBeVisible();
});

test('a position inside a municipality shows it on Home with the GPS badge', async ({
  openPhone,
}) => {
  const phone = await openPhone({ systemLanguage: 'en', position: SALON.position });

  await getButton(phone, 'Allow while using').click();
  await getButton(phone, 'Allow in background').click();
  await getButton(phone, 'Enable notifications').click();

  await expect(getButton(phone, 'Salon-de-Provence, GPS')).toBeVisible();
});

test('the animated picker closes when it is dragged down', async ({ openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await getButton(phone, 'change municipality').click();
  const title = getHeading(phone, 'Choose a municipality');

  await title.hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(150, 500, { steps: 5 });
  await phone.page.mouse.up();

  await expect(title).toBeHidden();
});

test('leaving the territory keeps the last municipality and says so', async ({ openPhone }) => {
  const phone = await openPhone({
    systemLanguage: 'en',
    locationMode: 'foreground',
    position: SALON.position,
  });
  await getButton(phone, 'Salon-de-Provence, GPS').waitFor();

  await phone.setPosition(OUTSIDE_POSITION);

  await expect(phone.page.getByText('You are outside the covered area')).toBeVisible();
  await expect(getButton(phone, 'Salon-de-Provence, Last known')).toBeVisible();
});

test('a published orange warning replaces "no alert" with an orange banner', async ({
  staff,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);
  await getHeading(phone, 'No current alert').waitFor();

  await publishWarning(staff, [BERRE.id]);

  await expect(getButton(phone, 'Orange warning, 3 of 4, Rain and flooding')).toHaveCSS(
    'background-color',
    ORANGE,
  );
  await expect(getHeading(phone, 'No current alert')).toBeHidden();
});

test('only a green bulletin turns "no data" into green', async ({ staff, openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await phone.page.getByLabel('Weather, No data').waitFor();

  await publishWarning(staff, [BERRE.id], { level: 'green' });

  await expect(phone.page.getByLabel('Weather, Green level')).toBeVisible();
  await expect(phone.page.getByLabel('Forest fires, No data')).toBeVisible();
});

test('a phone on New York time marks a warning’s end as local time in France', async ({
  staff,
  openPhone,
}) => {
  const { validTo } = await publishWarning(staff, [BERRE.id]);
  const parisTime = new Date(validTo).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });

  const phone = await openPhone({ ...IN_BERRE, timeZone: 'America/New_York' });

  await expect(getButton(phone, 'Orange warning')).toContainText(
    `${parisTime} (local time in France)`,
  );
});

test('closing the only event leaves an ended card and no instruction', async ({
  staff,
  openPhone,
}) => {
  const event = await publishEvent(staff, BERRE);
  const phone = await openPhone(IN_BERRE);
  await getHeading(phone, 'Take shelter in a building').waitFor();

  await closeEvent(staff, event.id);

  await expect(getButton(phone, 'Gas leak (demo), Ended')).toBeVisible();
  await expect(getHeading(phone, 'Take shelter in a building')).toBeHidden();
});

test('a lost connection makes the situation unknown until it returns', async ({ openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await getHeading(phone, 'No current alert').waitFor();

  await phone.setOnline(false);
  await expect(phone.page.getByText(/^Unknown since .*\d\d:\d\d/)).toBeVisible();
  await expect(getHeading(phone, 'No current alert')).toBeHidden();

  await phone.setOnline(true);
  await expect(getHeading(phone, 'No current alert')).toBeVisible();
});

test('opening a followed municipality in crisis leaves the current one unchanged', async ({
  staff,
  openPhone,
}) => {
  await setCrisis(staff, SALON.id, { level: 'active' });
  await publishEvent(staff, SALON);
  const phone = await openPhone(IN_BERRE);
  await getHeading(phone, 'No current alert').waitFor();
  await followMunicipalities(phone, ['Salon-de-Provence']);

  await getButton(phone, /^Salon-de-Provence.*Crisis/).click();
  await expect(getHeading(phone, 'Take shelter in a building')).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(getButton(phone, /^Berre-l.Étang, Chosen/)).toBeVisible();
});

test('one warning for two followed municipalities gives one notification that names both', async ({
  staff,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);
  await getHeading(phone, 'No current alert').waitFor();
  const registration = phone.page.waitForResponse(
    response => response.request().postData()?.includes(PELISSANNE.id) ?? false,
  );
  await followMunicipalities(phone, ['Salon-de-Provence', 'Pélissanne']);
  await registration;

  await publishWarning(staff, [SALON.id, PELISSANNE.id]);

  await expect.poll(() => phone.getNotifications()).toHaveLength(1);
  const [{ title }] = await phone.getNotifications();
  expect(title).toContain('Salon-de-Provence');
  expect(title).toContain('Pélissanne');
  await expect(getButton(phone, /^Pélissanne.*Orange/)).toBeVisible();
});

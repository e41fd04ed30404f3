import { subHours } from 'date-fns';

import { BERRE } from '../../dev/demo/municipalities';
import { expect, test } from '../support/fixtures';
import { expectNotifications, getAudibleNotifications } from '../support/notifications';
import { importForestBulletin } from '../support/testData';
import { importVigilanceMap } from '../support/vigilanceMap';
import { getButton } from './residentActions';

const IN_BERRE = { systemLanguage: 'en', municipalityId: BERRE.id };

test('Home shows a bulletin’s yellow as in force, its orange as upcoming, and none of its green', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);

  await importVigilanceMap(server, [
    [0, 'yellow'],
    [4, 'orange'],
    [10, 'green'],
  ]);

  await expect(getButton(phone, /^Upcoming/)).toHaveAccessibleName(/Orange warning, Rain/);
  await expect(getButton(phone, /^Yellow warning/)).toContainText('Rain and flooding');
  await expect(phone.page.getByText(/Green|Strong wind/)).toBeHidden();
});

test('a re-issued bulletin alerts the phone only when the level rises', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);

  for (const level of ['orange', 'yellow', 'red'] as const) {
    await importVigilanceMap(server, [[0, level]]);
    await expectNotifications(phone, [new RegExp(`${level} warning`, 'i')]);
  }

  expect(await getAudibleNotifications(phone)).toMatchObject([
    { title: expect.stringContaining('Orange warning') },
    { title: expect.stringContaining('Red warning') },
  ]);
});

test('the green level on Home leads to its source and issue time', async ({
  server,
  openPhone,
}) => {
  const issuedAt = subHours(new Date(), 2);
  await importVigilanceMap(server, [[0, 'green']], issuedAt);
  const phone = await openPhone(IN_BERRE);

  await getButton(phone, 'Weather, Green level').click();

  const expectedTime = issuedAt.toLocaleTimeString('fr', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });
  await expect(phone.page.getByText('Source: Météo-France Vigilance')).toBeVisible();
  await expect(phone.page.getByText(/^Issued/)).toContainText(expectedTime);
});

test('an imported forest-fire level is not permission to enter a forest', async ({
  server,
  openPhone,
}) => {
  await importForestBulletin(server, new Date());
  const phone = await openPhone(IN_BERRE);

  await getButton(phone, 'High danger').click();

  await expect(phone.page.getByText('not permission to enter a forest')).toBeVisible();
});

test('the shared link of a warning opens the public page in the app’s language', async ({
  page,
  server,
  openPhone,
}) => {
  await importVigilanceMap(server, [[0, 'orange']]);
  const phone = await openPhone({ ...IN_BERRE, systemLanguage: 'fr' });
  await getButton(phone, /^Vigilance orange/).click();

  await getButton(phone, 'Partager').click();
  const [{ message }] = (await phone.getDeviceState()).sharedContents;
  await page.goto(message.split('\n').at(-1));

  await expect(page).toHaveTitle(/^Berre-l.Étang\s: Vigilance orange – Pluie-inondation/);
});

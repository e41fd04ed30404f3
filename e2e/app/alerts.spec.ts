import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import {
  closeEvent,
  publishEvent,
  publishWarning,
  setCrisis,
  updateEvent,
} from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import {
  expectNotifications,
  expectRegisteredDeviceCount,
  getAudibleNotifications,
} from '../support/notifications';

const IN_BERRE = { systemLanguage: 'en', municipalityId: BERRE.id };

test('an orange warning turns Home’s banner orange and notifies', async ({ staff, openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await expectRegisteredDeviceCount(staff, BERRE.id, 1);

  await publishWarning(staff, [BERRE.id]);

  const banner = phone.page.getByRole('button', { name: /Orange warning/i });
  await expect(banner).toHaveCSS('background-color', 'rgb(251, 146, 60)');
  await expectNotifications(phone, [/Orange warning/]);
});

test('a warning does not notify while its toggle is off', async ({ staff, openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await phone.page.getByRole('button', { name: 'Settings', exact: true }).click();
  await phone.page.getByRole('switch', { name: /Weather/ }).click();

  await publishWarning(staff, [BERRE.id]);
  await publishEvent(staff, BERRE);

  await expectNotifications(phone, [/Gas leak/]);
  expect(await getAudibleNotifications(phone)).toHaveLength(1);
});

test('wording fixes are silent, and a rise in severity notifies once', async ({
  staff,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);
  const { id, description } = await publishEvent(staff, BERRE, { severity: 2 });
  await expectNotifications(phone, [/Gas leak/]);

  for (const en of ['First fix', 'Second fix', 'Third fix']) {
    const body = { title: { fr: 'Fuite de gaz', en }, description };
    await staff.PUT('/staff/events/{id}', { params: { path: { id } }, body });
    await expectNotifications(phone, [new RegExp(en)]);
  }
  await updateEvent(staff, id, {
    updateText: { fr: 'La fuite s’aggrave.', en: null },
    severity: 4,
  });

  await expect
    .poll(() => getAudibleNotifications(phone))
    .toMatchObject([{ channel: 'normal' }, { channel: 'urgent' }]);
});

test('a yellow warning is quiet and a severity 4 event is urgent', async ({ staff, openPhone }) => {
  await publishWarning(staff, [BERRE.id], { level: 'yellow' });
  await publishEvent(staff, BERRE, { severity: 4 });

  const phone = await openPhone(IN_BERRE);

  await expect
    .poll(() => phone.getNotifications())
    .toMatchObject([{ channel: 'quiet' }, { channel: 'urgent' }]);
});

test('closing an event replaces its alert with one all-clear', async ({ staff, openPhone }) => {
  const event = await publishEvent(staff, BERRE);
  const phone = await openPhone(IN_BERRE);
  await expectNotifications(phone, [/Take shelter/]);

  await closeEvent(staff, event.id);

  await expect
    .poll(() => phone.getNotifications())
    .toMatchObject([{ data: { kind: 'allClear', eventId: event.id } }]);
});

test('after a crisis, the phone shows the new instruction of an event left open', async ({
  staff,
  openPhone,
}) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  const event = await publishEvent(staff, BERRE, { category: 'natural' });
  const phone = await openPhone(IN_BERRE);
  await expectNotifications(phone, [/Take shelter/]);
  await setCrisis(staff, BERRE.id, { level: 'none' });

  await updateEvent(staff, event.id, {
    updateText: { fr: 'L’eau monte.', en: null },
    instruction: 'evacuate',
  });

  await expectNotifications(phone, [/Evacuate/]);
  await expect(phone.page.getByText(/^(Take shelter|Evacuate)/)).toHaveText([/^Evacuate/]);
});

test('an alert published after a server restart arrives', async ({ server, staff, openPhone }) => {
  const phone = await openPhone(IN_BERRE);
  await expectRegisteredDeviceCount(staff, BERRE.id, 1);

  await server.restart('SIGKILL');
  await publishEvent(staff, BERRE);

  await expectNotifications(phone, [/Gas leak/]);
});

test('a notification opens its event from a cold start', async ({ staff, openPhone }) => {
  await publishEvent(staff, BERRE);
  const phone = await openPhone(IN_BERRE);
  const [notification] = await expectNotifications(phone, [/Gas leak/]);
  await phone.terminateApp();

  await phone.pressNotification(notification.id);

  await expect(phone.page.getByRole('heading', { name: 'Gas leak (demo)' })).toBeVisible();
});

test('a phone on New York time shows a warning’s end in French time', async ({
  staff,
  openPhone,
}) => {
  const validTo = `${new Date().getFullYear() + 1}-07-10T16:00:00Z`;
  await publishWarning(staff, [BERRE.id], { validFrom: validTo.replace('T16', 'T04'), validTo });
  const phone = await openPhone({ ...IN_BERRE, timeZone: 'America/New_York' });
  const [notification] = await expectNotifications(phone, [/Orange warning/]);

  await phone.pressNotification(notification.id);

  await expect(
    phone.page.getByText(/until .* 18:00 \(local time in France\)/).filter({ visible: true }),
  ).toBeVisible();
});

test('with notifications refused, a banner shows the alert on another tab', async ({
  staff,
  openPhone,
}) => {
  const { page } = await openPhone({ ...IN_BERRE, notificationPermission: 'blocked' });
  await page.getByRole('tab', { name: 'Contacts' }).click();

  await publishEvent(staff, BERRE);

  await expect(page.getByTestId('notification-banner')).toContainText('Take shelter in a building');
});

test.describe('after a move in background mode, only the new municipality’s crisis notifies', () => {
  const MOVING = {
    systemLanguage: 'en',
    locationMode: 'background',
    position: PELISSANNE.position,
  };

  async function publishCrises(staff) {
    for (const municipality of [PELISSANNE, SALON]) {
      await setCrisis(staff, municipality.id, { level: 'active' });
      await publishEvent(staff, municipality, { category: 'natural' });
    }
  }

  test('while the app runs in the background', async ({ staff, openPhone }) => {
    const phone = await openPhone(MOVING);
    await expectRegisteredDeviceCount(staff, PELISSANNE.id, 1);
    await phone.setAppState('background');

    await phone.setPosition(SALON.position);
    await phone.runBackgroundTask('locationChange');
    await publishCrises(staff);

    await expectNotifications(phone, [/Salon-de-Provence/]);
    expect(await getAudibleNotifications(phone)).toHaveLength(1);
  });

  test('through the headless task of a terminated app', async ({ staff, openPhone }) => {
    const phone = await openPhone(MOVING);
    await expectRegisteredDeviceCount(staff, PELISSANNE.id, 1);
    await phone.terminateApp();

    await phone.setPosition(SALON.position);
    await phone.runHeadlessTask('locationChange');
    await expectRegisteredDeviceCount(staff, PELISSANNE.id, 0);
    await publishCrises(staff);
    await phone.runHeadlessTask('periodicFetch');

    await expectNotifications(phone, [/Salon-de-Provence/]);
    expect(await getAudibleNotifications(phone)).toHaveLength(1);
  });
});

import { BERRE } from '../../dev/demo/municipalities';
import { publishWarning } from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import { expectNotifications, expectRegisteredDeviceCount } from '../support/notifications';

const IN_BERRE = { systemLanguage: 'en', municipalityId: BERRE.id };

async function pressButtons({ page }, names) {
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
}

test('the test notification reaches the phone that asked for it, and no other', async ({
  staff,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);
  const otherPhone = await openPhone(IN_BERRE);

  await pressButtons(phone, [/^Settings$/, 'Will I be alerted?', 'Send a test notification']);

  await expect(phone.page.getByText('Test received on this phone.')).toBeVisible();
  await expectNotifications(phone, [/test/i]);
  await publishWarning(staff, [BERRE.id]);
  await expectNotifications(otherPhone, [/Orange warning/]);
});

test('the delivery check reports a server that is down, and its return', async ({
  server,
  openPhone,
}) => {
  await server.stop();
  const phone = await openPhone(IN_BERRE);
  await pressButtons(phone, [/^Settings$/, 'Will I be alerted?']);
  await expect(phone.page.getByText('The server has not confirmed your settings.')).toBeVisible();

  await server.restart();
  await phone.setAppState('background');
  await phone.setAppState('active');

  await expect(phone.page.getByText('Confirmed by the server')).toBeVisible();
});

test('erasing the data deletes the registration and replaces the device id', async ({
  staff,
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);
  const readCredentials = () =>
    phone.page.evaluate(() => window.phone.platform.keychain.getItem('deviceCredentials'));
  await expectRegisteredDeviceCount(staff, BERRE.id, 1);
  const { deviceId } = JSON.parse(await readCredentials());

  await pressButtons(phone, [/^Settings$/, 'Privacy', 'Erase my data', 'Erase everything']);

  await expect(phone.page.getByRole('button', { name: 'Allow while using' })).toBeVisible();
  await expectRegisteredDeviceCount(staff, BERRE.id, 0);
  expect(await readCredentials()).not.toContain(deviceId);
});

import { BERRE } from '../../dev/demo/municipalities';
import { publishWarning } from '../../dev/demo/staffActions';
import { expect, test } from '../support/fixtures';
import { expectNotifications } from '../support/notifications';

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

import { SALON } from '../../dev/demo/municipalities';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getButton, getHeading, openTab } from './residentActions';

let phone: Phone;

test.beforeEach(async ({ openPhone }) => {
  phone = await openPhone({ systemLanguage: 'en', isOnline: false, position: SALON.position });
  await getButton(phone, 'Allow while using').click();
  await getButton(phone, 'Not now').click();
  await getButton(phone, 'Enable notifications').click();
});

test('finds the municipality and reports an unknown situation', async () => {
  await expect(getButton(phone, 'Salon-de-Provence, GPS')).toBeVisible();
  await expect(phone.page.getByText('Current situation unknown')).toBeVisible();
});

test('offers the bundled articles', async () => {
  await getButton(phone, /^Natural, \d+ sheets/).click();
  await getButton(phone, /^Flood/).click();

  await expect(phone.page.getByRole('listitem').first()).toBeVisible();
});

test('offers the emergency numbers', async () => {
  await openTab(phone, 'Contacts');
  await getButton(phone, 'Call 112').click();

  expect(await phone.getOpenedUrls()).toEqual(['tel:112']);
});

test('keeps the kit checklist across a restart', async () => {
  await getButton(phone, 'My emergency kit').click();
  await phone.page.getByRole('checkbox', { name: 'Drinking water' }).click();
  await phone.setAppState('background');

  await phone.restartApp();

  await getButton(phone, 'My emergency kit, 1 of 12 items ready').click();
  await expect(phone.page.getByRole('checkbox', { name: 'Drinking water' })).toBeChecked();
});

test('explains the siren signals', async () => {
  await getButton(phone, 'Know the siren').click();

  await expect(getHeading(phone, 'Alert signal')).toBeVisible();
  await expect(phone.page.getByText('3 times 1 min 41 s')).toBeVisible();
});

test('shows the coordinates', async () => {
  await getButton(phone, 'My coordinates').click();

  await expect(phone.page.getByText('43.64050°')).toBeVisible();
  await expect(phone.page.getByText('5.09890°')).toBeVisible();
});

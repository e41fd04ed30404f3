import { addHours, subDays } from 'date-fns';

import { BERRE } from '../../dev/demo/municipalities';
import { publishEvent, publishWarning } from '../../dev/demo/staffActions';
import { openNotification } from '../support/notifications';
import { definePhoneScenario } from '../support/screenshots';
import { importForestBulletin } from '../support/testData';
import { importVigilanceMap } from '../support/vigilanceMap';

const pressButton = ({ page }, name) => page.getByRole('button', { name }).click();

async function openSettingsRow(phone, name) {
  await pressButton(phone, /^(Réglages|Settings)$/);
  await pressButton(phone, name);
}

definePhoneScenario('Warning detail', async ({ staff, openPhone, captureScreen }) => {
  const rain = await publishWarning(staff, [BERRE.id]);
  const forestFire = await publishWarning(staff, [BERRE.id], {
    kind: 'forestFire',
    hazard: 'forestFire',
    level: 'red',
    validFrom: addHours(new Date(), 24).toISOString(),
    validTo: addHours(new Date(), 48).toISOString(),
  });
  const phone = await openPhone({ municipalityId: BERRE.id });
  await openNotification(phone, forestFire.id);
  await phone.page.getByRole('heading', { name: /Feux de forêt|Forest fires/ }).waitFor();
  await captureScreen(phone, 'warning-forest-fire-upcoming');

  await openNotification(phone, rain.id);
  await phone.page.getByRole('heading', { name: /Pluie-inondation|Rain and flooding/ }).waitFor();
  await captureScreen(phone, 'warning');

  await staff.DELETE('/staff/warnings/{id}', { params: { path: { id: rain.id } } });
  await phone.page.getByText(/n’est plus en cours|no longer current/).waitFor();
  await captureScreen(phone, 'warning-withdrawn');

  await phone.setOnline(false);
  await phone.page.getByText(/Chargement impossible|Could not load/).waitFor();
  await captureScreen(phone, 'warning-error');
});

definePhoneScenario('Imported bulletins', async ({ server, openPhone, captureScreen }) => {
  await importVigilanceMap(server, [
    [0, 'green'],
    [20, 'yellow'],
    [24, 'orange'],
  ]);
  const phone = await openPhone({ municipalityId: BERRE.id });
  await phone.page.getByRole('button', { name: /^(Météo|Weather),/ }).waitFor();
  await captureScreen(phone, 'bulletin-green-home');

  await pressButton(phone, /^(Météo|Weather),/);
  await phone.page.getByRole('heading', { name: /^(Météo|Weather)$/ }).waitFor();
  await captureScreen(phone, 'bulletin-green-detail');

  await pressButton(phone, /^(Retour|Back)$/);
  await importForestBulletin(server, subDays(new Date(), 1));
  await importVigilanceMap(server, [
    [0, 'yellow'],
    [4, 'orange'],
    [10, 'yellow'],
    [14, 'green'],
  ]);
  await phone.page.getByRole('button', { name: /^(Vigilance jaune|Yellow warning)/ }).waitFor();
  await captureScreen(phone, 'bulletin-warnings-home');
});

definePhoneScenario('In-app banner', async ({ staff, openPhone, captureScreen }) => {
  await publishWarning(staff, [BERRE.id]);
  const fr =
    'Fuite de gaz sur le site pétrochimique, avec un nuage irritant qui se dirige vers le centre-ville et les écoles (démo)';
  await publishEvent(staff, BERRE, { title: { fr, en: 'Gas leak (demo)' } });
  const phone = await openPhone({ municipalityId: BERRE.id, notificationPermission: 'blocked' });
  await phone.page.getByRole('tab', { name: 'Contacts' }).click();
  await phone.page.getByTestId('notification-banner').waitFor();
  await captureScreen(phone, 'banner');
});

definePhoneScenario('Delivery check', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone({ locationMode: 'background', position: BERRE.position });
  await openSettingsRow(phone, /Serai-je alerté|Will I be alerted/);
  await phone.page.getByText(/Ce téléphone est prêt|This phone is ready/).waitFor();
  await captureScreen(phone, 'delivery-ready');

  await pressButton(phone, /notification de test|test notification/);
  await phone.page.getByText(/Test reçu|Test received/).waitFor();
  await phone.page.getByText(/ne les remplace pas|does not replace them/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'delivery-test');
});

definePhoneScenario('Delivery check with faults', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone({
    municipalityId: BERRE.id,
    notificationPermission: 'blocked',
    isOnline: false,
  });
  await openSettingsRow(phone, /Serai-je alerté|Will I be alerted/);
  await captureScreen(phone, 'delivery-faults');
});

definePhoneScenario('Privacy', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone({ municipalityId: BERRE.id, isOnline: false });
  await openSettingsRow(phone, /Confidentialité|Privacy/);
  await captureScreen(phone, 'privacy');

  await phone.page.getByText('Licence Ouverte').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'privacy-credits');

  await pressButton(phone, /Effacer mes données|Erase my data/);
  await pressButton(phone, /Tout effacer|Erase everything/);
  await phone.page.getByText(/n’a pas pu être confirmé|could not confirm/).waitFor();
  await captureScreen(phone, 'privacy-erase-failed');
});

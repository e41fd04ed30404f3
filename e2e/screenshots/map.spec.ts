import { BERRE, SALON } from '../../dev/demo/municipalities';
import {
  closeEvent,
  createOpenShelter,
  publishEvent,
  publishWarning,
  setCrisis,
  setReporting,
  updateEvent,
} from '../../dev/demo/staffActions';
import { definePhoneScenario } from '../support/screenshots';

const IN_BERRE = { locationMode: 'foreground', position: BERRE.position };
const EVENT_POSITION = { lat: 43.487, lng: 5.176 };
const LONGEST_TITLE =
  'Débordement exceptionnel de l’Arc et inondation des quartiers Saint-Estève, Mauran et de toute la zone maraîchère (démo)';

const openMap = ({ page }) => page.getByRole('tab', { name: /Carte|Map/ }).click();
const waitForText = ({ page }, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const pressMarker = ({ page }, name) =>
  page.getByTestId('map-marker').and(page.getByLabel(name)).dispatchEvent('click');

function openShelter(staff) {
  const shelter = {
    name: 'Gymnase (démo)',
    address: '1 avenue du Stade',
    isWheelchairAccessible: true,
  };
  return createOpenShelter(staff, BERRE.id, { ...shelter, lat: 43.53, lng: 5.168 });
}

definePhoneScenario('Map with no warning', async ({ server, staff, openPhone, captureScreen }) => {
  const phone = await openPhone({ municipalityId: SALON.id });
  await openMap(phone);
  await waitForText(phone, /Aucune vigilance en cours|No current warning/);
  await captureScreen(phone, 'map-empty');

  await publishEvent(staff, SALON);
  await waitForText(phone, /Un événement est en cours|An event is in progress/);
  await captureScreen(phone, 'map-unmapped-event');

  await server.stop();
  await phone.runBackgroundTask('periodicFetch');
  await captureScreen(phone, 'map-stale');
});

definePhoneScenario('Map with no municipality', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone({ locationMode: 'off' });
  await openMap(phone);
  await captureScreen(phone, 'map-no-municipality');
});

definePhoneScenario('Map on first load', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone({ municipalityId: SALON.id, isOnline: false });
  await phone.terminateApp();
  await phone.page.route(/\/events/, () => {});
  await phone.setOnline(true);
  await phone.launchApp();
  await openMap(phone);
  await captureScreen(phone, 'map-loading');
});

definePhoneScenario('Map in a crisis', async ({ staff, openPhone, captureScreen }) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await setReporting(staff, BERRE.id, true);
  await publishWarning(staff, [BERRE.id]);
  const event = await publishEvent(staff, BERRE, EVENT_POSITION);
  await updateEvent(staff, event.id, {
    updateText: { fr: 'Les secours sont sur place.', en: 'Emergency services are on site.' },
  });
  await publishEvent(staff, BERRE, {
    category: 'weather',
    severity: 2,
    title: { fr: 'Route inondée (démo)', en: 'Flooded road (demo)' },
    instruction: 'avoidArea',
    radiusMeters: null,
    lat: 43.51,
    lng: 5.125,
  });
  const phone = await openPhone(IN_BERRE);
  await openMap(phone);
  const listHeader = phone.page.getByRole('button', { name: /^2 (événements|events)/ });
  await listHeader.waitFor();
  await captureScreen(phone, 'map-crisis');

  await listHeader.click();
  await captureScreen(phone, 'map-list');
  await listHeader.click();

  await phone.setOnline(false);
  await waitForText(phone, /Dernière mise à jour|Last updated/);
  await captureScreen(phone, 'map-offline');

  await pressMarker(phone, /Fuite de gaz|Gas leak/);
  await captureScreen(phone, 'event-offline');

  await phone.setOnline(true);
  await phone.runBackgroundTask('periodicFetch');
  await captureScreen(phone, 'event');

  await closeEvent(staff, event.id);
  await waitForText(phone, /Fin de l’événement|The event ended/);
  await captureScreen(phone, 'event-ended');
});

definePhoneScenario('Evacuation', async ({ staff, openPhone, captureScreen }) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await openShelter(staff);
  await publishEvent(staff, BERRE, {
    category: 'natural',
    severity: 3,
    title: { fr: LONGEST_TITLE, en: null },
    description: { fr: 'L’eau monte rapidement.', en: null },
    instruction: 'evacuate',
    articleId: null,
    ...EVENT_POSITION,
  });
  const phone = await openPhone(IN_BERRE);
  await openMap(phone);
  await pressMarker(phone, /Gymnase/);
  await captureScreen(phone, 'map-shelter');

  await phone.page.getByRole('button', { name: /^(Fermer|Close)$/ }).click();
  await pressMarker(phone, /Débordement/);
  await captureScreen(phone, 'event-longest-title');

  await phone.page.getByText(/Début de l’événement|The event began/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'event-shelters');
});

definePhoneScenario('Map in an exercise', async ({ staff, openPhone, captureScreen }) => {
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
  await publishEvent(staff, BERRE, { ...EVENT_POSITION, instruction: 'evacuate' });
  await openShelter(staff);
  const phone = await openPhone({ ...IN_BERRE, notificationPermission: 'blocked' });
  await openMap(phone);
  await phone.page.getByTestId('notification-banner').waitFor();
  await captureScreen(phone, 'banner-exercise');

  await phone.page.getByRole('button', { name: /Fermer ce message|Dismiss/ }).click();
  await captureScreen(phone, 'map-exercise');

  await pressMarker(phone, /Fuite de gaz|Gas leak/);
  await captureScreen(phone, 'event-exercise');
});

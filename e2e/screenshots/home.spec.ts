import { addHours } from 'date-fns';

import { BERRE, PELISSANNE, OUTSIDE_POSITION, SALON } from '../../dev/demo/municipalities';
import { closeEvent, publishEvent, publishWarning, setCrisis } from '../../dev/demo/staffActions';
import { getButton, getHeading, scrollToTop } from '../app/residentActions';
import { definePhoneScenario } from '../support/screenshots';

const LONGEST_TITLE =
  'Fuite importante de produit chimique sur la plateforme pétrochimique, entre la départementale 21 et les rives de l’étang';

definePhoneScenario(
  'Home with no alert',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({ locationMode: 'foreground', position: SALON.position });
    await getHeading(phone, selectText('Aucune alerte', 'No current alert')).waitFor();
    await captureScreen(phone, 'home-no-bulletin');

    await publishWarning(staff, [SALON.id], { level: 'green' });
    await publishWarning(staff, [SALON.id], {
      level: 'green',
      kind: 'forestFire',
      hazard: 'forestFire',
    });
    await phone.page.getByText(selectText('Danger faible', 'Low danger')).waitFor();
    await captureScreen(phone, 'home-green');

    await setCrisis(staff, SALON.id, { level: 'watch' });
    await closeEvent(staff, (await publishEvent(staff, SALON, { severity: 1 })).id);
    await getHeading(phone, selectText('Terminé récemment', 'Recently ended')).waitFor();
    await captureScreen(phone, 'home-watch-ended');
  },
);

definePhoneScenario('Home in a crisis', async ({ staff, openPhone, selectText, captureScreen }) => {
  await setCrisis(staff, BERRE.id, { level: 'active' });
  const phone = await openPhone({ locationMode: 'foreground', position: BERRE.position });
  await getHeading(phone, selectText('Restez informés', 'Stay informed')).waitFor();
  await captureScreen(phone, 'home-crisis-no-event');

  await publishEvent(staff, BERRE);
  await publishWarning(staff, [BERRE.id]);
  await getButton(phone, selectText('Vigilance orange', 'Orange warning')).waitFor();
  await captureScreen(phone, 'home-crisis');

  await publishEvent(staff, BERRE, {
    title: { fr: LONGEST_TITLE, en: null },
    instruction: 'prepareToEvacuate',
  });
  await phone.page.getByText(LONGEST_TITLE).waitFor();
  await captureScreen(phone, 'home-crisis-long-text');
});

definePhoneScenario(
  'Home with an exercise',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    await publishEvent(staff, BERRE, {
      category: 'health',
      severity: 2,
      title: { fr: 'Eau trouble (démo)', en: 'Cloudy water (demo)' },
      instruction: 'avoidTapWater',
    });
    await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
    await publishEvent(staff, BERRE);
    const phone = await openPhone({ municipalityId: BERRE.id });
    await phone.page.getByText(selectText('Exercice en cours', 'Exercise in progress')).waitFor();
    await captureScreen(phone, 'home-event-and-exercise');
  },
);

definePhoneScenario(
  'Home with many warnings',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    const tomorrow = {
      validFrom: addHours(new Date(), 20).toISOString(),
      validTo: addHours(new Date(), 30).toISOString(),
    };
    for (const overrides of [
      {},
      { hazard: 'wind', level: 'yellow' },
      { hazard: 'thunderstorm', level: 'yellow' },
      { hazard: 'snowIce', level: 'green' },
      { hazard: 'riverFlood', level: 'red', ...tomorrow },
      { hazard: 'coastalFlood', ...tomorrow },
      { hazard: 'wind', level: 'yellow', ...tomorrow },
      { hazard: 'thunderstorm', level: 'yellow', ...tomorrow },
    ] as const) {
      await publishWarning(staff, [PELISSANNE.id], overrides);
    }
    const phone = await openPhone({ municipalityId: PELISSANNE.id });
    await getHeading(phone, selectText('À venir', 'Upcoming')).waitFor();
    await captureScreen(phone, 'home-warnings');

    await phone.setOnline(false);
    await getButton(phone, selectText('Réessayer', 'Retry')).waitFor();
    await captureScreen(phone, 'home-warnings-offline');

    await getButton(phone, selectText('Voir les 2', 'Show 2 more')).click();
    await captureScreen(phone, 'alert-list-offline');
  },
);

definePhoneScenario(
  'Home without recent data',
  async ({ openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({
      locationMode: 'foreground',
      position: SALON.position,
      isOnline: false,
    });
    const retryButton = getButton(phone, selectText('Réessayer', 'Retry'));
    await retryButton.waitFor();
    await captureScreen(phone, 'home-first-launch-offline');

    await phone.terminateApp();
    await phone.setOnline(true);
    await phone.page.route(`**/municipalities/${SALON.id}/**`, () => undefined);
    await phone.launchApp();
    await phone.page.getByRole('progressbar').first().waitFor();
    await captureScreen(phone, 'home-loading');

    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.restartApp();
    await getHeading(phone, selectText('Aucune alerte', 'No current alert')).waitFor();
    await phone.updateDevice({ position: OUTSIDE_POSITION, isOnline: false });
    await retryButton.waitFor();
    await captureScreen(phone, 'home-stale-outside');
  },
);

definePhoneScenario(
  'Home with no municipality',
  async ({ openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({ locationMode: 'foreground' });
    await getHeading(phone, selectText('Où êtes-vous', 'Where are you')).waitFor();
    await captureScreen(phone, 'home-no-municipality');
  },
);

definePhoneScenario(
  'Other municipalities',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await publishEvent(staff, BERRE);
    await publishWarning(staff, [PELISSANNE.id]);
    const phone = await openPhone({
      municipalityId: SALON.id,
      locationMode: 'foreground',
      position: PELISSANNE.position,
    });
    const backButton = getButton(phone, selectText(/^Retour$/, /^Back$/));
    const followedTitle = selectText('Communes suivies', 'Followed municipalities');
    await getButton(phone, /Pélissanne.*Orange/).waitFor();
    await captureScreen(phone, 'home-other-municipality');

    await getButton(phone, 'Salon-de-Provence').click();
    await getButton(phone, /^Berre-l.Étang, Cris/).waitFor();
    await captureScreen(phone, 'picker');
    await phone.page.getByRole('textbox').fill('Marseille');
    await captureScreen(phone, 'picker-no-result');
    await getButton(phone, selectText('Fermer', 'Close')).click();

    await getButton(phone, selectText('Réglages', 'Settings')).click();
    await getButton(phone, followedTitle).click();
    await captureScreen(phone, 'followed-empty');
    for (const name of [/^Berre/, /^Pélissanne/, /^La Fare/, /^Sénas/, /^Rognac/]) {
      await getButton(phone, selectText('Suivre une commune', 'Follow a municipality')).click();
      await getButton(phone, name).click();
    }
    await getButton(phone, /^Rognac, (Aucune|No) alert/).waitFor();
    await captureScreen(phone, 'followed-full');

    await backButton.click();
    await backButton.click();
    await scrollToTop(getHeading(phone, followedTitle));
    await captureScreen(phone, 'home-followed');
    await getButton(phone, /^Berre/).click();
    await captureScreen(phone, 'followed-municipality');
  },
);

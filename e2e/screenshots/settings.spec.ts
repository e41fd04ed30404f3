import { SALON } from '../../dev/demo/municipalities';
import { getButton, getHeading, openTab, scrollToTop } from '../app/residentActions';
import { definePhoneScenario } from '../support/screenshots';

definePhoneScenario('Onboarding', async ({ openPhone, selectText, captureScreen }) => {
  const phone = await openPhone();
  for (const [name, label] of [
    ['welcome', selectText('Autoriser pendant', 'Allow while using')],
    ['background', selectText('Autoriser en arrière-plan', 'Allow in background')],
    ['notifications', selectText('Activer les notifications', 'Enable notifications')],
  ]) {
    await getButton(phone, label).waitFor();
    await captureScreen(phone, `onboarding-${name}`);
    await getButton(phone, label).click();
  }
  await getButton(phone, 'Alleins').waitFor();
  await captureScreen(phone, 'onboarding-manual-choice');
});

definePhoneScenario('Settings', async ({ openPhone, selectText, captureScreen }) => {
  const phone = await openPhone({ municipalityId: SALON.id });
  await phone.terminateApp();
  await phone.setPermissions({ notificationPermission: 'blocked', locationPermission: 'denied' });
  await phone.launchApp();
  await getButton(phone, selectText('Réglages', 'Settings')).click();
  await captureScreen(phone, 'settings');

  await phone.page.getByRole('radio').nth(1).click();
  await scrollToTop(getHeading(phone, selectText('Localisation', 'Location')));
  await captureScreen(phone, 'settings-location-refused');
  await getButton(phone, selectText('Langue', 'Language')).click();
  await captureScreen(phone, 'settings-language');
});

definePhoneScenario('Preparedness', async ({ openPhone, selectText, captureScreen }) => {
  const phone = await openPhone({ municipalityId: SALON.id, position: SALON.position });
  const backButton = getButton(phone, selectText('Retour', 'Back'));
  await scrollToTop(getHeading(phone, selectText('Se préparer', 'Get ready')));
  await captureScreen(phone, 'home-preparedness');

  await getButton(phone, 'kit').click();
  for (const index of [4, 1, 0]) {
    await phone.page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(phone, 'kit');
  await backButton.click();

  await getButton(phone, selectText('sirène', 'siren')).click();
  await captureScreen(phone, 'sirens');
  await scrollToTop(getHeading(phone, selectText('autres signaux', 'other signals')));
  await captureScreen(phone, 'sirens-other-signals');
  await backButton.click();

  await getButton(phone, selectText('coordonnées', 'coordinates')).click();
  await captureScreen(phone, 'coordinates-location-off');
  await getButton(phone, selectText('Activer la localisation', 'Turn location on')).click();
  await phone.page.getByText('Latitude').waitFor();
  await captureScreen(phone, 'coordinates');
});

definePhoneScenario(
  'Coordinates without a precise fix',
  async ({ openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({ municipalityId: SALON.id, locationMode: 'foreground' });
    await getButton(phone, selectText('coordonnées', 'coordinates')).click();
    await getHeading(phone, selectText('Position introuvable', 'Position not found')).waitFor();
    await captureScreen(phone, 'coordinates-unavailable');

    await phone.updateDevice({ areLocationServicesEnabled: false });
    await phone.restartApp();
    await getButton(phone, selectText('coordonnées', 'coordinates')).click();
    await getHeading(phone, selectText('est coupé', 'GPS is off')).waitFor();
    await captureScreen(phone, 'coordinates-services-disabled');

    await phone.updateDevice({
      areLocationServicesEnabled: true,
      isLocationApproximate: true,
      position: SALON.position,
    });
    await phone.restartApp();
    await getButton(phone, selectText('coordonnées', 'coordinates')).click();
    await phone.page
      .getByText(selectText('Position approximative', 'Approximate position'))
      .waitFor();
    await captureScreen(phone, 'coordinates-approximate');
  },
);

definePhoneScenario('Recovery', async ({ openPhone, selectText, captureScreen }) => {
  const phone = await openPhone({ municipalityId: SALON.id });
  await phone.page.evaluate(() => {
    window.phone.platform.MapView = () => {
      throw new Error('MapView failed to render.');
    };
  });
  await openTab(phone, selectText('Carte', 'Map'));
  await getButton(phone, '112').waitFor();
  await captureScreen(phone, 'recovery');
});

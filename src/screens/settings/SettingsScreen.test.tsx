import { screen } from '@testing-library/react-native';
import { SALON } from '../../../dev/demo/municipalities';
import { renderApp } from '../../../dev/testing/renderApp';
import { getHeading, pressButton, pressControl } from '../../../dev/testing/screenActions';
import { DARK_COLORS } from '../../theme/colors';

jest.useFakeTimers();

function renderSettings(options = {}) {
  return renderApp({ initialUrl: 'vigie://settings', ...options });
}

it('removes a topic from the registration when its switch is turned off', async () => {
  const { server } = await renderSettings();

  await pressControl('switch', 'Weather warnings');

  expect(screen.getByRole('switch', { name: 'Weather warnings' })).not.toBeChecked();
  const [{ topics }] = server.registrations.values();
  expect(topics.sort()).toEqual(['crisis', 'forestFire', 'technological']);
});

it('leads to the system settings when notifications are blocked', async () => {
  const phone = await renderSettings({ notificationPermission: 'blocked' });

  await pressButton('Open phone settings');

  expect(phone.platform.device.state.openedSettingsPages).toEqual(['notifications']);
});

it('removes the notification hint once they are allowed', async () => {
  await renderSettings({ notificationPermission: 'grantOnRequest' });

  await pressButton('Enable notifications');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('starts background updates for the background mode', async () => {
  const phone = await renderSettings();

  await pressControl('radio', 'Background');

  expect(phone.platform.device.state.areBackgroundLocationUpdatesEnabled).toBe(true);
});

it('shows the mode in effect when the background permission is refused', async () => {
  await renderSettings({ backgroundLocationPermission: 'denied' });

  await pressControl('radio', 'Background');

  expect(screen.getByRole('radio', { name: 'While using' })).toBeChecked();
  expect(screen.getByText('The phone does not allow background location.')).toBeOnTheScreen();
});

it('offers to follow the position when a manual choice overrides it', async () => {
  const { server } = await renderSettings({ position: SALON.position });
  await pressControl('radio', 'Background');

  await pressButton('Follow my position');

  const [{ currentMunicipalityId }] = server.registrations.values();
  expect(currentMunicipalityId).toBe(SALON.id);
});

it('applies a language at once', async () => {
  await renderSettings();

  await pressButton('Language, System');
  await pressControl('radio', 'Français');

  expect(getHeading('Réglages')).toBeOnTheScreen();
});

it('uses English when the system language is Italian', async () => {
  await renderSettings({ systemLanguages: ['it'] });

  expect(getHeading('Settings')).toBeOnTheScreen();
});

it('applies the dark appearance at once', async () => {
  await renderSettings();

  await pressButton('Appearance, System');
  await pressControl('radio', 'Dark');

  expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.text });
});

import { screen } from '@testing-library/react-native';
import { OUTSIDE_POSITION, SALON } from '../../../dev/demo/municipalities';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { getButton, getHeading, pressButton } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

function renderFirstLaunch(options = {}) {
  return renderApp({ isOnboarded: false, position: SALON.position, ...options });
}

it('requests no permission before the user asks', async () => {
  const phone = await renderFirstLaunch();

  expect(phone.platform.device.state).toMatchObject({
    locationPermission: 'grantOnRequest',
    notificationPermission: 'grantOnRequest',
  });
});

it('enables background location and notifications when each step is accepted', async () => {
  const phone = await renderFirstLaunch();

  await pressButton('Allow while using', 'Allow in background', 'Enable notifications');

  expect(getButton(/^Salon-de-Provence, GPS/)).toBeOnTheScreen();
  expect(phone.platform.device.state).toMatchObject({
    areBackgroundLocationUpdatesEnabled: true,
    notificationPermission: 'granted',
  });
});

it('reaches Home when both optional steps are skipped', async () => {
  const phone = await renderFirstLaunch();

  await pressButton('Allow while using', 'Not now', 'Not now');

  expect(getHeading('Risks here')).toBeOnTheScreen();
  expect(phone.platform.device.state.backgroundLocationPermission).toBe('grantOnRequest');
});

it('opens the picker when location is refused', async () => {
  await renderFirstLaunch({ locationPermission: 'denied' });

  await pressButton('Allow while using', 'Rognac');

  expect(getButton(/^Rognac, Chosen/)).toBeOnTheScreen();
});

it('asks for notifications after a manual choice', async () => {
  const phone = await renderFirstLaunch();

  await pressButton('Choose municipality manually', 'Rognac');

  expect(phone.platform.device.state.notificationPermission).toBe('granted');
});

it.each([
  ['You are outside the covered area', OUTSIDE_POSITION],
  ['Your position could not be found', null],
])('opens the picker with "%s"', async (message, position) => {
  await renderFirstLaunch({ position });

  await pressButton('Allow while using', 'Not now', 'Not now');

  expect(getHeading('Choose a municipality')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const phone = await renderFirstLaunch();
  await pressButton('Choose municipality manually', 'Rognac');

  await restartApp(phone);

  expect(getButton(/^Rognac, Chosen/)).toBeOnTheScreen();
});

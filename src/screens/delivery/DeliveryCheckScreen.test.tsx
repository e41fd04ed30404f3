import { screen } from '@testing-library/react-native';
import { BERRE, SALON } from '../../../dev/demo/municipalities';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { applyChange, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { advanceTime } from '../../../dev/testing/time';
import { notificationToggleChanged } from '../../store/slices/settingsSlice';

jest.useFakeTimers();

const READY_TITLE = 'This phone is ready';

async function openDeliveryCheck(options) {
  const phone = await renderApp({
    locationMode: 'background',
    position: BERRE.position,
    ...options,
  });
  await pressButton('Settings', /^Will I be alerted/);
  return phone;
}

it('says what a closed app cannot receive, even when everything is ready', async () => {
  await openDeliveryCheck();

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/can take 15 minutes or more/)).toBeOnTheScreen();
  expect(screen.getByText('Sirens and FR-Alert')).toBeOnTheScreen();
});

it.each([
  ['Allow notifications', { notificationPermission: 'grantOnRequest' }],
  ['Turn all on', { actions: [notificationToggleChanged({ topic: 'crisis', isEnabled: false })] }],
  ['Allow in background', { locationMode: 'foreground' }],
  ['Follow my position', { municipalityId: SALON.id }],
])('becomes ready after "%s"', async (fixLabel, options) => {
  await openDeliveryCheck(options);
  expect(screen.queryByText(READY_TITLE)).toBeNull();

  await pressButton(fixLabel);

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

it.each([
  [{ notificationPermission: 'blocked' }, 'Allow notifications', 'notifications'],
  [{ blockedChannels: ['quiet'] }, 'Open phone settings', 'notifications'],
  [{ backgroundLocationPermission: 'blocked' }, 'Allow in background', 'app'],
  [{ areLocationServicesEnabled: false }, 'Open phone settings', 'locationServices'],
  [{ isLocationApproximate: true }, 'Open phone settings', 'app'],
])('opens the system settings for %j', async (deviceState, fixLabel, expectedPage) => {
  const { platform } = await openDeliveryCheck(deviceState);

  await pressButton(fixLabel);

  expect(platform.device.state.openedSettingsPages).toEqual([expectedPage]);
});

it('is not ready while the urgent channel is turned off', async () => {
  await openDeliveryCheck({ blockedChannels: ['urgent'] });

  expect(screen.getByText('You could miss an alert')).toBeOnTheScreen();
});

it('reports an unreachable server, and recovers through its two fixes', async () => {
  const server = Object.assign(new FakeServer(), { isReachable: false });
  await openDeliveryCheck({ server });
  expect(screen.getByText('You could miss an alert')).toBeOnTheScreen();

  server.isReachable = true;
  await pressButton('Register again', 'Check now');

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

describe('the test notification', () => {
  it('is displayed and confirmed', async () => {
    const phone = await openDeliveryCheck();

    await pressButton('Send a test notification');

    expect(phone.getDisplayedNotifications()).toMatchObject([{ data: { kind: 'test' } }]);
    expect(screen.getByText('Test received on this phone.')).toBeOnTheScreen();
  });

  it.each([{ notificationPermission: 'blocked' }, { blockedChannels: ['normal'] }])(
    'is only partly confirmed with %j',
    async deviceState => {
      await openDeliveryCheck(deviceState);

      await pressButton('Send a test notification');

      expect(screen.getByText(/^Test received, but only inside the app/)).toBeOnTheScreen();
    },
  );

  it('is not confirmed when the stream does not deliver it', async () => {
    const { server } = await openDeliveryCheck();
    server.disableStreams();

    await pressButton('Send a test notification');
    await applyChange(() => advanceTime(15_000));

    expect(screen.getByText(/it has not arrived/)).toBeOnTheScreen();
  });

  it('reports that it could not be sent offline', async () => {
    await openDeliveryCheck({ isOnline: false });

    await pressButton('Send a test notification');

    expect(screen.getByText(/^The test could not be sent/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildEvent, buildNotification } from '../../../dev/testing/builders';
import { applyChange, renderApp, restartApp } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const event = buildEvent();
const notification = buildNotification({ eventId: event.id });

const queryBanner = () => screen.queryByTestId('notification-banner');
const dismissBanner = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss this message' }));

async function receiveAlertInSettings(notificationPermission, blockedChannels = []) {
  const phone = await renderApp({ notificationPermission, blockedChannels });
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await applyChange(() => {
    phone.server.updateSnapshot(BERRE.id, { events: [event] });
    phone.server.setNotifications([notification]);
  });
  return phone;
}

describe('with notifications allowed', () => {
  it('shows no banner', async () => {
    const phone = await receiveAlertInSettings('granted');

    expect(phone.getDisplayedNotifications()).toHaveLength(1);
    expect(queryBanner()).toBeNull();
  });

  it('shows a banner when the alert’s channel is turned off', async () => {
    await receiveAlertInSettings('granted', [notification.channel]);

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('opens the event of a pressed notification', async () => {
    const phone = await receiveAlertInSettings('granted');

    await applyChange(() => phone.platform.notifications.pressNotification(notification.id));

    expect(screen.getByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
  });
});

describe('with notifications refused, the banner', () => {
  it('opens its event and closes', async () => {
    await receiveAlertInSettings('blocked');

    fireEvent.press(screen.getByText(notification.title));

    expect(screen.getByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
    expect(queryBanner()).toBeNull();
  });

  it('is announced once, even after a wording fix', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const { server } = await renderApp({ notificationPermission: 'blocked' });

    await applyChange(() => server.setNotifications([notification]));
    await applyChange(() => server.setNotifications([{ ...notification, body: 'Fixed' }]));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [`${notification.title}, ${notification.body}`],
    ]);
  });

  it('stays across restarts until it is dismissed', async () => {
    const phone = await receiveAlertInSettings('blocked');
    await restartApp(phone);

    dismissBanner();
    await restartApp(phone);

    expect(queryBanner()).toBeNull();
  });

  it('shows the most urgent alert first, then the next', async () => {
    const { server } = await receiveAlertInSettings('blocked');
    const urgentNotification = buildNotification({ channel: 'urgent', title: 'Dam break' });

    await applyChange(() => server.setNotifications([notification, urgentNotification]));
    expect(queryBanner()).toHaveTextContent(/Dam break.*1 more message/);

    dismissBanner();
    expect(queryBanner()).toHaveTextContent(/Gas leak/);
  });

  it('closes when its alert is no longer active', async () => {
    const { server } = await receiveAlertInSettings('blocked');

    await applyChange(() => server.setNotifications([]));

    expect(queryBanner()).toBeNull();
  });
});

import { Platform } from 'react-native';
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  EventType,
} from 'react-native-notify-kit';
import { createNotificationCenter } from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const ALERT = {
  id: 'alert',
  channel: 'urgent',
  title: 'Gas leak',
  body: 'Shelter indoors',
  data: { eventId: 'event' },
};

let center;

async function displayAlert(overrides = {}) {
  await center.display({ ...ALERT, ...overrides });
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'alert' }, { id: 'group-summary' }]);
  center = createNotificationCenter({});
});

test('creates three channels of rising importance with the given names', async () => {
  await center.configureChannels({ quiet: 'Discret', normal: 'Normal', urgent: 'Urgence' });

  expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'quiet', name: 'Discret', importance: AndroidImportance.LOW },
    { id: 'normal', name: 'Normal', importance: AndroidImportance.DEFAULT },
    { id: 'urgent', name: 'Urgence', importance: AndroidImportance.HIGH },
  ]);
});

test('lists the channels that the user turned off', async () => {
  notifee.getChannels.mockResolvedValue([
    { id: 'normal', blocked: false },
    { id: 'urgent', blocked: true },
  ]);

  expect(await center.getBlockedChannels()).toEqual(['urgent']);
});

test('makes an urgent notification audible and time-sensitive', async () => {
  expect(await displayAlert()).toMatchObject({
    android: { channelId: 'urgent', groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN },
    ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
  });
});

test('keeps a silent notification on its channel without sound', async () => {
  const { android, ios } = await displayAlert({ isSilent: true });

  expect(android).toMatchObject({
    channelId: 'urgent',
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  });
  expect(ios).not.toHaveProperty('sound');
});

test('escapes text only on Android, where it is parsed as HTML', async () => {
  const text = 'A7 & D113\n<b>closed';
  const expected = Platform.select({ android: 'A7 &amp; D113<br>&lt;b>closed', ios: text });

  expect(await displayAlert({ title: text, body: text })).toMatchObject({
    title: expected,
    body: expected,
    android: { style: { text: expected } },
  });
});

test('displays a group summary only on Android', async () => {
  await center.displayGroupSummary('Alerts');

  expect(notifee.displayNotification).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('leaves the summary out of the displayed ids', async () => {
  expect(await center.getDisplayedIds()).toEqual(['alert']);
});

test('cancels the summary with the last notification', async () => {
  await center.cancel('alert');

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['alert'], ['group-summary']]);
});

test('keeps the summary for a notification that the system does not list yet', async () => {
  await displayAlert({ id: 'replacement' });

  await center.cancel('alert');

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['alert']]);
});

test.each(['PRESS', 'DISMISSED'])('keeps no summary for a notification after %s', async type => {
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const notification = await displayAlert({ id: 'removed' });
  emitEvent({ type: EventType[type], detail: { notification } });

  await center.cancel('alert');

  expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith('group-summary');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports only presses from %s', method => {
  const listener = jest.fn();
  const [emitEvent] = notifee[method].mock.lastCall;
  center.onPress(listener);

  emitEvent({ type: EventType.DISMISSED, detail: { notification: ALERT } });
  emitEvent({ type: EventType.PRESS, detail: { notification: ALERT } });

  expect(listener.mock.calls).toEqual([[ALERT.data]]);
});

test('returns the press that launched the app once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: ALERT });

  expect(await center.getInitialPress()).toEqual(ALERT.data);
  expect(await center.getInitialPress()).toBeNull();
});

import { Platform } from 'react-native';
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';
import { ListenerSet } from '../ListenerSet';
import type { LocalNotification, NotificationCenter, NotificationData } from '../notifications';
import type { NotificationPermissions } from './permissions';

const GROUP_ID = 'alerts';
const GROUP_SUMMARY_ID = 'group-summary';

const ANDROID_CHANNELS = [
  { id: 'quiet', importance: AndroidImportance.LOW, vibration: false },
  { id: 'normal', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'urgent', importance: AndroidImportance.HIGH, sound: 'default' },
] as const;

const IOS_INTERRUPTION_LEVELS = {
  quiet: 'passive',
  normal: 'active',
  urgent: 'timeSensitive',
} as const;

const COMMON_ANDROID_OPTIONS: NotificationAndroid = {
  groupId: GROUP_ID,
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
  visibility: AndroidVisibility.PUBLIC,
  showTimestamp: true,
};

/** The library parses text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function getAndroidOptions({
  channel,
  body,
  isSilent = false,
}: LocalNotification): NotificationAndroid {
  return {
    ...COMMON_ANDROID_OPTIONS,
    ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    channelId: channel,
    onlyAlertOnce: isSilent,
    // A child that leaves alerting to the summary is silent on any channel.
    groupAlertBehavior: isSilent
      ? AndroidGroupAlertBehavior.SUMMARY
      : AndroidGroupAlertBehavior.CHILDREN,
  };
}

function getIosOptions({ channel, isSilent = false }: LocalNotification): NotificationIOS {
  const interruptionLevel = IOS_INTERRUPTION_LEVELS[isSilent ? 'quiet' : channel];
  const isAudible = interruptionLevel !== 'passive';
  return {
    // The library rejects a `sound` key whose value is undefined.
    ...(isAudible && { sound: 'default' }),
    threadId: GROUP_ID,
    interruptionLevel,
    foregroundPresentationOptions: {
      banner: isAudible,
      sound: isAudible,
      list: true,
      badge: false,
    },
  };
}

function readData({ data = {} }: Notification): NotificationData {
  const entries = Object.entries(data);
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}

async function getDisplayedIds(): Promise<string[]> {
  const notifications = await notifee.getDisplayedNotifications();
  return notifications.flatMap(({ id }) => (id === undefined || id === GROUP_SUMMARY_ID ? [] : id));
}

export function createNotificationCenter(permissions: NotificationPermissions): NotificationCenter {
  const pressListeners = new ListenerSet<NotificationData>();
  // Android posts asynchronously, so its own list can lack a notification that was just displayed.
  const postedIds = new Set<string>();
  let initialNotificationId: string | undefined;

  function handleEvent({ type, detail: { notification } }: Event): void {
    const isRemovedByUser = type === EventType.PRESS || type === EventType.DISMISSED;
    if (isRemovedByUser && notification?.id) {
      postedIds.delete(notification.id);
    }
    if (type === EventType.PRESS && notification) {
      pressListeners.emit(readData(notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    ...permissions,
    getDisplayedIds,

    configureChannels(names) {
      return notifee.createChannels(
        ANDROID_CHANNELS.map(channel => ({ ...channel, name: names[channel.id] })),
      );
    },

    async getBlockedChannels() {
      const channels = await notifee.getChannels();
      const blockedIds = channels.filter(({ blocked }) => blocked).map(({ id }) => id);
      return ANDROID_CHANNELS.map(({ id }) => id).filter(id => blockedIds.includes(id));
    },

    async display(notification) {
      const { id, title, body, data } = notification;
      postedIds.add(id);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: getAndroidOptions(notification),
        ios: getIosOptions(notification),
      });
    },

    async displayGroupSummary(title) {
      // iOS builds its own summary from `threadId`.
      if (Platform.OS === 'android') {
        await notifee.displayNotification({
          id: GROUP_SUMMARY_ID,
          title: escapeText(title),
          android: {
            ...COMMON_ANDROID_OPTIONS,
            channelId: 'normal',
            groupSummary: true,
            groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
          },
        });
      }
    },

    async cancel(id) {
      postedIds.delete(id);
      await notifee.cancelDisplayedNotification(id);
      const hasOtherNotifications = (await getDisplayedIds()).some(
        displayedId => displayedId !== id,
      );
      // Cancelling the summary cancels every notification of its group.
      if (!hasOtherNotifications && postedIds.size === 0) {
        await notifee.cancelDisplayedNotification(GROUP_SUMMARY_ID);
      }
    },

    onPress: listener => pressListeners.add(listener),

    async getInitialPress() {
      const notification = (await notifee.getInitialNotification())?.notification;
      // Android reads the activity's intent again on each call.
      if (notification === undefined || notification.id === initialNotificationId) {
        return null;
      }
      initialNotificationId = notification.id;
      return readData(notification);
    },
  };
}

import type { NotificationChannel } from '../../src/api/schema';
import { ListenerSet } from '../../src/platform/ListenerSet';
import type {
  LocalNotification,
  NotificationCenter,
  NotificationData,
} from '../../src/platform/notifications';
import type { PermissionStatus, Unsubscribe } from '../../src/platform/types';
import type { FakeDevice } from './FakeDevice';

export class FakeNotificationCenter implements NotificationCenter {
  private hasChannels = false;
  private readonly pressListeners = new ListenerSet<NotificationData>();

  constructor(private readonly device: FakeDevice) {}

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.device.getPermission('notificationPermission'));
  }

  requestPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.device.requestPermission('notificationPermission'));
  }

  configureChannels(): Promise<void> {
    this.hasChannels = true;
    return Promise.resolve();
  }

  getBlockedChannels(): Promise<NotificationChannel[]> {
    return Promise.resolve(this.device.state.blockedChannels);
  }

  /** As on a phone, a notification is dropped without the permission or on a blocked channel. */
  display(notification: LocalNotification): Promise<void> {
    if (!this.hasChannels) {
      return Promise.reject(new Error('display was called before configureChannels.'));
    }
    const { notificationPermission, blockedChannels, displayedNotifications, notificationHistory } =
      this.device.state;
    if (notificationPermission === 'granted' && !blockedChannels.includes(notification.channel)) {
      const others = displayedNotifications.filter(({ id }) => id !== notification.id);
      this.device.update({
        displayedNotifications: [...others, notification],
        notificationHistory: [...notificationHistory, notification],
      });
    }
    return Promise.resolve();
  }

  displayGroupSummary(title: string): Promise<void> {
    this.device.update({ notificationGroupTitle: title });
    return Promise.resolve();
  }

  cancel(id: string): Promise<void> {
    this.removeNotification(id);
    return Promise.resolve();
  }

  getDisplayedIds(): Promise<string[]> {
    return Promise.resolve(this.device.state.displayedNotifications.map(({ id }) => id));
  }

  onPress(listener: (data: NotificationData) => void): Unsubscribe {
    return this.pressListeners.add(listener);
  }

  getInitialPress(): Promise<NotificationData | null> {
    const { initialNotificationPress } = this.device.state;
    this.device.update({ initialNotificationPress: null });
    return Promise.resolve(initialNotificationPress);
  }

  pressNotification(id: string): void {
    const notification = this.device.state.displayedNotifications.find(item => item.id === id);
    if (notification === undefined) {
      throw new Error(`No displayed notification has the id "${id}".`);
    }
    this.removeNotification(id);
    if (this.pressListeners.isEmpty) {
      this.device.update({ initialNotificationPress: notification.data });
    } else {
      this.device.update({ appState: 'active' });
      this.pressListeners.emit(notification.data);
    }
  }

  private removeNotification(id: string): void {
    const { displayedNotifications, notificationGroupTitle } = this.device.state;
    const remaining = displayedNotifications.filter(notification => notification.id !== id);
    this.device.update({
      displayedNotifications: remaining,
      notificationGroupTitle: remaining.length > 0 ? notificationGroupTitle : null,
    });
  }
}

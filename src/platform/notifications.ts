import type { NotificationChannel } from '../api/schema';
import type { PermissionStatus, Unsubscribe } from './types';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Displaying an id again replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Returned on a press. */
  data: NotificationData;
  /** No sound, vibration or pop-up: for a rewrite, or for all but one of a batch. */
  isSilent?: boolean;
}

export interface NotificationCenter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channels. Await it before the first `display`. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** The Android channels that the user turned off. The permission stays `granted`. */
  getBlockedChannels(): Promise<NotificationChannel[]>;
  display(notification: LocalNotification): Promise<void>;
  /** Groups the displayed notifications under `title`, until the last one is removed. */
  displayGroupSummary(title: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Excludes the group summary and the notifications that the user dismissed. */
  getDisplayedIds(): Promise<string[]>;
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
  /** Returns, once, the press that launched the app. */
  getInitialPress(): Promise<NotificationData | null>;
}

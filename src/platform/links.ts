import type { Unsubscribe } from './types';

export interface ShareContent {
  title: string;
  /** The whole shared text, including its URL. */
  message: string;
}

export type SystemSettingsPage = 'app' | 'notifications' | 'locationServices';

export interface LinkHandler {
  /** Opens a tel, sms or http(s) URL. Resolves with false when no app handles it. */
  openUrl(url: string): Promise<boolean>;
  /** Opens the share sheet. Resolves when the user cancels too. */
  share(content: ShareContent): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /** The deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

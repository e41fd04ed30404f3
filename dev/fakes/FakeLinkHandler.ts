import type { LinkHandler, ShareContent, SystemSettingsPage } from '../../src/platform/links';
import { ListenerSet } from '../../src/platform/ListenerSet';
import type { Unsubscribe } from '../../src/platform/types';
import type { FakeDevice } from './FakeDevice';

export class FakeLinkHandler implements LinkHandler {
  private readonly urlListeners = new ListenerSet<string>();

  constructor(private readonly device: FakeDevice) {}

  openUrl(url: string): Promise<boolean> {
    const { canOpenUrls, openedUrls } = this.device.state;
    if (canOpenUrls) {
      this.device.update({ openedUrls: [...openedUrls, url] });
    }
    return Promise.resolve(canOpenUrls);
  }

  share(content: ShareContent): Promise<void> {
    this.device.update({ sharedContents: [...this.device.state.sharedContents, content] });
    return Promise.resolve();
  }

  openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.device.update({ openedSettingsPages: [...this.device.state.openedSettingsPages, page] });
    return Promise.resolve();
  }

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.device.state.initialUrl);
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.urlListeners.add(listener);
  }

  emitUrl(url: string): void {
    this.urlListeners.emit(url);
  }
}

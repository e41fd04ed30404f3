import type {
  BackgroundTask,
  BackgroundTaskHandler,
  BackgroundTaskScheduler,
} from '../../src/platform/backgroundTasks';
import type { FakeDevice } from './FakeDevice';
import { readPosition } from './FakeLocationProvider';

export class FakeBackgroundTaskScheduler implements BackgroundTaskScheduler {
  private handler: BackgroundTaskHandler | null = null;

  constructor(private readonly device: FakeDevice) {}

  registerHandler(handler: BackgroundTaskHandler): void {
    this.handler = handler;
  }

  setLocationUpdatesEnabled(isEnabled: boolean): Promise<void> {
    const isGranted = this.device.state.backgroundLocationPermission === 'granted';
    this.device.update({ areBackgroundLocationUpdatesEnabled: isEnabled && isGranted });
    return Promise.resolve();
  }

  /** As on a phone, a `locationChange` reaches the handler only if the app enabled the updates. */
  async runTask(type: BackgroundTask['type']): Promise<void> {
    if (this.handler === null) {
      throw new Error('The app has not called backgroundTasks.registerHandler.');
    }
    if (type === 'periodicFetch') {
      await this.handler({ type });
      return;
    }
    const result = readPosition(this.device);
    if (this.device.state.areBackgroundLocationUpdatesEnabled && result.status === 'success') {
      await this.handler({ type, position: result.position });
    }
  }
}

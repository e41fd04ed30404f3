import type { Unsubscribe } from '../../platform/types';
import type { DeviceService } from '../DeviceService';
import type { ServiceContext } from '../ServiceContext';

export class ReportService {
  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceService,
  ) {}

  /** Called on launch, resume and each network change. The result is called before the next call. */
  start(): Unsubscribe {
    return () => undefined;
  }

  runBackgroundTask(): Promise<void> {
    return Promise.resolve();
  }

  /** Called after the server deleted the device and `dataErased` was dispatched. */
  eraseData(): Promise<void> {
    return Promise.resolve();
  }
}

import { ApiError, hasErrorCode } from '../../api/ApiError';
import { deleteReport, fetchDeviceReports, putReport } from '../../api/reports';
import { selectUploadableReports } from '../../store/reportSelectors';
import { selectNow } from '../../store/selectors';
import {
  deletionRefused,
  deletionSucceeded,
  queuedReportChanged,
  sendingReportChanged,
  sentReportsReceived,
  uploadsRateLimited,
  uploadSucceeded,
} from '../../store/slices/reportsSlice';
import type { DeviceService } from '../DeviceService';
import { runConcurrently } from '../scheduling/concurrency';
import { SerialQueue } from '../scheduling/SerialQueue';
import type { ServiceContext } from '../ServiceContext';
import { getUploadFailure } from './uploadFailure';

/** Exchanges this device's reports with the server. A method rejects when it must be retried. */
export class ReportQueue {
  private readonly uploads = new SerialQueue();
  /** A deletion does not wait for a slow upload: the server's tombstone makes either order safe. */
  private readonly deletions = new SerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceService,
  ) {}

  /** Uploads one report at a time, oldest first. One that fails does not hold up the others. */
  flushUploads(): Promise<void> {
    return this.uploads.enqueue(() => {
      const reports = selectUploadableReports(this.context.store.getState());
      return runConcurrently(reports, 1, ({ id }) => this.uploadReport(id));
    });
  }

  flushDeletions(): Promise<void> {
    return this.deletions.enqueue(() => {
      const { deletedIds } = this.context.store.getState().reports;
      return runConcurrently(deletedIds, 1, id => this.sendDeletion(id));
    });
  }

  async refreshStatuses(): Promise<void> {
    const { api, store } = this.context;
    const sentBeforeRequest = store.getState().reports.sent;
    const reports = await this.device.sendRequest(credentials =>
      fetchDeviceReports(api, credentials),
    );
    // The response can predate an upload or a deletion that was acknowledged meanwhile.
    if (store.getState().reports.sent === sentBeforeRequest) {
      store.dispatch(sentReportsReceived({ reports, time: selectNow(store.getState()) }));
    }
  }

  private async uploadReport(id: string): Promise<void> {
    const { api, platform, store } = this.context;
    // A deletion or a rate limit can arrive while an earlier report is being uploaded.
    const report = selectUploadableReports(store.getState()).find(item => item.id === id);
    if (!report) {
      return;
    }
    store.dispatch(sendingReportChanged(id));
    try {
      const storedReport = await this.device.sendRequest(credentials =>
        putReport(api, credentials, report, platform.photos),
      );
      store.dispatch(uploadSucceeded(storedReport));
    } catch (error) {
      this.handleUploadError(id, error);
    } finally {
      store.dispatch(sendingReportChanged(null));
    }
  }

  private handleUploadError(id: string, error: unknown): void {
    const { store } = this.context;
    const failure = getUploadFailure(error);
    if (failure !== null) {
      store.dispatch(queuedReportChanged({ id, failure }));
    } else if (error instanceof ApiError && error.status === 429 && error.retryAfterSeconds) {
      const now = selectNow(store.getState());
      store.dispatch(uploadsRateLimited(now + error.retryAfterSeconds * 1000));
    } else {
      throw error;
    }
  }

  private async sendDeletion(id: string): Promise<void> {
    const { api, store } = this.context;
    try {
      await this.device.sendRequest(credentials => deleteReport(api, credentials, id));
      store.dispatch(deletionSucceeded(id));
    } catch (error) {
      if (!hasErrorCode(error, 'alreadyReviewed')) {
        throw error;
      }
      await this.refreshStatuses();
      store.dispatch(deletionRefused(id));
    }
  }
}

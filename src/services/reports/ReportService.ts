import type { Unsubscribe } from '../../platform/types';
import { selectPhotoFileNames, selectUploadableReports } from '../../store/reportSelectors';
import { selectBoundaries, selectNow } from '../../store/selectors';
import { type QueuedReport, reportQueued, reportUnqueued } from '../../store/slices/reportsSlice';
import type { RootState } from '../../store/store';
import { runStoreEffect } from '../../store/watchStore';
import { tickClock } from '../clock';
import type { DeviceService } from '../DeviceService';
import { logUnexpectedError } from '../logging';
import { findMunicipalityIdAt } from '../rules/geometry';
import { retryWithBackoff } from '../scheduling/backoff';
import { waitForAll } from '../scheduling/concurrency';
import type { ServiceContext } from '../ServiceContext';
import { createUuid } from '../uuid';
import { ReportPhotos } from './ReportPhotos';
import { ReportQueue } from './ReportQueue';

/** Turns the draft into a queued report, and decides when the queue is flushed. */
export class ReportService {
  readonly photos: ReportPhotos;
  readonly queue: ReportQueue;

  constructor(
    private readonly context: ServiceContext,
    device: DeviceService,
  ) {
    this.photos = new ReportPhotos(context);
    this.queue = new ReportQueue(context, device);
  }

  /** Called on launch, resume and each network change. The result is called before the next call. */
  start(): Unsubscribe {
    const { store } = this.context;
    const cleanups = [
      this.flushWhilePending(
        state => selectUploadableReports(state).map(({ id }) => id),
        () => this.queue.flushUploads(),
      ),
      this.flushWhilePending(
        state => state.reports.deletedIds,
        () => this.queue.flushDeletions(),
      ),
      runStoreEffect(
        store,
        state => selectPhotoFileNames(state).join(),
        () => void this.photos.deleteUnusedFiles().catch(logUnexpectedError),
      ),
    ];
    if (store.getState().reports.sent.some(report => report.status === 'pending')) {
      this.queue.refreshStatuses().catch(logUnexpectedError);
    }
    return () => cleanups.forEach(cleanup => cleanup());
  }

  runBackgroundTask(): Promise<void> {
    return waitForAll([this.queue.flushUploads(), this.queue.flushDeletions()]);
  }

  /** Called after the server deleted the device and `dataErased` was dispatched. */
  eraseData(): Promise<void> {
    return this.photos.deleteUnusedFiles();
  }

  /**
   * Resolves with the report's id once the report would survive a kill. When neither the storage
   * nor the server can take it, rejects and restores the draft.
   */
  async submitDraft(): Promise<string> {
    const { flushStore, store } = this.context;
    const { draft } = store.getState().reports;
    const report = this.createReportFromDraft();
    store.dispatch(reportQueued(report));
    try {
      await flushStore('reports');
    } catch (error) {
      await this.queue.flushUploads().catch(logUnexpectedError);
      if (store.getState().reports.queued.some(({ id }) => id === report.id)) {
        store.dispatch(reportUnqueued({ id: report.id, draft }));
        throw error;
      }
    }
    return report.id;
  }

  private createReportFromDraft(): QueuedReport {
    const { platform, store } = this.context;
    tickClock(store);
    const state = store.getState();
    const { themeId, location, note, photoFileName } = state.reports.draft;
    const municipalityId = location && findMunicipalityIdAt(selectBoundaries(state), location);
    if (themeId === null || location === null || municipalityId === null) {
      throw new Error('The draft requires a themeId and a location inside a municipality.');
    }
    return {
      id: createUuid(platform),
      municipalityId,
      themeId,
      lat: location.lat,
      lng: location.lng,
      note: note.trim() || null,
      createdAt: new Date(selectNow(state)).toISOString(),
      photoFileName,
      failure: null,
    };
  }

  /** While online, retries `flush` until it succeeds, and starts over when the ids change. */
  private flushWhilePending(
    selectIds: (state: RootState) => string[],
    flush: () => Promise<void>,
  ): Unsubscribe {
    const { platform, store } = this.context;
    return runStoreEffect(
      store,
      state => selectIds(state).join(),
      ids => (ids !== '' && platform.network.isOnline() ? retryWithBackoff(flush) : undefined),
    );
  }
}

import { ApiError } from '../api/ApiError';
import type { Cached } from '../api/client';
import { fetchMunicipalityContent, fetchSharedContent } from '../api/content';
import type { MunicipalityContent } from '../api/schema';
import { fetchBoundaries, fetchMunicipalities } from '../api/territory';
import type { Unsubscribe } from '../platform/types';
import { selectArticleImagePaths, selectInfoFilePaths } from '../store/contentSelectors';
import { selectCurrentMunicipalityId, selectMunicipalities, selectNow } from '../store/selectors';
import {
  municipalityContentFailed,
  municipalityContentsReceived,
  sharedContentReceived,
} from '../store/slices/contentSlice';
import { fullSyncCompleted } from '../store/slices/syncSlice';
import {
  boundariesReceived,
  municipalitiesFailed,
  municipalitiesReceived,
} from '../store/slices/territorySlice';
import { runStoreEffect } from '../store/watchStore';
import { retryWithBackoff } from './scheduling/backoff';
import { runConcurrently, waitForAll } from './scheduling/concurrency';
import { SerialQueue } from './scheduling/SerialQueue';
import type { ServiceContext } from './ServiceContext';

const CURRENT_SYNC_INTERVAL_MS = 5 * 60 * 1000;
export const FULL_SYNC_INTERVAL_MS = 60 * 60 * 1000;
/** Phones allow about five connections to a host: two are streams, and one stays free for polls. */
const DOWNLOAD_CONCURRENCY = 2;

/** Keeps the territory, and the text and article images of every municipality, available offline. */
export class ContentService {
  private readonly fullSyncQueue = new SerialQueue();

  constructor(private readonly context: ServiceContext) {}

  start(): Unsubscribe {
    return runStoreEffect(this.context.store, selectCurrentMunicipalityId, id => {
      const startSync = (): Unsubscribe =>
        retryWithBackoff(() => this.syncContent(id), CURRENT_SYNC_INTERVAL_MS);
      let cancelRetry = startSync();
      const timer = setInterval(() => {
        cancelRetry();
        cancelRetry = startSync();
      }, CURRENT_SYNC_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        cancelRetry();
      };
    });
  }

  /** Revalidates the shared content and that of municipality `id`. */
  async refreshContent(id: string | null): Promise<void> {
    await waitForAll([this.refreshSharedContent(), this.refreshContents(id === null ? [] : [id])]);
  }

  /** Fetches the list of municipalities, with the alert level of each. */
  async refreshMunicipalities(): Promise<void> {
    const { api, store } = this.context;
    try {
      store.dispatch(municipalitiesReceived(await fetchMunicipalities(api)));
    } catch (error) {
      store.dispatch(municipalitiesFailed());
      throw error;
    }
  }

  /** Resolves with the local URI of the server file at `path`, which it downloads if needed. */
  async downloadFile(path: string): Promise<string> {
    try {
      return await this.context.platform.files.download(this.getFileUrl(path));
    } catch (error) {
      throw new ApiError('networkError', `Download of ${path} failed: ${String(error)}`);
    }
  }

  private getFileUrl(path: string): string {
    return this.context.platform.config.apiUrl + path;
  }

  /** The current municipality comes first, and a failed step does not prevent the next. */
  private syncContent(currentId: string | null): Promise<void> {
    const currentContent = this.refreshContent(currentId);
    return waitForAll([
      currentContent,
      this.fullSyncQueue.enqueue(() => Promise.allSettled([currentContent])),
      this.fullSyncQueue.enqueue(() => this.syncTerritoryIfDue()),
      this.fullSyncQueue.enqueue(() => this.downloadArticleImages()),
    ]);
  }

  private downloadArticleImages(): Promise<void> {
    const paths = selectArticleImagePaths(this.context.store.getState());
    return runConcurrently(paths, DOWNLOAD_CONCURRENCY, path => this.downloadFile(path));
  }

  private isFullSyncDue(): boolean {
    const state = this.context.store.getState();
    const isIncomplete =
      state.territory.boundaries === null ||
      selectMunicipalities(state).some(({ id }) => !state.content.byMunicipalityId[id]);
    const ageMs = Math.abs(selectNow(state) - state.sync.lastFullSyncTime);
    return isIncomplete || ageMs >= FULL_SYNC_INTERVAL_MS;
  }

  private async syncTerritoryIfDue(): Promise<void> {
    if (!this.isFullSyncDue()) {
      return;
    }
    const { platform, store } = this.context;
    await waitForAll([this.refreshMunicipalities(), this.refreshBoundaries()]);
    await this.refreshContents(selectMunicipalities(store.getState()).map(({ id }) => id));

    const state = store.getState();
    store.dispatch(fullSyncCompleted(selectNow(state)));
    const paths = [...selectArticleImagePaths(state), ...selectInfoFilePaths(state)];
    await platform.files.deleteAllExcept(paths.map(path => this.getFileUrl(path)));
  }

  private async refreshBoundaries(): Promise<void> {
    const { api, store } = this.context;
    const boundaries = await fetchBoundaries(api, store.getState().territory.boundaries);
    store.dispatch(boundariesReceived(boundaries));
  }

  private async refreshSharedContent(): Promise<void> {
    const { api, store } = this.context;
    const shared = await fetchSharedContent(api, store.getState().content.shared);
    store.dispatch(sharedContentReceived(shared));
  }

  /** Dispatches once for all of `ids`, because each change rewrites the stored content. */
  private async refreshContents(ids: readonly string[]): Promise<void> {
    const { api, store } = this.context;
    const contents: Record<string, Cached<MunicipalityContent>> = {};
    const initialContents = store.getState().content.byMunicipalityId;
    try {
      await runConcurrently(ids, DOWNLOAD_CONCURRENCY, async id => {
        try {
          contents[id] = await fetchMunicipalityContent(api, id, initialContents[id] ?? null);
        } catch (error) {
          store.dispatch(municipalityContentFailed(id));
          throw error;
        }
      });
    } finally {
      const state = store.getState();
      // Content that another request stored meanwhile can be newer than this batch.
      const entries = Object.entries(contents).filter(
        ([id]) => state.content.byMunicipalityId[id] === initialContents[id],
      );
      const receivedAt = new Date(selectNow(state)).toISOString();
      store.dispatch(
        municipalityContentsReceived({ contents: Object.fromEntries(entries), receivedAt }),
      );
    }
  }
}

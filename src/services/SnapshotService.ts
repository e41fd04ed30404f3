import type { Cached } from '../api/client';
import type { Snapshot } from '../api/schema';
import { fetchSnapshot, openSnapshotStream } from '../api/snapshots';
import type { Unsubscribe } from '../platform/types';
import {
  selectCurrentMunicipalityId,
  selectNow,
  selectPolledMunicipalityIds,
  selectSnapshot,
  selectSnapshotVersion,
} from '../store/selectors';
import { snapshotFailed, snapshotReceived } from '../store/slices/snapshotsSlice';
import { runStoreEffect, watchStore } from '../store/watchStore';
import { correctClock, tickClock } from './clock';
import { logUnexpectedError } from './logging';
import { isOlderSnapshot } from './rules/situation';
import type { ServiceContext } from './ServiceContext';

export const POLL_INTERVAL_MS = 30_000;

/** Streams the current municipality's snapshot, and polls every municipality that is on screen. */
export class SnapshotService {
  /** Holds an id once per observer. */
  private readonly observedIds: string[] = [];
  private readonly lastRequestNumbers = new Map<string, number>();

  /** `onPolledChange` is called when a poll finds a change that no stream had delivered. */
  constructor(
    private readonly context: ServiceContext,
    private readonly onPolledChange: () => void,
  ) {}

  start(): Unsubscribe {
    const { store } = this.context;
    const timer = setInterval(() => void this.refreshAll(), POLL_INTERVAL_MS);
    const cleanups = [
      () => clearInterval(timer),
      runStoreEffect(store, selectCurrentMunicipalityId, id => this.openStream(id)),
      watchStore(
        store,
        state => selectPolledMunicipalityIds(state).join(),
        () => void this.refreshAll(),
      ),
      // A followed municipality has no stream, so its notification is the first sign of a change.
      watchStore(
        store,
        state => state.notifications.shown,
        () => this.refreshFollowed(),
      ),
    ];
    void this.refreshAll();
    return () => cleanups.forEach(cleanup => cleanup());
  }

  /** Includes `id` in every poll until the returned function is called. */
  observeMunicipality(id: string): Unsubscribe {
    if (!this.getPolledIds().includes(id)) {
      void this.refreshMunicipality(id);
    }
    this.observedIds.push(id);
    return () => {
      this.observedIds.splice(this.observedIds.indexOf(id), 1);
    };
  }

  async refreshAll(): Promise<void> {
    await Promise.all(this.getPolledIds().map(id => this.refreshMunicipality(id)));
  }

  /** Never rejects: a failure keeps the last snapshot and marks it stale. */
  async refreshMunicipality(id: string): Promise<void> {
    const { api, store } = this.context;
    const cached = store.getState().snapshots.byMunicipalityId[id] ?? null;
    const requestNumber = (this.lastRequestNumbers.get(id) ?? 0) + 1;
    this.lastRequestNumbers.set(id, requestNumber);
    const requestStartTime = Date.now();
    try {
      const { snapshot, serverTime } = await fetchSnapshot(api, id, cached);
      if (serverTime !== null) {
        correctClock(store, serverTime, requestStartTime);
      }
      const previous = selectSnapshot(store.getState(), id);
      this.storeSnapshot(snapshot);
      if (previous && previous !== selectSnapshot(store.getState(), id)) {
        this.onPolledChange();
      }
    } catch (error) {
      logUnexpectedError(error);
      if (this.lastRequestNumbers.get(id) === requestNumber) {
        store.dispatch(snapshotFailed(id));
      }
    }
  }

  private getPolledIds(): string[] {
    const ids = selectPolledMunicipalityIds(this.context.store.getState());
    return [...new Set([...ids, ...this.observedIds])];
  }

  private refreshFollowed(): void {
    for (const id of this.context.store.getState().settings.followedMunicipalityIds) {
      void this.refreshMunicipality(id);
    }
  }

  private openStream(id: string | null): Unsubscribe | undefined {
    if (id === null) {
      return undefined;
    }
    return openSnapshotStream(this.context.platform, id, data =>
      this.storeSnapshot({ data, etag: null }),
    );
  }

  private storeSnapshot(snapshot: Cached<Snapshot>): void {
    const { store } = this.context;
    tickClock(store);
    const held = selectSnapshotVersion(store.getState(), snapshot.data.municipalityId);
    if (!held || !isOlderSnapshot(snapshot.data, held, selectNow(store.getState()))) {
      store.dispatch(snapshotReceived(snapshot));
    }
  }
}

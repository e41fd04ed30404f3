import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Cached } from '../../api/client';
import type { Snapshot } from '../../api/schema';
import { createCachedSchema } from '../../api/schemas/common';
import { snapshotSchema } from '../../api/schemas/snapshot';
import { dataErased } from '../actions';
import { isSameJson } from '../isSameJson';
import type { SlicePersistence } from '../persistence/persistSlice';

interface SnapshotsState {
  /** A snapshot is replaced only when its content changes. `sync` has its latest confirmation. */
  byMunicipalityId: Record<string, Cached<Snapshot>>;
  /** The municipalities whose last poll failed. */
  failedIds: Record<string, true>;
}

export const snapshotsPersistence: SlicePersistence<SnapshotsState> = {
  version: 1,
  fields: { byMunicipalityId: v.record(v.string(), createCachedSchema(snapshotSchema)) },
};

const initialState: SnapshotsState = { byMunicipalityId: {}, failedIds: {} };

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    /** A snapshot from the stream has no ETag. */
    snapshotReceived(state, action: PayloadAction<Cached<Snapshot>>) {
      const { data, etag } = action.payload;
      const id = data.municipalityId;
      const held = original(state)?.byMunicipalityId[id];
      delete state.failedIds[id];
      if (!held || !isSameJson(held.data, { ...data, confirmedAt: held.data.confirmedAt })) {
        state.byMunicipalityId[id] = action.payload;
      } else if (etag !== null && etag !== held.etag) {
        state.byMunicipalityId[id] = { data: held.data, etag };
      }
    },
    snapshotFailed(state, action: PayloadAction<string>) {
      state.failedIds[action.payload] = true;
    },
  },
  // The cached snapshots show which municipalities the user visited.
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const { snapshotReceived, snapshotFailed } = snapshotsSlice.actions;

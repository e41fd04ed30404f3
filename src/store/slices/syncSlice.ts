import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timestampSchema } from '../../api/schemas/common';
import type { SnapshotVersion } from '../../services/rules/situation';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';
import { municipalityContentsReceived } from './contentSlice';
import { snapshotReceived } from './snapshotsSlice';

/** The times that change on every request, kept apart so that storing them rewrites no content. */
interface SyncState {
  snapshotVersions: Record<string, SnapshotVersion>;
  contentUpdatedAt: Record<string, string>;
  /** In epoch milliseconds. */
  lastFullSyncTime: number;
}

export const syncPersistence: SlicePersistence<SyncState> = {
  version: 1,
  fields: {
    snapshotVersions: v.record(
      v.string(),
      v.object({ revision: v.number(), confirmedAt: timestampSchema }),
    ),
    contentUpdatedAt: v.record(v.string(), timestampSchema),
    lastFullSyncTime: v.number(),
  },
};

const initialState: SyncState = { snapshotVersions: {}, contentUpdatedAt: {}, lastFullSyncTime: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    fullSyncCompleted(state, action: PayloadAction<number>) {
      state.lastFullSyncTime = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotReceived, (state, action) => {
        const { municipalityId, revision, confirmedAt } = action.payload.data;
        state.snapshotVersions[municipalityId] = { revision, confirmedAt };
      })
      .addCase(municipalityContentsReceived, (state, action) => {
        for (const id of Object.keys(action.payload.contents)) {
          state.contentUpdatedAt[id] = action.payload.receivedAt;
        }
      })
      .addCase(dataErased, () => initialState),
});

export const { fullSyncCompleted } = syncSlice.actions;

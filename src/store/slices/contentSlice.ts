import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Cached } from '../../api/client';
import type { MunicipalityContent, SharedContent } from '../../api/schema';
import { createCachedSchema } from '../../api/schemas/common';
import { municipalityContentSchema, sharedContentSchema } from '../../api/schemas/content';
import { isSameJson } from '../isSameJson';
import type { SlicePersistence } from '../persistence/persistSlice';

type ContentsByMunicipalityId = Record<string, Cached<MunicipalityContent>>;

interface ContentState {
  /** Null until the first sync. */
  shared: Cached<SharedContent> | null;
  byMunicipalityId: ContentsByMunicipalityId;
  /** The municipalities whose last request failed. */
  failedIds: Record<string, true>;
}

export const contentPersistence: SlicePersistence<ContentState> = {
  version: 1,
  fields: {
    shared: createCachedSchema(sharedContentSchema),
    byMunicipalityId: v.record(v.string(), createCachedSchema(municipalityContentSchema)),
  },
};

const initialState: ContentState = { shared: null, byMunicipalityId: {}, failedIds: {} };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    sharedContentReceived(state, action: PayloadAction<Cached<SharedContent>>) {
      if (!isSameJson(original(state)?.shared, action.payload)) {
        state.shared = action.payload;
      }
    },
    municipalityContentsReceived(
      state,
      action: PayloadAction<{ contents: ContentsByMunicipalityId; receivedAt: string }>,
    ) {
      for (const [id, content] of Object.entries(action.payload.contents)) {
        delete state.failedIds[id];
        if (!isSameJson(original(state)?.byMunicipalityId[id], content)) {
          state.byMunicipalityId[id] = content;
        }
      }
    },
    municipalityContentFailed(state, action: PayloadAction<string>) {
      state.failedIds[action.payload] = true;
    },
  },
});

export const { sharedContentReceived, municipalityContentsReceived, municipalityContentFailed } =
  contentSlice.actions;

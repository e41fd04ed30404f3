import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Cached } from '../../api/client';
import type { BoundaryCollection, Municipality } from '../../api/schema';
import { createCachedSchema } from '../../api/schemas/common';
import {
  boundaryCollectionSchema,
  type MunicipalityInfo,
  municipalityInfoSchema,
} from '../../api/schemas/territory';
import { isSameJson } from '../isSameJson';
import type { SlicePersistence } from '../persistence/persistSlice';

/** `boundaries` and `municipalities` are null until the first sync. */
interface TerritoryState {
  boundaries: Cached<BoundaryCollection> | null;
  municipalities: MunicipalityInfo[] | null;
  /** Alert levels by municipality id. They carry no expiry, so they are not stored. */
  statuses: Record<string, Municipality>;
}

export const territoryPersistence: SlicePersistence<TerritoryState> = {
  version: 1,
  fields: {
    boundaries: createCachedSchema(boundaryCollectionSchema),
    municipalities: v.array(municipalityInfoSchema),
  },
};

const initialState: TerritoryState = { boundaries: null, municipalities: null, statuses: {} };

export const territorySlice = createSlice({
  name: 'territory',
  initialState,
  reducers: {
    boundariesReceived(state, action: PayloadAction<Cached<BoundaryCollection>>) {
      if (!isSameJson(original(state)?.boundaries, action.payload)) {
        state.boundaries = action.payload;
      }
    },
    municipalitiesReceived(state, action: PayloadAction<Municipality[]>) {
      const municipalities = action.payload.map(({ id, name, postalCodes, timeZone }) => ({
        id,
        name,
        postalCodes,
        timeZone,
      }));
      if (!isSameJson(original(state)?.municipalities, municipalities)) {
        state.municipalities = municipalities;
      }
      state.statuses = Object.fromEntries(action.payload.map(item => [item.id, item]));
    },
    municipalitiesFailed(state) {
      state.statuses = initialState.statuses;
    },
  },
});

export const { boundariesReceived, municipalitiesReceived, municipalitiesFailed } =
  territorySlice.actions;

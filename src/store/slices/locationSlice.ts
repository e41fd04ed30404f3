import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nullableStringSchema } from '../../api/schemas/common';
import type { Position, PositionFailure } from '../../platform/location';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';
import { manualMunicipalityChanged } from './settingsSlice';

interface LocationState {
  position: Position | null;
  positionFailure: PositionFailure | null;
  /** The municipality that contains `position`. */
  detectedMunicipalityId: string | null;
  /** The last one detected or chosen, kept for when the position names none. */
  lastMunicipalityId: string | null;
}

/** The position is never stored. */
export const locationPersistence: SlicePersistence<LocationState> = {
  version: 1,
  fields: { lastMunicipalityId: nullableStringSchema },
};

const initialState: LocationState = {
  position: null,
  positionFailure: null,
  detectedMunicipalityId: null,
  lastMunicipalityId: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionReceived(
      state,
      action: PayloadAction<{ position: Position; municipalityId: string | null }>,
    ) {
      const { position, municipalityId } = action.payload;
      state.position = position;
      state.positionFailure = null;
      state.detectedMunicipalityId = municipalityId;
      state.lastMunicipalityId = municipalityId ?? state.lastMunicipalityId;
    },
    /** The payload is null when the user turned location off. */
    positionLost(state, action: PayloadAction<PositionFailure | null>) {
      state.position = null;
      state.positionFailure = action.payload;
      state.detectedMunicipalityId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(manualMunicipalityChanged, (state, action) => {
        state.lastMunicipalityId =
          action.payload ?? state.detectedMunicipalityId ?? state.lastMunicipalityId;
      })
      .addCase(dataErased, () => initialState),
});

export const { positionReceived, positionLost } = locationSlice.actions;

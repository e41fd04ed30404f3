import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Topic } from '../../api/schema';
import { nullableStringSchema } from '../../api/schemas/common';
import { LIMITS } from '../../services/rules/limits';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';

const settingsSchema = v.object({
  hasCompletedOnboarding: v.boolean(),
  language: v.picklist(['system', 'fr', 'en']),
  appearance: v.picklist(['system', 'light', 'dark']),
  /** The mode that the user asked for. See `selectEffectiveLocationMode`. */
  locationMode: v.picklist(['off', 'foreground', 'background']),
  notificationToggles: v.object({
    crisis: v.boolean(),
    weather: v.boolean(),
    forestFire: v.boolean(),
    technological: v.boolean(),
  }),
  manualMunicipalityId: nullableStringSchema,
  followedMunicipalityIds: v.array(v.string()),
  checkedKitItemIds: v.array(v.string()),
});

type SettingsState = v.InferOutput<typeof settingsSchema>;
type LanguageSetting = SettingsState['language'];
export type Appearance = SettingsState['appearance'];
export type LocationMode = SettingsState['locationMode'];

export const settingsPersistence: SlicePersistence<SettingsState> = {
  version: 1,
  fields: settingsSchema.entries,
};

const initialState: SettingsState = {
  hasCompletedOnboarding: false,
  language: 'system',
  appearance: 'system',
  locationMode: 'off',
  notificationToggles: { crisis: true, weather: true, forestFire: true, technological: true },
  manualMunicipalityId: null,
  followedMunicipalityIds: [],
  checkedKitItemIds: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    onboardingCompleted(state) {
      state.hasCompletedOnboarding = true;
    },
    languageChanged(state, action: PayloadAction<LanguageSetting>) {
      state.language = action.payload;
    },
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    locationModeChanged(state, action: PayloadAction<LocationMode>) {
      state.locationMode = action.payload;
    },
    notificationToggleChanged(state, action: PayloadAction<{ topic: Topic; isEnabled: boolean }>) {
      state.notificationToggles[action.payload.topic] = action.payload.isEnabled;
    },
    /** Null clears the choice, and the position decides again. */
    manualMunicipalityChanged(state, action: PayloadAction<string | null>) {
      state.manualMunicipalityId = action.payload;
    },
    municipalityFollowed(state, action: PayloadAction<string>) {
      const ids = state.followedMunicipalityIds;
      if (!ids.includes(action.payload) && ids.length < LIMITS.followedMunicipalityCount) {
        ids.push(action.payload);
      }
    },
    municipalityUnfollowed(state, action: PayloadAction<string>) {
      state.followedMunicipalityIds = state.followedMunicipalityIds.filter(
        id => id !== action.payload,
      );
    },
    kitItemToggled(state, { payload: itemId }: PayloadAction<string>) {
      const ids = state.checkedKitItemIds;
      state.checkedKitItemIds = ids.includes(itemId)
        ? ids.filter(id => id !== itemId)
        : [...ids, itemId];
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const {
  onboardingCompleted,
  languageChanged,
  appearanceChanged,
  locationModeChanged,
  notificationToggleChanged,
  manualMunicipalityChanged,
  municipalityFollowed,
  municipalityUnfollowed,
  kitItemToggled,
} = settingsSlice.actions;

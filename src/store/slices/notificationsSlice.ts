import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Notification } from '../../api/schema';
import { nullableStringSchema } from '../../api/schemas/common';
import { notificationListSchema } from '../../api/schemas/notifications';
import { dataErased } from '../actions';
import { isSameJson } from '../isSameJson';
import type { SlicePersistence } from '../persistence/persistSlice';

const MAX_SHOWN_COUNT = 1000;

interface NotificationsState {
  /** Those that already alerted the user, oldest first. */
  shown: Pick<Notification, 'id' | 'eventId'>[];
  /** The shown ones that are still active, most urgent first. */
  active: Notification[];
  /** The active ones that the system could not display, until the user dismisses their banner. */
  bannerIds: string[];
}

export const notificationsPersistence: SlicePersistence<NotificationsState> = {
  version: 1,
  fields: {
    shown: v.array(v.object({ id: v.string(), eventId: nullableStringSchema })),
    active: notificationListSchema,
    bannerIds: v.array(v.string()),
  },
};

const initialState: NotificationsState = { shown: [], active: [], bannerIds: [] };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsShown(
      state,
      action: PayloadAction<{ active: Notification[]; newBannerIds: string[] }>,
    ) {
      const { active, newBannerIds } = action.payload;
      const previous = original(state) ?? initialState;
      if (isSameJson(previous.active, active)) {
        return;
      }
      const activeIds = new Set(active.map(({ id }) => id));
      state.shown = [
        ...previous.shown.filter(({ id }) => !activeIds.has(id)).slice(-MAX_SHOWN_COUNT),
        ...active.map(({ id, eventId }) => ({ id, eventId })),
      ];
      state.active = active;
      state.bannerIds = [...previous.bannerIds.filter(id => activeIds.has(id)), ...newBannerIds];
    },
    bannerDismissed(state, action: PayloadAction<string>) {
      state.bannerIds = state.bannerIds.filter(id => id !== action.payload);
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const { notificationsShown, bannerDismissed } = notificationsSlice.actions;

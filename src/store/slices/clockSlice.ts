import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SlicePersistence } from '../persistence/persistSlice';

interface ClockState {
  /** The phone's time at the last tick, in epoch milliseconds. */
  deviceTime: number;
  /** The server's time minus the phone's. */
  offsetMs: number;
}

export const clockPersistence: SlicePersistence<ClockState> = {
  version: 1,
  fields: { offsetMs: v.number() },
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ deviceTime: Date.now(), offsetMs: 0 }),
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.deviceTime = action.payload;
    },
    clockOffsetChanged(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
});

export const { clockTicked, clockOffsetChanged } = clockSlice.actions;

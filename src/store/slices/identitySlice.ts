import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dataErased } from '../actions';

/** Not stored: the device id and secret are in the keychain, and each launch registers again. */
interface IdentityState {
  registrationStatus: 'pending' | 'registered' | 'failed';
  registeredAt: string | null;
}

const initialState: IdentityState = { registrationStatus: 'pending', registeredAt: null };

export const identitySlice = createSlice({
  name: 'identity',
  initialState,
  reducers: {
    registrationStarted(state) {
      if (state.registrationStatus === 'registered') {
        state.registrationStatus = 'pending';
      }
    },
    registrationSucceeded(state, action: PayloadAction<string>) {
      state.registrationStatus = 'registered';
      state.registeredAt = action.payload;
    },
    registrationFailed(state) {
      state.registrationStatus = 'failed';
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const { registrationStarted, registrationSucceeded, registrationFailed } =
  identitySlice.actions;

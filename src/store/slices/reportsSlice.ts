import { createSlice } from '@reduxjs/toolkit';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';

type ReportsState = object;

export const reportsPersistence: SlicePersistence<ReportsState> = { version: 1, fields: {} };

const initialState: ReportsState = {};

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

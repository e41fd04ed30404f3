import { createSlice } from '@reduxjs/toolkit';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';

type AgentState = object;

export const agentPersistence: SlicePersistence<AgentState> = { version: 1, fields: {} };

const initialState: AgentState = {};

export const agentSlice = createSlice({
  name: 'agent',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

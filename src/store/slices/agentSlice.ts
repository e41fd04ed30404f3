import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Account, StaffReportPage } from '../../api/schema';
import {
  type EventDraft,
  eventDraftSchema,
  type UpdateDraft,
  updateDraftSchema,
} from '../../services/agent/eventDrafts';
import { dataErased } from '../actions';
import type { SlicePersistence } from '../persistence/persistSlice';

/** The token is never in the store: `AgentService` keeps it in the keychain. */
interface AgentState {
  sessionStatus: 'loading' | 'signedOut' | 'expired' | 'signedIn';
  /** Kept after an expiry, for the sign-in form's identifier. */
  account: Account | null;
  /** The loaded part of each review queue, by municipality id. */
  pendingReports: Record<string, StaffReportPage>;
  /** By municipality id. */
  eventDrafts: Record<string, EventDraft>;
  /** By event id. */
  updateDrafts: Record<string, UpdateDraft>;
  /** By report id. */
  rejectReasonDrafts: Record<string, string>;
}

export const agentPersistence: SlicePersistence<AgentState> = {
  version: 1,
  fields: {
    eventDrafts: v.record(v.string(), eventDraftSchema),
    updateDrafts: v.record(v.string(), updateDraftSchema),
    rejectReasonDrafts: v.record(v.string(), v.string()),
  },
};

const initialState: AgentState = {
  sessionStatus: 'loading',
  account: null,
  pendingReports: {},
  eventDrafts: {},
  updateDrafts: {},
  rejectReasonDrafts: {},
};

const signedOutState: AgentState = { ...initialState, sessionStatus: 'signedOut' };

export const agentSlice = createSlice({
  name: 'agent',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Account>) {
      state.sessionStatus = 'signedIn';
      state.account = action.payload;
    },
    /** Keeps the drafts, unlike `agentSignedOut`. */
    sessionEnded(state, action: PayloadAction<'signedOut' | 'expired'>) {
      state.sessionStatus = action.payload;
      state.pendingReports = {};
    },
    agentSignedOut: () => signedOutState,
    pendingReportsReceived(
      state,
      action: PayloadAction<{ municipalityId: string; page: StaffReportPage }>,
    ) {
      if (state.sessionStatus === 'signedIn') {
        state.pendingReports[action.payload.municipalityId] = action.payload.page;
      }
    },
    reportReviewed(state, { payload }: PayloadAction<{ id: string; municipalityId: string }>) {
      delete state.rejectReasonDrafts[payload.id];
      const page = state.pendingReports[payload.municipalityId];
      const index = page?.items.findIndex(report => report.id === payload.id) ?? -1;
      if (page && index >= 0) {
        page.items.splice(index, 1);
        page.totalCount -= 1;
      }
    },
    rejectReasonChanged(state, action: PayloadAction<{ reportId: string; reason: string }>) {
      state.rejectReasonDrafts[action.payload.reportId] = action.payload.reason;
    },
    eventDraftChanged(state, action: PayloadAction<{ municipalityId: string; draft: EventDraft }>) {
      state.eventDrafts[action.payload.municipalityId] = action.payload.draft;
    },
    eventDraftRemoved(state, { payload: municipalityId }: PayloadAction<string>) {
      delete state.eventDrafts[municipalityId];
    },
    updateDraftChanged(state, action: PayloadAction<{ eventId: string; draft: UpdateDraft }>) {
      state.updateDrafts[action.payload.eventId] = action.payload.draft;
    },
    updateDraftRemoved(state, { payload: eventId }: PayloadAction<string>) {
      delete state.updateDrafts[eventId];
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => signedOutState),
});

export const {
  sessionStarted,
  sessionEnded,
  agentSignedOut,
  pendingReportsReceived,
  reportReviewed,
  rejectReasonChanged,
  eventDraftChanged,
  eventDraftRemoved,
  updateDraftChanged,
  updateDraftRemoved,
} = agentSlice.actions;

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { DeviceReport } from '../../api/schema';
import { coordinatesEntries, nullableStringSchema, themeKeySchema } from '../../api/schemas/common';
import { deviceReportSchema, reportContentEntries } from '../../api/schemas/reports';
import { dataErased } from '../actions';
import { isSameJson } from '../isSameJson';
import type { SlicePersistence } from '../persistence/persistSlice';

const draftSchema = v.object({
  stepIndex: v.number(),
  themeId: v.nullable(themeKeySchema),
  location: v.nullable(v.object(coordinatesEntries)),
  note: v.string(),
  photoFileName: nullableStringSchema,
  /** Device time. Set while the camera or the gallery is open, when the system may kill the app. */
  pickerOpenedAt: v.nullable(v.number()),
});

const queuedReportSchema = v.object({
  ...reportContentEntries,
  photoFileName: nullableStringSchema,
  /** Why the server refused the report, which then waits for the user's retry. */
  failure: v.nullable(
    v.picklist(['reportingDisabled', 'outsideCoveredArea', 'invalidPhoto', 'refused']),
  ),
});

export type ReportDraft = v.InferOutput<typeof draftSchema>;
export type QueuedReport = v.InferOutput<typeof queuedReportSchema>;
export type UploadFailure = NonNullable<QueuedReport['failure']>;

interface ReportsState {
  draft: ReportDraft;
  /** The reports that the server has not acknowledged, oldest first. */
  queued: QueuedReport[];
  sent: DeviceReport[];
  /** Tombstones: ids deleted on the phone, whose deletion the server has not acknowledged. */
  deletedIds: string[];
  /** Ids that were reviewed before their deletion reached the server. */
  refusedDeletionIds: string[];
  /** Not stored, so that an upload interrupted by a kill is queued again. */
  sendingId: string | null;
  /** Both in server time, as epoch milliseconds. */
  rateLimitedUntil: number | null;
  refreshedAt: number | null;
}

export const reportsPersistence: SlicePersistence<ReportsState> = {
  version: 1,
  fields: {
    draft: draftSchema,
    // An invalid entry is dropped alone, not with the whole queue.
    queued: v.pipe(
      v.array(v.unknown()),
      v.transform(entries => entries.filter(entry => v.is(queuedReportSchema, entry))),
    ),
    sent: v.array(deviceReportSchema),
    deletedIds: v.array(v.string()),
    rateLimitedUntil: v.nullable(v.number()),
    refreshedAt: v.nullable(v.number()),
  },
};

export const EMPTY_REPORT_DRAFT: ReportDraft = {
  stepIndex: 0,
  themeId: null,
  location: null,
  note: '',
  photoFileName: null,
  pickerOpenedAt: null,
};

const initialState: ReportsState = {
  draft: EMPTY_REPORT_DRAFT,
  queued: [],
  sent: [],
  deletedIds: [],
  refusedDeletionIds: [],
  sendingId: null,
  rateLimitedUntil: null,
  refreshedAt: null,
};

function omitReport<Report extends { id: string }>(reports: Report[], id: string): Report[] {
  return reports.filter(report => report.id !== id);
}

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportDraftChanged(state, action: PayloadAction<Partial<ReportDraft>>) {
      Object.assign(state.draft, action.payload);
    },
    reportQueued(state, action: PayloadAction<QueuedReport>) {
      state.queued.push(action.payload);
      state.draft = EMPTY_REPORT_DRAFT;
    },
    reportUnqueued(state, action: PayloadAction<{ id: string; draft: ReportDraft }>) {
      state.queued = omitReport(state.queued, action.payload.id);
      state.draft = action.payload.draft;
    },
    queuedReportChanged(state, { payload }: PayloadAction<Partial<QueuedReport> & { id: string }>) {
      state.queued = state.queued.map(report =>
        report.id === payload.id ? { ...report, ...payload } : report,
      );
    },
    sendingReportChanged(state, action: PayloadAction<string | null>) {
      state.sendingId = action.payload;
    },
    /** Ignores a report that was deleted or erased during its upload. */
    uploadSucceeded(state, { payload: report }: PayloadAction<DeviceReport>) {
      if (state.queued.some(({ id }) => id === report.id)) {
        state.queued = omitReport(state.queued, report.id);
        state.sent.unshift(report);
      }
    },
    uploadsRateLimited(state, action: PayloadAction<number>) {
      state.rateLimitedUntil = action.payload;
    },
    reportDeleted(state, { payload: id }: PayloadAction<string>) {
      state.queued = omitReport(state.queued, id);
      state.deletedIds.push(id);
    },
    deletionSucceeded(state, { payload: id }: PayloadAction<string>) {
      state.deletedIds = state.deletedIds.filter(deletedId => deletedId !== id);
      state.sent = omitReport(state.sent, id);
    },
    deletionRefused(state, { payload: id }: PayloadAction<string>) {
      state.deletedIds = state.deletedIds.filter(deletedId => deletedId !== id);
      state.refusedDeletionIds.push(id);
    },
    sentReportsReceived(state, action: PayloadAction<{ reports: DeviceReport[]; time: number }>) {
      const { reports, time } = action.payload;
      state.refreshedAt = time;
      if (!isSameJson(original(state)?.sent, reports)) {
        state.sent = reports;
        // A queued report is listed when the response to its upload was lost.
        state.queued = state.queued.filter(({ id }) => !reports.some(report => report.id === id));
      }
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const {
  reportDraftChanged,
  reportQueued,
  reportUnqueued,
  queuedReportChanged,
  sendingReportChanged,
  uploadSucceeded,
  uploadsRateLimited,
  reportDeleted,
  deletionSucceeded,
  deletionRefused,
  sentReportsReceived,
} = reportsSlice.actions;

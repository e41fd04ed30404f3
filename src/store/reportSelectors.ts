import { createSelector } from '@reduxjs/toolkit';
import type { DeviceReport } from '../api/schema';
import { selectNow } from './selectors';
import type { QueuedReport } from './slices/reportsSlice';
import type { RootState } from './store';

export type OwnReportStatus = 'queued' | 'sending' | 'failed' | DeviceReport['status'];

/** One of this device's reports, whether or not the server has it. */
export interface OwnReport extends QueuedReport, Omit<DeviceReport, 'status'> {
  status: OwnReportStatus;
}

function getQueuedStatus(report: QueuedReport, sendingId: string | null): OwnReportStatus {
  if (report.failure !== null) {
    return 'failed';
  }
  return report.id === sendingId ? 'sending' : 'queued';
}

/** Newest first. */
export const selectOwnReports = createSelector(
  [
    (state: RootState) => state.reports.queued,
    (state: RootState) => state.reports.sent,
    (state: RootState) => state.reports.deletedIds,
    (state: RootState) => state.reports.sendingId,
  ],
  (queued, sent, deletedIds, sendingId): OwnReport[] =>
    [
      ...queued.map(report => ({
        ...report,
        status: getQueuedStatus(report, sendingId),
        photoUrl: null,
        rejectReason: null,
      })),
      ...sent.map(report => ({ ...report, photoFileName: null, failure: null })),
    ]
      .filter(report => !deletedIds.includes(report.id))
      .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
);

/** When the server accepts reports again, or null when it already does. */
export function selectRateLimitEnd(state: RootState): number | null {
  const { rateLimitedUntil } = state.reports;
  return rateLimitedUntil !== null && rateLimitedUntil > selectNow(state) ? rateLimitedUntil : null;
}

/** The reports that can be uploaded now, oldest first. */
export function selectUploadableReports(state: RootState): QueuedReport[] {
  return selectRateLimitEnd(state) === null
    ? state.reports.queued.filter(report => report.failure === null)
    : [];
}

/** The local photos that a draft or a queued report still needs. */
export function selectPhotoFileNames({ reports }: RootState): string[] {
  return [reports.draft, ...reports.queued].flatMap(({ photoFileName }) => photoFileName ?? []);
}

/** True when discarding the draft would lose typed text or a photo. */
export function selectHasDraftContent({ reports: { draft } }: RootState): boolean {
  return draft.note.trim() !== '' || draft.photoFileName !== null;
}

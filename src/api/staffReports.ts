import { requestJson } from './client';
import type { ReviewRequest, StaffReport, StaffReportPage } from './schema';
import { staffReportPageSchema, staffReportSchema } from './schemas/reports';
import { createStaffOptions, type StaffClient } from './sessions';

export function fetchPendingReports(
  { api, token }: StaffClient,
  municipalityId: string,
  page: { cursor?: string; limit?: number },
): Promise<StaffReportPage> {
  return requestJson(staffReportPageSchema, signal =>
    api.GET('/staff/municipalities/{id}/reports', {
      ...createStaffOptions(token, municipalityId, signal),
      params: { path: { id: municipalityId }, query: { status: 'pending', ...page } },
    }),
  );
}

export function fetchStaffReport(
  { api, token }: StaffClient,
  reportId: string,
): Promise<StaffReport> {
  return requestJson(staffReportSchema, signal =>
    api.GET('/staff/reports/{id}', createStaffOptions(token, reportId, signal)),
  );
}

export function postReview(
  { api, token }: StaffClient,
  reportId: string,
  body: ReviewRequest,
): Promise<StaffReport> {
  return requestJson(staffReportSchema, signal =>
    api.POST('/staff/reports/{id}/review', {
      ...createStaffOptions(token, reportId, signal),
      body,
    }),
  );
}

import { BERRE } from '../../dev/demo/municipalities';
import { getResponseBody, type StaffClient } from '../../dev/demo/staffClient';
import type { ReviewRequest } from '../../src/api/schema';

export async function fetchReports(staff: StaffClient, municipalityId = BERRE.id) {
  const params = { path: { id: municipalityId } };
  return getResponseBody(await staff.GET('/staff/municipalities/{id}/reports', { params })).items;
}

export async function reviewReport(staff: StaffClient, id: string, body: ReviewRequest) {
  await staff.POST('/staff/reports/{id}/review', { params: { path: { id } }, body });
}

import { selectOwnReports } from '../../src/store/reportSelectors';
import { type ReportDraft, reportDraftChanged } from '../../src/store/slices/reportsSlice';
import { BERRE } from '../demo/municipalities';
import { FakeReportRoutes } from './FakeReportRoutes';
import { FakeServer } from './FakeServer';
import type { TestPhone } from './TestPhone';
import { flushPromises } from './time';

/** A server on which Berre-l’Étang takes reports. */
export function createReportingServer(): { server: FakeServer; routes: FakeReportRoutes } {
  const server = new FakeServer();
  server.updateSnapshot(BERRE.id, { reportingEnabled: true });
  return { server, routes: new FakeReportRoutes(server) };
}

/** Submits a report in Berre-l’Étang through the service, and returns its id. */
export async function submitReport(
  phone: TestPhone,
  draft: Partial<ReportDraft> = {},
): Promise<string> {
  await phone.dispatch(
    reportDraftChanged({
      themeId: 'natural',
      location: BERRE.position,
      note: 'Flooded road',
      ...draft,
    }),
  );
  const id = await phone.runtime.reports.submitDraft();
  await flushPromises();
  return id;
}

export function getReportStatuses(phone: TestPhone): string[] {
  return selectOwnReports(phone.getState()).map(report => report.status);
}

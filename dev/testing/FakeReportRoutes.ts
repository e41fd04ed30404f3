import { randomUUID } from 'node:crypto';
import type { StaffReport, ThemeKey } from '../../src/api/schema';
import { loadBundledBoundaries } from '../../src/services/bundledContent';
import { findMunicipalityIdAt } from '../../src/services/rules/geometry';
import { BERRE } from '../demo/municipalities';
import { getTimeFromNow } from './builders';
import type { FakeServer } from './FakeServer';
import { createEmptyResponse, createProblemResponse } from './responses';

export const DEVICE_REPORTS_PATH = '/devices/{deviceId}/reports';
export const DEVICE_REPORT_PATH = `${DEVICE_REPORTS_PATH}/{id}`;

export function buildStaffReport(overrides: Partial<StaffReport> = {}): StaffReport {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    themeId: 'natural',
    ...BERRE.position,
    note: 'Flooded road',
    photoUrl: null,
    thumbnailUrl: null,
    status: 'pending',
    rejectReason: null,
    createdAt: getTimeFromNow(0),
    receivedAt: getTimeFromNow(0),
    reviewedAt: null,
    reviewedBy: null,
    nearbyReportCount: 0,
    ...overrides,
  };
}

/** Adds the device's report routes to `server`. Every report belongs to the calling device. */
export class FakeReportRoutes {
  /** Newest first. */
  reports: StaffReport[] = [];
  private readonly deletedIds = new Set<string>();

  constructor(server: FakeServer) {
    server.addRoute('GET', DEVICE_REPORTS_PATH, () => Response.json(this.reports));
    server.addRoute('PUT', DEVICE_REPORT_PATH, (request, { id }) => this.storeReport(request, id));
    server.addRoute('DELETE', DEVICE_REPORT_PATH, (_request, { id }) => this.deleteReport(id));
    server.addRoute('PUT', DEVICE_REPORT_PATH, (_request, { deviceId }) =>
      server.registrations.has(deviceId) ? undefined : createProblemResponse(404, 'unknownDevice'),
    );
  }

  async storeReport(request: Request, id: string): Promise<Response> {
    const form = await request.clone().formData();
    if (this.deletedIds.has(id)) {
      return createProblemResponse(410, 'reportDeleted');
    }
    const storedReport = this.reports.find(report => report.id === id);
    if (storedReport) {
      return Response.json(storedReport);
    }
    const position = { lat: Number(form.get('lat')), lng: Number(form.get('lng')) };
    const report = buildStaffReport({
      id,
      municipalityId: findMunicipalityIdAt(loadBundledBoundaries(), position) ?? '',
      themeId: form.get('themeId') as ThemeKey,
      ...position,
      note: form.get('note') as string | null,
      photoUrl: form.has('photo') ? `/reports/${id}/photo` : null,
      createdAt: form.get('createdAt') as string,
    });
    this.reports.unshift(report);
    return Response.json(report, { status: 201 });
  }

  private deleteReport(id: string): Response {
    if (this.reports.some(report => report.id === id && report.status !== 'pending')) {
      return createProblemResponse(409, 'alreadyReviewed');
    }
    this.reports = this.reports.filter(report => report.id !== id);
    this.deletedIds.add(id);
    return createEmptyResponse();
  }
}

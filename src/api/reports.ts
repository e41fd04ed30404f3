import * as v from 'valibot';
import type { PhotoStore } from '../platform/photos';
import type { DeviceCredentials } from '../platform/pushGateway';
import { type ApiClient, requestJson, requestNoContent } from './client';
import { createDeviceOptions } from './devices';
import type { DeviceReport } from './schema';
import { deviceReportSchema } from './schemas/reports';

/** Allows the largest photo at about 100 kbit/s. */
const PHOTO_UPLOAD_TIMEOUT_MS = 180_000;
const TEXT_UPLOAD_TIMEOUT_MS = 30_000;

interface ReportUpload extends Omit<DeviceReport, 'photoUrl' | 'status' | 'rejectReason'> {
  photoFileName: string | null;
}

/** Idempotent on `report.id`. A report whose photo file is missing is sent without it. */
export async function putReport(
  api: ApiClient,
  credentials: DeviceCredentials,
  report: ReportUpload,
  photos: PhotoStore,
): Promise<DeviceReport> {
  const { themeId, lat, lng, createdAt, note, photoFileName } = report;
  const fields = { themeId, lat, lng, createdAt, ...(note !== null && { note }) };
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  const hasPhoto =
    photoFileName !== null && (await photos.appendToFormData(formData, 'photo', photoFileName));

  return requestJson(
    deviceReportSchema,
    signal =>
      api.PUT('/devices/{deviceId}/reports/{reportId}', {
        ...createDeviceOptions(credentials, signal),
        params: { path: { deviceId: credentials.deviceId, reportId: report.id } },
        body: fields,
        bodySerializer: () => formData,
      }),
    hasPhoto ? PHOTO_UPLOAD_TIMEOUT_MS : TEXT_UPLOAD_TIMEOUT_MS,
  );
}

export function fetchDeviceReports(
  api: ApiClient,
  credentials: DeviceCredentials,
): Promise<DeviceReport[]> {
  return requestJson(v.array(deviceReportSchema), signal =>
    api.GET('/devices/{deviceId}/reports', createDeviceOptions(credentials, signal)),
  );
}

export function deleteReport(
  api: ApiClient,
  credentials: DeviceCredentials,
  reportId: string,
): Promise<void> {
  return requestNoContent(signal =>
    api.DELETE('/devices/{deviceId}/reports/{reportId}', {
      ...createDeviceOptions(credentials, signal),
      params: { path: { deviceId: credentials.deviceId, reportId } },
    }),
  );
}

export function getThumbnailPath(reportId: string): string {
  return `/reports/${reportId}/thumbnail`;
}

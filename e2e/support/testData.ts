import { randomBytes, randomUUID } from 'node:crypto';

import { BERRE } from '../../dev/demo/municipalities';
import { getResponseBody, type StaffClient } from '../../dev/demo/staffClient';
import { runQuery } from '../../dev/server/database';
import type { TestServer } from './server';

export const SHELTER = {
  name: 'Gymnase des Salins',
  address: '12 avenue des Salins',
  isWheelchairAccessible: true,
  lat: 43.525,
  lng: 5.175,
};

async function sendDeviceRequest(url: string, request: RequestInit) {
  const response = await fetch(url, { method: 'PUT', ...request });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
}

/** Registers a device in Berre for every topic. */
export async function registerDevice(server: { url: string }) {
  const url = `${server.url}/devices/${randomUUID()}`;
  const headers = { Authorization: `Bearer ${randomBytes(32).toString('hex')}` };
  await sendDeviceRequest(url, {
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify({
      pushToken: randomUUID(),
      lang: 'fr',
      currentMunicipalityId: BERRE.id,
      topics: ['weather', 'forestFire', 'crisis', 'technological'],
    }),
  });
  return { url, headers };
}

/** Submits a report from a new device. Reporting must be open in Berre. */
export async function submitReport(
  server: { url: string },
  overrides: Record<string, string | number | Blob>,
) {
  const { url, headers } = await registerDevice(server);
  const fields = {
    themeId: 'natural',
    createdAt: new Date().toISOString(),
    ...BERRE.position,
    ...overrides,
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.set(name, typeof value === 'number' ? String(value) : value);
  }
  const reportUrl = `${url}/reports/${randomUUID()}`;
  await sendDeviceRequest(reportUrl, { headers, body });
  return { deleteReport: () => sendDeviceRequest(reportUrl, { method: 'DELETE', headers }) };
}

export async function createContact(staff: StaffClient, label: string) {
  return getResponseBody(
    await staff.POST('/staff/municipalities/{id}/contacts', {
      params: { path: { id: BERRE.id } },
      body: { type: 'phone', label: { fr: label, en: null }, value: '04 65 71 10 00' },
    }),
  );
}

/** A Météo des forêts file: orange on the day after `issuedAt`, and yellow on the next. */
export function createForestBulletin(issuedAt = new Date()) {
  const rows = [
    'date;num_dep;niveau_j1;niveau_j2;nom_dep',
    `${issuedAt.toISOString()};13;3;2;Bouches-du-Rhône`,
  ];
  return {
    name: 'meteo-des-forets.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`${rows.join('\n')}\n`),
  };
}

export async function importForestBulletin(server: TestServer, issuedAt: Date) {
  await server.runCommand(
    ['import-warnings', '-'],
    createForestBulletin(issuedAt).buffer.toString(),
  );
}

export async function expireSessions(server: TestServer) {
  await runQuery(
    server.installation.settings.DATABASE_URL,
    'UPDATE session SET expires_at = now()',
  );
}

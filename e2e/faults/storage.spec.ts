import { subMonths } from 'date-fns';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { BERRE } from '../../dev/demo/municipalities';
import { setReporting } from '../../dev/demo/staffActions';
import { createGreyJpeg } from '../../dev/fakes/FakePhotoStore';
import { runQuery } from '../../dev/server/database';
import type { TestServer } from '../support/server';
import { fetchReports } from '../support/staffReports';
import { submitReport } from '../support/testData';
import { expect, test } from './support/fixtures';

const SIZE_LIMITED_BINARY_PATH = path.join(__dirname, 'support/limitFileSize.sh');

async function listUploadedFiles(server: TestServer) {
  const { UPLOAD_DIRECTORY } = server.installation.settings;
  const entries = await readdir(UPLOAD_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile());
}

/** A valid photo above the size limit: a decoder ignores what follows the end of a JPEG. */
async function createLargeJpeg() {
  return new Blob([await createGreyJpeg(), new Uint8Array(1_000_000)]);
}

test.beforeEach(({ staff }) => setReporting(staff, BERRE.id, true));

test('an upload that does not fit on disk gets a 5xx and leaves no report or file', async ({
  server,
  staff,
  startReplica,
}) => {
  const replica = await startReplica({}, SIZE_LIMITED_BINARY_PATH);

  const submission = submitReport(replica, { photo: await createLargeJpeg() });

  await expect(submission).rejects.toThrow(/answered 5\d\d/);
  expect(await fetchReports(staff)).toEqual([]);
  expect(await listUploadedFiles(server)).toEqual([]);
});

test('run-job deletes the reports past a shortened retention, with their files', async ({
  server,
  staff,
}) => {
  await submitReport(server, { note: 'expired', photo: await createGreyJpeg() });
  const statement = 'UPDATE report SET created_at = $1, received_at = $1';
  await runQuery(server.installation.settings.DATABASE_URL, statement, [subMonths(new Date(), 2)]);
  await submitReport(server, { note: 'recent' });

  await server.runCommand(['run-job', 'delete_expired_reports', '--report-retention-months=1']);

  expect(await fetchReports(staff)).toMatchObject([{ note: 'recent' }]);
  expect(await listUploadedFiles(server)).toEqual([]);
});

test('run-job lists the jobs when it gets an unknown name', async ({ server }) => {
  await expect(server.runCommand(['run-job', 'unknown'])).rejects.toThrow('delete_orphan_files');
});

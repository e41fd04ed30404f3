import { BERRE } from '../../dev/demo/municipalities';
import { setReporting } from '../../dev/demo/staffActions';
import { runQuery } from '../../dev/server/database';
import { expect } from '../support/fixtures';
import type { ReportScreens } from '../support/ReportScreens';
import type { TestServer } from '../support/server';
import { fetchReports, reviewReport } from '../support/staffReports';
import { test } from './reportFixtures';

function selectRows(server: TestServer, statement: string) {
  return runQuery(server.installation.settings.DATABASE_URL, statement);
}

async function eraseData(resident: ReportScreens) {
  await resident.pressButton('Settings', 'Privacy', 'Erase my data', 'Erase everything');
  await expect(resident.getControl('button', 'Allow while using')).toBeVisible();
}

test.describe('erasing the data of a registered phone', () => {
  const listDevices = (server: TestServer) => selectRows(server, 'SELECT id FROM device');
  let resident: ReportScreens;

  test.beforeEach(async ({ server, openResident }) => {
    resident = await openResident();
    await expect.poll(() => listDevices(server)).toHaveLength(1);
  });

  test('deletes its registration', async ({ server }) => {
    await eraseData(resident);

    expect(await listDevices(server)).toEqual([]);
  });

  test('registers a new id after onboarding', async ({ server }) => {
    const erasedDevices = await listDevices(server);
    await eraseData(resident);

    await resident.pressButton('Allow while using', 'Not now', 'Enable notifications');

    await expect.poll(() => listDevices(server)).toHaveLength(1);
    expect(await listDevices(server)).not.toEqual(erasedDevices);
  });
});

test.describe('erasing the data of a report’s author', () => {
  const listReports = (server: TestServer) =>
    selectRows(server, 'SELECT status, device_id FROM report');
  let author: ReportScreens;

  test.beforeEach(async ({ staff, openResident }) => {
    await setReporting(staff, BERRE.id, true);
    author = await openResident();
    await author.submitPhotoReport('Flooded road');
    await author.expectText('Pending');
    await author.phone.restartApp();
  });

  test('deletes an unreviewed report', async ({ server }) => {
    await eraseData(author);

    expect(await listReports(server)).toEqual([]);
  });

  for (const status of ['accepted', 'rejected'] as const) {
    test(`keeps and unlinks a report that was ${status}`, async ({ server, staff }) => {
      const [{ id }] = await fetchReports(staff);
      await reviewReport(staff, id, { status, rejectReason: 'Already reported.' });

      await eraseData(author);

      expect(await listReports(server)).toEqual([{ status, device_id: null }]);
    });
  }
});

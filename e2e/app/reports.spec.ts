import { BERRE, SALON } from '../../dev/demo/municipalities';
import { publishWarning, setReporting } from '../../dev/demo/staffActions';
import { expect } from '../support/fixtures';
import type { ReportScreens } from '../support/ReportScreens';
import { fetchReports } from '../support/staffReports';
import { test } from './reportFixtures';

async function submitOfflinePhotoReport(resident: ReportScreens) {
  await resident.fillReport('Flooded road');
  await resident.phone.setOnline(false);
  await resident.addPhoto();
  await resident.pressButton('Submit');
  await resident.expectText('Queued — not sent yet');
}

test.beforeEach(({ staff }) => setReporting(staff, BERRE.id, true));

test('the Map has no Report button while reporting is off', async ({ staff, openResident }) => {
  const resident = await openResident();
  await resident.getControl('tab', 'Map').click();
  await expect(resident.getControl('button', 'Report')).toBeVisible();

  await setReporting(staff, BERRE.id, false);

  await expect(resident.getControl('button', 'Report')).toBeHidden();
});

test('a report needs only a theme when the position is known', async ({ staff, openResident }) => {
  const resident = await openResident();
  await resident.openReportForm();
  await resident.chooseTheme();

  await resident.pressButton('Continue', 'Submit');

  await resident.expectText('Sent — awaiting validation');
  expect(await fetchReports(staff)).toMatchObject([{ ...BERRE.position, note: null }]);
});

test('a photo report made offline is Queued, then Pending on reconnection', async ({
  staff,
  openResident,
}) => {
  const resident = await openResident();
  await submitOfflinePhotoReport(resident);
  await resident.pressButton('See my reports');
  await resident.expectText('Queued');

  await resident.phone.setOnline(true);

  await resident.expectText('Pending');
  expect(await fetchReports(staff)).toMatchObject([
    { note: 'Flooded road', photoUrl: expect.any(String) },
  ]);
});

test('a queued report survives a kill with its photo, and is stored once', async ({
  staff,
  openResident,
}) => {
  const resident = await openResident();
  await submitOfflinePhotoReport(resident);

  await resident.phone.restartApp();
  await resident.pressButton('Settings', /^My reports/);
  await resident.expectText('Queued');
  await expect(resident.phone.page.getByTestId('report-thumbnail')).toBeVisible();
  await resident.phone.setOnline(true);

  await resident.expectText('Pending');
  expect(await fetchReports(staff)).toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('a headless task sends a report queued while the server was down', async ({
  server,
  staff,
  openResident,
}) => {
  const resident = await openResident();
  await resident.fillReport('Flooded road');
  await server.stop('SIGKILL');
  await resident.pressButton('Submit');
  await resident.expectText('Queued — not sent yet');
  await resident.phone.terminateApp();
  await server.restart();

  await resident.phone.runHeadlessTask('periodicFetch');

  expect(await fetchReports(staff)).toHaveLength(1);
});

test('an accepted report shows Accepted to its author and appears on other maps', async ({
  staff,
  openResident,
  openAgent,
}) => {
  await publishWarning(staff, [BERRE.id], { level: 'yellow' });
  const author = await openResident({ notificationPermission: 'granted' });
  await author.submitPhotoReport('Flooded road');
  await author.expectText('Pending');
  const viewer = await openResident({ notificationPermission: 'granted' });
  await viewer.getControl('tab', 'Map').click();
  await expect(viewer.getControl('button', 'Report')).toBeVisible();
  const marker = viewer.phone.page.getByTestId('map-marker');
  await expect(marker).toHaveCount(0);

  await (await openAgent()).pressButton(/Flooded road/, 'Accept');

  await author.expectText('Accepted');
  await marker.click();
  await viewer.expectText('This is not an official alert');
  await viewer.expectText('Flooded road');
});

test('a rejected report shows Rejected and the reason to its author', async ({
  openResident,
  openAgent,
}) => {
  const author = await openResident();
  await author.submitPhotoReport('Flooded road');
  const agent = await openAgent();

  await agent.pressButton(/Flooded road/, 'Reject');
  await agent.getControl('textbox', 'Other reason or details').fill('A team is already there.');
  await agent.pressButton('Reject the report');

  await author.expectText('Rejected');
  await author.expectText('Reason: A team is already there.');
});

test('only the queue of the pin’s municipality gets the report', async ({
  staff,
  openResident,
}) => {
  await setReporting(staff, SALON.id, true);
  const resident = await openResident({ municipalityId: BERRE.id, position: SALON.position });
  await resident.fillReport('Flooded road');

  await resident.pressButton('Submit');

  await resident.expectText('Sent — awaiting validation');
  expect(await fetchReports(staff, SALON.id)).toHaveLength(1);
  expect(await fetchReports(staff, BERRE.id)).toEqual([]);
});

test('a pin dragged to another municipality sends the report there', async ({
  staff,
  openResident,
}) => {
  await setReporting(staff, SALON.id, true);
  const resident = await openResident();
  const { page } = resident.phone;
  await resident.openReportForm();
  await resident.chooseTheme();
  const map = page.getByRole('group', { name: 'Map for placing the pin' });
  const salonLabel = map.locator('[data-text="Salon-de-Provence"]');
  await map.hover({ position: { x: 20, y: 20 } });
  await page.mouse.wheel(0, 1000);
  await expect(salonLabel).toBeInViewport();
  const pin = map.getByTestId('map-pin');
  const pinTip = await pin.evaluate(element => ({
    x: element.clientWidth / 2,
    y: element.clientHeight - 1,
  }));

  // The label is below the map's gesture layer, so it fails the actionability check.
  await pin.dragTo(salonLabel, { sourcePosition: pinTip, force: true });
  await resident.pressButton('Continue', 'Submit');

  await resident.expectText('Sent — awaiting validation');
  expect(await fetchReports(staff, SALON.id)).toHaveLength(1);
});

test('a report refused because reporting closed is sent on Retry', async ({
  staff,
  openResident,
}) => {
  const resident = await openResident();
  await resident.fillReport('Flooded road');
  await setReporting(staff, BERRE.id, false);
  await resident.pressButton('Submit');
  await resident.expectText('Reporting is not open for this municipality.');
  await setReporting(staff, BERRE.id, true);

  await resident.pressButton('Retry');

  await resident.expectText('Sent — awaiting validation');
});

test('the sixth report in an hour shows until when to wait', async ({ openResident }) => {
  const resident = await openResident();
  for (let index = 0; index < 5; index += 1) {
    await resident.fillReport(`Report ${index}`);
    await resident.pressButton('Submit', 'Done');
  }

  await resident.fillReport('Sixth report');
  await resident.pressButton('Submit');

  await resident.expectText(/Please wait until (tomorrow )?\d\d:\d\d/);
});

test('a deleted report leaves the agent’s queue', async ({ openResident, openAgent }) => {
  const author = await openResident();
  await author.submitPhotoReport('Flooded road');
  const agent = await openAgent();
  await agent.expectText('Flooded road');

  await author.pressButton(/Delete the report/, 'Delete');

  await agent.expectText('Nothing to review');
});

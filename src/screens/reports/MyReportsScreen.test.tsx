import { screen } from '@testing-library/react-native';
import { DEVICE_REPORT_PATH } from '../../../dev/testing/FakeReportRoutes';
import { applyChange, renderApp } from '../../../dev/testing/renderApp';
import { createReportingServer, submitReport } from '../../../dev/testing/reportPhone';
import { createProblemResponse } from '../../../dev/testing/responses';
import { getButton, getHeading, pressButton } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

let server, routes, phone;

beforeEach(async () => {
  ({ server, routes } = createReportingServer());
  phone = await renderApp({ server });
});

const addReport = () => applyChange(() => submitReport(phone));
const openMyReports = () => pressButton('Settings', /^My reports/);
const refuseUploads = (status, code, headers?) =>
  server.addRoute('PUT', DEVICE_REPORT_PATH, () => createProblemResponse(status, code, headers));

it('leads to the map when it is empty', async () => {
  await openMyReports();

  await pressButton('Open the map');

  expect(getButton('Report')).toBeVisible();
});

it('follows a report from Queued through Sending to Pending', async () => {
  const releaseRequests = server.delayRequests('PUT', DEVICE_REPORT_PATH);
  await applyChange(() => phone.updateDevice({ isOnline: false }));
  await addReport();
  await openMyReports();
  expect(screen.getByText('Queued')).toBeVisible();

  await applyChange(() => phone.updateDevice({ isOnline: true }));
  expect(screen.getByText('Sending')).toBeVisible();

  await applyChange(releaseRequests);
  expect(screen.getByText('Pending')).toBeVisible();
});

it('shows a rejection with its reason, and no way to delete it', async () => {
  await addReport();
  Object.assign(routes.reports[0], { status: 'rejected', rejectReason: 'Already reported.' });

  await openMyReports();

  expect(screen.getByText('Reason: Already reported.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
});

it('says until when to wait after a 429', async () => {
  refuseUploads(429, 'rateLimited', { 'Retry-After': '1800' });
  await addReport();

  await openMyReports();

  expect(screen.getByText(/Please wait until (tomorrow )?\d\d:\d\d/)).toBeVisible();
});

it('explains a 403, and sends the report on Retry', async () => {
  const removeRoute = refuseUploads(403, 'reportingDisabled');
  await addReport();
  await openMyReports();
  expect(screen.getByText('Reporting is not open for this municipality.')).toBeVisible();
  removeRoute();

  await pressButton('Retry');

  expect(screen.getByText('Pending')).toBeVisible();
});

it('sends the text alone after the photo was refused', async () => {
  const removeRoute = refuseUploads(422, 'invalidPhoto');
  await applyChange(() => phone.runtime.reports.photos.pickPhoto('gallery'));
  await addReport();
  await openMyReports();
  removeRoute();

  await pressButton('Send without the photo');

  expect(routes.reports).toMatchObject([{ note: 'Flooded road', photoUrl: null }]);
});

it('deletes a pending report only after confirmation', async () => {
  await addReport();
  await openMyReports();

  await pressButton(/Delete the report/);
  expect(routes.reports).toHaveLength(1);
  await pressButton('Delete');

  expect(routes.reports).toEqual([]);
  expect(getHeading('No reports')).toBeVisible();
});

it('says when a report was reviewed before its deletion', async () => {
  await addReport();
  await openMyReports();
  await pressButton(/Delete the report/);
  routes.reports[0].status = 'accepted';

  await pressButton('Delete');

  expect(screen.getByText(/Not deleted/)).toBeVisible();
  expect(screen.getByText('Accepted')).toBeVisible();
});

it('dates the statuses when it is offline', async () => {
  await addReport();
  await openMyReports();

  await applyChange(() => phone.updateDevice({ isOnline: false }));

  expect(await screen.findByText(/Last updated/)).toBeVisible();
});

import { DEVICE_REPORT_PATH, DEVICE_REPORTS_PATH } from '../../../dev/testing/FakeReportRoutes';
import {
  createReportingServer,
  getReportStatuses,
  submitReport,
} from '../../../dev/testing/reportPhone';
import { createHtmlResponse, createProblemResponse } from '../../../dev/testing/responses';
import { launchPhone } from '../../../dev/testing/TestPhone';
import { advanceTime, flushPromises } from '../../../dev/testing/time';
import { reportDeleted } from '../../store/slices/reportsSlice';
import { MAX_BACKOFF_DELAY_MS } from '../scheduling/backoff';

jest.useFakeTimers();

let server, routes, phone;

beforeEach(async () => {
  ({ server, routes } = createReportingServer());
  phone = await launchPhone({ server });
});

const getUploadCount = () => server.getRequests('PUT', DEVICE_REPORT_PATH).length;

/** Stores each upload, and withholds the response until `releaseResponses` is called. */
function delayUploadResponses() {
  const resolvers = [];
  const removeRoute = server.addRoute('PUT', DEVICE_REPORT_PATH, async (request, { id }) => {
    const response = await routes.storeReport(request, id);
    await new Promise(resolve => resolvers.push(resolve));
    return response;
  });
  return { removeRoute, releaseResponses: () => resolvers.forEach(resolve => resolve()) };
}

describe('uploads', () => {
  it('sends a report queued offline when the network returns', async () => {
    await phone.updateDevice({ isOnline: false });
    await submitReport(phone);
    expect(getReportStatuses(phone)).toEqual(['queued']);

    await phone.updateDevice({ isOnline: true });

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it('sends one report at a time, oldest first', async () => {
    const releaseRequests = server.delayRequests('PUT', DEVICE_REPORT_PATH);
    await submitReport(phone, { note: 'first' });
    await submitReport(phone, { note: 'second' });
    expect(getUploadCount()).toBe(1);

    releaseRequests();
    await flushPromises();

    expect(routes.reports.map(report => report.note)).toEqual(['second', 'first']);
  });

  it.each([
    ['on resume', () => phone.updateDevice({ appState: 'active' })],
    ['in a background task', () => phone.platform.backgroundTasks.runTask('periodicFetch')],
  ])('flushes the queue %s', async (_trigger, triggerFlush) => {
    await phone.updateDevice({ isOnline: false });
    await submitReport(phone);
    await phone.restart({ appState: 'background', isOnline: true });
    expect(routes.reports).toEqual([]);

    await triggerFlush();

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it('stores once a report whose upload was interrupted by a kill', async () => {
    const { removeRoute } = delayUploadResponses();
    await submitReport(phone);
    expect(getReportStatuses(phone)).toEqual(['sending']);
    removeRoute();

    await phone.restart();

    expect(getUploadCount()).toBe(2);
    expect(routes.reports).toHaveLength(1);
    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it.each([
    ['a 503', () => createProblemResponse(503, 'serviceUnavailable')],
    ['a 408', () => createHtmlResponse(408)],
    ['a 429 without Retry-After', () => createProblemResponse(429, 'rateLimited')],
    ['a captive portal’s 200', () => createHtmlResponse(200)],
    ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ])('keeps a report queued and retries after %s', async (_failure, createResponse) => {
    const removeRoute = server.addRoute('PUT', DEVICE_REPORT_PATH, createResponse);
    await submitReport(phone);
    expect(getReportStatuses(phone)).toEqual(['queued']);
    removeRoute();

    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it('backs off between retries', async () => {
    server.addRoute('PUT', DEVICE_REPORT_PATH, () => createHtmlResponse(502));
    await submitReport(phone);

    await advanceTime(60_000);

    expect(getUploadCount()).toBeLessThanOrEqual(8);
  });

  it('does not let a failing report block the next one', async () => {
    await phone.updateDevice({ isOnline: false });
    const failingId = await submitReport(phone);
    await submitReport(phone, { note: 'second' });
    server.addRoute('PUT', `${DEVICE_REPORTS_PATH}/${failingId}`, () => createHtmlResponse(500));

    await phone.updateDevice({ isOnline: true });

    expect(routes.reports).toMatchObject([{ note: 'second' }]);
  });

  it('sends nothing until the Retry-After of a 429, across a restart too', async () => {
    const removeRoute = server.addRoute('PUT', DEVICE_REPORT_PATH, () =>
      createProblemResponse(429, 'rateLimited', { 'Retry-After': '120' }),
    );
    await submitReport(phone);
    removeRoute();
    await submitReport(phone);
    await phone.restart();

    await advanceTime(110_000);
    expect(getUploadCount()).toBe(1);

    await advanceTime(15_000);
    expect(getReportStatuses(phone)).toEqual(['pending', 'pending']);
  });

  it('registers an unknown device and retries', async () => {
    server.registrations.clear();

    await submitReport(phone);

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it.each([
    [403, 'reportingDisabled', 'reportingDisabled'],
    [422, 'outsideCoveredArea', 'outsideCoveredArea'],
    [422, 'invalidPhoto', 'invalidPhoto'],
    [413, 'payloadTooLarge', 'invalidPhoto'],
    [422, 'validationFailed', 'refused'],
  ])('keeps a report as failed, without retrying, after %i %s', async (status, code, failure) => {
    server.addRoute('PUT', DEVICE_REPORT_PATH, () => createProblemResponse(status, code));
    await submitReport(phone);

    await phone.restart();
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(phone.getState().reports.queued).toMatchObject([{ failure, note: 'Flooded road' }]);
    expect(getUploadCount()).toBe(1);
  });
});

describe('deletions', () => {
  it('deletes a report whose upload reaches the server after the deletion', async () => {
    const releaseRequests = server.delayRequests('PUT', DEVICE_REPORT_PATH);
    await phone.dispatch(reportDeleted(await submitReport(phone)));

    releaseRequests();
    await flushPromises();

    expect(routes.reports).toEqual([]);
    expect(getReportStatuses(phone)).toEqual([]);
  });

  it('deletes a report whose acknowledgement arrives after the deletion', async () => {
    const { releaseResponses } = delayUploadResponses();
    await phone.dispatch(reportDeleted(await submitReport(phone)));

    releaseResponses();
    await flushPromises();

    expect(routes.reports).toEqual([]);
    expect(getReportStatuses(phone)).toEqual([]);
  });

  it('sends a deletion made offline after a restart', async () => {
    const id = await submitReport(phone);
    await phone.updateDevice({ isOnline: false });
    await phone.dispatch(reportDeleted(id));

    await phone.restart({ isOnline: true });

    expect(routes.reports).toEqual([]);
    expect(phone.getState().reports.deletedIds).toEqual([]);
  });

  it('hides a deleted report that the server still lists', async () => {
    server.addRoute('DELETE', DEVICE_REPORT_PATH, () => createHtmlResponse(502));
    await phone.dispatch(reportDeleted(await submitReport(phone)));

    await phone.runtime.reports.queue.refreshStatuses();

    expect(getReportStatuses(phone)).toEqual([]);
  });
});

describe('statuses', () => {
  it('refreshes the status of a pending report on launch', async () => {
    await submitReport(phone);
    routes.reports[0].status = 'accepted';

    await phone.restart();

    expect(getReportStatuses(phone)).toEqual(['accepted']);
  });

  it('keeps a report acknowledged while an older list was in flight', async () => {
    server.addRoute('GET', DEVICE_REPORTS_PATH, () => Response.json([]));
    const releaseRequests = server.delayRequests('GET', DEVICE_REPORTS_PATH);
    const refresh = phone.runtime.reports.queue.refreshStatuses();
    await submitReport(phone);

    releaseRequests();
    await refresh;

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it('lists a report once when the list arrives before its acknowledgement', async () => {
    const { releaseResponses } = delayUploadResponses();
    await submitReport(phone);
    await phone.runtime.reports.queue.refreshStatuses();

    releaseResponses();
    await flushPromises();

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });
});

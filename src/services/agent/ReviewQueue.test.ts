import fc from 'fast-check';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildStaffReport } from '../../../dev/testing/FakeReportRoutes';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  FakeStaffRoutes,
  STAFF_CREDENTIALS,
  STAFF_REPORTS_PATH,
} from '../../../dev/testing/FakeStaffRoutes';
import { launchPhone } from '../../../dev/testing/TestPhone';

async function loadQueue(reportCount, pageCount) {
  const server = new FakeServer();
  const staff = new FakeStaffRoutes(server);
  staff.reports = Array.from({ length: reportCount }, () => buildStaffReport());
  const phone = await launchPhone({ server });
  await phone.runtime.agent.signIn(STAFF_CREDENTIALS);
  const queue = phone.runtime.agent.reviewQueue;
  await queue.refreshReports(BERRE.id);
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    await queue.loadNextPage(BERRE.id);
  }
  const getLoaded = () => phone.getState().agent.pendingReports[BERRE.id];
  return { server, staff, queue, getLoaded };
}

it('loads only the requested pages of 5,000 pending reports', async () => {
  const { staff, getLoaded } = await loadQueue(5000, 2);

  expect(getLoaded()).toMatchObject({ items: staff.reports.slice(0, 100), totalCount: 5000 });
});

it('adds a new report above the loaded pages with one request', async () => {
  const { server, staff, queue, getLoaded } = await loadQueue(5000, 4);
  staff.reports.unshift(buildStaffReport());
  server.requests.length = 0;

  await queue.refreshReports(BERRE.id);

  expect(getLoaded().items).toEqual(staff.reports.slice(0, 201));
  expect(server.getRequests('GET', STAFF_REPORTS_PATH)).toHaveLength(1);
});

it('removes a report that a colleague reviewed from a later page', async () => {
  const { staff, queue, getLoaded } = await loadQueue(200, 3);
  const [reviewedReport] = staff.reports.splice(120, 1);

  await queue.refreshReports(BERRE.id);

  expect(getLoaded().items).toHaveLength(150);
  expect(getLoaded().items).not.toContainEqual(reviewedReport);
});

it('keeps the same list object after an unchanged poll', async () => {
  const { queue, getLoaded } = await loadQueue(200, 2);
  const loadedBeforePoll = getLoaded();

  await queue.refreshReports(BERRE.id);

  expect(getLoaded()).toBe(loadedBeforePoll);
});

it('does not restore a reviewed report from a page requested before its review', async () => {
  const { server, staff, queue, getLoaded } = await loadQueue(2, 1);
  const outdatedPage = getLoaded();
  server.addRoute('GET', STAFF_REPORTS_PATH, () => Response.json(outdatedPage));
  await queue.reviewReport(BERRE.id, staff.reports[0].id, { status: 'accepted' });

  await queue.refreshReports(BERRE.id);

  expect(getLoaded()).toMatchObject({ items: [staff.reports[1]], totalCount: 1 });
});

it('matches the server after any sequence of arrivals, reviews, polls and page loads', async () => {
  const stepArbitrary = fc.record({
    arrivalCount: fc.constantFrom(0, 0, 1, 3, 60),
    reviewedIndexes: fc.array(fc.nat(159), { maxLength: 2 }),
    method: fc.constantFrom('refreshReports', 'loadNextPage'),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 6 }), async steps => {
    const { staff, queue, getLoaded } = await loadQueue(160, 1);
    for (const { arrivalCount, reviewedIndexes, method } of steps) {
      staff.reports.unshift(...Array.from({ length: arrivalCount }, () => buildStaffReport()));
      reviewedIndexes.forEach(index => (staff.reports[index].status = 'accepted'));
      await queue[method](BERRE.id);
    }

    await queue.refreshReports(BERRE.id);
    while (getLoaded().nextCursor !== null) {
      await queue.loadNextPage(BERRE.id);
    }

    expect(getLoaded().items).toEqual(staff.reports.filter(({ status }) => status === 'pending'));
  });

  await fc.assert(property, { seed: 5, numRuns: 40 });
});

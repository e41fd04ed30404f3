import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { renderAgentHome, submitSignIn } from '../../../dev/testing/agentScreens';
import { getTimeFromNow } from '../../../dev/testing/builders';
import { buildStaffReport } from '../../../dev/testing/FakeReportRoutes';
import { STAFF_TOKEN } from '../../../dev/testing/FakeStaffRoutes';
import { enterText } from '../../../dev/testing/formActions';
import { createProblemResponse } from '../../../dev/testing/responses';
import { getHeading, pressButton, pressControl } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const REVIEW_PATH = '/staff/reports/{id}/review';

async function openReview(overrides = {}) {
  const report = buildStaffReport(overrides);
  const context = await renderAgentHome({ reports: [report], snapshot: { crisisLevel: 'active' } });
  await pressButton(/Flooded road/);
  return { ...context, report };
}

it('loads the private photo with the staff token', async () => {
  await openReview({ photoUrl: '/reports/1/photo' });

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'https://api.example/reports/1/photo',
    headers: { Authorization: `Bearer ${STAFF_TOKEN}` },
  });
});

it('opens the next older report after a decision', async () => {
  const reports = ['Newest', 'Middle', 'Oldest'].map((note, index) =>
    buildStaffReport({ note, receivedAt: getTimeFromNow(-index) }),
  );
  await renderAgentHome({ reports });

  await pressButton(/Middle/, 'Accept');

  expect(reports.map(report => report.status)).toEqual(['pending', 'accepted', 'pending']);
  expect(screen.getByText('Oldest')).toBeVisible();
  expect(screen.getByText('2 of 2')).toBeVisible();
});

it('returns to the queue after the last report', async () => {
  await openReview();

  await pressButton('Accept');

  expect(getHeading('Nothing to review')).toBeVisible();
});

it('requires a reason to reject', async () => {
  await openReview();

  await pressButton('Reject', 'Reject the report');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose or write a reason.');
});

it.each([
  ['', 'Already reported.'],
  ['A team is there.', 'Already reported. A team is there.'],
])('rejects with a preset and the typed text "%s"', async (text, rejectReason) => {
  const { report } = await openReview();
  await pressButton('Reject');

  await enterText('Other reason or details', text);
  await pressControl('radio', 'Already reported');
  await pressButton('Reject the report');

  expect(report).toMatchObject({ status: 'rejected', rejectReason });
});

it('keeps a typed reason through a 401', async () => {
  const { server } = await openReview();
  server.addRoute('POST', REVIEW_PATH, () => createProblemResponse(401, 'unauthorized'));
  await pressButton('Reject');
  await enterText('Other reason or details', 'A team is there.');
  await pressButton('Reject the report');

  await submitSignIn();
  await pressButton(/Flooded road/, 'Reject');

  expect(screen.getByLabelText('Other reason or details')).toHaveDisplayValue('A team is there.');
});

it('shows the second reviewer the first decision', async () => {
  const { server, report } = await openReview();
  server.addRoute('POST', REVIEW_PATH, () => {
    Object.assign(report, { status: 'rejected', reviewedBy: 'agent.two' });
  });

  await pressButton('Accept');

  expect(screen.getByText(/Already rejected by agent.two/)).toBeVisible();
});

it('says when the author deleted the report', async () => {
  const { server, staff } = await openReview();
  server.addRoute('POST', REVIEW_PATH, () => {
    staff.reports = [];
  });

  await pressButton('Accept');

  expect(getHeading('Report deleted')).toBeVisible();
});

it('prefills an event from the report', async () => {
  await openReview();

  await pressButton('Turn into an event');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Natural');
  expect(screen.getByLabelText('Description in French')).toHaveDisplayValue('Flooded road');
  expect(screen.getByTestId('map-pin')).toHaveProp('coordinates', BERRE.position);
});

it('asks before an event from a report replaces a draft', async () => {
  await openReview();
  await pressButton('Turn into an event', 'Close', 'Keep for later');

  await pressButton('Turn into an event');

  expect(getHeading('Replace the draft?')).toBeVisible();
});

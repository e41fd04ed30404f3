import { fireEvent, screen } from '@testing-library/react-native';
import { BERRE, SALON } from '../../../dev/demo/municipalities';
import { renderAgentHome, renderSignIn, submitSignIn } from '../../../dev/testing/agentScreens';
import { buildShelter } from '../../../dev/testing/builders';
import { buildStaffReport } from '../../../dev/testing/FakeReportRoutes';
import { STAFF_REPORTS_PATH } from '../../../dev/testing/FakeStaffRoutes';
import { applyChange } from '../../../dev/testing/renderApp';
import { createProblemResponse } from '../../../dev/testing/responses';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

describe('session', () => {
  it('explains a wrong password and keeps the identifier', async () => {
    await renderSignIn();

    await submitSignIn({ identifier: 'agent.berre', password: 'wrong' });

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong identifier or password.');
    expect(screen.getByLabelText('Identifier')).toHaveDisplayValue('agent.berre');
  });

  it('says how long a throttled sign-in must wait', async () => {
    const { server } = await renderSignIn();
    server.addRoute('POST', '/sessions', () =>
      createProblemResponse(429, 'rateLimited', { 'Retry-After': '90' }),
    );

    await submitSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 2\sminutes/);
  });

  it('asks only for the password after the session expired', async () => {
    const { staff } = await renderAgentHome({ reports: [buildStaffReport()] });
    staff.hasSession = false;

    await pressButton(/Flooded road/);

    expect(screen.getByText('Your session has expired. Sign in again.')).toBeVisible();
    expect(screen.getByLabelText('Identifier')).toHaveDisplayValue('agent.berre');
  });

  it('ends the server’s session on sign-out', async () => {
    const { staff } = await renderAgentHome();

    await pressButton('Sign out');
    await applyChange(() => fireEvent.press(screen.getByText('Sign out')));

    expect(getButton('Sign in')).toBeVisible();
    expect(staff.hasSession).toBe(false);
  });

  it('gives an agent their own municipality, wherever the phone is', async () => {
    await renderAgentHome({ municipalityId: SALON.id });

    expect(getHeading(/^Berre/)).toBeVisible();
  });

  it('gives an admin the current municipality', async () => {
    await renderAgentHome({
      municipalityId: SALON.id,
      account: { role: 'admin', municipalityId: null },
    });

    expect(getHeading('Salon-de-Provence')).toBeVisible();
  });
});

describe('queue', () => {
  it('shows a new report with no action from the agent', async () => {
    const { staff } = await renderAgentHome();
    expect(getHeading('Nothing to review')).toBeVisible();

    staff.reports = [buildStaffReport()];

    expect(await screen.findByText('Flooded road')).toBeVisible();
  });

  it('marks a report that has others nearby', async () => {
    await renderAgentHome({ reports: [buildStaffReport({ nearbyReportCount: 2 })] });

    expect(getButton(/2 others within 200\sm/)).toBeVisible();
  });

  it('renders only a window of 5,000 pending reports', async () => {
    await renderAgentHome({ reports: Array.from({ length: 5000 }, () => buildStaffReport()) });

    expect(screen.getByText('Pending (5,000)')).toBeVisible();
    expect(screen.getAllByText('Flooded road').length).toBeLessThan(50);
  });

  it('shows an error with Retry instead of an empty queue', async () => {
    const { server } = await renderSignIn({ reports: [buildStaffReport()] });
    const removeRoute = server.addRoute('GET', STAFF_REPORTS_PATH, () =>
      createProblemResponse(503, 'serviceUnavailable'),
    );
    await submitSignIn();
    removeRoute();

    await pressButton('Retry');

    expect(screen.getByText('Flooded road')).toBeVisible();
  });
});

describe('shelters', () => {
  const shelter = buildShelter({ status: 'open' });
  const statusPath = `/staff/shelters/${shelter.id}/status`;
  let server;

  beforeEach(async () => {
    ({ server } = await renderAgentHome({ snapshot: { shelters: [shelter] } }));
    await pressControl('tab', 'Shelters');
  });

  it('marks a shelter as full', async () => {
    server.addRoute('PUT', statusPath, async request => {
      const savedShelter = { ...shelter, ...(await request.json()) };
      server.updateSnapshot(BERRE.id, { shelters: [savedShelter] });
      return Response.json(savedShelter);
    });

    await pressControl('radio', 'Full');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Full');
  });

  it('keeps the status and says so when the change fails', async () => {
    server.addRoute('PUT', statusPath, () => createProblemResponse(503, 'serviceUnavailable'));

    await pressControl('radio', 'Full');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Open');
    expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  });
});

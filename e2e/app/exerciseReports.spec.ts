import { BERRE } from '../../dev/demo/municipalities';
import { setCrisis, setReporting } from '../../dev/demo/staffActions';
import { expect } from '../support/fixtures';
import type { ReportScreens } from '../support/ReportScreens';
import { fetchReports, reviewReport } from '../support/staffReports';
import { submitReport } from '../support/testData';
import { test } from './reportFixtures';

test.beforeEach(async ({ server, staff }) => {
  await setReporting(staff, BERRE.id, true);
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
  await submitReport(server, { note: 'Flooded road' });
});

test.describe('an accepted exercise report', () => {
  let resident: ReportScreens;
  const getMarker = () => resident.phone.page.getByTestId('map-marker');

  test.beforeEach(async ({ staff, openResident }) => {
    const [{ id }] = await fetchReports(staff);
    await reviewReport(staff, id, { status: 'accepted' });
    resident = await openResident();
    await resident.getControl('tab', 'Map').click();
  });

  test('is labelled on its marker and its detail', async () => {
    await expect(getMarker()).toHaveAccessibleName(/^Exercise/);

    await getMarker().click();

    await resident.expectText('Received during an exercise');
  });

  test('leaves the Map when a real crisis starts', async ({ staff }) => {
    await expect(getMarker()).toHaveCount(1);

    await setCrisis(staff, BERRE.id, { level: 'active' });

    await expect(getMarker()).toHaveCount(0);
  });
});

test('a pending exercise report cannot become an event of a real crisis', async ({
  staff,
  openAgent,
}) => {
  const agent = await openAgent();
  await agent.pressButton(/^Exercise.*Flooded road/);
  const createEventButton = agent.getControl('button', agent.texts.agent.review.createEvent);
  await expect(createEventButton).toBeVisible();

  await setCrisis(staff, BERRE.id, { level: 'active' });
  await agent.phone.runBackgroundTask('periodicFetch');

  await expect(createEventButton).toBeHidden();
});

import { BERRE } from '../../dev/demo/municipalities';
import { setCrisis, setReporting } from '../../dev/demo/staffActions';
import { definePhoneScenario } from '../support/screenshots';
import { fetchReports, reviewReport } from '../support/staffReports';
import { submitReport } from '../support/testData';

definePhoneScenario(
  'Exercise report',
  async ({ server, staff, openPhone, selectText, captureScreen }) => {
    await setReporting(staff, BERRE.id, true);
    await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
    await submitReport(server, { note: 'Le fossé déborde (démo).' });
    const [{ id }] = await fetchReports(staff);
    await reviewReport(staff, id, { status: 'accepted' });
    const phone = await openPhone({ municipalityId: BERRE.id });
    await phone.page.getByRole('tab', { name: selectText('Carte', 'Map') }).click();
    await phone.page.getByTestId('map-marker').waitFor();
    await captureScreen(phone, 'map-exercise-report');

    await phone.page.getByTestId('map-marker').click();
    await phone.page
      .getByText(selectText('Reçu pendant un exercice', 'Received during an exercise'))
      .waitFor();
    await captureScreen(phone, 'report-detail-exercise');
  },
);

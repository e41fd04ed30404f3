import type { Route } from '@playwright/test';

import { BERRE } from '../../dev/demo/municipalities';
import { publishWarning, setReporting } from '../../dev/demo/staffActions';
import { fetchReports, reviewReport } from '../support/staffReports';
import { defineReportScenario, FLOOD_NOTE } from './reportScenario';

const UPLOAD_URL = '**/devices/*/reports/*';

defineReportScenario('report form', async ({ app, captureState }) => {
  const { common, reports } = app.texts;
  await app.openReportForm();
  await app.pressButton(common.continue);
  await captureState('report-theme-required', reports.theme.required);
  await app.chooseTheme();
  await captureState('report-location', reports.location.title);
  await app.pressButton(common.continue);
  await captureState('report-details-empty', reports.details.title);
  await app.addPhoto();
  await app.getControl('textbox', reports.details.note).fill(FLOOD_NOTE);
  await app.phone.setOnline(false);
  await captureState('report-details-offline', reports.queue.offline);
  await app.pressButton(common.back, common.back);
  await captureState('report-theme', reports.theme.title);
  await app.pressButton(common.close);
  await captureState('report-draft-question', reports.draft.title);
  await app.pressButton(reports.draft.keep, app.texts.map.report);
  await captureState('report-draft-restored', reports.draft.restored);
  await app.pressButton(common.continue, common.continue, reports.form.submit);
  await captureState('report-queued', reports.confirmation.title.queued);
  await app.phone.setOnline(true);
  await captureState('report-sent', reports.confirmation.title.sent);
});

defineReportScenario('report form refusals', async ({ app, staff, captureState }) => {
  const { common, reports } = app.texts;
  await app.openReportForm();
  await app.phone.updateDevice({
    position: null,
    locationPermission: 'blocked',
    photoPickerOutcome: 'permissionDenied',
  });
  await app.chooseTheme();
  await app.pressButton(reports.pin.usePosition, common.continue);
  await captureState('report-location-refused', reports.location.missing);
  await app.pressButton(reports.landmark.open);
  await app.getControl('textbox', reports.landmark.label).fill('Rue du Port, devant l’école');
  await captureState('report-landmark', reports.landmark.title);
  await app.pressButton(reports.landmark.confirm, common.continue, reports.photo.camera);
  await captureState('report-camera-refused', reports.photo.failure.permissionDenied);
  await setReporting(staff, BERRE.id, false);
  await app.pressButton(reports.form.submit);
  await captureState('report-failed', reports.confirmation.title.failed);
  await app.pressButton(reports.confirmation.openList);
  await captureState('my-reports-failed', reports.status.failed);
  await app.pressButton(new RegExp(reports.list.deleteReport));
  await captureState('my-reports-delete', reports.list.deleteTitle);
  await app.pressButton(reports.list.delete);
  await captureState('my-reports-empty', reports.list.emptyTitle);
});

defineReportScenario('my reports', async ({ app, staff, captureState }) => {
  const { common, reports, vocabulary } = app.texts;
  for (const themeId of ['other', 'health', 'technological'] as const) {
    await app.fillReport('', themeId);
    await app.pressButton(reports.form.submit);
    await app.expectText(reports.confirmation.title.sent);
    await app.pressButton(reports.confirmation.done);
  }
  const [, accepted, rejected] = await fetchReports(staff);
  await reviewReport(staff, accepted.id, { status: 'accepted' });
  await reviewReport(staff, rejected.id, {
    status: 'rejected',
    rejectReason: 'Déjà signalé, une équipe est sur place.',
  });
  await app.phone.page.route(UPLOAD_URL, route => route.abort());
  await app.submitPhotoReport(FLOOD_NOTE);
  await app.expectText(vocabulary.reportStatus.rejected);
  await captureState('my-reports', reports.status.queued);
  await app.phone.setOnline(false);
  await captureState('my-reports-offline', common.offline);
});

defineReportScenario('slow and rate-limited report', async ({ app, captureState }) => {
  const { reports } = app.texts;
  const heldUploads: Route[] = [];
  await app.phone.page.route(UPLOAD_URL, route => heldUploads.push(route));
  await app.fillReport(FLOOD_NOTE);
  await app.pressButton(reports.form.submit);
  await captureState('report-sending', reports.confirmation.title.sending);
  await app.pressButton(reports.confirmation.openList);
  await captureState('my-reports-sending', reports.status.sending);
  await heldUploads[0].fulfill({
    status: 429,
    headers: { 'Retry-After': '1800', 'Access-Control-Expose-Headers': 'Retry-After' },
  });
  await captureState('my-reports-rate-limited', reports.status.queued);
});

defineReportScenario('public report', async ({ app, staff, captureState }) => {
  const { common, reports, vocabulary } = app.texts;
  await publishWarning(staff, [BERRE.id]);
  await app.submitPhotoReport(FLOOD_NOTE);
  await app.expectText(vocabulary.reportStatus.pending);
  const [{ id }] = await fetchReports(staff);
  await reviewReport(staff, id, { status: 'accepted' });
  await app.pressButton(common.back);
  await app.phone.page.getByTestId('map-marker').click();
  await captureState('report-detail', reports.detail.unofficialTitle);
  await staff.POST('/staff/reports/{id}/withdraw', {
    params: { path: { id } },
    body: { rejectReason: 'La route est rouverte.' },
  });
  await captureState('report-detail-withdrawn', reports.detail.missingTitle);
});

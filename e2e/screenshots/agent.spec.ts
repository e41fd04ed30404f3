import { BERRE } from '../../dev/demo/municipalities';
import { createOpenShelter, publishEvent, setCrisis } from '../../dev/demo/staffActions';
import { LIMITS } from '../../src/services/rules/limits';
import { fetchReports, reviewReport } from '../support/staffReports';
import { expireSessions, SHELTER, submitReport } from '../support/testData';
import { defineReportScenario, FLOOD_NOTE } from './reportScenario';

const QUEUE_URL = '**/staff/municipalities/*/reports?*';
const LONGEST_TITLE = ''.padEnd(LIMITS.titleLength, 'Fuite d’hydrocarbures sur la plateforme. ');
const LONGEST_DESCRIPTION = ''.padEnd(
  LIMITS.descriptionLength,
  'Un nuage se déplace vers le sud. ',
);

defineReportScenario('agent sign-in and empty tabs', async ({ app, captureState }) => {
  const { agent, common } = app.texts;
  await app.openAgentArea();
  await captureState('agent-sign-in', agent.signIn.hint);
  await app.submitSignIn('agent.berre', 'wrong-password');
  await captureState('agent-sign-in-refused', agent.errors.invalidCredentials);
  await app.phone.page.route(QUEUE_URL, () => {});
  await app.submitSignIn();
  await captureState('agent-queue-loading', agent.tabs.reports);
  await captureState('agent-queue-error', common.loadError.title);
  await app.phone.page.unroute(QUEUE_URL);
  await captureState('agent-queue-empty', agent.empty.reports.title);
  await app.getControl('tab', agent.tabs.events).click();
  await captureState('agent-events-empty', agent.empty.events.title);
  await app.getControl('tab', agent.tabs.shelters).click();
  await captureState('agent-shelters-empty', agent.empty.shelters.title);
});

defineReportScenario('agent review', async ({ app, server, staff, captureState }) => {
  const { agent, common, reports, vocabulary } = app.texts;
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await publishEvent(staff, BERRE, { lat: 43.5, lng: 5.19 });
  await submitReport(server, {
    themeId: 'other',
    note: 'Câble au sol devant l’école. '.repeat(17),
  });
  await submitReport(server, { note: 'Le fossé déborde.' });
  await submitReport(server, { themeId: 'technological', note: 'Forte odeur près du stade.' });
  await app.submitPhotoReport(FLOOD_NOTE);
  await app.expectText(vocabulary.reportStatus.pending);
  await app.phone.restartApp();
  await app.signIn();
  await app.phone.page.getByTestId('report-thumbnail').waitFor();
  await captureState('agent-queue', FLOOD_NOTE);
  await app.pressButton(new RegExp(FLOOD_NOTE), reports.photo.enlarge);
  await captureState('agent-review-photo', reports.photo.label);
  await app.pressButton(common.close);
  await captureState('agent-review', agent.review.accept);
  await app.pressButton(agent.review.reject);
  await app.getControl('radio', agent.reject.presets.duplicate).click();
  await captureState('agent-review-reject', agent.reject.title);
  await app.pressButton(agent.reject.confirm);
  await captureState('agent-review-next', agent.outcome.rejected);
  await reviewReport(staff, (await fetchReports(staff))[1].id, { status: 'accepted' });
  await captureState('agent-review-decided', common.continue);
  await app.pressButton(common.back);
  await app.phone.setOnline(false);
  await captureState('agent-queue-offline', common.offline);
});

defineReportScenario('agent review failures', async ({ app, server, captureState }) => {
  const { agent, reports, vocabulary } = app.texts;
  await app.submitPhotoReport(FLOOD_NOTE.padEnd(LIMITS.noteLength, ` ${FLOOD_NOTE}`));
  await app.expectText(vocabulary.reportStatus.pending);
  const { deleteReport } = await submitReport(server, { note: 'Le fossé déborde.' });
  await app.phone.restartApp();
  await app.signIn();
  await app.pressButton(/Le fossé déborde/);
  await deleteReport();
  await captureState('agent-review-deleted', agent.review.deletedTitle);
  await app.phone.page.route('**/reports/*/photo', route => route.abort());
  await app.pressButton(app.texts.common.continue);
  await captureState('agent-review-photo-failed', reports.photo.loadFailed);
});

defineReportScenario(
  'agent longest event and lost response',
  async ({ app, staff, captureState }) => {
    const { agent, common } = app.texts;
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await app.signIn();
    await app.fillEvent();
    await app.getControl('textbox', agent.editor.descriptionFr).fill(LONGEST_DESCRIPTION);
    await app.getControl('textbox', agent.editor.titleFr).fill(LONGEST_TITLE);
    await captureState('agent-editor-longest', agent.editor.descriptionFr);
    await app.pressButton(agent.editor.submit);
    await captureState('agent-editor-confirmation-longest', /^Berre.*Fuite d’hydrocarbures/);
    await app.pressButton(agent.publication.edit);
    await app.publishWithLostResponse();
    await captureState('agent-editor-unreachable', agent.errors.unreachable);
    await app.pressButton(agent.publication.edit, common.close, app.texts.reports.draft.keep);
    await app.getControl('tab', new RegExp(agent.tabs.events)).click();
    await captureState('agent-events-longest', agent.events.resumeDraft);
    await app.pressButton(new RegExp(agent.events.resumeDraft));
    await app.getControl('textbox', agent.editor.titleFr).fill('Fuite de chlore');
    await app.pressButton(agent.editor.submit);
    await captureState('agent-already-published', agent.alreadyPublished.title);
    await app.pressButton(agent.alreadyPublished.update, agent.editor.submit);
    await captureState('agent-event-update-too-long', /^\d+ \/ \d+$/);
  },
);

defineReportScenario('agent event editor', async ({ app, server, staff, captureState }) => {
  const { agent, vocabulary } = app.texts;
  await setCrisis(staff, BERRE.id, { level: 'active' });
  await app.signIn();
  await app.pressButton(agent.events.create, agent.editor.submit);
  await captureState('agent-editor-errors', agent.editor.categoryRequired);
  await app.pressButton(new RegExp(`^${agent.editor.instruction}`));
  await captureState('agent-editor-instruction', vocabulary.instruction.shelterIndoors);
  await app.getControl('radio', agent.editor.noInstruction).click();
  await app.pressButton(app.texts.common.close);
  await app.fillEvent();
  await app.selectOption(agent.editor.zone, /\b2\skm/);
  await captureState('agent-editor-location', agent.editor.useCenter);
  await expireSessions(server);
  await app.pressButton(agent.editor.submit);
  await captureState('agent-sign-in-expired', agent.signIn.expiredWithDraft);
  await app.submitSignIn();
  await app.pressButton(agent.signOut.action);
  await captureState('agent-sign-out', agent.signOut.draftsLost);
  await app.pressButton(app.texts.common.cancel, new RegExp(agent.events.resumeDraft));
  await captureState('agent-editor', agent.editor.category);
  await app.pressButton(agent.editor.submit);
  await captureState('agent-editor-confirmation', agent.publication.alert.notifyingConfirm);
  await app.pressButton(agent.publication.alert.notifyingConfirm);
  await app.expectText(agent.outcome.published);
  await captureState('agent-events', vocabulary.severity[4]);
  await app.pressButton(/Fuite de gaz/);
  await captureState('agent-event-update', agent.update.action);
  await app.getControl('radio', agent.update.actions.close).click();
  await app.pressButton(agent.editor.submit);
  await captureState('agent-event-close', agent.publication.closure.notifyingConfirm);
});

defineReportScenario('agent exercise and shelters', async ({ app, staff, captureState }) => {
  const { agent, vocabulary } = app.texts;
  await createOpenShelter(staff, BERRE.id, {
    ...SHELTER,
    name: 'Salle polyvalente du centre-ville',
  });
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
  await createOpenShelter(staff, BERRE.id, SHELTER);
  await app.signIn('editeur.berre');
  await app.getControl('tab', agent.tabs.shelters).click();
  await captureState('agent-shelters', SHELTER.name);
  await app.fillEvent();
  await app.pressButton(agent.editor.submit);
  await captureState('agent-editor-exercise', agent.publication.alert.notifyingConfirm);
  await app.pressButton(agent.publication.edit);
  await setCrisis(staff, BERRE.id, { level: 'none' });
  await captureState('agent-editor-exercise-ended', agent.editor.exerciseEndedTitle);
  await app.getControl('radio', vocabulary.severity[1]).click();
  await app.pressButton(agent.editor.submit);
  await captureState('agent-editor-silent', agent.publication.unmapped);
});

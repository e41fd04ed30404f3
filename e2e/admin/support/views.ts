import { subDays } from 'date-fns';
import { readFile } from 'node:fs/promises';

import { createDemoContent, getDemoFilePath } from '../../../dev/demo/content';
import { BERRE, PELISSANNE, SALON } from '../../../dev/demo/municipalities';
import {
  createOpenShelter,
  publishEvent,
  publishWarning,
  setCrisis,
  setReporting,
  updateEvent,
} from '../../../dev/demo/staffActions';
import { signInStaff, type StaffClient } from '../../../dev/demo/staffClient';
import type { TestServer } from '../../support/server';
import type { BackOffice } from './BackOffice';
import {
  createForestBulletin,
  expireSessions,
  importForestBulletin,
  registerDevice,
  SHELTER,
  submitReport,
} from '../../support/testData';

interface TourContext {
  server: TestServer;
  staff: StaffClient;
  backOffice: BackOffice;
  /** Called once for each page, dialog or state, while it is displayed. */
  inspectView: (name: string) => Promise<void>;
}

/** A walk through some views, in either language. The accessibility tests and the screenshots share them. */
interface Tour {
  title: string;
  identifier?: string | null;
  visitViews: (context: TourContext) => Promise<void>;
}

const SECTIONS = [
  'warnings',
  'events',
  'reports',
  'risks',
  'info',
  'contacts',
  'shelters',
  'audit-log',
  'team',
];

/** A report's photo must be a JPEG, so the browser converts one of the demo's PNG files. */
async function createReportPhoto(backOffice: BackOffice) {
  const png = await readFile(getDemoFilePath('forest-access.png'), 'base64');
  const page = await backOffice.page.context().newPage();
  await page.setContent(`<img src="data:image/png;base64,${png}">`);
  const jpeg = await page.locator('img').screenshot({ type: 'jpeg' });
  await page.close();
  return new Blob([new Uint8Array(jpeg)]);
}

async function createCrisisData({ server, staff, backOffice }: TourContext) {
  const editor = await signInStaff(server.url, 'editeur.berre');
  await publishWarning(staff, [SALON.id, PELISSANNE.id], { hazard: 'wind', level: 'yellow' });
  await publishWarning(editor, [BERRE.id]);
  await setReporting(editor, BERRE.id, true);
  await createOpenShelter(editor, BERRE.id, SHELTER);
  await setCrisis(editor, BERRE.id, { level: 'active' });
  await publishEvent(editor, BERRE, {
    category: 'weather',
    severity: 2,
    title: { fr: 'Route inondée', en: 'Flooded road' },
    description: { fr: 'La route du port est coupée dans les deux sens.', en: null },
    instruction: 'avoidArea',
    radiusMeters: null,
    lat: 43.503,
    lng: 5.13,
  });
  const gasLeak = await publishEvent(editor, BERRE, { lat: 43.487, lng: 5.176 });
  await updateEvent(editor, gasLeak.id, {
    updateText: { fr: 'Les secours sont sur place.', en: 'Emergency services are on site.' },
  });
  const photo = await createReportPhoto(backOffice);
  await submitReport(server, { note: 'Le fossé déborde.' });
  await submitReport(server, {
    themeId: 'technological',
    note: 'Forte odeur près du stade.',
    lat: 43.51,
    lng: 5.16,
  });
  await submitReport(server, {
    note: 'L’eau recouvre la route sous le pont, les voitures font demi-tour.',
    photo,
  });
}

async function inspectSections({ backOffice, inspectView }: TourContext, suffix = '') {
  for (const section of SECTIONS) {
    await backOffice.page.goto(section);
    await inspectView(section + suffix);
  }
}

async function inspectDialog(
  { backOffice, inspectView }: TourContext,
  buttonName: RegExp,
  viewName: string,
) {
  await backOffice.clickButton(buttonName);
  await backOffice.dialog.waitFor();
  await inspectView(viewName);
  await backOffice.clickButton(/^(Fermer|Close)$/);
}

async function visitSignedOutViews({ backOffice, inspectView }: TourContext) {
  await inspectView('sign-in');
  await backOffice.clickButton(/Se connecter|Sign in/);
  await inspectView('sign-in-errors');
  await backOffice.page.goto('/admin/forgot-password');
  await inspectView('forgot-password');
  await backOffice.page.goto('/admin/set-password#token');
  await inspectView('set-password');
}

async function visitEmptyPages(context: TourContext) {
  await context.inspectView('situation-empty');
  await inspectSections(context, '-empty');
  for (const path of ['account', 'not-found', 'territory']) {
    await context.backOffice.page.goto(path);
    await context.inspectView(path === 'territory' ? 'forbidden' : path);
  }
}

async function visitFilledPages(context: TourContext) {
  await createDemoContent(context.staff, BERRE.id);
  await createCrisisData(context);
  const { url, headers } = await registerDevice(context.server);
  const deviceStream = await fetch(`${url}/notifications/stream`, { headers });
  await context.backOffice.page.reload();
  await context.inspectView('situation');
  await deviceStream.body?.cancel();
  await importForestBulletin(context.server, subDays(new Date(), 5));
  await inspectSections(context);
}

async function visitCrisisDialogs(context: TourContext) {
  const { backOffice, inspectView } = context;
  await createCrisisData(context);
  await inspectDialog(context, /Mettre fin|End the crisis/, 'crisis-end');
  await backOffice.page.goto('reports');
  await backOffice.clickButton(/Examiner|Review/);
  await inspectView('report');
  await inspectDialog(context, /Refuser|Reject/, 'report-rejection');
  await backOffice.page.goto('events');
  await inspectDialog(context, /Publier un|Publish an/, 'event-form');
  await inspectDialog(context, /Corriger|Fix/, 'event-wording');
  await inspectDialog(context, /^(Terminer|End)$/, 'event-closing');
  await backOffice.clickButton(/Mettre à jour|Post an update/);
  await backOffice.getField(/Message \(fr/i).fill('Le nuage approche du centre.');
  await backOffice.getField(/Consigne|Instruction/).selectOption('evacuate');
  await inspectView('event-update');
  await backOffice.clickButton(/aperçu|Preview/);
  await backOffice.page.getByRole('alertdialog').waitFor();
  await inspectView('notification-preview');
}

async function visitContentForms(context: TourContext) {
  const { backOffice, inspectView } = context;
  for (const section of ['contacts', 'shelters']) {
    await backOffice.page.goto(section);
    await inspectDialog(context, /^(Ajouter|Add)/, `${section}-form`);
  }
  await backOffice.page.goto('risks/article/flood');
  await inspectView('article');
  await inspectDialog(context, /Aperçu|Preview/, 'article-preview');
  await backOffice.page.goto('info');
  await backOffice.clickButton(/^(Ajouter|Add)/);
  await backOffice.selectSegment('Image');
  await backOffice.clickButton(/Enregistrer|Save/);
  await inspectView('info-form-errors');
  await inspectDialog(context, /Annuler|Cancel/, 'discard-confirmation');
}

async function visitAdminViews(context: TourContext) {
  const { backOffice, inspectView } = context;
  await createCrisisData(context);
  await backOffice.page.goto('territory');
  await inspectView('territory');
  await backOffice.page.goto('warnings');
  await inspectDialog(context, /Publier une|Publish a/, 'warning-form');
  await backOffice.clickButton(/Importer un|Import a/);
  await backOffice.chooseFile(createForestBulletin());
  await backOffice.getByRole('list').waitFor();
  await inspectView('bulletin-preview');
  await backOffice.page.goto('team');
  await backOffice.clickButton(/^Invite/);
  await backOffice.getField(/^Identifi/).fill('astreinte.berre');
  await inspectView('invitation');
  await backOffice.clickButton(/^Inviter?$/);
  await backOffice.getByRole('button', /Copier|Copy/).waitFor();
  await inspectView('password-link');
}

async function visitDegradedStates({ server, staff, backOffice, inspectView }: TourContext) {
  const { page } = backOffice;
  await page.route('**/staff/accounts', route => route.abort());
  await page.goto('team');
  await inspectView('load-error');

  await page.clock.install();
  await page.goto('/admin/');
  await backOffice.waitUntilLoaded();
  await server.stop();
  await page.clock.fastForward('03:00');
  await backOffice.getByRole('heading', /inconnue|unknown/).waitFor();
  await inspectView('situation-stale');

  await server.restart();
  await setCrisis(staff, BERRE.id, { level: 'active', isExercise: true });
  await publishEvent(staff, BERRE);
  await page.reload();
  await inspectView('situation-exercise');

  const menuName = /^Menu$/;
  if (await backOffice.getByRole('button', menuName).isVisible()) {
    await inspectDialog({ server, staff, backOffice, inspectView }, menuName, 'menu');
  }

  await expireSessions(server);
  await backOffice.dialog.waitFor();
  await inspectView('session-expired');
}

export const TOURS: Tour[] = [
  { title: 'signed-out pages', identifier: null, visitViews: visitSignedOutViews },
  { title: 'empty pages', visitViews: visitEmptyPages },
  { title: 'filled pages', visitViews: visitFilledPages },
  { title: 'crisis dialogs', visitViews: visitCrisisDialogs },
  { title: 'content forms', visitViews: visitContentForms },
  { title: 'admin views', identifier: 'admin', visitViews: visitAdminViews },
  { title: 'degraded states', visitViews: visitDegradedStates },
];

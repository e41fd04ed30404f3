import type { Route } from '@playwright/test';

import { createDemoContent, uploadFile } from '../../dev/demo/content';
import { BERRE, SALON } from '../../dev/demo/municipalities';
import { publishEvent } from '../../dev/demo/staffActions';
import { getResponseBody } from '../../dev/demo/staffClient';
import { LIMITS } from '../../src/services/rules/limits';
import { getButton, getHeading, openTab, scrollToTop } from '../app/residentActions';
import { expect } from '../support/fixtures';
import { definePhoneScenario } from '../support/screenshots';

const LONGEST_TITLE = {
  fr: ''.padEnd(LIMITS.titleLength, 'Débroussaillement intercommunal obligatoire. '),
  en: null,
};
const MAX_BLANK_PNG_BYTES = 15_000;

/** Chromium's PDF viewer emits no event when it has painted, so this polls the screenshot's size. */
async function waitUntilPdfPainted({ page }) {
  await expect
    .poll(async () => (await page.getByTestId('pdf').screenshot()).byteLength)
    .toBeGreaterThan(MAX_BLANK_PNG_BYTES);
}

definePhoneScenario(
  'Theme and Article',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    await createDemoContent(staff, BERRE.id);
    await publishEvent(staff, BERRE);
    const phone = await openPhone({ municipalityId: BERRE.id });
    await getButton(phone, /^Technologi.*\d/).click();
    await captureScreen(phone, 'theme');
    await getButton(phone, selectText('Accident industriel', 'Industrial accident')).click();
    await captureScreen(phone, 'article');

    await phone.openDeepLink(`vigie://municipalities/${BERRE.id}/articles/flood`);
    await phone.page.locator('img').waitFor();
    await scrollToTop(getHeading(phone, selectText('Comprendre le risque', 'Understand the risk')));
    await captureScreen(phone, 'article-body');

    await phone.openDeepLink(`vigie://municipalities/${BERRE.id}/articles/removed`);
    await getButton(phone, selectText('Réessayer', 'Retry')).waitFor();
    await captureScreen(phone, 'article-missing');
  },
);

definePhoneScenario(
  'Info and Contacts',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    await createDemoContent(staff, SALON.id);
    const phone = await openPhone({ locationMode: 'foreground', position: SALON.position });
    const closeButton = getButton(phone, selectText('Fermer', /^Close$/));
    await openTab(phone, 'Contacts');
    await getButton(phone, '04 65 71 10 00').waitFor();
    await captureScreen(phone, 'contacts');

    await openTab(phone, 'Info');
    await phone.page.locator('img').nth(1).waitFor();
    await captureScreen(phone, 'info');
    await getButton(phone, selectText('Zones inondables', 'Flood zones')).click();
    await getButton(phone, selectText('Réduire', 'Zoom out')).waitFor();
    await captureScreen(phone, 'info-image');
    await closeButton.click();

    await phone.setOnline(false);
    await getButton(phone, selectText('Réessayer', 'Retry')).waitFor();
    await captureScreen(phone, 'info-offline');
    await getButton(phone, selectText('Ouvrir le document', 'Open the document')).click();
    await getHeading(phone, selectText('Document indisponible', 'Document unavailable')).waitFor();
    await captureScreen(phone, 'info-document-offline');
    await phone.setOnline(true);
    await waitUntilPdfPainted(phone);
    await captureScreen(phone, 'info-document');
  },
);

definePhoneScenario(
  'Info and Contacts without content',
  async ({ openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({ municipalityId: SALON.id, isOnline: false });
    await openTab(phone, 'Contacts');
    await captureScreen(phone, 'contacts-error');
    await openTab(phone, 'Info');
    await captureScreen(phone, 'info-error');

    await phone.setOnline(true);
    await getHeading(phone, selectText('Aucune information', 'No information')).waitFor();
    await captureScreen(phone, 'info-empty');
    await openTab(phone, 'Contacts');
    await captureScreen(phone, 'contacts-empty');
  },
);

definePhoneScenario(
  'Theme without risks',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    const phone = await openPhone({ municipalityId: SALON.id });
    await getButton(phone, /^Technologi.*\d/).click();
    const { risks } = getResponseBody(
      await staff.GET('/municipalities/{id}/content', { params: { path: { id: SALON.id } } }),
    );
    for (const { id } of risks.filter(risk => risk.themeId === 'technological')) {
      await staff.DELETE('/staff/risks/{id}', { params: { path: { id } } });
    }
    await getHeading(phone, selectText('Aucun risque', 'No risk')).waitFor();
    await captureScreen(phone, 'theme-empty');
  },
);

definePhoneScenario(
  'Longest titles and a faulty document',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    const params = { path: { id: SALON.id } };
    const { id: fileId } = await uploadFile(staff, 'risk-document.pdf');
    for (const body of [
      { type: 'riskDocument', title: LONGEST_TITLE, fileId },
      { type: 'notice', title: LONGEST_TITLE, text: LONGEST_TITLE },
    ] as const) {
      await staff.POST('/staff/municipalities/{id}/info-items', { params, body });
    }
    const phone = await openPhone({ municipalityId: SALON.id });
    await openTab(phone, 'Info');
    await captureScreen(phone, 'info-long-text');

    const pendingDownload = new Promise<Route>(
      resolve => void phone.page.route('**/files/*', resolve),
    );
    await getButton(phone, selectText('Ouvrir le document', 'Open the document')).click();
    const download = await pendingDownload;
    await captureScreen(phone, 'info-document-downloading');

    await download.fulfill({ body: 'corrupt' });
    await getHeading(phone, selectText('Document illisible', 'Unreadable document')).waitFor();
    await captureScreen(phone, 'info-document-unreadable');
  },
);

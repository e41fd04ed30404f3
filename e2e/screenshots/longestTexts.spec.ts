import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { BERRE, SALON } from '../../dev/demo/municipalities';
import {
  createOpenShelter,
  publishEvent,
  setCrisis,
  updateEvent,
} from '../../dev/demo/staffActions';
import { getResponseBody } from '../../dev/demo/staffClient';
import { CONTENT_DIRECTORY } from '../../dev/scripts/paths';
import { LIMITS } from '../../src/services/rules/limits';
import { getButton, getHeading, openTab, scrollToTop } from '../app/residentActions';
import { definePhoneScenario } from '../support/screenshots';
import type { TestServer } from '../support/server';
import { SHELTER } from '../support/testData';
import { defineReportScenario } from './reportScenario';

const MAX_BODY_BYTES = 100_000;
const MAX_ACTION_COUNT = 20;
const MAX_SENTENCE_LENGTH = 300;
const MAX_ADDRESS_LENGTH = 300;
const MAX_CONTACT_VALUE_LENGTH = 500;

const LONGEST_MUNICIPALITY_NAME = 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson';
const LONGEST_TITLE = buildText(LIMITS.titleLength);
const LONGEST_SENTENCE = buildText(MAX_SENTENCE_LENGTH);
const LONGEST_DESCRIPTION = buildText(LIMITS.descriptionLength);

function buildText(length: number) {
  return ''.padEnd(length, 'Débroussaillement intercommunal obligatoire autour des maisons. ');
}

function buildLongestBody() {
  const section = `## Débroussaillement\n\n- ${LONGEST_TITLE}\n\n${LONGEST_SENTENCE}\n\n`;
  return section.repeat(Math.floor(MAX_BODY_BYTES / Buffer.byteLength(section)));
}

/** Imports the boundaries again, with Berre-l’Étang renamed. */
async function importLongestName(server: TestServer) {
  const boundariesPath = path.join(CONTENT_DIRECTORY, 'municipalities.geo.json');
  const boundaries = JSON.parse(await readFile(boundariesPath, 'utf8'));
  const berre = boundaries.features.find(({ properties }) => properties.code === BERRE.id);
  berre.properties.nom = LONGEST_MUNICIPALITY_NAME;
  await server.runCommand(['import-municipalities', '-'], JSON.stringify(boundaries));
}

definePhoneScenario('Longest article', async ({ staff, openPhone, selectText, captureScreen }) => {
  const actions = Array(MAX_ACTION_COUNT).fill(LONGEST_SENTENCE);
  const article = getResponseBody(
    await staff.POST('/staff/articles', {
      body: {
        municipalityId: BERRE.id,
        themeId: 'technological',
        icon: 'fire',
        fr: {
          title: LONGEST_TITLE,
          summary: LONGEST_SENTENCE,
          bodyMarkdown: buildLongestBody(),
          reflexSheet: { before: actions, during: actions, after: actions },
        },
      },
    }),
  );
  await staff.POST('/staff/municipalities/{id}/risks', {
    params: { path: { id: BERRE.id } },
    body: { articleId: article.id },
  });
  const phone = await openPhone({ municipalityId: BERRE.id });
  await getButton(phone, /^Technologi.*\d/).click();
  await scrollToTop(getButton(phone, LONGEST_TITLE));
  await captureScreen(phone, 'longest-article-card');

  await getButton(phone, LONGEST_TITLE).click();
  await captureScreen(phone, 'longest-article');
  await scrollToTop(phone.page.getByRole('listitem').nth(MAX_ACTION_COUNT - 1));
  await captureScreen(phone, 'longest-article-actions');
  await scrollToTop(getHeading(phone, selectText('Comprendre le risque', 'Understand the risk')));
  await captureScreen(phone, 'longest-article-body');
});

definePhoneScenario(
  'Longest event and shelter',
  async ({ staff, openPhone, selectText, captureScreen }) => {
    const description = { fr: LONGEST_DESCRIPTION, en: null };
    const shelter = {
      ...SHELTER,
      name: ''.padEnd(LIMITS.titleLength, 'Gymnase intercommunal des Salins, '),
      address: ''.padEnd(MAX_ADDRESS_LENGTH, '1250 route départementale des Salins, '),
    };
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await createOpenShelter(staff, BERRE.id, shelter);
    const event = await publishEvent(staff, BERRE, {
      title: { fr: LONGEST_TITLE, en: null },
      description,
      instruction: 'evacuate',
    });
    await updateEvent(staff, event.id, { updateText: description });
    const phone = await openPhone({ locationMode: 'foreground', position: BERRE.position });
    await phone.page.getByText(LONGEST_TITLE).first().waitFor();
    await captureScreen(phone, 'longest-event-home');

    await openTab(phone, selectText('Carte', 'Map'));
    await getButton(phone, /^1 (événement|event)/).click();
    await captureScreen(phone, 'longest-event-row');
    await getButton(phone, shelter.address).click();
    await captureScreen(phone, 'longest-shelter');
    await getButton(phone, /^(Fermer|Close)$/).click();

    await getButton(phone, LONGEST_TITLE).last().click();
    await captureScreen(phone, 'longest-event');
    await scrollToTop(phone.page.getByText(shelter.name).last());
    await captureScreen(phone, 'longest-event-shelter');
    await scrollToTop(getHeading(phone, selectText('Suivi', 'Updates')));
    await captureScreen(phone, 'longest-event-updates');
  },
);

definePhoneScenario('Longest contacts', async ({ staff, openPhone, captureScreen }) => {
  const label = { fr: LONGEST_TITLE, en: null };
  const url = 'https://mairie.example/'.padEnd(MAX_CONTACT_VALUE_LENGTH, 'page/');
  for (const body of [
    { type: 'phone', label, value: '+33 4 65 71 10 00' },
    { type: 'website', label, value: url },
  ] as const) {
    await staff.POST('/staff/municipalities/{id}/contacts', {
      params: { path: { id: BERRE.id } },
      body,
    });
  }
  const phone = await openPhone({ municipalityId: BERRE.id });
  await openTab(phone, 'Contacts');
  await scrollToTop(getButton(phone, LONGEST_TITLE));
  await captureScreen(phone, 'longest-contacts');
});

defineReportScenario(
  'Longest name of the current municipality',
  async ({ app, server, staff, captureState }) => {
    const { agent, common, vocabulary } = app.texts;
    await importLongestName(server);
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await publishEvent(staff, BERRE);
    await app.phone.restartApp();
    await app.expectText(vocabulary.instruction.shelterIndoors);
    await captureState('longest-name-home', LONGEST_MUNICIPALITY_NAME);
    await openTab(app.phone, common.tabs.map);
    await captureState('longest-name-map', app.texts.map.report);
    await openTab(app.phone, common.tabs.home);
    await app.signIn();
    await captureState('longest-name-agent', agent.empty.reports.title);
  },
);

definePhoneScenario(
  'Longest name of another municipality',
  async ({ server, staff, openPhone, selectText, captureScreen }) => {
    await importLongestName(server);
    await setCrisis(staff, BERRE.id, { level: 'active' });
    await publishEvent(staff, BERRE);
    const phone = await openPhone({ municipalityId: SALON.id });
    const municipalityRow = getButton(phone, new RegExp(`^${LONGEST_MUNICIPALITY_NAME}`));
    const settingsButton = getButton(phone, selectText(/^Réglages$/, /^Settings$/));
    const backButton = getButton(phone, selectText(/^Retour$/, /^Back$/));
    const followedTitle = selectText('Communes suivies', 'Followed municipalities');
    await settingsButton.click();
    await getButton(phone, followedTitle).click();
    await getButton(phone, selectText('Suivre une commune', 'Follow a municipality')).click();
    await municipalityRow.click();
    await phone.page
      .getByText(/^(Crise|Crisis)$/)
      .last()
      .waitFor();
    await captureScreen(phone, 'longest-name-followed');

    await backButton.click();
    await backButton.click();
    await scrollToTop(getHeading(phone, followedTitle));
    await captureScreen(phone, 'longest-name-home-followed');

    await getButton(phone, 'Salon-de-Provence').click();
    await municipalityRow.last().scrollIntoViewIfNeeded();
    await captureScreen(phone, 'longest-name-picker');

    await municipalityRow.last().click();
    await settingsButton.click();
    await scrollToTop(getHeading(phone, selectText('Général', 'General')));
    await captureScreen(phone, 'longest-name-settings');
  },
);

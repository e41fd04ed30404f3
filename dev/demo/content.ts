import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CreateContactRequest, CreateInfoItemRequest, StoredFile } from '../../src/api/schema';
import { getResponseBody, type StaffClient } from './staffClient';

const CONTACTS: CreateContactRequest[] = [
  {
    type: 'phone',
    label: { fr: 'Accueil (démo)', en: 'Front desk (demo)' },
    value: '04 65 71 10 00',
  },
  {
    type: 'website',
    label: { fr: 'Site internet (démo)', en: 'Website (demo)' },
    value: 'https://mairie.example',
  },
  {
    type: 'facebook',
    label: { fr: 'Facebook (démo)', en: 'Facebook (demo)' },
    value: 'https://facebook.example/maville',
  },
  {
    type: 'instagram',
    label: { fr: 'Instagram (démo)', en: 'Instagram (demo)' },
    value: 'https://instagram.example/maville',
  },
  {
    type: 'twitter',
    label: { fr: 'Twitter (démo)', en: 'Twitter (demo)' },
    value: 'https://twitter.example/maville',
  },
];

const NOTICES: CreateInfoItemRequest[] = [
  {
    type: 'notice',
    title: { fr: 'Essai des sirènes (démo)', en: 'Siren test (demo)' },
    text: {
      fr: 'Le premier mercredi du mois. Vous n’avez rien à faire.',
      en: 'On the first Wednesday of the month. There is nothing for you to do.',
    },
  },
  {
    type: 'notice',
    title: { fr: 'Débroussaillement (démo)', en: 'Clearing brush (demo)' },
    text: {
      fr: 'Dégagez les abords de votre maison avant l’été.',
      en: 'Clear the ground around your home before summer.',
    },
  },
];

export function getDemoFilePath(fileName: string): string {
  return path.join(__dirname, 'files', fileName);
}

export async function uploadFile(client: StaffClient, fileName: string): Promise<StoredFile> {
  const form = new FormData();
  form.append('file', new File([await readFile(getDemoFilePath(fileName))], fileName));
  return getResponseBody(
    await client.POST('/staff/files', { body: { file: fileName }, bodySerializer: () => form }),
  );
}

async function createInfoItems(client: StaffClient, municipalityId: string): Promise<void> {
  const infoItems: CreateInfoItemRequest[] = [
    {
      type: 'riskDocument',
      title: { fr: 'Les risques majeurs (démo)', en: 'Major risks (demo)' },
      fileId: (await uploadFile(client, 'risk-document.pdf')).id,
    },
    {
      type: 'image',
      title: { fr: 'Zones inondables (démo)', en: 'Flood zones (demo)' },
      text: {
        fr: 'Plan fictif : la zone inondable suit la rivière à travers le centre.',
        en: 'Fictional map: the flood zone follows the river through the town centre.',
      },
      fileId: (await uploadFile(client, 'flood-zones.png')).id,
    },
    {
      type: 'image',
      title: { fr: 'Accès aux massifs (démo)', en: 'Forest access (demo)' },
      text: {
        fr: 'Une barrière ferme la piste qui mène aux collines boisées.',
        en: 'A barrier closes the track that leads to the wooded hills.',
      },
      fileId: (await uploadFile(client, 'forest-access.png')).id,
    },
    ...NOTICES,
  ];
  const params = { path: { id: municipalityId } };
  for (const body of infoItems) {
    await client.POST('/staff/municipalities/{id}/info-items', { params, body });
  }
}

/** Gives the municipality its own copy of the flood article, with an image. */
async function createFloodArticleCopy(client: StaffClient, municipalityId: string): Promise<void> {
  const articles = getResponseBody(await client.GET('/staff/articles'));
  const article = articles.find(({ id }) => id === 'flood');
  if (!article?.en) {
    throw new Error('The shared article "flood" is missing in English: run import-content.');
  }
  const { id: sourceArticleId, themeId, icon, fr, en } = article;
  const { url } = await uploadFile(client, 'flood-zones.png');
  await client.POST('/staff/articles', {
    body: {
      municipalityId,
      sourceArticleId,
      themeId,
      icon,
      fr: { ...fr, bodyMarkdown: `${fr.bodyMarkdown}\n\n![Zones inondables (démo)](${url})` },
      en: { ...en, bodyMarkdown: `${en.bodyMarkdown}\n\n![Flood zones (demo)](${url})` },
    },
  });
}

/** Adds contacts of all five types, a PDF, images, notices and an illustrated article. */
export async function createDemoContent(
  client: StaffClient,
  municipalityId: string,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  for (const body of CONTACTS) {
    await client.POST('/staff/municipalities/{id}/contacts', { params, body });
  }
  await createInfoItems(client, municipalityId);
  await createFloodArticleCopy(client, municipalityId);
}

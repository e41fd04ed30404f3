import { randomUUID } from 'node:crypto';
import type {
  Article,
  Contact,
  Event,
  InfoItem,
  Notification,
  PublicReport,
  Risk,
  Shelter,
  Snapshot,
  Warning,
} from '../../src/api/schema';
import { BERRE } from '../demo/municipalities';

// Every builder describes Berre-l’Étang at the current time, unless `overrides` says otherwise.

/** A negative `minutes` is in the past. */
export function getTimeFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    municipalityId: BERRE.id,
    revision: 1,
    confirmedAt: getTimeFromNow(0),
    crisisLevel: 'none',
    crisisChangedAt: null,
    isExercise: false,
    reportingEnabled: false,
    warnings: [],
    events: [],
    reports: [],
    shelters: [],
    unsafeShelterIds: [],
    ...overrides,
    crisisActive: overrides.crisisLevel === 'active',
  };
}

export function buildWarning(overrides: Partial<Warning> = {}): Warning {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    kind: 'weather',
    hazard: 'rainFlood',
    level: 'orange',
    validFrom: getTimeFromNow(-60),
    validTo: getTimeFromNow(360),
    source: 'vigilance',
    issuedAt: getTimeFromNow(-60),
    articleId: 'flood',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    category: 'technological',
    severity: 4,
    title: { fr: 'Fuite de gaz', en: 'Gas leak' },
    description: { fr: 'Un nuage se déplace vers le sud.', en: 'A cloud is moving south.' },
    instruction: 'shelterIndoors',
    ...BERRE.position,
    radiusMeters: null,
    articleId: 'industrial-accident',
    status: 'open',
    isExercise: false,
    startedAt: getTimeFromNow(-10),
    updatedAt: getTimeFromNow(-10),
    closedAt: overrides.status === 'closed' ? getTimeFromNow(0) : null,
    updates: [],
    ...overrides,
  };
}

export function buildShelter(overrides: Partial<Shelter> = {}): Shelter {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    name: 'Gymnase municipal',
    address: '1 avenue du Stade',
    lat: 43.52,
    lng: 5.16,
    isWheelchairAccessible: true,
    status: 'open',
    isExercise: false,
    version: 1,
    ...overrides,
  };
}

export function buildPublicReport(overrides: Partial<PublicReport> = {}): PublicReport {
  return {
    id: randomUUID(),
    themeId: 'natural',
    lat: 43.5,
    lng: 5.15,
    note: 'Arbre sur la route',
    photoUrl: null,
    createdAt: getTimeFromNow(-20),
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  const municipalityIds = overrides.municipalityIds ?? [BERRE.id];
  return {
    id: randomUUID(),
    kind: 'alert',
    eventId: null,
    warningId: null,
    municipalityId: municipalityIds[0] ?? null,
    municipalityIds,
    topics: ['crisis'],
    channel: 'normal',
    title: 'Berre-l’Étang: Gas leak',
    body: 'Take shelter in a building.',
    isExercise: false,
    createdAt: getTimeFromNow(0),
    expiresAt: null,
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    lang: 'fr',
    themeId: 'natural',
    icon: 'home-flood',
    title: 'Crue de l’Arc',
    summary: 'La rivière peut déborder.',
    bodyMarkdown: 'Les quartiers bas sont exposés.',
    reflexBefore: ['Repérez un point haut.'],
    reflexDuring: ['Montez à l’étage.'],
    reflexAfter: ['Aérez les pièces.'],
    imageUrls: [],
    sourceArticleId: null,
    updatedAt: getTimeFromNow(-60),
    ...overrides,
  };
}

export function buildRisk(overrides: Partial<Risk> = {}): Risk {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    themeId: 'natural',
    icon: 'home-flood',
    title: { fr: 'Inondation', en: 'Flood' },
    summary: { fr: 'La rivière peut déborder.', en: 'The river can overflow.' },
    articleId: 'flood',
    ...overrides,
  };
}

export function buildInfoItem(overrides: Partial<InfoItem> = {}): InfoItem {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    type: 'notice',
    title: { fr: 'Essai des sirènes', en: 'Siren test' },
    text: { fr: 'Le premier mercredi du mois.', en: 'On the first Wednesday of the month.' },
    url: null,
    fileId: null,
    sizeBytes: null,
    order: 0,
    version: 1,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    municipalityId: BERRE.id,
    type: 'phone',
    label: { fr: 'Accueil', en: 'Reception' },
    value: '04 65 71 10 00',
    url: 'tel:+33465711000',
    version: 1,
    ...overrides,
  };
}

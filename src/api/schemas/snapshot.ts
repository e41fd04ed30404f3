import * as v from 'valibot';
import { WARNING_LEVELS } from '../../services/rules/warnings';
import type { Event, Heartbeat, PublicReport, Shelter, Snapshot, Warning } from '../schema';
import {
  coordinatesEntries,
  localizedTextSchema,
  nullableStringSchema,
  type Schema,
  themeKeySchema,
  timestampSchema,
} from './common';

export const crisisLevelSchema = v.picklist(['none', 'watch', 'active']);

export const warningLevelSchema = v.picklist(WARNING_LEVELS);

// A hazard or an instruction added by a newer server must not invalidate the whole snapshot.
const hazardSchema = v.fallback(
  v.picklist([
    'wind',
    'rainFlood',
    'thunderstorm',
    'riverFlood',
    'snowIce',
    'heatwave',
    'extremeCold',
    'avalanche',
    'coastalFlood',
    'forestFire',
    'other',
  ]),
  'other',
);

export const instructionSchema = v.fallback(
  v.nullable(
    v.picklist([
      'stayInformed',
      'avoidArea',
      'shelterIndoors',
      'moveToHighGround',
      'prepareToEvacuate',
      'evacuate',
      'avoidTapWater',
    ]),
  ),
  null,
);

export const eventCategorySchema = v.picklist(['weather', 'technological', 'natural', 'health']);

const warningSchema: Schema<Warning> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  kind: v.picklist(['weather', 'forestFire']),
  hazard: hazardSchema,
  level: warningLevelSchema,
  validFrom: timestampSchema,
  validTo: timestampSchema,
  source: v.picklist(['municipality', 'vigilance', 'forestWeather']),
  issuedAt: timestampSchema,
  articleId: nullableStringSchema,
});

export const eventSchema: Schema<Event> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  category: eventCategorySchema,
  severity: v.number(),
  title: localizedTextSchema,
  description: localizedTextSchema,
  instruction: instructionSchema,
  ...coordinatesEntries,
  radiusMeters: v.nullable(v.number()),
  articleId: nullableStringSchema,
  status: v.picklist(['open', 'closed']),
  isExercise: v.boolean(),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: v.nullable(timestampSchema),
  updates: v.array(
    v.object({
      id: v.string(),
      text: localizedTextSchema,
      severity: v.number(),
      instruction: instructionSchema,
      createdAt: timestampSchema,
    }),
  ),
});

const publicReportSchema: Schema<PublicReport> = v.object({
  id: v.string(),
  themeId: themeKeySchema,
  ...coordinatesEntries,
  note: nullableStringSchema,
  photoUrl: nullableStringSchema,
  createdAt: timestampSchema,
  isExercise: v.optional(v.boolean()),
});

export const shelterSchema: Schema<Shelter> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  name: v.string(),
  address: v.string(),
  ...coordinatesEntries,
  isWheelchairAccessible: v.boolean(),
  status: v.picklist(['open', 'full', 'closed']),
  isExercise: v.boolean(),
  version: v.number(),
});

export const snapshotSchema: Schema<Snapshot> = v.object({
  municipalityId: v.string(),
  revision: v.number(),
  confirmedAt: timestampSchema,
  crisisActive: v.boolean(),
  crisisLevel: crisisLevelSchema,
  crisisChangedAt: v.nullable(timestampSchema),
  isExercise: v.boolean(),
  reportingEnabled: v.boolean(),
  warnings: v.array(warningSchema),
  events: v.array(eventSchema),
  reports: v.array(publicReportSchema),
  shelters: v.array(shelterSchema),
  unsafeShelterIds: v.array(v.string()),
});

export const heartbeatSchema: Schema<Heartbeat> = v.object({
  confirmedAt: timestampSchema,
  serverTime: timestampSchema,
});

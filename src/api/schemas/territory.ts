import * as v from 'valibot';
import type { BoundaryCollection, Municipality } from '../schema';
import { localizedTextSchema, type Schema } from './common';
import { crisisLevelSchema, warningLevelSchema } from './snapshot';

const ringsSchema = v.array(v.array(v.array(v.number())));

export const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Polygon'), coordinates: ringsSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(ringsSchema) }),
]);

export const boundaryCollectionSchema: Schema<BoundaryCollection> = v.object({
  type: v.string(),
  features: v.array(
    v.object({
      type: v.string(),
      id: v.string(),
      properties: v.object({
        code: v.string(),
        nom: v.string(),
        codesPostaux: v.array(v.string()),
      }),
      geometry: geometrySchema,
    }),
  ),
});

/** The fields of a municipality that do not change with its alerts. */
export const municipalityInfoSchema = v.object({
  id: v.string(),
  name: localizedTextSchema,
  postalCodes: v.array(v.string()),
  timeZone: v.string(),
});

export type MunicipalityInfo = v.InferOutput<typeof municipalityInfoSchema>;

export const municipalitySchema: Schema<Municipality> = v.object({
  ...municipalityInfoSchema.entries,
  reportingEnabled: v.boolean(),
  crisisActive: v.boolean(),
  crisisLevel: crisisLevelSchema,
  isExercise: v.boolean(),
  highestWarningLevel: v.nullable(warningLevelSchema),
});

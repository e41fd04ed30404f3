import * as v from 'valibot';
import type { Cached } from '../client';

/** Validates unknown input as `T`. The compiler checks each schema against the generated type. */
export type Schema<T> = v.GenericSchema<unknown, T>;

export const timestampSchema = v.pipe(
  v.string(),
  v.check(value => !Number.isNaN(Date.parse(value))),
);

export const nullableStringSchema = v.nullable(v.string());

export const langSchema = v.picklist(['fr', 'en']);

export const localizedTextSchema = v.object({ fr: v.string(), en: nullableStringSchema });

export const themeKeySchema = v.picklist(['natural', 'technological', 'health', 'other']);

export const coordinatesEntries = { lat: v.number(), lng: v.number() };

export function createCachedSchema<T>(dataSchema: Schema<T>): Schema<Cached<T>> {
  return v.object({ data: dataSchema, etag: nullableStringSchema });
}

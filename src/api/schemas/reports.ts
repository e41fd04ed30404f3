import * as v from 'valibot';
import type { DeviceReport, StaffReport, StaffReportPage } from '../schema';
import {
  coordinatesEntries,
  nullableStringSchema,
  type Schema,
  themeKeySchema,
  timestampSchema,
} from './common';

/** What a resident submits. */
export const reportContentEntries = {
  id: v.string(),
  municipalityId: v.string(),
  themeId: themeKeySchema,
  ...coordinatesEntries,
  note: nullableStringSchema,
  createdAt: timestampSchema,
};

const storedReportEntries = {
  ...reportContentEntries,
  photoUrl: nullableStringSchema,
  isExercise: v.optional(v.boolean()),
  status: v.picklist(['pending', 'accepted', 'rejected']),
  rejectReason: nullableStringSchema,
};

export const deviceReportSchema: Schema<DeviceReport> = v.object(storedReportEntries);

export const staffReportSchema: Schema<StaffReport> = v.object({
  ...storedReportEntries,
  thumbnailUrl: nullableStringSchema,
  receivedAt: timestampSchema,
  reviewedAt: v.nullable(timestampSchema),
  reviewedBy: nullableStringSchema,
  nearbyReportCount: v.number(),
});

export const staffReportPageSchema: Schema<StaffReportPage> = v.object({
  items: v.array(staffReportSchema),
  nextCursor: nullableStringSchema,
  totalCount: v.number(),
});

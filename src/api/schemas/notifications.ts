import * as v from 'valibot';
import type { Notification } from '../schema';
import { nullableStringSchema, type Schema, timestampSchema } from './common';

export const TOPICS = ['crisis', 'weather', 'forestFire', 'technological'] as const;

/** In ascending order of urgency. */
export const NOTIFICATION_CHANNELS = ['quiet', 'normal', 'urgent'] as const;

export const notificationSchema: Schema<Notification> = v.object({
  id: v.string(),
  kind: v.picklist(['alert', 'allClear', 'test']),
  eventId: nullableStringSchema,
  warningId: nullableStringSchema,
  municipalityId: nullableStringSchema,
  municipalityIds: v.array(v.string()),
  topics: v.array(v.picklist(TOPICS)),
  channel: v.picklist(NOTIFICATION_CHANNELS),
  title: v.string(),
  body: v.string(),
  isExercise: v.boolean(),
  createdAt: timestampSchema,
  expiresAt: v.nullable(timestampSchema),
});

export const notificationListSchema = v.array(notificationSchema);

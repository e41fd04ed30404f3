import * as v from 'valibot';
import type { NotificationPreview, Session } from '../schema';
import { nullableStringSchema, type Schema, timestampSchema } from './common';
import { NOTIFICATION_CHANNELS } from './notifications';

export const sessionSchema: Schema<Session> = v.object({
  token: v.string(),
  deviceToken: v.string(),
  expiresAt: timestampSchema,
  account: v.object({
    id: v.string(),
    identifier: v.string(),
    email: nullableStringSchema,
    role: v.picklist(['agent', 'editor', 'admin']),
    municipalityId: nullableStringSchema,
    isDisabled: v.boolean(),
    hasPassword: v.boolean(),
  }),
});

const notificationTextSchema = v.nullable(v.object({ title: v.string(), body: v.string() }));

export const notificationPreviewSchema: Schema<NotificationPreview> = v.object({
  willNotify: v.boolean(),
  isReplay: v.boolean(),
  isMapped: v.boolean(),
  deviceCount: v.number(),
  channel: v.nullable(v.picklist(NOTIFICATION_CHANNELS)),
  fr: notificationTextSchema,
  en: notificationTextSchema,
});

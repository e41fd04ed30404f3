import * as v from 'valibot';
import type {
  Article,
  Contact,
  InfoItem,
  MunicipalityContent,
  Risk,
  SharedContent,
} from '../schema';
import {
  langSchema,
  localizedTextSchema,
  nullableStringSchema,
  type Schema,
  themeKeySchema,
  timestampSchema,
} from './common';

const articleSchema: Schema<Article> = v.object({
  id: v.string(),
  lang: langSchema,
  themeId: themeKeySchema,
  icon: v.string(),
  title: v.string(),
  summary: v.string(),
  bodyMarkdown: v.string(),
  reflexBefore: v.array(v.string()),
  reflexDuring: v.array(v.string()),
  reflexAfter: v.array(v.string()),
  imageUrls: v.array(v.string()),
  sourceArticleId: nullableStringSchema,
  updatedAt: timestampSchema,
});

const riskSchema: Schema<Risk> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  themeId: themeKeySchema,
  icon: v.string(),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  articleId: v.string(),
});

const infoItemSchema: Schema<InfoItem> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  type: v.picklist(['riskDocument', 'image', 'notice']),
  title: localizedTextSchema,
  text: v.nullable(localizedTextSchema),
  url: nullableStringSchema,
  fileId: nullableStringSchema,
  sizeBytes: v.nullable(v.number()),
  order: v.number(),
  version: v.number(),
});

const contactSchema: Schema<Contact> = v.object({
  id: v.string(),
  municipalityId: v.string(),
  type: v.picklist(['phone', 'twitter', 'facebook', 'instagram', 'website']),
  label: localizedTextSchema,
  value: v.string(),
  url: v.string(),
  version: v.number(),
});

export const sharedContentSchema: Schema<SharedContent> = v.object({
  themes: v.array(
    v.object({
      id: themeKeySchema,
      key: themeKeySchema,
      label: localizedTextSchema,
      icon: v.string(),
    }),
  ),
  articles: v.array(articleSchema),
});

export const municipalityContentSchema: Schema<MunicipalityContent> = v.object({
  risks: v.array(riskSchema),
  articles: v.array(articleSchema),
  infoItems: v.array(infoItemSchema),
  contacts: v.array(contactSchema),
});

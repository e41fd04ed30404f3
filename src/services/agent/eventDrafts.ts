import * as v from 'valibot';
import type {
  CloseEventRequest,
  CreateEventRequest,
  Event,
  EventUpdateRequest,
  LocalizedText,
  StaffReport,
} from '../../api/schema';
import { coordinatesEntries, nullableStringSchema } from '../../api/schemas/common';
import { eventCategorySchema, instructionSchema } from '../../api/schemas/snapshot';
import { isSameJson } from '../../store/isSameJson';
import { getDistanceMeters } from '../rules/geometry';

const commonEntries = {
  /** The idempotency key of the request. */
  id: v.string(),
  severity: v.nullable(v.number()),
  instruction: instructionSchema,
  radiusMeters: v.nullable(v.number()),
  hasEnglish: v.boolean(),
};

export const eventDraftSchema = v.object({
  ...commonEntries,
  /** Whether an exercise was running when the draft was started. */
  isExercise: v.boolean(),
  category: v.nullable(eventCategorySchema),
  titleFr: v.string(),
  titleEn: v.string(),
  descriptionFr: v.string(),
  descriptionEn: v.string(),
  location: v.nullable(v.object(coordinatesEntries)),
  articleId: nullableStringSchema,
});

/** A null field is left unchanged, so that the update never reverts a colleague's change. */
export const updateDraftSchema = v.object({
  ...commonEntries,
  action: v.picklist(['update', 'close']),
  textFr: v.string(),
  textEn: v.string(),
});

export type EventDraft = v.InferOutput<typeof eventDraftSchema>;
export type UpdateDraft = v.InferOutput<typeof updateDraftSchema>;

const COMMON_DEFAULTS = {
  severity: null,
  instruction: null,
  radiusMeters: null,
  hasEnglish: false,
};

/** `report` prefills the category, the description and the location. */
export function createEventDraft(
  id: string,
  isExercise: boolean,
  report?: StaffReport,
): EventDraft {
  return {
    ...COMMON_DEFAULTS,
    id,
    isExercise,
    category: report && report.themeId !== 'other' ? report.themeId : null,
    titleFr: '',
    titleEn: '',
    descriptionFr: report?.note ?? '',
    descriptionEn: '',
    location: report ? { lat: report.lat, lng: report.lng } : null,
    articleId: null,
  };
}

export function createUpdateDraft(id: string): UpdateDraft {
  return { ...COMMON_DEFAULTS, id, action: 'update', textFr: '', textEn: '' };
}

function prependEditedTitle(text: string, title: string, publishedTitle: string | null): string {
  return title.trim() === publishedTitle ? text : `${title.trim()}\n${text}`.trim();
}

/**
 * Converts the edits that were made to `draft` after it had been published as `event`. An update
 * has no title, so an edited one becomes the first line of its text.
 */
export function convertToUpdateDraft(id: string, draft: EventDraft, event: Event): UpdateDraft {
  const { severity, instruction, radiusMeters, hasEnglish } = draft;
  const textFr = prependEditedTitle(draft.descriptionFr, draft.titleFr, event.title.fr);
  const textEn = prependEditedTitle(draft.descriptionEn, draft.titleEn, event.title.en);
  return { id, action: 'update', severity, instruction, radiusMeters, hasEnglish, textFr, textEn };
}

export function hasDraftText(draft: EventDraft | UpdateDraft | undefined): boolean {
  if (!draft) {
    return false;
  }
  const texts =
    'action' in draft
      ? [draft.textFr, draft.textEn]
      : [draft.titleFr, draft.titleEn, draft.descriptionFr, draft.descriptionEn];
  return texts.some(text => text.trim() !== '');
}

function createLocalizedText(french: string, english: string, hasEnglish: boolean): LocalizedText {
  return { fr: french.trim(), en: hasEnglish ? english.trim() || null : null };
}

/** `isExercise` is what the form showed: the server refuses the request if that has changed. */
export function createEventRequest(draft: EventDraft, isExercise: boolean): CreateEventRequest {
  const { id, category, severity, location, instruction, radiusMeters, articleId } = draft;
  if (category === null || severity === null || location === null) {
    throw new Error('The event draft requires a category, a severity and a location.');
  }
  return {
    id,
    category,
    severity,
    title: createLocalizedText(draft.titleFr, draft.titleEn, draft.hasEnglish),
    description: createLocalizedText(draft.descriptionFr, draft.descriptionEn, draft.hasEnglish),
    lat: location.lat,
    lng: location.lng,
    instruction,
    radiusMeters,
    articleId,
    expectedIsExercise: isExercise,
  };
}

export function createUpdateRequest(draft: UpdateDraft): EventUpdateRequest {
  const { id, severity, instruction, radiusMeters } = draft;
  const updateText = createLocalizedText(draft.textFr, draft.textEn, draft.hasEnglish);
  return { id, updateText, severity, instruction, radiusMeters };
}

export function createCloseRequest(draft: UpdateDraft): CloseEventRequest {
  const { updateText } = createUpdateRequest(draft);
  return updateText.fr === '' ? {} : { updateText };
}

const COMPARED_FIELDS = [
  'category',
  'severity',
  'title',
  'description',
  'instruction',
  'radiusMeters',
  'articleId',
] as const;

export function hasSameContent(event: Event, request: CreateEventRequest): boolean {
  return (
    COMPARED_FIELDS.every(field => isSameJson(event[field], request[field])) &&
    getDistanceMeters(event, request) < 1
  );
}

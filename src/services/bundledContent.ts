import * as v from 'valibot';
import starterArticles from '../../content/articles.json';
import territory from '../../content/municipalities.geo.json';
import themes from '../../content/themes.json';
import type { SharedContent } from '../api/schema';
import { langSchema } from '../api/schemas/common';
import { sharedContentSchema } from '../api/schemas/content';
import { geometrySchema, type MunicipalityInfo } from '../api/schemas/territory';
import type { Boundary } from './rules/geometry';

// The app uses this copy of content/ until its first sync, so a first launch works offline.

/** The server's default. */
export const DEFAULT_TIME_ZONE = 'Europe/Paris';

export const BUNDLED_MUNICIPALITIES: MunicipalityInfo[] = territory.features.map(
  ({ properties }) => ({
    id: properties.code,
    name: { fr: properties.nom, en: null },
    postalCodes: properties.codesPostaux,
    timeZone: DEFAULT_TIME_ZONE,
  }),
);

export function loadBundledBoundaries(): Boundary[] {
  return territory.features.map(({ properties, geometry }) => ({
    id: properties.code,
    geometry: v.parse(geometrySchema, geometry),
  }));
}

export function loadBundledContent(): SharedContent {
  const articles = starterArticles.flatMap(article =>
    langSchema.options.map(lang => ({
      ...article,
      ...article[lang],
      lang,
      reflexBefore: article[lang].reflexSheet.before,
      reflexDuring: article[lang].reflexSheet.during,
      reflexAfter: article[lang].reflexSheet.after,
      imageUrls: [],
      sourceArticleId: null,
    })),
  );
  return v.parse(sharedContentSchema, {
    themes: themes.map(theme => ({ ...theme, id: theme.key })),
    articles,
  });
}

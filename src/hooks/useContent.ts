import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { Article, Contact, InfoItem, Risk, RiskTheme } from '../api/schema';
import { logUnexpectedError } from '../services/logging';
import {
  selectArticle,
  selectGeneralRisks,
  selectMunicipalityContent,
  selectSharedContent,
} from '../store/contentSelectors';
import type { RootState } from '../store/store';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

export interface Content {
  /** `unavailable`: nothing is cached for this municipality, and the last request failed. */
  status: 'loading' | 'ready' | 'unavailable';
  themes: RiskTheme[];
  /** Until `ready`, every shared or bundled article, whether or not that risk exists here. */
  risks: Risk[];
  infoItems: InfoItem[];
  contacts: Contact[];
}

const EMPTY_LIST: never[] = [];

function selectContent(state: RootState, id: string | null): Content {
  const { themes } = selectSharedContent(state);
  const content = selectMunicipalityContent(state, id);
  if (content) {
    const { risks, infoItems, contacts } = content;
    return { status: 'ready', themes, risks, infoItems, contacts };
  }
  return {
    status: id === null || id in state.content.failedIds ? 'unavailable' : 'loading',
    themes,
    risks: selectGeneralRisks(state, id ?? ''),
    infoItems: EMPTY_LIST,
    contacts: EMPTY_LIST,
  };
}

export function useContent(municipalityId: string | null): Content {
  return useAppSelector(state => selectContent(state, municipalityId), shallowEqual);
}

/** When the server last confirmed the municipality's content, for "Last updated". */
export function useContentUpdatedAt(municipalityId: string | null): string | null {
  return useAppSelector(state => state.sync.contentUpdatedAt[municipalityId ?? ''] ?? null);
}

/** The result's `lang` is `fr` when the article has no translation in the app's language. */
export function useArticle(
  articleId: string | null,
  municipalityId: string | null,
): Article | null {
  const { content } = useRuntime();
  const article = useAppSelector(state =>
    articleId === null ? null : selectArticle(state, articleId, municipalityId),
  );

  // An alert can link to an article that was written after the last sync.
  useEffect(() => {
    if (articleId !== null && article === null) {
      content.refreshContent(municipalityId).catch(logUnexpectedError);
    }
  }, [content, articleId, article, municipalityId]);

  return article;
}

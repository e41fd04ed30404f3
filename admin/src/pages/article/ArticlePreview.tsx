import { mdiTranslate } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Markdown, { type Components } from 'react-markdown';
import type { Lang } from '../../../../src/api/schema';
import { getArticleSymbol } from '../../components/alerts/symbols';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Notice } from '../../components/ui/Notice';
import { LANGUAGES } from '../../i18n';
import { PHASES, type ArticleContent } from './articleValues';

const MARKDOWN_COMPONENTS: Components = {
  // The server refuses any other image, and the preview must not request it either.
  img: ({ src, alt }) => (src?.startsWith('/files/') ? <img src={src} alt={alt} /> : alt),
  a: ({ href, children }) => (
    <a href={href} target="_blank" rel="noreferrer">
      {children}
    </a>
  ),
};

function TranslationPreview({
  article,
  language,
}: {
  article: ArticleContent;
  language: Lang;
}): ReactElement {
  const { t } = useTranslation();
  const translation = article[language];
  if (!translation) {
    return (
      <Notice tone="caution" icon={mdiTranslate}>
        {t('article.noTranslation')}
      </Notice>
    );
  }

  return (
    <div lang={language} className="space-y-4 rounded-card border bg-background p-4">
      <div className="flex items-center gap-3">
        <IconTile {...getArticleSymbol(article)} />
        <h3 className="min-w-0 font-title text-xl font-semibold">{translation.title}</h3>
      </div>
      <p className="text-secondary">{translation.summary}</p>
      {PHASES.filter(phase => translation.reflexSheet[phase].length > 0).map(phase => (
        <Card key={phase} className="space-y-2 p-4">
          <h4 className="font-title text-base font-semibold">
            {t(`article.phases.${phase}`, { lng: language })}
          </h4>
          <ol className="space-y-2">
            {translation.reflexSheet[phase].map((action, index) => (
              <li key={index} className="flex gap-3 leading-6 wrap-anywhere">
                <span
                  aria-hidden
                  className="grid size-6 shrink-0 place-items-center rounded-full bg-info-soft text-xs font-semibold text-info"
                >
                  {index + 1}
                </span>
                {action}
              </li>
            ))}
          </ol>
        </Card>
      ))}
      <div className="markdown">
        <Markdown components={MARKDOWN_COMPONENTS}>{translation.bodyMarkdown}</Markdown>
      </div>
    </div>
  );
}

export function ArticlePreview({ article }: { article: ArticleContent }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
      {LANGUAGES.map(language => (
        <div key={language} className="space-y-2">
          <p className="font-semibold">{t(`common.language.${language}`)}</p>
          <TranslationPreview article={article} language={language} />
        </div>
      ))}
    </div>
  );
}

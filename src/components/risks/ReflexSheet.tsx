import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Article } from '../../api/schema';
import type { ReflexPhase } from '../../navigation/routes';
import { AppText, Badge, Card, NumberedList, Section, SegmentedControl } from '../common';

export const REFLEX_PHASES: readonly ReflexPhase[] = ['before', 'during', 'after'];

export function getReflexActions(article: Article, phase: ReflexPhase): string[] {
  return { before: article.reflexBefore, during: article.reflexDuring, after: article.reflexAfter }[
    phase
  ];
}

interface ReflexSheetProps {
  article: Article;
  initialPhase: ReflexPhase;
}

export function ReflexSheet({ article, initialPhase }: ReflexSheetProps): ReactElement {
  const { t } = useTranslation();
  const [phase, setPhase] = useState(initialPhase);
  const actions = getReflexActions(article, phase);
  return (
    <Section
      title={t('risks.reflexSheet')}
      trailing={<Badge label={t('risks.availableOffline')} tone="success" icon="check" />}
    >
      <SegmentedControl
        label={t('risks.reflexSheet')}
        optionRole="tab"
        options={REFLEX_PHASES.map(value => ({ value, label: t(`risks.phase.${value}`) }))}
        value={phase}
        onChange={setPhase}
      />
      {actions.length > 0 ? (
        <NumberedList items={actions} lang={article.lang} />
      ) : (
        <Card>
          <AppText color="textSecondary">{t('risks.noAction')}</AppText>
        </Card>
      )}
    </Section>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Article } from '../../api/schema';
import type { ReflexPhase } from '../../navigation/routes';
import { useTheme } from '../../theme';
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
  const { isLargeText } = useTheme();
  const [phase, setPhase] = useState(initialPhase);
  const actions = getReflexActions(article, phase);
  const offlineBadge = <Badge label={t('risks.availableOffline')} tone="success" icon="check" />;
  return (
    // Under large text, the badge would push the first action out of view.
    <Section title={t('risks.reflexSheet')} trailing={!isLargeText && offlineBadge}>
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
      {isLargeText && offlineBadge}
    </Section>
  );
}

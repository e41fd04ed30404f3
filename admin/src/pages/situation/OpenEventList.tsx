import { mdiAlarmLightOutline, mdiHelpCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { capitalizeText } from '../../../../src/i18n/formatText';
import { ExerciseBadge, SeverityBadge } from '../../components/alerts/Badges';
import { getCategorySymbol } from '../../components/alerts/symbols';
import { Card } from '../../components/ui/Card';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { List } from '../../components/ui/List';
import { useFormatters } from '../../hooks/useFormatters';
import { useSituation } from '../../hooks/useSituation';

export function OpenEventList(): ReactElement {
  const { t } = useTranslation();
  const { localize, formatTimePhrase } = useFormatters();
  const { openEvents, freshness } = useSituation();

  if (openEvents.length === 0) {
    const isUnknown = freshness === 'stale';
    return (
      <Card className="p-4">
        <ItemSummary
          icon={isUnknown ? mdiHelpCircleOutline : mdiAlarmLightOutline}
          tone="neutral"
          title={t(isUnknown ? 'situation.unknownEvents' : 'events.empty.open.title')}
        />
      </Card>
    );
  }
  return (
    <List label={t('navigation.events')}>
      {openEvents.map(event => (
        <li key={event.id} className="p-1">
          <Link
            to={`events#${event.id}`}
            className="flex items-center gap-2 rounded-control px-3 py-2 hover:bg-muted active:bg-neutral-soft"
          >
            <ItemSummary
              {...getCategorySymbol(event.category)}
              title={localize(event.title)}
              badges={event.isExercise && <ExerciseBadge />}
              description={
                event.updates.length > 0
                  ? t('events.updatedAt', { time: formatTimePhrase('at', event.updatedAt) })
                  : capitalizeText(formatTimePhrase('since', event.startedAt))
              }
            />
            <SeverityBadge severity={event.severity} />
          </Link>
        </li>
      ))}
    </List>
  );
}

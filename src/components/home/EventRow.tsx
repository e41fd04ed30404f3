import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { usePosition } from '../../hooks/useSystem';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { isInsideZone } from '../../services/rules/geometry';
import { CATEGORY_ICONS } from '../../theme';
import { AppText, FrenchLabel, ListRow } from '../common';
import { getEventBadge } from './alertSummaries';

export function EventRow({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { localize, isTranslationMissing, formatTimePhrase } = useFormatters();
  const navigation = useRootNavigation();
  const { id: eventId, municipalityId, category, instruction } = event;
  const position = usePosition();
  const isOpen = event.status === 'open';
  const zoneNote =
    isOpen && position !== null && isInsideZone(event, position) && t('home.insideZone');
  const isFrench = isTranslationMissing(event.title);
  const title = localize(event.title);
  const subtitle = isOpen
    ? t(instruction ? `vocabulary.instruction.${instruction}` : `vocabulary.category.${category}`)
    : t('home.endedAt', { time: formatTimePhrase('at', event.closedAt ?? event.updatedAt) });
  const badge = isOpen || event.isExercise ? getEventBadge(t, event) : undefined;
  return (
    <ListRow
      aria-label={joinLabels(badge?.label, title, subtitle, zoneNote)}
      icon={isOpen ? CATEGORY_ICONS[category] : 'check'}
      iconTone={isOpen ? category : 'neutral'}
      title={title}
      subtitle={subtitle}
      badge={badge}
      trailing={badge && null}
      onPress={() => navigation.navigate('EventDetail', { municipalityId, eventId })}
    >
      {zoneNote && <AppText variant="secondaryStrong">{zoneNote}</AppText>}
      {isFrench && <FrenchLabel />}
    </ListRow>
  );
}

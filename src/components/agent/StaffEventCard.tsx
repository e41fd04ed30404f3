import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { joinLabels } from '../../i18n/formatText';
import { getSeverityLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { CATEGORY_ICONS, getSeverityTone, useTheme } from '../../theme';
import {
  AppText,
  Badge,
  type BadgeProps,
  BadgeRow,
  ExerciseBadge,
  ListGroup,
  ListRow,
} from '../common';

interface StaffEventCardProps {
  event: Event;
  onPress?: () => void;
}

export function StaffEventCard({ event, onPress }: StaffEventCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, localize } = useFormatters();
  const { isLargeText } = useTheme();
  const isOpen = event.status === 'open';
  const title = localize(event.title);
  const instruction =
    isOpen && event.instruction && t(`vocabulary.instruction.${event.instruction}`);
  const time = formatRelativeTime(event.updatedAt);
  const badge: BadgeProps = isOpen
    ? {
        icon: 'alert',
        tone: getSeverityTone(event.severity),
        label: getSeverityLabel(t, event.severity),
      }
    : { icon: 'check', label: t('agent.events.ended') };

  return (
    <ListGroup>
      <ListRow
        accessible
        aria-label={joinLabels(
          event.isExercise && t('vocabulary.exercise'),
          title,
          badge.label,
          instruction,
          time,
        )}
        title={title}
        titleVariant={isLargeText ? 'secondaryStrong' : 'label'}
        subtitle={instruction || undefined}
        icon={CATEGORY_ICONS[event.category]}
        iconTone={isOpen ? event.category : 'neutral'}
        onPress={onPress}
      >
        <BadgeRow>
          {event.isExercise && <ExerciseBadge />}
          <Badge {...badge} />
          <AppText variant="caption">{time}</AppText>
        </BadgeRow>
      </ListRow>
    </ListGroup>
  );
}

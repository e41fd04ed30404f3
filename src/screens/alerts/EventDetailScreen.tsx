import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Event } from '../../api/schema';
import { AlertScreen } from '../../components/alerts/AlertScreen';
import { EventInstruction } from '../../components/alerts/EventInstruction';
import { EventLocation } from '../../components/alerts/EventLocation';
import { EventShelters } from '../../components/alerts/EventShelters';
import { EventTimeline } from '../../components/alerts/EventTimeline';
import { MissingAlert } from '../../components/alerts/MissingAlert';
import {
  AppText,
  Badge,
  BadgeRow,
  ExerciseBadge,
  Notice,
  TranslatedText,
} from '../../components/common';
import { useMunicipalityName } from '../../hooks/useMunicipality';
import { useAlerts } from '../../hooks/useSituation';
import { capitalizeText } from '../../i18n/formatText';
import { getSeverityLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_SEVERITY } from '../../services/rules/events';
import { EXERCISE_ICON, getSeverityTone } from '../../theme';

function EventBadges({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { severity, category, status } = event;
  const rank = t('common.rank', { rank: severity, total: MAX_SEVERITY });
  return (
    <BadgeRow>
      {event.isExercise && <ExerciseBadge />}
      <Badge
        icon="alert"
        tone={status === 'open' ? getSeverityTone(severity) : 'neutral'}
        label={`${getSeverityLabel(t, severity)} · ${rank}`}
      />
      <Badge tone={category} label={t(`vocabulary.category.${category}`)} />
      <Badge label={t(`alerts.event.status.${status}`)} />
    </BadgeRow>
  );
}

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>): ReactElement {
  const { municipalityId, eventId } = route.params;
  const { t } = useTranslation();
  const { localize, formatTimePhrase, formatDayAndTime } = useFormatters();
  const municipality = useMunicipalityName(municipalityId);
  const { openEvents, endedEvents } = useAlerts(municipalityId);
  const event = [...openEvents, ...endedEvents].find(({ id }) => id === eventId);
  if (!event) {
    return <MissingAlert key={eventId} municipalityId={municipalityId} />;
  }

  const isOpen = event.status === 'open';
  const exercisePrefix = event.isExercise ? `[${t('vocabulary.exercise').toUpperCase()}] ` : '';
  const startTime = isOpen
    ? capitalizeText(formatTimePhrase('since', event.startedAt))
    : formatDayAndTime(event.startedAt);
  return (
    <AlertScreen
      key={eventId}
      municipalityId={municipalityId}
      articleId={event.articleId}
      reflexPhase={isOpen ? 'during' : 'after'}
      shareTitle={`${exercisePrefix}${municipality} · ${localize(event.title)}`}
      shareDetail={
        isOpen && event.instruction
          ? t(`vocabulary.instruction.${event.instruction}`)
          : t(`alerts.event.status.${event.status}`)
      }
    >
      <EventInstruction event={event} />
      {event.isExercise && (
        <Notice
          icon={EXERCISE_ICON}
          title={t('alerts.event.exerciseTitle')}
          message={t('alerts.event.exerciseMessage')}
        />
      )}
      <View>
        <TranslatedText
          role="heading"
          variant={isOpen && event.instruction ? 'heading' : 'title'}
          text={event.title}
        />
        <AppText variant="secondary">{`${startTime} · ${municipality}`}</AppText>
      </View>
      <EventBadges event={event} />
      <TranslatedText variant="bodyLarge" text={event.description} />
      <EventLocation event={event} />
      <EventShelters event={event} />
      <EventTimeline event={event} />
    </AlertScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Event } from '../../api/schema';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { usePosition } from '../../hooks/useSystem';
import { getSeverityLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { isInsideZone } from '../../services/rules/geometry';
import type { Alerts } from '../../services/rules/situation';
import {
  CATEGORY_ICONS,
  CRISIS_ICON,
  EXERCISE_ICON,
  spacing,
  type ToneName,
  useTheme,
} from '../../theme';
import { AppText, Button, Card, Columns, Icon, type IconName, TranslatedText } from '../common';

const SEVERITY_TONES: readonly ToneName[] = ['navy', 'yellow', 'orange', 'red'];

interface CardHeading {
  tone: ToneName;
  icon: IconName;
  label: string;
}

interface LeadAlertCardProps {
  municipalityId: string;
  alerts: Alerts;
  /** Undefined for a crisis that has no open event. */
  event: Event | undefined;
}

function EventText({ event, tone }: { event: Event; tone: ToneName }): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  return (
    <>
      {event.instruction ? (
        <>
          <AppText role="heading" variant="title" tone={tone}>
            {t(`vocabulary.instruction.${event.instruction}`)}
          </AppText>
          <TranslatedText text={event.title} tone={tone} />
        </>
      ) : (
        <TranslatedText role="heading" variant="heading" text={event.title} tone={tone} />
      )}
      {position && isInsideZone(event, position) && (
        <AppText variant="label" tone={tone}>
          {t('home.insideZone')}
        </AppText>
      )}
    </>
  );
}

function LeadAlertCard({
  municipalityId,
  alerts,
  event,
  heading: { tone, icon, label },
  note,
}: LeadAlertCardProps & { heading: CardHeading; note?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { colors, tones } = useTheme();
  const navigation = useRootNavigation();
  // The Map tab shows the current municipality only.
  const isOnMap = useCurrentMunicipality().municipalityId === municipalityId && alerts.isMapActive;
  const { background, foreground } = tones[tone];
  const overlay = foreground === colors.onSolid ? colors.overlayDark : colors.overlayLight;
  const updatedAt = event?.updatedAt ?? alerts.crisisChangedAt;

  return (
    <Card tone={tone}>
      <View style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Icon name={icon} size="sm" tone={tone} />
            <AppText variant="overline" tone={tone}>
              {label}
            </AppText>
          </View>
          {updatedAt !== null && (
            <AppText variant="caption" tone={tone}>
              {formatRelativeTime(updatedAt)}
            </AppText>
          )}
        </View>
        {event ? (
          <EventText event={event} tone={tone} />
        ) : (
          <AppText role="heading" variant="title" tone={tone}>
            {t('vocabulary.instruction.stayInformed')}
          </AppText>
        )}
        {note !== undefined && (
          <AppText variant="secondary" tone={tone}>
            {note}
          </AppText>
        )}
      </View>
      {(event !== undefined || isOnMap) && (
        <Columns gap="sm">
          {event && (
            <Button
              label={t('home.whatToDo')}
              colors={{ background: foreground, foreground: background }}
              onPress={() =>
                navigation.navigate('EventDetail', { municipalityId, eventId: event.id })
              }
              style={styles.button}
            />
          )}
          {isOnMap && (
            <Button
              label={t('common.tabs.map')}
              aria-label={t('home.openMap')}
              icon="map-outline"
              colors={{ background: overlay, foreground }}
              onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
              style={styles.button}
            />
          )}
        </Columns>
      )}
    </Card>
  );
}

/** The real crisis, led by its most serious event. */
export function CrisisCard(props: LeadAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { event } = props;
  const heading = {
    tone: 'red',
    icon: CRISIS_ICON,
    label: t('vocabulary.crisisLevel.active'),
  } as const;
  const note = event
    ? `${t(`vocabulary.category.${event.category}`)} · ${getSeverityLabel(t, event.severity)}`
    : t('home.crisisWithoutEvent');
  return <LeadAlertCard {...props} heading={heading} note={note} />;
}

export function ExerciseCard(props: LeadAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const heading = {
    tone: 'exercise',
    icon: EXERCISE_ICON,
    label: t('home.exercise.title'),
  } as const;
  return <LeadAlertCard {...props} heading={heading} note={t('home.exercise.note')} />;
}

/** The most serious event outside a crisis, in the colour of its severity. */
export function EventCard(props: LeadAlertCardProps & { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { category, severity } = props.event;
  const heading = {
    tone: SEVERITY_TONES[severity - 1] ?? 'red',
    icon: CATEGORY_ICONS[category],
    label: `${t(`vocabulary.category.${category}`)} · ${getSeverityLabel(t, severity)}`,
  };
  return <LeadAlertCard {...props} heading={heading} />;
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Event } from '../../api/schema';
import { usePosition } from '../../hooks/useSystem';
import { useFormatters } from '../../i18n/useFormatters';
import { isInsideZone } from '../../services/rules/geometry';
import { getSeverityTone, INSTRUCTION_ICONS, spacing, useTheme } from '../../theme';
import { AppText, Card, Icon, Notice } from '../common';

/** What to do and whether it applies here, or that the event has ended. */
export function EventInstruction({ event }: { event: Event }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isLargeText } = useTheme();
  const position = usePosition();
  const { instruction, closedAt, isExercise } = event;

  if (closedAt !== null) {
    return (
      <Notice
        tone="neutral"
        icon="check-circle-outline"
        title={t('alerts.event.ended', { time: formatTimePhrase('at', closedAt) })}
        message={instruction ? t('alerts.event.endedMessage') : undefined}
      />
    );
  }

  const isUserInside = position !== null && isInsideZone(event, position);
  if (!instruction && !isUserInside) {
    return null;
  }
  const tone = isExercise ? 'exercise' : getSeverityTone(event.severity);
  return (
    <Card tone={tone}>
      {instruction && (
        <View style={styles.instruction}>
          <View style={styles.texts}>
            <AppText variant="overline" tone={tone}>
              {t(isExercise ? 'alerts.event.exerciseInstruction' : 'alerts.event.instruction')}
            </AppText>
            <AppText role="heading" variant="title" tone={tone}>
              {t(`vocabulary.instruction.${instruction}`)}
            </AppText>
          </View>
          {!isLargeText && <Icon name={INSTRUCTION_ICONS[instruction]} size="xl" tone={tone} />}
        </View>
      )}
      {isUserInside && (
        <View style={styles.zone}>
          <Icon name="map-marker-alert" size="sm" tone={tone} />
          <AppText variant="secondaryStrong" tone={tone}>
            {t('alerts.event.insideZone')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  zone: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

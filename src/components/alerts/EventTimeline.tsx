import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Event } from '../../api/schema';
import { capitalizeText } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { borderWidth, createStyles, radius, spacing } from '../../theme';
import { AppText, Section, TranslatedText } from '../common';

interface TimelineEntryProps {
  time: string;
  isHighlighted?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

function TimelineEntry({
  time,
  isHighlighted,
  isLast,
  children,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <View accessible style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.dot, isHighlighted && styles.highlightedDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="caption">{capitalizeText(formatTime(time))}</AppText>
        {children}
      </View>
    </View>
  );
}

/** The event's updates, newest first, between its end and its start. */
export function EventTimeline({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { updates, closedAt } = event;
  return (
    <Section title={t('alerts.event.updates')}>
      <View>
        {closedAt !== null && (
          <TimelineEntry time={closedAt}>
            <AppText>{t('alerts.event.closed')}</AppText>
          </TimelineEntry>
        )}
        {updates.map((update, index) => (
          <TimelineEntry
            key={update.id}
            time={update.createdAt}
            isHighlighted={!closedAt && index === 0}
          >
            <TranslatedText text={update.text} />
          </TimelineEntry>
        ))}
        <TimelineEntry
          time={event.startedAt}
          isHighlighted={!closedAt && updates.length === 0}
          isLast
        >
          <AppText>{t('alerts.event.started')}</AppText>
        </TimelineEntry>
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  track: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: (typography.caption.lineHeight - spacing.md) / 2,
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  highlightedDot: { backgroundColor: colors.danger },
  line: { flex: 1, width: borderWidth.thick, backgroundColor: colors.border },
  texts: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.lg },
}));

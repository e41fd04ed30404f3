import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffReport } from '../../api/schema';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { useAgentNavigation } from '../../navigation/agentRoutes';
import { createStyles, spacing } from '../../theme';
import { AppText, Badge, type BadgeProps, Card, ExerciseBadge } from '../common';
import { ReportThumbnail } from '../reports/ReportThumbnail';

export function getNearbyBadge(t: TFunction, report: StaffReport): BadgeProps | null {
  const count = report.nearbyReportCount;
  return count === 0
    ? null
    : { tone: 'info', icon: 'layers-outline', label: t('agent.queue.nearby', { count }) };
}

export const PendingReportCard = memo(function PendingReportCard({
  report,
}: {
  report: StaffReport;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useAgentNavigation();
  const styles = useStyles();
  const { id, themeId, note, thumbnailUrl, receivedAt } = report;
  const title = t(`vocabulary.reportTheme.${themeId}`);
  const time = formatRelativeTime(receivedAt);
  const nearbyBadge = getNearbyBadge(t, report);

  return (
    <Card
      aria-label={joinLabels(
        report.isExercise && t('vocabulary.exercise'),
        title,
        time,
        note,
        thumbnailUrl && t('agent.queue.hasPhoto'),
        nearbyBadge?.label,
      )}
      onPress={() => navigation.navigate('Review', { reportId: id })}
      style={styles.card}
    >
      <ReportThumbnail
        themeId={themeId}
        photo={thumbnailUrl === null ? null : { access: 'staff', path: thumbnailUrl }}
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{time}</AppText>
        </View>
        {note !== null && (
          <AppText variant="secondary" numberOfLines={2}>
            {note}
          </AppText>
        )}
        {report.isExercise && <ExerciseBadge />}
        {nearbyBadge && <Badge {...nearbyBadge} />}
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  card: { flexDirection: isLargeText ? 'column' : 'row' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));

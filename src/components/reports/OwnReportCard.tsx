import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getThumbnailPath } from '../../api/reports';
import { useMunicipality } from '../../hooks/useMunicipality';
import type { PhotoReference } from '../../hooks/usePhotoSource';
import { useAppSelector } from '../../hooks/useStore';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import type { OwnReport, OwnReportStatus } from '../../store/reportSelectors';
import { createStyles, size, spacing } from '../../theme';
import { AppText, Badge, type BadgeProps, Card, Divider, IconButton } from '../common';
import { ReportThumbnail } from './ReportThumbnail';
import { RetryReportButtons } from './RetryReportButtons';
import { useQueueMessage } from './useQueueMessage';

const STATUS_BADGES = {
  queued: { tone: 'neutral', icon: 'cloud-off-outline', label: 'reports.status.queued' },
  sending: { tone: 'info', icon: 'cloud-upload-outline', label: 'reports.status.sending' },
  failed: { tone: 'danger', icon: 'alert-circle-outline', label: 'reports.status.failed' },
  pending: { tone: 'warning', icon: 'clock-outline', label: 'vocabulary.reportStatus.pending' },
  accepted: { tone: 'success', icon: 'check', label: 'vocabulary.reportStatus.accepted' },
  rejected: { tone: 'danger', icon: 'close', label: 'vocabulary.reportStatus.rejected' },
} as const satisfies Record<OwnReportStatus, BadgeProps>;

function getPhoto({ id, photoFileName, photoUrl }: OwnReport): PhotoReference | null {
  if (photoFileName !== null) {
    return { access: 'local', path: photoFileName };
  }
  return photoUrl === null ? null : { access: 'device', path: getThumbnailPath(id) };
}

function StatusDetails({ report }: { report: OwnReport }): ReactElement | null {
  const { t } = useTranslation();
  const queueMessage = useQueueMessage(report);
  const isDeletionRefused = useAppSelector(state =>
    state.reports.refusedDeletionIds.includes(report.id),
  );
  const message = isDeletionRefused ? t('reports.list.deletionRefused') : queueMessage;
  if (message === null && report.rejectReason === null) {
    return null;
  }
  return (
    <>
      <Divider />
      {report.rejectReason !== null && (
        <AppText variant="secondary">
          <AppText variant="secondaryStrong">{t('reports.list.reason')}</AppText>{' '}
          {report.rejectReason}
        </AppText>
      )}
      {message !== null && <AppText variant="secondary">{message}</AppText>}
      {report.status === 'failed' && <RetryReportButtons report={report} />}
    </>
  );
}

interface OwnReportCardProps {
  report: OwnReport;
  onDelete: (reportId: string) => void;
}

export const OwnReportCard = memo(function OwnReportCard({
  report,
  onDelete,
}: OwnReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, localize } = useFormatters();
  const styles = useStyles();
  const municipality = useMunicipality(report.municipalityId);
  const title = t(`vocabulary.reportTheme.${report.themeId}`);
  const time = formatDayAndTime(report.createdAt);
  const badge = STATUS_BADGES[report.status];
  const isReviewed = report.status === 'accepted' || report.status === 'rejected';

  return (
    <Card>
      <View style={styles.row}>
        <ReportThumbnail themeId={report.themeId} photo={getPhoto(report)} />
        <View accessible style={styles.texts}>
          <View>
            <AppText variant="label" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="secondary">
              {municipality ? `${localize(municipality.name)} · ${time}` : time}
            </AppText>
          </View>
          {report.note !== null && (
            <AppText variant="secondary" color="text" numberOfLines={3}>
              {report.note}
            </AppText>
          )}
          <Badge {...badge} label={t(badge.label)} />
        </View>
      </View>
      <StatusDetails report={report} />
      {!isReviewed && (
        <IconButton
          icon="trash-can-outline"
          label={joinLabels(t('reports.list.deleteReport'), title, time)}
          color="textSecondary"
          onPress={() => onDelete(report.id)}
          style={styles.deleteButton}
        />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  title: { marginRight: isLargeText ? 0 : size.touchTarget - spacing.lg },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
}));

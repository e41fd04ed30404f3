import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffReport } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { OutcomeNotice } from '../../components/agent/OutcomeNotice';
import { getNearbyBadge } from '../../components/agent/PendingReportCard';
import {
  AppText,
  Badge,
  Button,
  ConnectionNotice,
  EmptyState,
  Header,
  Notice,
  Screen,
  SkeletonList,
} from '../../components/common';
import { ExerciseReportNotice } from '../../components/reports/ExerciseReportNotice';
import { ReportPhoto } from '../../components/reports/ReportPhoto';
import { ReportSummary } from '../../components/reports/ReportSummary';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import type { AgentScreenProps } from '../../navigation/agentRoutes';
import { CreateEventButton } from './CreateEventButton';
import { ReviewActions } from './ReviewActions';
import { ReviewMap } from './ReviewMap';
import { useReview } from './useReview';

function ReviewDetails({ report }: { report: StaffReport }): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const nearbyBadge = getNearbyBadge(t, report);
  return (
    <>
      {report.status !== 'pending' && (
        <Notice
          role="alert"
          icon="account-check-outline"
          title={t(`agent.review.decision.${report.status}`, {
            reviewer: report.reviewedBy ?? t('agent.review.unknownReviewer'),
            time: formatTimePhrase('at', report.reviewedAt ?? report.receivedAt),
          })}
          message={report.rejectReason ?? undefined}
        />
      )}
      {report.isExercise && <ExerciseReportNotice />}
      {report.photoUrl !== null && <ReportPhoto access="staff" path={report.photoUrl} />}
      <ReportSummary
        report={report}
        subtitle={t('agent.review.times', {
          seen: formatTimePhrase('at', report.createdAt),
          received: formatTimePhrase('at', report.receivedAt),
        })}
      >
        {nearbyBadge && <Badge {...nearbyBadge} />}
      </ReportSummary>
      <ReviewMap report={report} />
      {report.status === 'pending' && !report.isExercise && (
        <AppText variant="caption">{t('agent.review.publicHint')}</AppText>
      )}
      <CreateEventButton report={report} />
    </>
  );
}

export function ReviewScreen({ route }: AgentScreenProps<'Review'>): ReactElement {
  const { reportId, outcome } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { municipalityId } = useAgentScope();
  const { report, hasPollFailed, refresh, submitReview, openNextReport } = useReview(reportId);
  const queue = useAppSelector(state => state.agent.pendingReports[municipalityId]);
  const index = queue?.items.findIndex(({ id }) => id === reportId) ?? -1;
  const caption =
    queue && index >= 0
      ? t('common.rank', { rank: formatNumber(index + 1), total: formatNumber(queue.totalCount) })
      : undefined;

  return (
    <Screen
      header={<Header title={t('reports.detail.title')} caption={caption} />}
      footer={
        report?.status === 'pending' ? (
          <ReviewActions reportId={reportId} onSubmit={submitReview} />
        ) : (
          <Button label={t('common.continue')} onPress={openNextReport} />
        )
      }
    >
      {outcome && report?.status === 'pending' && <OutcomeNotice outcome={outcome} />}
      {hasPollFailed && <ConnectionNotice onRetry={refresh} />}
      {report && <ReviewDetails report={report} />}
      {report === undefined && <SkeletonList />}
      {report === null && (
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title={t('agent.review.deletedTitle')}
          message={t('agent.review.deletedMessage')}
        />
      )}
    </Screen>
  );
}

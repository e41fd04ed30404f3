import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicReport } from '../../api/schema';
import {
  ConnectionNotice,
  EmergencyCall,
  EmptyState,
  ErrorState,
  Header,
  Notice,
  Screen,
  SkeletonList,
} from '../../components/common';
import { getMarkerVariant } from '../../components/map/markers';
import { StaticMap } from '../../components/map/StaticMap';
import { ExerciseReportNotice } from '../../components/reports/ExerciseReportNotice';
import { ReportPhoto } from '../../components/reports/ReportPhoto';
import { ReportSummary } from '../../components/reports/ReportSummary';
import { useRuntime } from '../../hooks/useRuntime';
import { useSituation } from '../../hooks/useSituation';
import { usePosition } from '../../hooks/useSystem';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

interface ReportDetailsProps {
  report: PublicReport;
  municipalityId: string;
}

function ReportDetails({ report, municipalityId }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const position = usePosition();
  return (
    <>
      {report.isExercise && <ExerciseReportNotice />}
      <Notice
        tone="neutral"
        icon="eye"
        title={t('reports.detail.unofficialTitle')}
        message={t('reports.detail.unofficialMessage')}
      />
      {report.photoUrl !== null && <ReportPhoto access="public" path={report.photoUrl} />}
      <ReportSummary
        report={report}
        subtitle={t('reports.detail.seen', { time: formatTimePhrase('at', report.createdAt) })}
      />
      <StaticMap
        municipalityId={municipalityId}
        center={report}
        markerVariant={getMarkerVariant(report)}
        userPosition={position}
        label={t('reports.detail.mapLabel')}
      />
    </>
  );
}

export function ReportDetailScreen({ route }: RootScreenProps<'ReportDetail'>): ReactElement {
  const { municipalityId, reportId } = route.params;
  const { t } = useTranslation();
  const { snapshots } = useRuntime();
  const { reports, isLoading, isStale, confirmedAt } = useSituation(municipalityId);
  const report = reports.find(({ id }) => id === reportId);
  const refreshSnapshot = (): Promise<void> => snapshots.refreshMunicipality(municipalityId);

  function renderPlaceholder(): ReactElement {
    if (isLoading) {
      return <SkeletonList />;
    }
    return isStale ? (
      <ErrorState onRetry={() => void refreshSnapshot()} />
    ) : (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('reports.detail.missingTitle')}
        message={t('reports.detail.missingMessage')}
      />
    );
  }

  return (
    <Screen header={<Header title={t('reports.detail.title')} />} onRefresh={refreshSnapshot}>
      {report && isStale && <ConnectionNotice updatedAt={confirmedAt} onRetry={refreshSnapshot} />}
      {report ? (
        <ReportDetails report={report} municipalityId={municipalityId} />
      ) : (
        renderPlaceholder()
      )}
      <EmergencyCall />
    </Screen>
  );
}

import { mdiCheck, mdiClockOutline, mdiClose, mdiLayersOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportStatus, StaffReport } from '../../../../src/api/schema';
import { ExerciseBadge } from '../../components/alerts/Badges';
import type { TileSymbol } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';

const STATUS_SYMBOLS: Record<ReportStatus, TileSymbol> = {
  pending: { tone: 'warning', icon: mdiClockOutline },
  accepted: { tone: 'success', icon: mdiCheck },
  rejected: { tone: 'neutral', icon: mdiClose },
};

export function ReportBadges({ report }: { report: StaffReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {report.isExercise && <ExerciseBadge />}
      <Badge {...STATUS_SYMBOLS[report.status]}>
        {t(`vocabulary.reportStatus.${report.status}`)}
      </Badge>
      {report.status === 'pending' && report.nearbyReportCount > 0 && (
        <Badge tone="info" icon={mdiLayersOutline}>
          {t('reports.nearby', { count: report.nearbyReportCount })}
        </Badge>
      )}
    </>
  );
}

import type { ColumnDef } from '@tanstack/react-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffReport } from '../../../../src/api/schema';
import { getThemeSymbol } from '../../components/alerts/symbols';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { ReportPin } from '../../components/map/ReportPin';
import { Button } from '../../components/ui/Button';
import { ACTIONS_COLUMN_ID, DataTable } from '../../components/ui/DataTable';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { ReportBadges } from './ReportBadges';

interface ReportResultsProps {
  reports: StaffReport[];
  onOpen: (report: StaffReport) => void;
}

/** One page of reports, as a table beside a map. */
export function ReportResults({ reports, onOpen }: ReportResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const columns: ColumnDef<StaffReport>[] = [
    {
      header: t('reports.report'),
      cell: ({ row: { original: report } }) => (
        <ItemSummary
          {...getThemeSymbol(report.themeId)}
          imageUrl={report.thumbnailUrl}
          title={t(`vocabulary.reportTheme.${report.themeId}`)}
          badges={<ReportBadges report={report} />}
          description={report.note ?? t('reports.noNote')}
        />
      ),
    },
    {
      header: t('reports.received'),
      cell: ({ row }) => (
        <span className="whitespace-nowrap text-secondary">
          {formatRelativeTime(row.original.receivedAt)}
        </span>
      ),
    },
    {
      id: ACTIONS_COLUMN_ID,
      header: t('common.actions'),
      cell: ({ row }) => (
        <Button variant="outline" onClick={() => onOpen(row.original)}>
          {t(row.original.status === 'pending' ? 'reports.review' : 'reports.view')}
        </Button>
      ),
    },
  ];

  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[minmax(0,5fr)_minmax(0,3fr)]">
      <DataTable label={t('navigation.reports')} rows={reports} columns={columns} />
      <MunicipalityMap className="h-96 xl:sticky xl:top-12 xl:h-128">
        {reports.map(report => (
          <ReportPin
            key={report.id}
            report={report}
            {...getThemeSymbol(report.themeId)}
            onClick={() => onOpen(report)}
          />
        ))}
      </MunicipalityMap>
    </div>
  );
}

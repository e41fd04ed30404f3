import { mdiClipboardCheckOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportStatus, StaffReport, ThemeKey } from '../../../../src/api/schema';
import { exportReports, useReportsQuery } from '../../api/reports';
import { PageHeader } from '../../components/layout/PageHeader';
import { ExportButton } from '../../components/lists/ExportButton';
import { FilterBar, SelectFilter } from '../../components/lists/Filters';
import { Badge } from '../../components/ui/Badge';
import { EmptyState } from '../../components/ui/EmptyState';
import { Pagination } from '../../components/ui/Pagination';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useMunicipality } from '../../hooks/useMunicipality';
import { usePagedFilter } from '../../hooks/usePagedFilter';
import { useSettings } from '../../hooks/useSettings';
import { getLanguage } from '../../i18n';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';
import { parseDayRange, type DayRange } from '../../lib/dateInput';
import { ReportDialog } from './ReportDialog';
import { ReportingSwitch } from './ReportingSwitch';
import { ReportResults } from './ReportResults';

interface FilterValues extends DayRange {
  status?: ReportStatus;
  themeId?: ThemeKey;
}

export function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useMunicipality();
  const { timeZone } = useSettings();
  const [openReport, setOpenReport] = useState<StaffReport | null>(null);
  const { filter, updateFilter, cursor, pagination } = usePagedFilter<FilterValues>({
    status: 'pending',
    firstDay: '',
    lastDay: '',
  });
  const apiFilter = {
    status: filter.status,
    themeId: filter.themeId,
    ...parseDayRange(filter, timeZone),
  };
  const query = useReportsQuery(id, { ...apiFilter, cursor });
  const isWholeQueue =
    filter.status === 'pending' && !filter.themeId && !filter.firstDay && !filter.lastDay;
  const emptyKey = isWholeQueue ? 'reports.empty' : 'filters.empty';

  return (
    <>
      <PageHeader
        title={t('navigation.reports')}
        badge={
          query.data && <Badge>{t('filters.resultCount', { count: query.data.totalCount })}</Badge>
        }
        description={t('reports.description')}
      >
        <ReportingSwitch />
        <ExportButton
          fileName={t('reports.fileName', { id })}
          fetchCsv={() => exportReports(id, { ...apiFilter, lang: getLanguage() })}
        />
      </PageHeader>
      <FilterBar dayRange={filter} onChange={updateFilter}>
        <SelectFilter
          label={t('filters.status')}
          allLabel={t('filters.all')}
          options={getVocabularyOptions('reportStatus')}
          value={filter.status}
          onChange={status => updateFilter({ status })}
        />
        <SelectFilter
          label={t('common.theme')}
          allLabel={t('filters.all')}
          options={getVocabularyOptions('reportTheme')}
          value={filter.themeId}
          onChange={themeId => updateFilter({ themeId })}
        />
      </FilterBar>
      <QueryBoundary query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.length > 0 ? (
              <ReportResults reports={items} onOpen={setOpenReport} />
            ) : (
              !query.isError && (
                <EmptyState
                  icon={mdiClipboardCheckOutline}
                  title={t(`${emptyKey}.title`)}
                  description={t(`${emptyKey}.description`)}
                />
              )
            )}
            <Pagination {...pagination} nextCursor={nextCursor} />
          </>
        )}
      </QueryBoundary>
      {openReport && <ReportDialog listedReport={openReport} onClose={() => setOpenReport(null)} />}
    </>
  );
}

import { mdiHistory } from '@mdi/js';
import type { ColumnDef } from '@tanstack/react-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditAction, AuditEntry } from '../../../../src/api/schema';
import { exportAuditLog, useAuditLogQuery } from '../../api/auditLog';
import { ExerciseBadge } from '../../components/alerts/Badges';
import { PageHeader } from '../../components/layout/PageHeader';
import { ExportButton } from '../../components/lists/ExportButton';
import { FilterBar, SelectFilter } from '../../components/lists/Filters';
import { DataTable } from '../../components/ui/DataTable';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { Input } from '../../components/ui/Input';
import { Pagination } from '../../components/ui/Pagination';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { usePagedFilter } from '../../hooks/usePagedFilter';
import { useSettings } from '../../hooks/useSettings';
import { getLanguage } from '../../i18n';
import { toOptions } from '../../i18n/vocabularyOptions';
import { parseDayRange, type DayRange } from '../../lib/dateInput';

interface FilterValues extends DayRange {
  action?: AuditAction;
  actor: string;
}

function AuditTable({ entries }: { entries: AuditEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDayAndTime } = useFormatters();
  const columns: ColumnDef<AuditEntry>[] = [
    {
      header: t('auditLog.action'),
      cell: ({ row }) => (
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1 font-medium wrap-anywhere">
          {row.original.isExercise && <ExerciseBadge />}
          {localize(row.original.summary)}
        </div>
      ),
    },
    {
      header: t('auditLog.actor'),
      cell: ({ row }) => (
        <span className="text-secondary">{row.original.actor ?? t('auditLog.commandLine')}</span>
      ),
    },
    {
      header: t('auditLog.time'),
      cell: ({ row }) => (
        <span className="text-secondary tabular-nums lg:whitespace-nowrap">
          {formatDayAndTime(row.original.createdAt)}
        </span>
      ),
    },
  ];
  return <DataTable label={t('navigation.auditLog')} rows={entries} columns={columns} />;
}

export function AuditLogPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useMunicipality();
  const { timeZone } = useSettings();
  const { filter, updateFilter, cursor, pagination } = usePagedFilter<FilterValues>({
    actor: '',
    firstDay: '',
    lastDay: '',
  });
  const apiFilter = {
    action: filter.action,
    actor: filter.actor.trim() || undefined,
    ...parseDayRange(filter, timeZone),
  };
  const query = useAuditLogQuery(id, { ...apiFilter, cursor });
  const emptyKey = Object.values(apiFilter).some(Boolean) ? 'filters.empty' : 'auditLog.empty';

  return (
    <>
      <PageHeader title={t('navigation.auditLog')} description={t('auditLog.description')}>
        <ExportButton
          fileName={t('auditLog.fileName', { id })}
          fetchCsv={() => exportAuditLog(id, { ...apiFilter, lang: getLanguage() })}
        />
      </PageHeader>
      <FilterBar dayRange={filter} onChange={updateFilter}>
        <SelectFilter
          label={t('auditLog.action')}
          allLabel={t('auditLog.allActions')}
          options={toOptions<Record<AuditAction, string>>(
            t('auditLog.actions', { returnObjects: true }),
          )}
          value={filter.action}
          onChange={action => updateFilter({ action })}
        />
        <Field label={t('auditLog.actor')}>
          {attributes => (
            <Input
              {...attributes}
              type="search"
              autoCapitalize="none"
              placeholder={t('session.identifier')}
              value={filter.actor}
              onChange={event => updateFilter({ actor: event.target.value })}
            />
          )}
        </Field>
      </FilterBar>
      <QueryBoundary query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.length > 0 ? (
              <AuditTable entries={items} />
            ) : (
              <EmptyState
                icon={mdiHistory}
                title={t(`${emptyKey}.title`)}
                description={t(`${emptyKey}.description`)}
              />
            )}
            <Pagination {...pagination} nextCursor={nextCursor} />
          </>
        )}
      </QueryBoundary>
    </>
  );
}

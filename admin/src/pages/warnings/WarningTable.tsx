import type { ColumnDef } from '@tanstack/react-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffWarning } from '../../../../src/api/schema';
import { sortWarnings } from '../../../../src/services/rules/warnings';
import { withdrawWarning } from '../../api/warnings';
import { LevelBadge } from '../../components/alerts/Badges';
import { getHazardIcon } from '../../components/alerts/symbols';
import { ACTIONS_COLUMN_ID, DataTable } from '../../components/ui/DataTable';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { DeleteButton, EditButton } from '../../components/ui/RowActions';
import { useFormatters } from '../../hooks/useFormatters';
import { MunicipalityNames } from './MunicipalityNames';

interface WarningTableProps {
  warnings: StaffWarning[];
  onEdit: (warning: StaffWarning) => void;
}

function WarningActions({
  warning,
  onEdit,
}: {
  warning: StaffWarning;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const name = t(`vocabulary.hazard.${warning.hazard}`);
  if (!warning.isEditable) {
    return <span className="text-xs text-secondary">{t('warnings.readOnly')}</span>;
  }
  return (
    <>
      <EditButton name={name} onClick={onEdit} />
      <DeleteButton
        name={name}
        verb="withdraw"
        consequence={t('warnings.withdrawConsequence', { count: warning.municipalityIds.length })}
        onDelete={() => withdrawWarning(warning.id)}
      />
    </>
  );
}

export function WarningTable({ warnings, onEdit }: WarningTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatValidity } = useFormatters();
  const columns: ColumnDef<StaffWarning>[] = [
    {
      header: t('warnings.hazard'),
      cell: ({ row: { original: warning } }) => (
        <ItemSummary
          icon={getHazardIcon(warning.hazard)}
          tone={warning.level}
          title={t(`vocabulary.hazard.${warning.hazard}`)}
          description={formatValidity(warning)}
        />
      ),
    },
    { header: t('warnings.level'), cell: ({ row }) => <LevelBadge warning={row.original} /> },
    {
      header: t('common.municipalities'),
      cell: ({ row }) => <MunicipalityNames ids={row.original.municipalityIds} />,
    },
    {
      header: t('warnings.source'),
      cell: ({ row }) => (
        <span className="text-secondary">
          {t(`vocabulary.warningSource.${row.original.source}`)}
        </span>
      ),
    },
    {
      id: ACTIONS_COLUMN_ID,
      header: t('common.actions'),
      cell: ({ row }) => (
        <WarningActions warning={row.original} onEdit={() => onEdit(row.original)} />
      ),
    },
  ];
  return (
    <DataTable label={t('navigation.warnings')} rows={sortWarnings(warnings)} columns={columns} />
  );
}

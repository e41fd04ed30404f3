import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedWarning, WarningImportResult } from '../../../../src/api/schema';
import { getLevelLabel } from '../../../../src/i18n/labels';
import { sortWarnings } from '../../../../src/services/rules/warnings';
import { getHazardIcon } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { IconTile } from '../../components/ui/IconTile';
import { List, ListRow } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { MunicipalityNames } from './MunicipalityNames';

type Change = Omit<ImportedWarning, 'municipalityId'> & { municipalityIds: string[] };

/** The server returns one row per municipality; rows that differ in nothing else are one change. */
function groupChanges(warnings: ImportedWarning[]): Change[] {
  const changes = new Map<string, Change>();
  for (const { municipalityId, ...warning } of warnings) {
    const key = JSON.stringify(warning);
    const change = changes.get(key) ?? { ...warning, municipalityIds: [] };
    change.municipalityIds.push(municipalityId);
    changes.set(key, change);
  }
  return sortWarnings([...changes.values()]);
}

function ChangeRow({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation();
  const { formatValidity } = useFormatters();
  return (
    <ListRow
      actions={
        <>
          {change.willNotify && (
            <Badge tone="danger" icon={mdiBellRingOutline}>
              {t('bulletins.notifies')}
            </Badge>
          )}
          <Badge tone={change.importStatus === 'withdrawn' ? 'neutral' : 'info'}>
            {t(`bulletins.importStatus.${change.importStatus}`)}
          </Badge>
        </>
      }
    >
      <div className="flex flex-1 gap-3">
        <IconTile
          icon={getHazardIcon(change.hazard)}
          tone={change.importStatus === 'withdrawn' ? 'neutral' : change.level}
        />
        <div className="text-secondary">
          <p className="font-semibold text-foreground">
            {t(`vocabulary.hazard.${change.hazard}`)} ·{' '}
            {getLevelLabel(t, change.kind, change.level)}
          </p>
          <p>{formatValidity(change)}</p>
          <MunicipalityNames ids={change.municipalityIds} />
        </div>
      </div>
    </ListRow>
  );
}

export function BulletinPreview({ result }: { result: WarningImportResult }): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const rows = groupChanges(result.warnings);
  const changes = rows.filter(
    ({ importStatus }) => importStatus !== 'unchanged' && importStatus !== 'expired',
  );
  const expiredCount = rows.filter(({ importStatus }) => importStatus === 'expired').length;
  const unchangedCount = rows.length - changes.length - expiredCount;

  return (
    <>
      <div>
        <h3 className="text-base font-semibold">
          {t(`vocabulary.warningSource.${result.source}`)}
        </h3>
        <p className="text-secondary">
          {t('bulletins.issuedAt', { time: formatTimePhrase('at', result.issuedAt) })}
        </p>
      </div>
      {changes.some(change => change.willNotify) ? (
        <Notice tone="warning" icon={mdiBellRingOutline}>
          {t('bulletins.notifiedDevices', { count: result.notifiedDeviceCount })}
        </Notice>
      ) : (
        <Notice tone="neutral" icon={mdiBellOffOutline}>
          {t(changes.length > 0 ? 'bulletins.nobodyNotified' : 'bulletins.noChange')}
        </Notice>
      )}
      {changes.length > 0 && (
        <List label={t('bulletins.changes')}>
          {changes.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </List>
      )}
      {unchangedCount > 0 && (
        <p className="text-secondary">{t('bulletins.unchangedCount', { count: unchangedCount })}</p>
      )}
      {expiredCount > 0 && (
        <p className="text-secondary">{t('bulletins.expiredCount', { count: expiredCount })}</p>
      )}
    </>
  );
}

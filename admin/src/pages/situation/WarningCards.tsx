import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Warning } from '../../../../src/api/schema';
import { getLevelLabel } from '../../../../src/i18n/labels';
import { getLevelRank, WARNING_LEVELS } from '../../../../src/services/rules/warnings';
import { useWarningSourcesQuery } from '../../api/warnings';
import { LevelBadge } from '../../components/alerts/Badges';
import { getHazardIcon } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { TONE_CLASSES } from '../../components/ui/tones';
import { useHasRole } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';
import { mergeClasses } from '../../lib/mergeClasses';

function WarningCard({ warning }: { warning: Warning }): ReactElement {
  const { t } = useTranslation();
  const { formatValidity } = useFormatters();
  const isEditor = useHasRole('editor');
  const className = mergeClasses(
    'flex items-center gap-3 rounded-card p-4',
    TONE_CLASSES[warning.level],
  );
  const summary = (
    <>
      <Icon path={getHazardIcon(warning.hazard)} className="size-8" />
      <div className="flex-1">
        <p className="text-xs font-semibold tracking-wide uppercase">
          {t('warnings.rankedLevel', {
            level: getLevelLabel(t, warning.kind, warning.level),
            rank: getLevelRank(warning.level),
            maxRank: WARNING_LEVELS.length,
          })}
        </p>
        <p className="text-base font-semibold">{t(`vocabulary.hazard.${warning.hazard}`)}</p>
        <p>{formatValidity(warning)}</p>
      </div>
    </>
  );

  if (!isEditor) {
    return <div className={className}>{summary}</div>;
  }
  return (
    <Link
      to="warnings"
      className={mergeClasses(className, 'hover:brightness-95 active:brightness-90')}
    >
      {summary}
      <Icon path={mdiChevronRight} />
    </Link>
  );
}

function CurrentLevels(): ReactElement {
  const { t } = useTranslation();
  const { weatherLevel, forestFireLevel, freshness } = useSituation();
  const levels = [
    { kind: 'weather', level: weatherLevel },
    { kind: 'forestFire', level: forestFireLevel },
  ] as const;
  return (
    <Card className="grid grid-cols-2 gap-2 p-4">
      {levels.map(({ kind, level }) => (
        <div key={kind} className="space-y-1.5">
          <p className="font-semibold">{t(`warnings.kind.${kind}`)}</p>
          {level && freshness !== 'stale' ? (
            <LevelBadge warning={{ kind, level }} />
          ) : (
            <Badge>{t('warnings.noData')}</Badge>
          )}
        </div>
      ))}
    </Card>
  );
}

export function WarningCards(): ReactElement {
  const { t } = useTranslation();
  const { warningsInForce, upcomingWarnings } = useSituation();
  const { data: sources = [] } = useWarningSourcesQuery(useMunicipality().id);

  return (
    <>
      {warningsInForce.length === 0 && <CurrentLevels />}
      {[...warningsInForce, ...upcomingWarnings].map(warning => (
        <WarningCard key={warning.id} warning={warning} />
      ))}
      {sources
        .filter(({ isLapsed, issuedAt }) => isLapsed && issuedAt !== null)
        .map(({ source }) => (
          <Notice key={source} tone="warning" title={t('bulletins.status.lapsed')}>
            {t(`vocabulary.warningSource.${source}`)}
          </Notice>
        ))}
    </>
  );
}

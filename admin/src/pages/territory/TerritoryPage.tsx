import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Municipality } from '../../../../src/api/schema';
import { getLevelRank } from '../../../../src/services/rules/warnings';
import { useMunicipalitiesQuery } from '../../api/territory';
import { FreshnessBadge } from '../../components/alerts/Badges';
import {
  CRISIS_SYMBOLS,
  getCrisisState,
  getCrisisStateLabel,
  getLevelSymbol,
  type CrisisState,
} from '../../components/alerts/symbols';
import { PageHeader } from '../../components/layout/PageHeader';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { List } from '../../components/ui/List';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useFormatters } from '../../hooks/useFormatters';
import { useSituation } from '../../hooks/useSituation';
import { TerritoryMap } from './TerritoryMap';

const CRISIS_RANKS: Record<CrisisState, number> = { none: 0, exercise: 1, watch: 2, active: 3 };

function compareUrgency(left: Municipality, right: Municipality): number {
  return (
    CRISIS_RANKS[getCrisisState(right)] - CRISIS_RANKS[getCrisisState(left)] ||
    getLevelRank(right.highestWarningLevel ?? 'green') -
      getLevelRank(left.highestWarningLevel ?? 'green')
  );
}

function dropGreenLevel(municipality: Municipality): Municipality {
  return municipality.highestWarningLevel === 'green'
    ? { ...municipality, highestWarningLevel: null }
    : municipality;
}

function MunicipalityRow({ municipality }: { municipality: Municipality }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const state = getCrisisState(municipality);
  const level = municipality.highestWarningLevel;
  return (
    <li className="p-1">
      <Link
        to={`/${municipality.id}`}
        className="flex min-h-control flex-wrap items-center gap-x-2 gap-y-1 rounded-control py-2 pr-1 pl-3 hover:bg-muted active:bg-neutral-soft"
      >
        <span className="min-w-0 flex-1 font-semibold">{localize(municipality.name)}</span>
        {level ? (
          <Badge {...getLevelSymbol(level)}>{t(`vocabulary.warningLevel.${level}`)}</Badge>
        ) : (
          <span className="text-xs text-secondary">{t('warnings.noData')}</span>
        )}
        <Icon path={mdiChevronRight} className="text-secondary" />
        {state !== 'none' && (
          <div className="w-full">
            <Badge {...CRISIS_SYMBOLS[state]}>{getCrisisStateLabel(t, state)}</Badge>
          </div>
        )}
      </Link>
    </li>
  );
}

export function TerritoryPage(): ReactElement {
  const { t } = useTranslation();
  const query = useMunicipalitiesQuery();
  // The server builds the list from its snapshots, so the list is as fresh as they are.
  const { freshness } = useSituation();

  return (
    <>
      <PageHeader
        title={t('navigation.territory')}
        badge={<FreshnessBadge freshness={freshness} />}
        description={t('territory.description')}
      />
      <QueryBoundary query={query}>
        {data => {
          const municipalities = freshness === 'stale' ? data.map(dropGreenLevel) : data;
          return (
            <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-3">
              <TerritoryMap municipalities={municipalities} />
              <List label={t('common.municipalities')}>
                {municipalities.toSorted(compareUrgency).map(municipality => (
                  <MunicipalityRow key={municipality.id} municipality={municipality} />
                ))}
              </List>
            </div>
          );
        }}
      </QueryBoundary>
    </>
  );
}

import type { ReactElement } from 'react';
import { FreshnessBadge } from '../../components/alerts/Badges';
import { PageHeader } from '../../components/layout/PageHeader';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Skeleton } from '../../components/ui/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';
import { PublishEventButton } from '../events/PublishEventButton';
import { ReportingSwitch } from '../reports/ReportingSwitch';
import { CrisisBanner } from './CrisisBanner';
import { OpenEventList } from './OpenEventList';
import { RecentAuditEntries } from './RecentAuditEntries';
import { SituationMap } from './SituationMap';
import { StatisticCards } from './StatisticCards';
import { WarningCards } from './WarningCards';

function SituationSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-19" />
      <Skeleton className="h-21" />
      <Skeleton className="h-141" />
    </>
  );
}

export function SituationPage(): ReactElement {
  const { localize } = useFormatters();
  const municipality = useMunicipality();
  const { query, freshness } = useSituation();

  return (
    <>
      <PageHeader
        title={localize(municipality.name)}
        badge={<FreshnessBadge freshness={freshness} />}
      >
        <ReportingSwitch />
        <PublishEventButton />
      </PageHeader>
      <QueryBoundary query={query} skeleton={<SituationSkeleton />} hideStaleNotice>
        {() => (
          <>
            <CrisisBanner />
            <StatisticCards />
            <div className="grid grid-cols-1 gap-4 md:grid-cols-2 xl:grid-cols-[minmax(0,5fr)_minmax(0,3fr)]">
              <SituationMap />
              <div className="flex flex-col gap-4 max-md:order-first">
                <WarningCards />
                <OpenEventList />
                <RecentAuditEntries />
              </div>
            </div>
          </>
        )}
      </QueryBoundary>
    </>
  );
}

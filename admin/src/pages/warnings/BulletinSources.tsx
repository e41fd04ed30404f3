import { mdiAlert, mdiCheck, mdiMinus, mdiPineTree, mdiWeatherPartlyCloudy } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulletinSourceStatus } from '../../../../src/api/schema';
import { useWarningSourcesQuery } from '../../api/warnings';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Skeleton } from '../../components/ui/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';

const STATUS_SYMBOLS = {
  current: { tone: 'info', icon: mdiCheck },
  lapsed: { tone: 'orange', icon: mdiAlert },
  missing: { tone: 'neutral', icon: mdiMinus },
} as const;

function getStatus({ issuedAt, isLapsed }: BulletinSourceStatus): keyof typeof STATUS_SYMBOLS {
  if (issuedAt === null) {
    return 'missing';
  }
  return isLapsed ? 'lapsed' : 'current';
}

function SourceCard({ sourceStatus }: { sourceStatus: BulletinSourceStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, formatTimePhrase } = useFormatters();
  const { source, issuedAt, coveredUntil } = sourceStatus;
  const status = getStatus(sourceStatus);
  return (
    <Card role="listitem" className="flex p-4">
      <ItemSummary
        icon={source === 'forestWeather' ? mdiPineTree : mdiWeatherPartlyCloudy}
        tone={source === 'forestWeather' ? 'natural' : 'info'}
        title={t(`vocabulary.warningSource.${source}`)}
        badges={<Badge {...STATUS_SYMBOLS[status]}>{t(`bulletins.status.${status}`)}</Badge>}
        description={
          issuedAt && coveredUntil
            ? t('bulletins.age', {
                age: formatRelativeTime(issuedAt),
                until: formatTimePhrase('until', coveredUntil),
              })
            : t('bulletins.neverImported')
        }
      />
    </Card>
  );
}

export function BulletinSources(): ReactElement {
  const { t } = useTranslation();
  const query = useWarningSourcesQuery(useMunicipality().id);
  return (
    <QueryBoundary query={query} skeleton={<Skeleton className="h-20" />} hideStaleNotice>
      {sources => (
        <div role="list" aria-label={t('bulletins.sources')} className="grid gap-4 md:grid-cols-2">
          {sources.map(sourceStatus => (
            <SourceCard key={sourceStatus.source} sourceStatus={sourceStatus} />
          ))}
        </div>
      )}
    </QueryBoundary>
  );
}

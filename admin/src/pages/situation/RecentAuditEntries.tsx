import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useAuditLogQuery } from '../../api/auditLog';
import { Button } from '../../components/ui/Button';
import { Card, SectionTitle } from '../../components/ui/Card';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Skeleton } from '../../components/ui/Skeleton';
import { Timeline } from '../../components/ui/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';

const ENTRY_COUNT = 4;

export function RecentAuditEntries(): ReactElement {
  const { t } = useTranslation();
  const { localize, formatTime } = useFormatters();
  const query = useAuditLogQuery(useMunicipality().id, { limit: ENTRY_COUNT });

  return (
    <Card className="flex-1 space-y-1 px-4 pt-2 pb-4">
      <div className="flex items-center justify-between">
        <SectionTitle>{t('navigation.auditLog')}</SectionTitle>
        <Button asChild variant="link" className="px-0">
          <Link to="audit-log">{t('common.seeAll')}</Link>
        </Button>
      </div>
      <QueryBoundary query={query} skeleton={<Skeleton className="h-48" />} hideStaleNotice>
        {({ items }) =>
          items.length === 0 ? (
            <p className="text-secondary">{t('auditLog.empty.description')}</p>
          ) : (
            <Timeline
              entries={items.map(entry => ({
                id: entry.id,
                caption: [
                  formatTime(entry.createdAt),
                  entry.actor ?? t('auditLog.commandLine'),
                  entry.isExercise && t('vocabulary.exercise'),
                ]
                  .filter(Boolean)
                  .join(' · '),
                text: <span className="line-clamp-2">{localize(entry.summary)}</span>,
              }))}
            />
          )
        }
      </QueryBoundary>
    </Card>
  );
}

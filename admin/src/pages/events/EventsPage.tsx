import { mdiAlarmLightOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, EventStatus } from '../../../../src/api/schema';
import { useEventsQuery } from '../../api/events';
import { PageHeader } from '../../components/layout/PageHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Pagination } from '../../components/ui/Pagination';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { trackItem } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { usePagedFilter } from '../../hooks/usePagedFilter';
import { CloseEventDialog, RewordEventDialog, UpdateEventDialog } from './EventActionDialogs';
import { EventCard, type EventAction } from './EventCard';
import { PublishEventButton } from './PublishEventButton';
import { useCanWriteEvent } from './useCanWriteEvent';

const STATUSES: EventStatus[] = ['open', 'closed'];
const ACTION_DIALOGS = {
  update: UpdateEventDialog,
  reword: RewordEventDialog,
  close: CloseEventDialog,
};

export function EventsPage(): ReactElement {
  const { t } = useTranslation();
  const canPublish = useCanWriteEvent();
  const { filter, updateFilter, cursor, pagination } = usePagedFilter<{ status: EventStatus }>({
    status: 'open',
  });
  const query = useEventsQuery(useMunicipality().id, { ...filter, cursor });
  const [target, setTarget] = useState<{ action: EventAction; event: Event } | null>(null);
  const ActionDialog = target && ACTION_DIALOGS[target.action];

  return (
    <>
      <PageHeader title={t('navigation.events')} description={t('events.description')}>
        <PublishEventButton />
      </PageHeader>
      {!canPublish && <Notice>{t('errors.crisisRequired')}</Notice>}
      <div className="sm:w-72">
        <SegmentedControl
          label={t('filters.status')}
          options={STATUSES.map(value => ({ value, label: t(`events.status.${value}`) }))}
          value={filter.status}
          onChange={status => updateFilter({ status })}
        />
      </div>
      <QueryBoundary query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && !query.isError && (
              <EmptyState
                icon={mdiAlarmLightOutline}
                title={t(`events.empty.${filter.status}.title`)}
                description={t(`events.empty.${filter.status}.description`)}
              />
            )}
            {items.map(event => (
              <EventCard
                key={event.id}
                event={event}
                onAction={action => setTarget({ action, event })}
              />
            ))}
            <Pagination {...pagination} nextCursor={nextCursor} />
          </>
        )}
      </QueryBoundary>
      {ActionDialog && (
        <ActionDialog
          edited={trackItem(target.event, query.data?.items)}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}

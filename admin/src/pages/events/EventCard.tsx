import { mdiBullhornOutline, mdiCheck, mdiMessagePlusOutline, mdiPencilOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import type { Event } from '../../../../src/api/schema';
import { ExerciseBadge, SeverityBadge, UntranslatedBadge } from '../../components/alerts/Badges';
import { getCategorySymbol } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, SectionTitle } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Timeline } from '../../components/ui/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useCanWriteEvent } from './useCanWriteEvent';

const ACTIONS = [
  { name: 'reword', icon: mdiPencilOutline, variant: 'ghost' },
  { name: 'close', icon: mdiCheck, variant: 'outline' },
  { name: 'update', icon: mdiMessagePlusOutline, variant: 'primary' },
] as const;

export type EventAction = (typeof ACTIONS)[number]['name'];

function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

function EventHistory({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatTime } = useFormatters();
  const updates = event.updates.map(update => ({
    id: update.id,
    caption: formatTime(update.createdAt),
    text: localize(update.text),
  }));
  const publication = {
    id: 'published',
    caption: formatTime(event.startedAt),
    text: t('events.history.published'),
  };
  const closing = event.closedAt
    ? [{ id: 'closed', caption: formatTime(event.closedAt), text: t('events.history.closed') }]
    : [];
  return (
    <div className="space-y-3 max-md:border-t max-md:pt-4 md:col-span-2 md:border-l md:pl-6">
      <h3 className="font-semibold">{t('events.history.title')}</h3>
      <Timeline entries={[...closing, ...updates, publication]} />
    </div>
  );
}

export function EventCard({
  event,
  onAction,
}: {
  event: Event;
  onAction: (action: EventAction) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { localize, formatEventTitle, formatDistance } = useFormatters();
  const canWrite = useCanWriteEvent(event);
  const isLinkTarget = useLocation().hash === `#${event.id}`;
  const isOpen = event.status === 'open';

  return (
    <Card
      role="article"
      aria-label={formatEventTitle(event)}
      tabIndex={-1}
      ref={isLinkTarget ? focusElement : undefined}
    >
      <div className="grid grid-cols-1 gap-x-6 gap-y-4 p-4 sm:p-5 md:grid-cols-5">
        <div className="space-y-3 md:col-span-3">
          <div className="flex gap-3">
            <IconTile {...getCategorySymbol(event.category)} />
            <div className="min-w-0">
              <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
                <SectionTitle>{localize(event.title)}</SectionTitle>
                {event.isExercise && <ExerciseBadge />}
                {isOpen ? (
                  <SeverityBadge severity={event.severity} />
                ) : (
                  <Badge icon={mdiCheck}>{t('events.ended')}</Badge>
                )}
                {isOpen && (event.title.en === null || event.description.en === null) && (
                  <UntranslatedBadge />
                )}
              </div>
              <p className="text-secondary">
                {t(`vocabulary.category.${event.category}`)}
                {event.radiusMeters !== null &&
                  ` · ${t('events.zone', { distance: formatDistance(event.radiusMeters) })}`}
              </p>
            </div>
          </div>
          {isOpen && event.instruction && (
            <p className="flex items-center gap-3 rounded-control bg-muted px-4 py-3 text-base font-semibold">
              <Icon path={mdiBullhornOutline} />
              {t(`vocabulary.instruction.${event.instruction}`)}
            </p>
          )}
          <p className="leading-6 whitespace-pre-line">{localize(event.description)}</p>
        </div>
        <EventHistory event={event} />
      </div>
      {isOpen && canWrite && (
        <div className="flex flex-wrap justify-end gap-2 border-t px-4 py-3 max-sm:*:grow sm:px-5">
          {ACTIONS.map(({ name, icon, variant }) => (
            <Button key={name} variant={variant} icon={icon} onClick={() => onAction(name)}>
              {t(`events.${name}.action`)}
            </Button>
          ))}
        </div>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import { useAgentNavigation } from '../../navigation/agentRoutes';
import { hasDraftText } from '../../services/agent/eventDrafts';
import { Notice } from '../common';
import { useAgentScope } from './AgentScope';

/** A link to the unpublished event, and to each unpublished update of `events`. */
export function DraftNotices({ events }: { events: Event[] }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useAgentNavigation();
  const { municipalityId } = useAgentScope();
  const eventDraft = useAppSelector(state => state.agent.eventDrafts[municipalityId]);
  const updateDrafts = useAppSelector(state => state.agent.updateDrafts);

  return (
    <>
      {hasDraftText(eventDraft) && (
        <Notice
          icon="pencil-outline"
          title={t('agent.events.resumeDraft')}
          message={eventDraft?.titleFr}
          onPress={() => navigation.navigate('EventEditor')}
        />
      )}
      {events
        .filter(event => hasDraftText(updateDrafts[event.id]))
        .map(event => (
          <Notice
            key={event.id}
            icon="pencil-outline"
            title={t('agent.events.resumeUpdate')}
            message={localize(event.title)}
            onPress={() => navigation.navigate('EventUpdate', { eventId: event.id })}
          />
        ))}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { eventCategorySchema } from '../../api/schemas/snapshot';
import { postEvent, previewEvent } from '../../api/staffEvents';
import { useAgentScope } from '../../components/agent/AgentScope';
import { Notice, parseIconName } from '../../components/common';
import { FormSegmentedField, FormSelectField } from '../../components/forms/FormChoiceFields';
import { FormTextField } from '../../components/forms/FormTextField';
import { useContent } from '../../hooks/useContent';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useRuntime } from '../../hooks/useRuntime';
import { useAlerts } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import type { AgentScreenProps } from '../../navigation/agentRoutes';
import {
  convertToUpdateDraft,
  createEventDraft,
  createEventRequest,
  type EventDraft,
  hasSameContent,
} from '../../services/agent/eventDrafts';
import { canPublishEvents } from '../../services/agent/permissions';
import { LIMITS } from '../../services/rules/limits';
import { createUuid } from '../../services/uuid';
import {
  eventDraftChanged,
  eventDraftRemoved,
  updateDraftChanged,
} from '../../store/slices/agentSlice';
import { AlreadyPublishedPrompt } from './AlreadyPublishedPrompt';
import { EnglishFields, InstructionField, RadiusField, SeverityField } from './EventFields';
import { EventLocationField } from './EventLocationField';
import { type Publication, PublicationForm } from './PublicationForm';

function NewEventFields(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { risks } = useContent(useAgentScope().municipalityId);
  return (
    <>
      <FormSegmentedField<EventDraft>
        name="category"
        label={t('agent.editor.category')}
        requiredMessage={t('agent.editor.categoryRequired')}
        options={eventCategorySchema.options.map(value => ({
          value,
          label: t(`agent.editor.shortCategory.${value}`),
          ariaLabel: t(`vocabulary.category.${value}`),
        }))}
      />
      <SeverityField />
      <FormTextField<EventDraft>
        name="titleFr"
        label={t('agent.editor.titleFr')}
        requiredMessage={t('agent.editor.titleRequired')}
        characterLimit={LIMITS.titleLength}
      />
      <InstructionField />
      <FormTextField<EventDraft>
        name="descriptionFr"
        label={t('agent.editor.descriptionFr')}
        requiredMessage={t('agent.editor.descriptionRequired')}
        characterLimit={LIMITS.descriptionLength}
        multiline
      />
      <EnglishFields>
        <FormTextField<EventDraft>
          name="titleEn"
          label={t('agent.editor.titleEn')}
          characterLimit={LIMITS.titleLength}
        />
        <FormTextField<EventDraft>
          name="descriptionEn"
          label={t('agent.editor.descriptionEn')}
          characterLimit={LIMITS.descriptionLength}
          multiline
        />
      </EnglishFields>
      <FormSelectField<EventDraft>
        name="articleId"
        label={t('agent.editor.article')}
        options={[
          { value: null, label: t('agent.editor.noArticle'), icon: 'minus-circle-outline' },
          ...risks.map(({ articleId, title, icon }) => ({
            value: articleId,
            label: localize(title),
            icon: parseIconName(icon),
          })),
        ]}
      />
      <RadiusField />
      <EventLocationField />
    </>
  );
}

export function EventEditorScreen({ navigation }: AgentScreenProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation();
  const { platform, store } = useRuntime();
  const { role, municipalityId } = useAgentScope();
  const alerts = useAlerts(municipalityId);
  const [initialDraft] = useState(
    () =>
      store.getState().agent.eventDrafts[municipalityId] ??
      createEventDraft(createUuid(platform), alerts.isExercise),
  );
  const [publishedEvent, setPublishedEvent] = useState<Event | null>(null);
  const form = useForm<EventDraft>({ defaultValues: initialDraft });
  useFormChanges(form, draft => store.dispatch(eventDraftChanged({ municipalityId, draft })));

  function createPublication(draft: EventDraft): Publication {
    const request = createEventRequest(draft, alerts.isExercise);
    return {
      kind: 'alert',
      fetchPreview: client => previewEvent(client, municipalityId, request),
      publish: async client => {
        const { event, isReplay } = await postEvent(client, municipalityId, request);
        if (isReplay && !hasSameContent(event, request)) {
          setPublishedEvent(event);
        } else {
          store.dispatch(eventDraftRemoved(municipalityId));
          navigation.popTo('AgentHome', { tab: 'events', outcome: 'published' });
        }
      },
    };
  }

  function continueAsUpdate(event: Event): void {
    const draft = convertToUpdateDraft(createUuid(platform), form.getValues(), event);
    store.dispatch(updateDraftChanged({ eventId: event.id, draft }));
    store.dispatch(eventDraftRemoved(municipalityId));
    navigation.replace('EventUpdate', { eventId: event.id });
  }

  function continueAsNewEvent(): void {
    form.setValue('id', createUuid(platform));
    setPublishedEvent(null);
  }

  if (publishedEvent) {
    return (
      <AlreadyPublishedPrompt
        event={publishedEvent}
        onUpdate={() => continueAsUpdate(publishedEvent)}
        onCreate={continueAsNewEvent}
      />
    );
  }
  return (
    <PublicationForm
      form={form}
      title={t('agent.editor.title')}
      isExercise={alerts.isExercise}
      blockedMessage={canPublishEvents(role, alerts) ? undefined : t('agent.errors.crisisRequired')}
      createPublication={createPublication}
      onDiscard={() => store.dispatch(eventDraftRemoved(municipalityId))}
    >
      {initialDraft.isExercise && !alerts.isExercise && (
        <Notice
          role="alert"
          tone="danger"
          icon="alert"
          title={t('agent.editor.exerciseEndedTitle')}
          message={t('agent.editor.exerciseEndedMessage')}
        />
      )}
      <NewEventFields />
    </PublicationForm>
  );
}

import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import {
  postEventClosure,
  postEventUpdate,
  previewEventClosure,
  previewEventUpdate,
} from '../../api/staffEvents';
import { useAgentScope } from '../../components/agent/AgentScope';
import { StaffEventCard } from '../../components/agent/StaffEventCard';
import { ErrorState, Header, Screen } from '../../components/common';
import { FormSegmentedField } from '../../components/forms/FormChoiceFields';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useRuntime } from '../../hooks/useRuntime';
import { useAlerts } from '../../hooks/useSituation';
import {
  type AgentOutcome,
  type AgentScreenProps,
  useAgentNavigation,
} from '../../navigation/agentRoutes';
import { useRootNavigation } from '../../navigation/routes';
import {
  createCloseRequest,
  createUpdateDraft,
  createUpdateRequest,
  type UpdateDraft,
} from '../../services/agent/eventDrafts';
import { canUpdateEvent } from '../../services/agent/permissions';
import { LIMITS } from '../../services/rules/limits';
import { createUuid } from '../../services/uuid';
import { updateDraftChanged, updateDraftRemoved } from '../../store/slices/agentSlice';
import { EnglishFields, InstructionField, RadiusField, SeverityField } from './EventFields';
import { type Publication, PublicationForm } from './PublicationForm';

const ACTIONS = ['update', 'close'] as const;

function UpdateFields({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [action, hasEnglish, textEn] = useWatch<UpdateDraft, ['action', 'hasEnglish', 'textEn']>({
    name: ['action', 'hasEnglish', 'textEn'],
  });
  const isClosing = action === 'close';
  // The API takes an English text only with its French one.
  const isTextOptional = isClosing && (!hasEnglish || textEn.trim() === '');
  const { id: eventId, municipalityId } = event;
  return (
    <>
      <StaffEventCard
        event={event}
        onPress={() => navigation.navigate('EventDetail', { municipalityId, eventId })}
      />
      <FormSegmentedField<UpdateDraft>
        name="action"
        label={t('agent.update.action')}
        options={ACTIONS.map(value => ({ value, label: t(`agent.update.actions.${value}`) }))}
      />
      <FormTextField<UpdateDraft>
        name="textFr"
        label={t('agent.update.textFr')}
        labelSuffix={isTextOptional ? t('agent.update.optional') : undefined}
        requiredMessage={isTextOptional ? undefined : t('agent.update.textRequired')}
        characterLimit={LIMITS.descriptionLength}
        multiline
      />
      <EnglishFields>
        <FormTextField<UpdateDraft>
          name="textEn"
          label={t('agent.update.textEn')}
          characterLimit={LIMITS.descriptionLength}
          multiline
        />
      </EnglishFields>
      {!isClosing && (
        <>
          <SeverityField event={event} />
          <InstructionField event={event} />
          <RadiusField event={event} />
        </>
      )}
    </>
  );
}

function UpdateForm({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { platform, store } = useRuntime();
  const navigation = useAgentNavigation();
  const { role, municipalityId } = useAgentScope();
  const alerts = useAlerts(municipalityId);
  const getStoredDraft = (): UpdateDraft | undefined =>
    store.getState().agent.updateDrafts[event.id];
  const [initialDraft] = useState(
    () => getStoredDraft() ?? createUpdateDraft(createUuid(platform)),
  );
  const form = useForm<UpdateDraft>({ defaultValues: initialDraft });

  // A retry keeps its id and is published once. An edit takes a new id, so it is never ignored.
  useFormChanges(form, values => {
    const draft = { ...values, id: createUuid(platform) };
    store.dispatch(updateDraftChanged({ eventId: event.id, draft }));
  });

  function completePublication(outcome: AgentOutcome): void {
    store.dispatch(updateDraftRemoved(event.id));
    navigation.popTo('AgentHome', { tab: 'events', outcome });
  }

  function createPublication(values: UpdateDraft): Publication {
    if (values.action === 'close') {
      const request = createCloseRequest(values);
      return {
        kind: 'closure',
        fetchPreview: client => previewEventClosure(client, event.id, request),
        publish: client =>
          postEventClosure(client, event.id, request).then(() => completePublication('closed')),
      };
    }
    const request = createUpdateRequest(getStoredDraft() ?? values);
    return {
      kind: 'alert',
      fetchPreview: client => previewEventUpdate(client, event.id, request),
      publish: client =>
        postEventUpdate(client, event.id, request).then(() => completePublication('updated')),
    };
  }

  function getBlockedMessage(): string | undefined {
    if (event.status === 'closed') {
      return t('agent.errors.eventClosed');
    }
    return canUpdateEvent(role, alerts, event) ? undefined : t('agent.update.notAllowed');
  }

  return (
    <PublicationForm
      form={form}
      title={t('agent.update.title')}
      isExercise={event.isExercise}
      blockedMessage={getBlockedMessage()}
      createPublication={createPublication}
      onDiscard={() => store.dispatch(updateDraftRemoved(event.id))}
    >
      <UpdateFields event={event} />
    </PublicationForm>
  );
}

export function EventUpdateScreen({ route }: AgentScreenProps<'EventUpdate'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { municipalityId } = useAgentScope();
  const { openEvents, endedEvents } = useAlerts(municipalityId);
  const { snapshots } = useRuntime();
  const event = [...openEvents, ...endedEvents].find(({ id }) => id === eventId);

  return event ? (
    <UpdateForm event={event} />
  ) : (
    <Screen header={<Header title={t('agent.update.title')} leading="close" />}>
      <ErrorState onRetry={() => void snapshots.refreshMunicipality(municipalityId)} />
    </Screen>
  );
}

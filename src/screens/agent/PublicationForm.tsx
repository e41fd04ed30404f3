import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import type { NotificationPreview } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { useStaffAction } from '../../components/agent/useStaffAction';
import { Button, FieldError, Header, Notice, Screen } from '../../components/common';
import { DraftSheet } from '../../components/forms/DraftSheet';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useRuntime } from '../../hooks/useRuntime';
import { useAgentNavigation } from '../../navigation/agentRoutes';
import type { StaffRequest } from '../../services/agent/AgentService';
import { type EventDraft, hasDraftText, type UpdateDraft } from '../../services/agent/eventDrafts';
import { logUnexpectedError } from '../../services/logging';
import { EXERCISE_ICON } from '../../theme';
import { PublicationSheet, type PublicationSummary } from './PublicationSheet';

/** Both requests have the same body, so that what is published is what was confirmed. */
export interface Publication {
  kind: PublicationSummary['kind'];
  fetchPreview: StaffRequest<NotificationPreview>;
  publish: StaffRequest<void>;
}

interface PublicationFormProps<Draft extends EventDraft | UpdateDraft> {
  form: UseFormReturn<Draft>;
  title: string;
  isExercise: boolean;
  /** Why the draft cannot be published now. It can still be edited and kept. */
  blockedMessage?: string;
  createPublication: (draft: Draft) => Publication;
  onDiscard: () => void;
  children: ReactNode;
}

/** The screen around an editor's fields: validation, the server's preview, then publication. */
export function PublicationForm<Draft extends EventDraft | UpdateDraft>({
  form,
  title,
  isExercise,
  blockedMessage,
  createPublication,
  onDiscard,
  children,
}: PublicationFormProps<Draft>): ReactElement {
  const { t } = useTranslation();
  const { agent, flushStore } = useRuntime();
  const navigation = useAgentNavigation();
  const { municipalityId } = useAgentScope();
  const { isPending, error, runAction } = useStaffAction();
  const scrollRef = useRef<ScrollView>(null);
  const [confirmation, setConfirmation] = useState<(Publication & PublicationSummary) | null>(null);
  const [isDraftSheetVisible, setIsDraftSheetVisible] = useState(false);

  function requestConfirmation(draft: Draft): void {
    Keyboard.dismiss();
    runAction(async () => {
      const publication = createPublication(draft);
      const preview = await agent.sendChange(municipalityId, publication.fetchPreview);
      if (preview.isReplay) {
        // A replay changes nothing, and its silent preview would hide that devices were notified.
        await agent.sendChange(municipalityId, publication.publish);
      } else {
        setConfirmation({ ...publication, preview, isExercise });
      }
    });
  }

  function publishDraft({ publish }: Publication): void {
    runAction(async () => {
      // The draft's id is stored first, so that a retry after a kill cannot publish twice.
      await flushStore('agent').catch(logUnexpectedError);
      await agent.sendChange(municipalityId, publish);
    });
  }

  /** An invalid text field takes the focus. The other fields are at either end of the form. */
  function scrollToError(errors: FieldErrors<Draft>): void {
    const [firstName] = Object.keys(errors);
    if (firstName === 'location') {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else if (firstName === 'category' || firstName === 'severity') {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  function discardDraft(): void {
    onDiscard();
    navigation.pop();
  }

  useBackInterceptor(() =>
    hasDraftText(form.getValues()) ? setIsDraftSheetVisible(true) : discardDraft(),
  );

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={<Header title={title} leading="close" />}
        footer={
          <>
            {error && !confirmation ? <FieldError message={error} /> : null}
            <Button
              label={t('agent.editor.submit')}
              isLoading={isPending && !confirmation}
              isDisabled={blockedMessage !== undefined}
              onPress={() => void form.handleSubmit(requestConfirmation, scrollToError)()}
            />
          </>
        }
      >
        {blockedMessage ? (
          <Notice role="alert" tone="warning" icon="lock-outline" message={blockedMessage} />
        ) : null}
        {isExercise && (
          <Notice
            tone="exercise"
            icon={EXERCISE_ICON}
            title={t('vocabulary.exercise')}
            message={t('agent.editor.exerciseNotice')}
          />
        )}
        {children}
      </Screen>
      {confirmation && (
        <PublicationSheet
          summary={confirmation}
          isLoading={isPending}
          error={error}
          onConfirm={() => publishDraft(confirmation)}
          onCancel={() => !isPending && setConfirmation(null)}
        />
      )}
      <DraftSheet
        isVisible={isDraftSheetVisible}
        onKeep={() => navigation.pop()}
        onDiscard={discardDraft}
        onClose={() => setIsDraftSheetVisible(false)}
      />
    </FormProvider>
  );
}

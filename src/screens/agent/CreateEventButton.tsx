import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffReport } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { Button, ConfirmationSheet } from '../../components/common';
import { useRuntime } from '../../hooks/useRuntime';
import { useAlerts } from '../../hooks/useSituation';
import { useAppSelector } from '../../hooks/useStore';
import { useAgentNavigation } from '../../navigation/agentRoutes';
import { createEventDraft, hasDraftText } from '../../services/agent/eventDrafts';
import { canPublishEvents } from '../../services/agent/permissions';
import { createUuid } from '../../services/uuid';
import { eventDraftChanged } from '../../store/slices/agentSlice';

/** Opens the event editor on a draft prefilled from `report`. */
export function CreateEventButton({ report }: { report: StaffReport }): ReactElement | null {
  const { t } = useTranslation();
  const { platform, store } = useRuntime();
  const navigation = useAgentNavigation();
  const { role, municipalityId } = useAgentScope();
  const alerts = useAlerts(municipalityId);
  const hasDraft = useAppSelector(state => hasDraftText(state.agent.eventDrafts[municipalityId]));
  const [isConfirming, setIsConfirming] = useState(false);

  function openEditor(): void {
    const draft = createEventDraft(createUuid(platform), alerts.isExercise, report);
    store.dispatch(eventDraftChanged({ municipalityId, draft }));
    setIsConfirming(false);
    navigation.navigate('EventEditor');
  }

  const isFromEndedExercise = report.isExercise && !alerts.isExercise;
  if (isFromEndedExercise || !canPublishEvents(role, alerts)) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="bullhorn-outline"
        label={t('agent.review.createEvent')}
        onPress={hasDraft ? () => setIsConfirming(true) : openEditor}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('agent.replaceDraft.title')}
        message={t('agent.replaceDraft.message')}
        confirmLabel={t('agent.replaceDraft.confirm')}
        onConfirm={openEditor}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

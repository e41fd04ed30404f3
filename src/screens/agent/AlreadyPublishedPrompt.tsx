import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { StaffEventCard } from '../../components/agent/StaffEventCard';
import { AppText, Button, Header, Notice, Screen } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface AlreadyPublishedPromptProps {
  /** What an earlier request, whose response was lost, has published. */
  event: Event;
  onUpdate: () => void;
  onCreate: () => void;
}

/** Asks whether a draft edited after its publication updates that event or becomes another one. */
export function AlreadyPublishedPrompt({
  event,
  onUpdate,
  onCreate,
}: AlreadyPublishedPromptProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = event.status === 'open';
  useAnnouncement(t('agent.alreadyPublished.title'));

  return (
    <Screen header={<Header title={t('agent.editor.title')} leading="close" />}>
      <Notice
        tone="warning"
        icon="alert"
        title={t('agent.alreadyPublished.title')}
        message={t('agent.alreadyPublished.message')}
      />
      <StaffEventCard event={event} />
      {isOpen && (
        <>
          <AppText variant="secondary">{t('agent.alreadyPublished.updateHint')}</AppText>
          <Button label={t('agent.alreadyPublished.update')} onPress={onUpdate} />
        </>
      )}
      <Button
        variant={isOpen ? 'secondary' : 'primary'}
        label={t('agent.alreadyPublished.create')}
        onPress={onCreate}
      />
    </Screen>
  );
}

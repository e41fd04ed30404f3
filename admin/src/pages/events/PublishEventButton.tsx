import { mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useSituation } from '../../hooks/useSituation';
import { PublishEventDialog } from './PublishEventDialog';
import { useCanWriteEvent } from './useCanWriteEvent';

export function PublishEventButton(): ReactElement {
  const { t } = useTranslation();
  const canPublish = useCanWriteEvent();
  // The form must know from the start whether an exercise is running.
  const hasSnapshot = useSituation().query.data !== undefined;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {canPublish && (
        <Button icon={mdiPlus} isDisabled={!hasSnapshot} onClick={() => setIsOpen(true)}>
          {t('events.publish')}
        </Button>
      )}
      {isOpen && <PublishEventDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

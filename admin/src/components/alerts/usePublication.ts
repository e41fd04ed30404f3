import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPreview } from '../../../../src/api/schema';
import { createUuid } from '../../lib/uuid';
import { useConfirm } from '../ui/ConfirmProvider';
import { useConfirmNotification } from './useConfirmNotification';

interface Publication {
  /** The same for every attempt, so that a retry after a lost response publishes nothing twice. */
  id: string;
  /** Resolves to true when the request is to be sent. */
  confirmPublication: (preview: NotificationPreview) => Promise<boolean>;
}

export function usePublication(
  subject: 'event' | 'eventUpdate' | 'warning',
  onClose: () => void,
): Publication {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const confirmNotification = useConfirmNotification(subject);
  const [id, setId] = useState(createUuid);

  async function confirmPublication(preview: NotificationPreview): Promise<boolean> {
    if (!preview.isReplay) {
      return confirmNotification(preview);
    }
    // Sending a replay would succeed, and silently drop every edit made since the first attempt.
    const isDone = await requestConfirmation({
      title: t('preview.replay.title'),
      description: t(`preview.replay.${subject}`),
      confirmLabel: t('common.done'),
      cancelLabel: t('preview.replay.keepDraft'),
      variant: 'primary',
    });
    if (isDone) {
      onClose();
    } else {
      setId(createUuid());
    }
    return false;
  }

  return { id, confirmPublication };
}

import { mdiBellOffOutline, mdiBullhorn, mdiMapMarkerOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { NotificationPreview } from '../../../../src/api/schema';
import { useConfirm } from '../ui/ConfirmProvider';
import { Notice } from '../ui/Notice';
import { NotificationPreviewCard } from './NotificationPreviewCard';

type Subject = 'event' | 'eventUpdate' | 'eventClosing' | 'warning';

/** Returns a function that shows the server's preview and resolves to the user's answer. */
export function useConfirmNotification(
  subject: Subject,
): (preview: NotificationPreview) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const verb = subject === 'eventClosing' ? 'close' : 'publish';
  const hasMarker = subject === 'event' || subject === 'eventUpdate';

  return preview => {
    const outcome = preview.willNotify ? 'notifying' : 'silent';
    return requestConfirmation({
      title: t(`preview.${verb}.${outcome}.title`, { count: preview.deviceCount }),
      description: t(`preview.${verb}.${outcome}.description`),
      confirmLabel: t(`preview.${verb}.${outcome}.confirm`),
      cancelLabel: t('common.edit'),
      icon: preview.willNotify ? mdiBullhorn : undefined,
      variant: preview.willNotify && verb === 'publish' ? 'danger' : 'primary',
      content: (
        <>
          {preview.willNotify ? (
            <NotificationPreviewCard preview={preview} />
          ) : (
            <Notice tone="neutral" icon={mdiBellOffOutline}>
              {t(`preview.silentReason.${subject}`)}
            </Notice>
          )}
          {hasMarker && !preview.isMapped && (
            <Notice tone="caution" icon={mdiMapMarkerOffOutline}>
              {t('preview.unmapped')}
            </Notice>
          )}
        </>
      ),
    });
  };
}

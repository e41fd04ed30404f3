import type { Notification } from '../api/schema';
import type { NotificationData } from '../platform/notifications';

/** What a press needs to open the right screen. The system stores only strings. */
export function getNotificationData(notification: Notification): NotificationData {
  return {
    kind: notification.kind,
    municipalityId: notification.municipalityId ?? '',
    eventId: notification.eventId ?? '',
    warningId: notification.warningId ?? '',
  };
}

import type { Lang, NotificationChannel } from '../api/schema';

interface NotificationTexts {
  channelNames: Record<NotificationChannel, string>;
  groupTitle: string;
}

/** Kept apart from i18next, which a headless task does not initialize. */
export const NOTIFICATION_TEXTS: Record<Lang, NotificationTexts> = {
  fr: {
    channelNames: { quiet: 'Informations', normal: 'Alertes', urgent: 'Alertes urgentes' },
    groupTitle: 'Plusieurs messages de Vigie',
  },
  en: {
    channelNames: { quiet: 'Information', normal: 'Alerts', urgent: 'Urgent alerts' },
    groupTitle: 'Several messages from Vigie',
  },
};

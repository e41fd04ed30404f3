import type { notifications as fr } from '../fr/notifications';

export const notifications: typeof fr = {
  channels: { quiet: 'Information', normal: 'Alerts', urgent: 'Urgent alerts' },
  groupTitle: 'Several messages from Vigie',
  dismiss: 'Dismiss this message',
  more_one: '{{count}} more message',
  more_other: '{{count}} more messages',
};

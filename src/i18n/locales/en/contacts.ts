import type { contacts as fr } from '../fr/contacts';

export const contacts: typeof fr = {
  allEmergencies: 'All emergencies',
  free: 'Free, day and night',
  action: { tel: 'Call {{number}}', sms: 'Text {{number}}' },
  service: { fire: 'Fire', medical: 'Medical', police: 'Police', text: 'By SMS' },
  serviceDescription: {
    fire: 'fire and rescue',
    medical: 'medical emergency',
    police: 'police',
    text: 'if you cannot hear or speak',
  },
  yourTownHall: 'Your town hall',
  townHall: 'Town hall',
  empty: 'The town hall has not published its contact details yet.',
  openFailed: 'No app on this device can open this contact.',
};

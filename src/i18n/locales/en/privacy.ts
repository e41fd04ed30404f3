import type { privacy as fr } from '../fr/privacy';

export const privacy: typeof fr = {
  title: 'Privacy',
  summary: {
    title: 'No account, no advertising',
    message: 'Vigie does not know your name, your number or your address.',
  },
  stored: {
    title: 'What is stored',
    position: {
      title: 'Your position',
      message:
        'It is used on this phone to find the municipality and distances. Only the municipality is saved and sent to the server, along with the place of any report that you make.',
    },
    phone: {
      title: 'On this phone',
      message: 'Your settings, municipalities, kit and reports, and the sheets to read offline.',
    },
    server: {
      title: 'On the server',
      message:
        'A random identifier, your language, your current and followed municipalities, your alert types, and the dates of the last contact and test. No history of your movements.',
    },
    reports: {
      title: 'Your reports',
      message:
        'Their theme, place, time, note and photo. The municipality’s staff read them, and accepted ones are public. Your identifier is never shown.',
    },
    retention: {
      title: 'For how long',
      message:
        'By default, the server deletes a report after 12 months, and your registration after 12 months without contact.',
    },
    map: {
      title: 'The map',
      message: 'Google Maps supplies the map background, so it receives the area on screen.',
    },
  },
  credits: {
    title: 'Data credits',
    boundaries: { title: 'Municipal boundaries', message: 'IGN, ADMIN EXPRESS' },
    postalCodes: { title: 'Postcodes', message: 'INSEE and La Poste' },
    risks: { title: 'Risks by municipality', message: 'Géorisques' },
    warnings: { title: 'Weather and forest-fire bulletins', message: 'Météo-France' },
    licence: 'Public data under the Licence Ouverte.',
  },
  erase: {
    action: 'Erase my data',
    title: 'Erase your data?',
    message:
      'Your registration, your settings and your unreviewed reports will be deleted. Reviewed reports are kept, but will no longer be linked to this phone.',
    consequence:
      'Vigie will start again with a new identifier. You will receive no alert until you set it up again.',
    confirm: 'Erase everything',
    failed: 'The server could not confirm the erasure. Check your connection, then try again.',
  },
};

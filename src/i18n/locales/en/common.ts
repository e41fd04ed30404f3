import type { common as fr } from '../fr/common';

export const common: typeof fr = {
  appName: 'Vigie',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  retry: 'Retry',
  share: 'Share',
  loading: 'Loading',
  offline: 'Offline',
  serverUnreachable: 'The server is not answering',
  lastUpdated: 'Last updated {{time}}',
  rank: '{{rank}} of {{total}}',
  inFrench: 'In French',
  openSystemSettings: 'Open phone settings',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  characterCount: '{{length}} of {{limit}} characters',
  loadError: {
    title: 'Could not load',
    message: 'Check your connection, then try again.',
  },
  image: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  emergency: {
    call: 'In danger? Call 112',
    lifeInDanger: 'A life in danger? Call 112.',
    dialManually: 'This device cannot make calls. Dial {{number}} on a phone.',
  },
  exerciseReport: {
    title: 'Received during an exercise',
    message: 'It may be fictional. The map shows it only while the exercise lasts.',
  },
  tabs: { home: 'Home', map: 'Map', info: 'Info', contacts: 'Contacts' },
};

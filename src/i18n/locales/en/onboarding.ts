import type { onboarding as fr } from '../fr/onboarding';

export const onboarding: typeof fr = {
  skip: 'Not now',
  welcome: {
    title: 'Get alerts wherever you are',
    alerts: { title: 'Your municipality’s alerts', subtitle: 'Weather, forest fires, accidents' },
    offline: { title: 'What to do', subtitle: 'Even with no network' },
    privacy: { title: 'No account', subtitle: 'Your position only finds the municipality' },
    allow: 'Allow while using',
    chooseManually: 'Choose municipality manually',
  },
  backgroundLocation: {
    title: 'Alerts that travel with you',
    travel: {
      title: 'From town to town',
      subtitle: 'Vigie uses your location even when the app is closed',
    },
    battery: { title: 'Light on battery', subtitle: 'No continuous GPS tracking' },
    privacy: { title: 'Your position stays private', subtitle: 'Only the municipality is sent' },
    allow: 'Allow in background',
  },
  notifications: {
    title: 'Know when it is time to act',
    alerts: { title: 'Only what matters', subtitle: 'The warnings and alerts that you choose' },
    delay: { title: 'A delay when the app is closed', subtitle: 'Sometimes 15 minutes or more' },
    officialAlerts: {
      title: 'Alongside the sirens',
      subtitle: 'Vigie replaces neither sirens nor FR-Alert',
    },
    allow: 'Enable notifications',
  },
  manualChoice: {
    preferred: 'You can change it at any time',
    locationRefused: 'Vigie also works without location',
    outsideArea: 'You are outside the covered area',
    positionUnknown: 'Your position could not be found',
    notificationsNext: 'Then allow notifications to receive the municipality’s alerts.',
    overridesPosition:
      'You will get the alerts of the municipality you choose, wherever you are. “Follow my position”, on Home, undoes this choice.',
  },
};

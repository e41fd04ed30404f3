import type { settings as fr } from '../fr/settings';

export const settings: typeof fr = {
  title: 'Settings',
  notifications: {
    title: 'Alert me about',
    blockedTitle: 'Notifications are off',
    blockedMessage: 'Alerts only show inside the app.',
    topic: {
      crisis: 'Crisis events',
      weather: 'Weather warnings',
      forestFire: 'Forest-fire level',
      technological: 'Technological events',
    },
  },
  location: {
    title: 'Location',
    mode: { off: 'Off', foreground: 'While using', background: 'Background' },
    description: {
      off: 'You choose the municipality yourself.',
      foreground: 'Vigie finds your municipality while the app is open.',
      background: 'Vigie finds your municipality even when the app is closed.',
    },
    overridden: 'Alerts follow the municipality you chose, not your position.',
    refused: {
      foreground: 'The phone does not let Vigie locate you.',
      background: 'The phone does not allow background location.',
    },
    openPermissions: 'Change the permission',
  },
  general: 'General',
  municipality: 'Municipality',
  automatic: 'Automatic',
  language: { title: 'Language', system: 'System', fr: 'Français', en: 'English' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  myReports: 'My reports',
  agent: 'Agent sign-in',
};

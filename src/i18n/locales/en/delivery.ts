import type { delivery as fr } from '../fr/delivery';

export const delivery: typeof fr = {
  title: 'Will I be alerted?',
  summary: {
    ok: { title: 'This phone is ready', message: 'It can receive Vigie’s alerts.' },
    limited: { title: 'Yes, with limits', message: 'Check the points marked below.' },
    failed: { title: 'You could miss an alert', message: 'Fix the points marked below.' },
  },
  status: { ok: 'Ready', limited: 'To check', failed: 'To fix' },
  notifications: {
    title: 'Notifications',
    granted: 'Allowed on this phone.',
    refused: 'Not allowed. Alerts appear only inside the app.',
    blockedChannels: 'Turned off in the phone’s settings: {{names}}.',
    fix: 'Allow notifications',
  },
  topics: {
    title: 'Alert types',
    all: 'All are on.',
    disabled_one: '{{count}} alert type is off.',
    disabled_other: '{{count}} alert types are off.',
    fix: 'Turn all on',
  },
  location: {
    title: 'Location',
    background: 'Alerts follow you, even when the app is closed.',
    foreground: 'A change of municipality is detected only while the app is open.',
    off: 'Off. Alerts do not follow you as you move.',
    servicesDisabled: 'The phone’s location services are off.',
    approximate: 'Your position is approximate, so the municipality can be wrong.',
    fix: 'Allow in background',
  },
  municipality: {
    title: 'Municipality',
    gps: '{{municipality}}, from your position.',
    manual: '{{municipality}}, chosen manually. This choice applies wherever you are.',
    last: '{{municipality}}, your last known municipality.',
    none: 'No municipality is chosen.',
    followPosition: 'Follow my position',
    choose: 'Choose a municipality',
  },
  registration: {
    title: 'Alert registration',
    registered: 'Confirmed by the server {{time}}.',
    pending: 'Being sent to the server.',
    failed: 'The server has not confirmed your settings.',
    fix: 'Register again',
  },
  contact: { title: 'Last contact with the server', never: 'None yet.', fix: 'Check now' },
  test: {
    send: 'Send a test notification',
    hint: 'It goes through the server, to this phone only.',
    received: 'Test received on this phone.',
    receivedInApp: 'Test received, but only inside the app: notifications are not allowed.',
    failed: 'The test could not be sent. Check your connection, then try again.',
    timedOut: 'The test was sent, but it has not arrived. Try another network.',
  },
  limits: {
    title: 'What Vigie can receive',
    open: { title: 'App open', message: 'Alerts arrive at once.' },
    closed: {
      title: 'App closed',
      message:
        'Alerts wait until the phone wakes the app, which can take 15 minutes or more. If you force it to stop, they may not arrive.',
    },
    sirens: {
      title: 'Sirens and FR-Alert',
      message: 'Vigie does not replace them. Always follow their instructions.',
    },
  },
};

import type { home as fr } from '../fr/home';

export const home: typeof fr = {
  noActiveAlert: 'No current alert',
  checked: 'Checked {{time}}',
  noData: 'No data',
  warningKind: { weather: 'Weather', forestFire: 'Forest fires' },
  stale: {
    title: 'Current situation unknown',
    since: 'Unknown {{time}}.',
    neverConfirmed: 'No check has succeeded yet.',
    offline: 'Your phone is offline.',
    failed: 'The server is not answering.',
    pending: 'Waiting for confirmation.',
    unconfirmed: 'Situation not confirmed',
  },
  status: { crisis: 'Crisis', noActiveAlert: 'No alert', stale: 'Unknown' },
  whatToDo: 'What to do',
  openMap: 'Show on the map',
  insideZone: 'You are inside the affected zone.',
  crisisWithoutEvent: 'The town hall is responding. Its instructions will appear here.',
  watchMessage: 'The town hall is watching the situation. It is ready to respond.',
  exercise: {
    title: 'Exercise in progress',
    note: 'This is an exercise: the scenario is not real.',
  },
  upcoming: 'Upcoming',
  ended: 'Recently ended',
  endedAt: 'Ended {{time}}',
  showMore: 'Show {{hiddenRowCount}} more',
  lists: {
    openEvents: 'Events in progress',
    warningsInForce: 'Warnings in force',
    upcomingWarnings: 'Upcoming warnings',
    endedEvents: 'Ended events',
  },
};

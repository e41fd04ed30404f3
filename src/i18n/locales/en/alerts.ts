import type { alerts as fr } from '../fr/alerts';

export const alerts: typeof fr = {
  openReflexSheet: 'See the reflex sheet',
  staleTitle: 'This information may have changed',
  missing: {
    title: 'This is no longer current',
    message: 'It has ended or was withdrawn. Home shows the current situation.',
    action: 'Go to Home',
  },
  event: {
    status: { open: 'In progress', closed: 'Ended' },
    instruction: 'What to do now',
    exerciseInstruction: 'Exercise instruction',
    exerciseTitle: 'This is an exercise',
    exerciseMessage: 'This event is not real: the municipality is rehearsing.',
    ended: 'Event ended {{time}}',
    endedMessage: 'Its instruction no longer applies.',
    insideZone: 'You are inside the zone',
    zone: 'Affected zone: {{distance}} around the point',
    distance: '{{distance}} from you',
    location: 'Location of the event',
    updates: 'Updates',
    started: 'The event began.',
    closed: 'The event ended.',
  },
  warning: {
    upcoming: 'Upcoming',
    now: 'Right now',
    outlook: 'Today and tomorrow',
    today: 'Today',
    tomorrow: 'Tomorrow',
    noData: 'No data',
    meaningTitle: 'What this level means',
    meaning: {
      weather: {
        green: 'No particular vigilance is needed.',
        yellow:
          'Take care in activities that depend on the weather. It can be dangerous in places.',
        orange:
          'Be very vigilant: dangerous weather is expected. Stay informed and follow official advice.',
        red: 'Take the utmost care: dangerous weather of exceptional intensity is expected. Obey official instructions.',
      },
      forestFire: {
        green: 'The danger is low, but a fire is still possible. Stay careful.',
        yellow: 'The weather can help a fire start. Use no flame near vegetation.',
        orange:
          'The weather makes fires much more likely to start and spread. Use no flame or spark near vegetation.',
        red: 'A fire can start very easily and spread very fast. Stay away from forests.',
      },
    },
    forestAccess:
      'This danger level is not permission to enter a forest. The prefecture and the town hall decide on access.',
    source: 'Source: {{source}}',
    issued: 'Issued {{time}}',
  },
};

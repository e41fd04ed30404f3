import type { situationMessages as fr } from '../fr/situation';

export const situationMessages: typeof fr = {
  situation: {
    freshness: { live: 'Live', connecting: 'Connecting…', stale: 'Situation unknown' },
    unknownSince: 'No confirmation from the server {{since}}: the situation may have changed.',
    unknownEvents: 'Events cannot be checked',
    exerciseStrip: 'Exercise mode: the events that you publish are not real.',
    figures: 'Figures',
    registeredDevices_one: 'device registered here',
    registeredDevices_other: 'devices registered here',
    connectedDevices_one: 'connected now',
    connectedDevices_other: 'connected now',
    openEvents_one: 'open event',
    openEvents_other: 'open events',
    pendingReports_one: 'report to review',
    pendingReports_other: 'reports to review',
  },
  territory: {
    description: 'Each municipality’s highest warning level and crisis cell.',
    map: 'Map of all municipalities',
  },
  crisis: {
    label: 'Crisis cell',
    exerciseRunning: 'Exercise in progress',
    question: '{{action}}?',
    summary: {
      none: 'Activate it to alert residents from severity 2 upwards.',
      watch: 'Residents see a banner, with no notification.',
      active: 'Events of severity 2 or more are sent to residents.',
      exercise: 'Residents receive events labelled “Exercise”.',
      unknown: 'The server no longer confirms the state of the crisis cell.',
    },
    startWatch: {
      action: 'Go on watch',
      description: '{{name}}: the app will say that the municipality is watching the situation.',
      success: 'The crisis cell is on watch',
    },
    endWatch: {
      action: 'End the watch',
      description: '{{name}}: the watch banner will leave the app.',
      success: 'The watch has ended',
    },
    startCrisis: {
      action: 'Activate the crisis cell',
      description:
        '{{name}}: the app will show a red banner, and every event of severity 2 or more will be sent to residents.',
      success: 'The crisis cell is active',
    },
    lowerCrisis: {
      action: 'Lower to watch',
      description:
        '{{name}}: a watch banner will replace the red one, and agents will no longer be able to publish.',
      success: 'The crisis cell is on watch',
    },
    endCrisis: {
      action: 'End the crisis',
      description:
        '{{name}}: the red banner will leave the app, and agents will no longer be able to publish.',
      success: 'The crisis has ended',
    },
    startExercise: {
      action: 'Start an exercise',
      description:
        '{{name}}: the team will act as in a crisis. Residents will receive events labelled “Exercise”, never as urgent.',
      success: 'The exercise has started',
    },
    endExercise: {
      action: 'End the exercise',
      description: '{{name}}: the exercise’s events and the shelters opened for it will be closed.',
      success: 'The exercise has ended',
    },
    replaceExercise: {
      action: 'Declare a real crisis',
      description:
        '{{name}}: the exercise will stop, and everything that you publish afterwards will be real.',
      success: 'The crisis cell is active',
    },
    changedMeanwhile:
      'Someone has just changed the crisis level. Close this window to see the situation.',
    openEvents_one: '{{count}} event is still open',
    openEvents_other: '{{count}} events are still open',
    openEventsHint:
      'Tick those that are over. The others will stay on display with their instruction.',
    exerciseEventsClose_one: '{{count}} exercise event will be closed',
    exerciseEventsClose_other: '{{count}} exercise events will be closed',
    noNotification: 'This change sends no notification.',
    notificationCount_one: '{{count}} notification will be sent',
    notificationCount_other: '{{count}} notifications will be sent',
  },
};

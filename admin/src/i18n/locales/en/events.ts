import type { eventsMessages as fr } from '../fr/events';

export const eventsMessages: typeof fr = {
  events: {
    description: 'What is happening in the municipality, and what residents must do.',
    publish: 'Publish an event',
    publishDescription:
      '{{name}}: you will see the notification before anything is sent. English is optional.',
    published: 'The event is published',
    category: 'Category',
    severity: 'Severity',
    instruction: 'Instruction',
    noInstruction: 'No instruction',
    article: 'Linked reflex sheet',
    noArticle: 'No sheet',
    radius: 'Radius of the zone, in metres',
    radiusHint: 'Optional. People will know whether they are inside.',
    invalidRadius: 'Enter a whole number of metres, from 1 to {{max}}.',
    zone: '{{distance}} zone',
    message: 'Message',
    updatedAt: 'Updated {{time}}',
    ended: 'Ended',
    exerciseNotice: 'Exercise: this event will be labelled as not real everywhere.',
    exerciseStarted: {
      message: 'An exercise has just started. It must end before a real event can be published.',
      action: 'Continue as an exercise',
    },
    exerciseEnded: {
      message: 'The exercise has just ended. This draft can no longer be published as an exercise.',
      action: 'Continue as a real event',
    },
    status: { open: 'Open', closed: 'Ended' },
    empty: {
      open: {
        title: 'No open event',
        description: 'A published event appears here, with its updates.',
      },
      closed: { title: 'No ended event', description: 'Ended events are kept here.' },
    },
    history: { title: 'Updates', published: 'Published', closed: 'Event ended' },
    update: {
      action: 'Post an update',
      title: 'Update the event',
      success: 'The update is published',
    },
    reword: {
      action: 'Fix the wording',
      title: 'Fix the wording',
      description: 'A wording fix sends no notification.',
      success: 'The wording is fixed',
    },
    close: {
      action: 'End',
      title: 'End the event',
      hint: 'Optional: say what people can do again.',
      success: 'The event has ended',
    },
  },
  preview: {
    open: 'Preview',
    deviceCount_one: '{{count, number}} device',
    deviceCount_other: '{{count, number}} devices',
    channel: {
      quiet: 'Quiet notification',
      normal: 'Normal notification',
      urgent: 'Urgent notification',
    },
    publish: {
      notifying: {
        title_one: 'Alert {{count, number}} device?',
        title_other: 'Alert {{count, number}} devices?',
        description: 'This is what residents will receive.',
        confirm: 'Publish and alert',
      },
      silent: {
        title: 'Publish with no notification?',
        description: 'Residents will see it only when they open the app.',
        confirm: 'Publish',
      },
    },
    close: {
      notifying: {
        title: 'Send the all-clear?',
        description: 'Only devices that showed the alert will show this message.',
        confirm: 'End and notify',
      },
      silent: {
        title: 'End with no notification?',
        description: 'An ended event cannot be reopened.',
        confirm: 'End',
      },
    },
    replay: {
      title: 'Your first attempt went through',
      event:
        'The event is published, without any change that you made since. Update it on the Events page, or keep your text to publish a second event.',
      eventUpdate:
        'The update is published, without any change that you made since. Keep your text to publish a second update.',
      warning:
        'The warning was published, without any change that you made since. Edit it in the list, or keep your text to publish a second warning.',
      keepDraft: 'Keep my text',
    },
    silentReason: {
      event:
        'A minor event never notifies. Outside a crisis, only weather and technological events do.',
      eventUpdate:
        'An update notifies only when the severity rises or the instruction changes, for an event that warrants an alert.',
      eventClosing: 'No alert is active for this event.',
      warning:
        'A warning notifies from yellow upwards: when it is published, then when its level rises.',
    },
    unmapped:
      'With no warning or crisis in force, this event will be on the app’s Home, but not on its Map.',
  },
};

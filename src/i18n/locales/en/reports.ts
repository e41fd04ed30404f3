import type { reports as fr } from '../fr/reports';

export const reports: typeof fr = {
  emergencyNotice: 'A report does not reach the emergency services.',
  form: {
    title: 'Report',
    submit: 'Submit',
    saveFailed:
      'The report could be neither sent nor saved. Free up some space on the phone, then try again.',
    tooLong_one: 'Remove {{count}} character.',
    tooLong_other: 'Remove {{count}} characters.',
  },
  draft: {
    title: 'Keep the draft?',
    message: 'It stays on this phone, and you can come back to it later.',
    keep: 'Keep for later',
    discard: 'Discard the draft',
    restored: 'Your draft was kept.',
    unsent: 'A draft has not been sent',
    resume: 'Tap to continue it.',
  },
  theme: {
    title: 'What do you see?',
    required: 'Choose a theme to continue.',
    examples: {
      natural: 'Flood, fire, landslide',
      technological: 'Smoke, smell, leak',
      health: 'Polluted water or air',
      other: 'Power cut, blocked road',
    },
  },
  pin: {
    label: 'Pin',
    mapLabel: 'Map for placing the pin',
    usePosition: 'Use my position',
    required: 'Tap the map to place the pin.',
    failure: {
      permissionDenied: 'Vigie cannot use your position. Place the pin yourself.',
      servicesDisabled: 'The phone’s location is switched off. Place the pin yourself.',
      unavailable: 'Your position could not be found. Place the pin yourself.',
    },
  },
  location: {
    title: 'Where is it?',
    hint: 'Tap the map, or hold and drag the pin.',
    approximateHint: 'Your position is approximate: check the pin.',
    missing: 'No location chosen',
    outside: 'Outside the covered area',
    open: 'Reporting is open',
    unverified: 'Whether reporting is open will be checked on sending.',
  },
  landmark: {
    open: 'Locate it without the map',
    title: 'Describe the location',
    message:
      'Your description is added to the note. Without a pin, the report is placed in the centre of the municipality.',
    label: 'Street or landmark',
    required: 'Enter a street or a landmark.',
    confirm: 'Use this location',
    noteLine: 'Location (approximate pin): {{landmark}}',
  },
  details: {
    title: 'Any details?',
    optional: '(optional)',
    note: 'Note',
    notePlaceholder: 'What you can see',
    publicNotice:
      'Once accepted, your report is public, with its photo and note. Avoid names and faces.',
  },
  photo: {
    label: 'Photo',
    description: 'Photo of the report',
    camera: 'Camera',
    gallery: 'Gallery',
    enlarge: 'Enlarge the photo',
    remove: 'Remove the photo',
    loadFailed: 'Photo unavailable',
    failure: {
      permissionDenied:
        'Vigie cannot use the camera or your photos. You can send the report without one.',
      cameraUnavailable: 'No camera is available. Choose a picture from the gallery.',
      failed: 'This photo could not be added. Try again, or send the report without it.',
    },
  },
  confirmation: {
    title: {
      sending: 'Sending…',
      sent: 'Sent — awaiting validation',
      queued: 'Queued — not sent yet',
      failed: 'Report not sent',
    },
    sending: 'Your report is saved on this phone. You can leave this screen.',
    sent: 'Thank you. The town hall checks each report before publishing it.',
    openList: 'See my reports',
    done: 'Done',
  },
  status: {
    queued: 'Queued',
    sending: 'Sending',
    failed: 'Not sent',
  },
  queue: {
    offline: 'No network. Your report will be sent as soon as it is back.',
    unreachable: 'The server is not answering. Vigie retries automatically.',
    rateLimited:
      'Too many reports in one hour. Please wait {{time}}: this one will then be sent automatically.',
    sendWithoutPhoto: 'Send without the photo',
  },
  failure: {
    reportingDisabled: 'Reporting is not open for this municipality.',
    outsideCoveredArea: 'This location is in none of the covered municipalities.',
    invalidPhoto: 'The server refused the photo.',
    refused: 'The server refused the request. If it happens again, call the town hall.',
  },
  list: {
    title: 'My reports',
    emptyTitle: 'No reports',
    emptyMessage: 'Seen something? Report it from the map, and the town hall will check it.',
    openMap: 'Open the map',
    reason: 'Reason:',
    deleteReport: 'Delete the report',
    deleteTitle: 'Delete this report?',
    deleteMessage: 'Its note and photo will be erased, and the town hall will not review it.',
    delete: 'Delete',
    deletionRefused: 'Not deleted: the town hall had already reviewed it.',
  },
  detail: {
    title: 'Resident report',
    unofficialTitle: 'This is not an official alert',
    unofficialMessage:
      'A witness reported it and the town hall accepted it. Things may have changed since.',
    seen: 'Seen {{time}}',
    mapLabel: 'Map of the reported location',
    missingTitle: 'This report is no longer shown',
    missingMessage: 'It is too old, or the town hall withdrew it.',
  },
};

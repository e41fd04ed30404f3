import type { preparedness as fr } from '../fr/preparedness';

export const preparedness: typeof fr = {
  title: 'Get ready',
  kit: {
    title: 'My emergency kit',
    progress_one: '{{count}} of {{total}} items ready',
    progress_other: '{{count}} of {{total}} items ready',
    complete: 'Your kit is ready',
    introduction: 'Enough to manage for 72 hours without help, in a bag that is easy to carry.',
    reminder: 'Once a year, check the expiry dates and the batteries.',
    items: {
      water: { title: 'Drinking water', hint: 'Bottled, for the whole household' },
      food: { title: 'Food', hint: 'Long-life and ready to eat' },
      medicines: { title: 'Medicines', hint: 'Your current treatments' },
      firstAid: { title: 'First aid kit', hint: 'Dressings, antiseptic' },
      radio: { title: 'Battery radio', hint: 'To follow instructions' },
      torch: { title: 'Torch', hint: 'Safer than a candle' },
      batteries: { title: 'Spare batteries', hint: 'For the radio and the torch' },
      charger: { title: 'Phone charger', hint: 'With a power bank' },
      clothes: { title: 'Warm clothes', hint: 'And a blanket' },
      documents: { title: 'Copies of documents', hint: 'In a waterproof pouch' },
      keys: { title: 'Spare keys', hint: 'Home and car' },
      cash: { title: 'Cash', hint: 'In small notes' },
    },
  },
  sirens: {
    title: 'Know the siren',
    subtitle: 'The national alert signal',
    actionsTitle: 'If you hear it',
    actions: {
      shelter: 'Go into the nearest building.',
      radio: 'Listen to the radio, “ici” or franceinfo, and follow the instructions.',
      school: 'Leave your children at school: they are sheltered there.',
      phone: 'Phone only if a life is in danger.',
    },
    otherSignals: 'Other signals',
    signals: {
      alert: {
        title: 'Alert signal',
        pattern: '3 times 1 min 41 s, 5 s apart',
        meaning: 'A rising and falling tone. It warns of a danger, without saying which.',
      },
      allClear: {
        title: 'All clear',
        pattern: 'A steady tone for 30 s',
        meaning: 'The danger has passed. Keep following official instructions.',
      },
      test: {
        title: 'Monthly test',
        pattern: 'Once, for 1 min 41 s',
        meaning: 'Usually on the first Wednesday of the month. There is nothing to do.',
      },
      dam: {
        title: 'Dam break',
        pattern: '2 s on, 3 s off, for at least 2 min',
        meaning:
          'A foghorn, just below a dam. Go to the nearest high ground at once. Its test lasts only 12 s.',
      },
    },
    frAlert: {
      title: 'FR-Alert',
      message:
        'The State can also alert the phones in a danger zone, with no app. Vigie replaces neither the sirens nor FR-Alert.',
    },
  },
  coordinates: {
    title: 'My coordinates',
    subtitle: 'To read to the emergency services',
    introduction: 'Read them to the emergency services, digit by digit. They work with no network.',
    locating: 'Finding your position…',
    lastKnown: 'Last known position',
    north: 'Latitude north',
    south: 'Latitude south',
    east: 'Longitude east',
    west: 'Longitude west',
    accuracy: 'Accurate to about {{distance}}',
    share: 'Share my position',
    refresh: 'Refresh',
    approximate: {
      title: 'Approximate position',
      message: 'It can be kilometres off. Allow precise location.',
    },
    failure: {
      permissionDenied: {
        title: 'Location is off',
        message: 'Let Vigie locate you to show your coordinates.',
        fix: 'Turn location on',
      },
      servicesDisabled: {
        title: 'The phone’s GPS is off',
        message: 'Turn location services on in the phone’s settings.',
        fix: 'Open settings',
      },
      unavailable: {
        title: 'Position not found',
        message:
          'Try again near a window if that is safe, or describe your surroundings to the emergency services.',
        fix: 'Retry',
      },
    },
  },
};

import type { municipalities as fr } from '../fr/municipalities';

export const municipalities: typeof fr = {
  choose: 'Choose a municipality',
  change: 'change municipality',
  none: 'No municipality',
  source: { gps: 'GPS', manual: 'Chosen', last: 'Last known' },
  outsideArea: 'You are outside the covered area',
  notCovered: 'Vigie does not cover this municipality.',
  youAreIn: 'You are {{place}}',
  followPosition: 'Follow my position',
  locationOff: 'Turns location on',
  positionUnknown: 'Position unknown for now',
  prompt: {
    title: 'Where are you?',
    message: 'Choose a municipality to see its alerts, risks and contacts.',
  },
  search: {
    label: 'Name or postcode',
    clear: 'Clear search',
    emptyTitle: 'No municipality found',
    emptyMessage:
      'Check the name or postcode. Only the municipalities that Vigie covers are listed.',
  },
  followed: {
    title: 'Followed municipalities',
    manage: 'Manage',
    manageLabel: 'Manage followed municipalities',
    add: 'Follow a municipality',
    remove: 'Stop following {{name}}',
    empty: 'No followed municipality',
    explanation:
      'Home, school, a relative: follow up to {{limit}} municipalities to get their alerts too, wherever you are.',
    limitReached: 'You already follow {{limit}} municipalities. Remove one to add another.',
  },
};

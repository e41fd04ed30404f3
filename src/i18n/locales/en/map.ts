import type { map as fr } from '../fr/map';

export const map: typeof fr = {
  label: 'Map: {{municipality}}',
  changeMunicipality: '{{municipality}}, change municipality',
  status: { live: 'Live', updating: 'Updating', stale: 'Out of date' },
  centerOnPosition: 'Centre on my position',
  fitMunicipality: 'Show the whole municipality',
  report: 'Report',
  noWarning: { title: 'No current warning', suffix: ' — no events to display.' },
  unmappedEvents_one: 'An event is in progress',
  unmappedEvents_other: '{{count}} events are in progress',
  openHome: 'See details on Home',
  stale: {
    title: 'Current situation unknown',
    since: 'No information {{time}}.',
    never: 'The server has not been reached yet.',
  },
  openEvents_zero: 'No event published',
  openEvents_one: '{{count}} event in progress',
  openEvents_other: '{{count}} events in progress',
  emptyList: 'Events that the town hall publishes will appear here.',
  expandList: 'Expands or collapses the list',
  sections: {
    shelters: 'Open shelters',
    reports: 'Residents’ reports',
    warnings: 'Warnings in force',
    endedEvents: 'Ended events',
  },
  distance: '{{distance}} away',
  residentReport: 'Resident report · {{theme}}',
  shelter: {
    title: 'Shelter',
    wheelchairAccessible: 'Wheelchair accessible',
    distanceNote: 'Distances are in a straight line.',
  },
};

import type { risks as fr } from '../fr/risks';

export const risks: typeof fr = {
  here: 'Risks here',
  inPlace: 'Risks {{place}}',
  riskCount_zero: 'No sheet',
  riskCount_one: '{{count}} risk',
  riskCount_other: '{{count}} risks',
  articleCount_one: '{{count}} sheet',
  articleCount_other: '{{count}} sheets',
  general: {
    title: 'Reflex sheets',
    message: 'The municipality’s own risks are not loaded yet. These sheets apply anywhere.',
    messageWithoutMunicipality: 'These sheets apply anywhere, and work offline.',
    count_one: '{{count}} general sheet',
    count_other: '{{count}} general sheets',
  },
  empty: {
    title: 'No risk listed',
    message: 'The town hall has not published a sheet here yet. Ask it for details.',
  },
  openEvent: 'Ongoing event',
  updatedOn: 'Last updated {{date}}',
  reflexSheet: 'Reflex sheet',
  availableOffline: 'Available offline',
  phase: { before: 'Before', during: 'During', after: 'After' },
  noAction: 'No specific action. Follow official instructions.',
  understand: 'Understand the risk',
  notTranslated: 'This sheet has not been translated yet.',
  shareTitle: 'Reflex sheet: {{title}}',
  missing: {
    title: 'Sheet unavailable',
    message: 'It was removed, or has not been downloaded yet.',
  },
};

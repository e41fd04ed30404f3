import type { CrisisRequest } from '../../../../src/api/schema';
import type { CrisisState } from '../../components/alerts/symbols';

export const TRANSITION_REQUESTS = {
  startWatch: { level: 'watch' },
  endWatch: { level: 'none' },
  startCrisis: { level: 'active', isExercise: false },
  lowerCrisis: { level: 'watch' },
  endCrisis: { level: 'none' },
  startExercise: { level: 'active', isExercise: true },
  // With `isExercise`, the server refuses to end a real crisis that this page has not received yet.
  endExercise: { level: 'none', isExercise: true },
  replaceExercise: { level: 'active', isExercise: false },
} satisfies Record<string, CrisisRequest>;

export type CrisisTransition = keyof typeof TRANSITION_REQUESTS;

/** The transitions offered in each state, with the main one last. */
export const AVAILABLE_TRANSITIONS: Record<CrisisState, CrisisTransition[]> = {
  none: ['startExercise', 'startWatch', 'startCrisis'],
  watch: ['endWatch', 'startCrisis'],
  active: ['lowerCrisis', 'endCrisis'],
  exercise: ['replaceExercise', 'endExercise'],
};

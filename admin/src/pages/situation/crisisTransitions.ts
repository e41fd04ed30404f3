import type { CrisisRequest } from '../../../../src/api/schema';
import type { CrisisState } from '../../components/alerts/symbols';

export const TRANSITION_REQUESTS = {
  startWatch: { level: 'watch' },
  endWatch: { level: 'none' },
  startCrisis: { level: 'active', isExercise: false },
  lowerCrisis: { level: 'watch' },
  endCrisis: { level: 'none' },
  startExercise: { level: 'active', isExercise: true },
  endExercise: { level: 'none' },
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

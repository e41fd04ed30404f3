import type { preparedness as fr } from '../fr/preparedness';

export const preparedness: typeof fr = {};

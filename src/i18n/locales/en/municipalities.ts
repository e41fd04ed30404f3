import type { municipalities as fr } from '../fr/municipalities';

export const municipalities: typeof fr = {};

import type { delivery as fr } from '../fr/delivery';

export const delivery: typeof fr = {};

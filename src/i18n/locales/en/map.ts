import type { map as fr } from '../fr/map';

export const map: typeof fr = {};

import type { recovery as fr } from '../fr/recovery';

export const recovery: typeof fr = {};

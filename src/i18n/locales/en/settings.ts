import type { settings as fr } from '../fr/settings';

export const settings: typeof fr = {};

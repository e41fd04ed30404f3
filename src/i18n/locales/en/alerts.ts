import type { alerts as fr } from '../fr/alerts';

export const alerts: typeof fr = {};

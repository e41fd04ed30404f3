import type { reports as fr } from '../fr/reports';

export const reports: typeof fr = {};

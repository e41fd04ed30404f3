import type { privacy as fr } from '../fr/privacy';

export const privacy: typeof fr = {};

import type { info as fr } from '../fr/info';

export const info: typeof fr = {};

import type { agent as fr } from '../fr/agent';

export const agent: typeof fr = {};

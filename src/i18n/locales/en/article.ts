import type { article as fr } from '../fr/article';

export const article: typeof fr = {};

import type { contacts as fr } from '../fr/contacts';

export const contacts: typeof fr = {};

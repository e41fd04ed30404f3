import type { notifications as fr } from '../fr/notifications';

export const notifications: typeof fr = {};

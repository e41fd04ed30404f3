import type { recovery as fr } from '../fr/recovery';

export const recovery: typeof fr = {
  title: 'Vigie ran into a problem',
  message:
    'Your settings and reports are safe. Meanwhile, listen to the radio and follow official instructions.',
  restart: 'Back to Home',
};

import type { onboarding as fr } from '../fr/onboarding';

export const onboarding: typeof fr = {};

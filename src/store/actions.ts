import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds the user's own data resets on it. Public content stays cached. */
export const dataErased = createAction('dataErased');

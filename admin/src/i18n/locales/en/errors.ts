import type { errorsMessages as fr } from '../fr/errors';

export const errorsMessages: typeof fr = {
  errors: {
    network: 'The server is not responding. Check your connection, then try again.',
    internalError: 'The server could not process the request. Try again.',
    serviceUnavailable: 'The service is temporarily unavailable. Try again in a moment.',
    unauthorized: 'Your session had expired, so the request did not go through. Try again.',
    invalidCredentials: 'Wrong identifier or password.',
    forbidden: 'Your role does not allow this action.',
    notFound: 'This item no longer exists.',
    rateLimited: 'Too many attempts. Wait a few minutes.',
    validationFailed: 'This value is not accepted.',
    payloadTooLarge: 'This content is too large.',
    versionConflict: 'Someone made a change in the meantime. Check the page, then try again.',
    identifierTaken: 'This identifier is already in use.',
    invalidToken: 'This link is incomplete, has expired or was already used. Ask for a new one.',
    invalidFile: 'This file is unreadable or not in the expected format.',
    invalidBulletin:
      'This file is not a valid vigilance map or Météo des forêts bulletin. Nothing was changed.',
    alreadyReviewed: 'Someone has already reviewed this report.',
    crisisRequired: 'An agent publishes events only while the crisis cell is active.',
    eventClosed: 'This event has already ended.',
    outsideMunicipality: 'This point is outside the municipality.',
    realCrisisActive:
      'A real crisis has been declared, so no exercise is running. Nothing was changed.',
  },
  errorPages: {
    backHome: 'Back to the start page',
    notFound: {
      title: 'Page not found',
      description: 'The address is wrong, or the item was deleted.',
    },
    forbidden: {
      title: 'No access',
      description: 'Your account does not give access to this page.',
    },
    crash: {
      title: 'This page could not be displayed',
      description:
        'Published alerts are still being delivered. Go back to the start page to carry on.',
    },
    noMunicipality: {
      title: 'No municipalities',
      description: 'Ask the server’s operator to import the territory’s municipalities.',
    },
  },
};

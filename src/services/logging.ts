import { ApiError } from '../api/ApiError';

/** For work that no caller awaits. A failed request is routine on a phone, so it is not logged. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    console.warn(error);
  }
}

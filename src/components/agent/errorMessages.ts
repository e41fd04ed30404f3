import type { TFunction } from 'i18next';
import { ApiError, hasErrorCode } from '../../api/ApiError';

const EXPLAINED_CODES = [
  'invalidCredentials',
  'forbidden',
  'crisisRequired',
  'alreadyReviewed',
  'eventClosed',
  'outsideMunicipality',
  'versionConflict',
  'validationFailed',
] as const;

/** What to tell an agent whose request failed. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code = EXPLAINED_CODES.find(candidate => hasErrorCode(error, candidate));
  if (code) {
    return t(`agent.errors.${code}`);
  }
  if (error instanceof ApiError && error.status === 429) {
    const minuteCount = Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60));
    return t('agent.errors.rateLimited', { count: minuteCount });
  }
  const isUnreachable = error instanceof ApiError && error.status === null;
  return t(isUnreachable ? 'agent.errors.unreachable' : 'agent.errors.unexpected');
}

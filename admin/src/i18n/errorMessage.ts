import { t } from 'i18next';
import { ApiError } from '../api/client';
import { fr } from './locales/fr';

/** Codes with many causes, which only the problem's `detail` tells apart. */
const CODES_WITH_DETAIL = ['invalidBulletin', 'invalidFile', 'payloadTooLarge', 'validationFailed'];

function isTranslatedCode(code: string): code is keyof typeof fr.errors {
  return code in fr.errors;
}

export function getErrorMessage(error: Error | null): string {
  if (!(error instanceof ApiError)) {
    return t('errors.network');
  }
  const { code } = error.problem;
  return t(isTranslatedCode(code) ? `errors.${code}` : 'errors.internalError');
}

/** The server's own explanation, in English, where the translated message is not enough. */
export function getErrorDetail(error: Error): string | undefined {
  return error instanceof ApiError && CODES_WITH_DETAIL.includes(error.problem.code)
    ? error.problem.detail
    : undefined;
}

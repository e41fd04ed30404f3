import { ApiError } from '../../api/ApiError';
import type { UploadFailure } from '../../store/slices/reportsSlice';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Why the server refused an upload, or null when the same request can succeed later. */
export function getUploadFailure(error: unknown): UploadFailure | null {
  if (!(error instanceof ApiError) || error.status === null) {
    return null;
  }
  const { code, status } = error;
  const isClientError = status >= 400 && status < 500;
  if (!isClientError || RETRYABLE_CLIENT_STATUSES.includes(status) || code === 'unknownDevice') {
    return null;
  }
  if (code === 'reportingDisabled' || code === 'outsideCoveredArea') {
    return code;
  }
  return code === 'invalidPhoto' || status === 413 ? 'invalidPhoto' : 'refused';
}

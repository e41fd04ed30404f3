interface ApiErrorDetails {
  status?: number;
  field?: string | null;
  retryAfterSeconds?: number | null;
}

/** The failure of any request. */
export class ApiError extends Error {
  /** The server's problem code, or `networkError`, `timeout` or `invalidResponse`. */
  readonly code: string;
  /** Null when no usable response arrived. */
  readonly status: number | null;
  readonly field: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: string, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? null;
    this.field = details.field ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

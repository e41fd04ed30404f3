import createClient from 'openapi-fetch';
import type { paths, Problem } from '../../../src/api/schema';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 600_000;

export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(`${problem.code}: ${problem.detail}`);
  }
}

export function hasErrorCode(error: unknown, code: Problem['code']): boolean {
  return error instanceof ApiError && error.problem.code === code;
}

let clockOffsetMs = 0;

/** The current time by the server's clock, in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}

function createFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async request => {
    const response = await fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    const serverDate = response.headers.get('Date');
    if (serverDate) {
      clockOffsetMs = Date.parse(serverDate) - Date.now();
    }
    return response;
  };
}

/** For uploads and exports, which outlast the default timeout on a slow link. */
export const fetchLargeBody = createFetch(TRANSFER_TIMEOUT_MS);

export const api = createClient<paths>({
  // Another site cannot send this header without a CORS preflight, which the server refuses.
  headers: { 'X-Requested-With': 'vigie-admin' },
  cache: 'no-cache',
  fetch: createFetch(REQUEST_TIMEOUT_MS),
});

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Resolves to the body of a successful response, and rejects for any other. */
export async function readBody<Body>(
  request: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (response.ok) {
    return data as Body;
  }
  throw isProblem(error) ? new ApiError(error) : new Error(`HTTP status ${response.status}`);
}

type UploadOptions = {
  body: { file: string };
  bodySerializer: () => FormData;
  fetch: typeof fetchLargeBody;
};

/** The schema types a binary part as a string, so the serializer supplies the actual file. */
export function createUploadOptions(file: File): UploadOptions {
  const formData = new FormData();
  formData.set('file', file);
  return { body: { file: file.name }, bodySerializer: () => formData, fetch: fetchLargeBody };
}

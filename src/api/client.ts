import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';
import type { Platform } from '../platform/Platform';
import { ApiError } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;
/** For the content and boundaries, which are large on a slow connection. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

interface ClientResult<T> {
  data?: T;
  error?: unknown;
  response: Response;
}

/** Calls the client, and must pass `signal` to it. */
type RequestSender<T> = (signal: AbortSignal) => Promise<ClientResult<T>>;

/** A response body with the ETag that revalidates it. */
export interface Cached<T> {
  data: T;
  etag: string | null;
}

const problemSchema = v.object({
  code: v.string(),
  detail: v.string(),
  field: v.nullish(v.string()),
});

export function createApiClient(platform: Pick<Platform, 'config' | 'fetch'>): ApiClient {
  return createClient<paths>({
    baseUrl: platform.config.apiUrl,
    fetch: request => platform.fetch(request),
  });
}

export function createBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function createResponseError({ error, response }: ClientResult<unknown>): ApiError {
  const { status } = response;
  const retryAfter = response.headers.get('Retry-After') ?? '';
  const retryAfterSeconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : null;
  if (v.is(problemSchema, error)) {
    return new ApiError(error.code, error.detail, {
      status,
      field: error.field,
      retryAfterSeconds,
    });
  }
  const message = `Unexpected response body with HTTP status ${status}.`;
  return new ApiError('invalidResponse', message, { status, retryAfterSeconds });
}

/** The client resolves after it has read the body, so `timeoutMs` covers the body too. */
async function sendWithTimeout<T>(
  send: RequestSender<T>,
  timeoutMs: number,
): Promise<ClientResult<T>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await send(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `No complete response within ${timeoutMs} ms.`);
    }
    const isInvalidJson = (error as Partial<Error> | null)?.name === 'SyntaxError';
    throw new ApiError(isInvalidJson ? 'invalidResponse' : 'networkError', String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** A captive portal or a proxy can answer 200 with anything, so every body is validated. */
function parseBody<T>(schema: v.GenericSchema<unknown, T>, result: ClientResult<unknown>): T {
  const parsed = v.safeParse(schema, result.data);
  if (!result.response.ok || !parsed.success) {
    throw createResponseError(result);
  }
  return parsed.output;
}

export async function requestJson<T>(
  schema: v.GenericSchema<unknown, T>,
  send: RequestSender<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  return parseBody(schema, await sendWithTimeout(send, timeoutMs));
}

/** Succeeds only on a 204. */
export async function requestNoContent(send: RequestSender<unknown>): Promise<void> {
  const result = await sendWithTimeout(send, REQUEST_TIMEOUT_MS);
  if (result.response.status !== 204) {
    throw createResponseError(result);
  }
}

type ConditionalOptions = {
  signal: AbortSignal;
  headers: Record<string, string>;
};

/** Revalidates `cached`. On a 304, `resource` is `cached` itself. */
export async function requestConditional<T>(
  schema: v.GenericSchema<unknown, T>,
  cached: Cached<T> | null,
  send: (options: ConditionalOptions) => Promise<ClientResult<T>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<{ resource: Cached<T>; headers: Headers }> {
  const requestHeaders: Record<string, string> = cached?.etag
    ? { 'If-None-Match': cached.etag }
    : {};
  const result = await sendWithTimeout(
    signal => send({ signal, headers: requestHeaders }),
    timeoutMs,
  );
  const { status, headers } = result.response;
  if (status === 304 && cached) {
    return { resource: cached, headers };
  }
  return { resource: { data: parseBody(schema, result), etag: headers.get('ETag') }, headers };
}

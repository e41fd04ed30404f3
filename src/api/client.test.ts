import { buildSnapshot, buildWarning } from '../../dev/testing/builders';
import { createHtmlResponse, createProblemResponse } from '../../dev/testing/responses';
import { advanceTime } from '../../dev/testing/time';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { deleteDevice } from './devices';
import { fetchSnapshot } from './snapshots';

jest.useFakeTimers();

const createApi = respond =>
  createApiClient({
    config: { apiUrl: 'https://api.example' },
    fetch: async request => respond(request),
  });

const fetchSnapshotFrom = respond => fetchSnapshot(createApi(respond), '13014', null);

it('reports a problem’s code, status and Retry-After', async () => {
  const response = createProblemResponse(429, 'rateLimited', { 'Retry-After': '120' });

  await expect(fetchSnapshotFrom(() => response)).rejects.toMatchObject({
    code: 'rateLimited',
    status: 429,
    retryAfterSeconds: 120,
  });
});

it.each([
  ['an HTML page', () => createHtmlResponse()],
  ['an empty body', () => new Response('')],
  ['truncated JSON', () => new Response('{"revision":')],
  ['JSON of another shape', () => Response.json({ warnings: [] })],
  ['an invalid date', () => Response.json(buildSnapshot({ confirmedAt: 'yesterday' }))],
  ['a proxy’s error page', () => createHtmlResponse(502)],
])('rejects %s', async (_name, respond) => {
  await expect(fetchSnapshotFrom(respond)).rejects.toMatchObject({ code: 'invalidResponse' });
});

it('does not take a captive portal’s 200 for a 204', async () => {
  const result = deleteDevice(
    createApi(() => createHtmlResponse()),
    { deviceId: 'id', deviceSecret: 'secret' },
  );

  await expect(result).rejects.toMatchObject({ code: 'invalidResponse' });
});

it('reports a failed connection as a network error', async () => {
  const result = fetchSnapshotFrom(() => Promise.reject(new TypeError('Network request failed')));

  await expect(result).rejects.toMatchObject({ code: 'networkError', status: null });
});

it('times out when the body stalls after the headers', async () => {
  const createStalledResponse = ({ signal }) =>
    new Response(
      new ReadableStream({
        start: controller =>
          signal.addEventListener('abort', () => controller.error(signal.reason)),
      }),
    );
  const result = fetchSnapshotFrom(createStalledResponse).catch(error => error);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('keeps a warning whose hazard is newer than the app', async () => {
  const body = buildSnapshot({ warnings: [buildWarning({ hazard: 'sandstorm' })] });

  const { snapshot } = await fetchSnapshotFrom(() => Response.json(body));

  expect(snapshot.data.warnings).toMatchObject([{ hazard: 'other', level: 'orange' }]);
});

it('takes the confirmation time from the header, over a cached body', async () => {
  const body = buildSnapshot({ confirmedAt: '2027-07-10T08:00:00Z' });
  const headers = { 'X-Confirmed-At': '2027-07-10T12:00:00Z' };

  const { snapshot } = await fetchSnapshotFrom(() => Response.json(body, { headers }));

  expect(snapshot.data.confirmedAt).toBe('2027-07-10T12:00:00Z');
});

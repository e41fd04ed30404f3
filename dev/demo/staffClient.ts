import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/schema';
import { DEMO_ADMIN, DEMO_PASSWORD } from './accounts';

/** A typed API client whose requests reject on any status other than 2xx. */
export type StaffClient = Client<paths>;

function createStrictClient(apiUrl: string, headers?: Record<string, string>): StaffClient {
  const client = createClient<paths>({ baseUrl: apiUrl, headers });
  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${schemaPath} answered ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export function getResponseBody<Body>({ data }: { data?: Body }): Body {
  if (data === undefined) {
    throw new Error('The response has no body.');
  }
  return data;
}

export async function signInStaff(
  apiUrl: string,
  identifier: string = DEMO_ADMIN.identifier,
): Promise<StaffClient> {
  const body = { identifier, password: DEMO_PASSWORD };
  const { token } = getResponseBody(await createStrictClient(apiUrl).POST('/sessions', { body }));
  return createStrictClient(apiUrl, { Authorization: `Bearer ${token}` });
}

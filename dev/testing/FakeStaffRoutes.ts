import type { Account, Event, NotificationPreview, StaffReport } from '../../src/api/schema';
import { DEMO_PASSWORD } from '../demo/accounts';
import { BERRE } from '../demo/municipalities';
import { buildEvent, getTimeFromNow } from './builders';
import type { FakeServer } from './FakeServer';
import { createEmptyResponse, createProblemResponse } from './responses';

export const STAFF_CREDENTIALS = { identifier: 'agent.berre', password: DEMO_PASSWORD };
export const STAFF_TOKEN = 'staff-token';
export const DEVICE_TOKEN = 'device-token';
export const STAFF_REPORTS_PATH = '/staff/municipalities/{id}/reports';
export const STAFF_EVENTS_PATH = '/staff/municipalities/{id}/events';

/** Adds the session, review and event routes to `server`. It holds no role or notification rule. */
export class FakeStaffRoutes {
  account: Account = {
    id: 'account-1',
    identifier: STAFF_CREDENTIALS.identifier,
    email: null,
    role: 'agent',
    municipalityId: BERRE.id,
    isDisabled: false,
    hasPassword: true,
  };
  hasSession = false;
  /** Newest first. */
  reports: StaffReport[] = [];
  readonly publishedEvents: Event[] = [];
  preview: Omit<NotificationPreview, 'isReplay'> = {
    willNotify: true,
    isMapped: true,
    deviceCount: 4812,
    channel: 'urgent',
    fr: { title: 'Berre-l’Étang : fuite de gaz', body: 'Évacuez la zone.' },
    en: { title: 'Berre-l’Étang: gas leak', body: 'Evacuate the area.' },
  };

  constructor(private readonly server: FakeServer) {
    this.addReportRoutes();
    this.addEventRoutes();
    this.addSessionRoutes();
  }

  async storeEvent(request: Request, municipalityId: string): Promise<Response> {
    const body = await request.clone().json();
    const storedEvent = this.publishedEvents.find(event => event.id === body.id);
    if (storedEvent) {
      return Response.json(storedEvent);
    }
    const event = buildEvent({ ...body, municipalityId });
    this.publishedEvents.push(event);
    this.server.updateSnapshot(municipalityId, { events: this.publishedEvents });
    return Response.json(event, { status: 201 });
  }

  private addSessionRoutes(): void {
    this.server.addRoute('POST', '/sessions', async request => {
      const { identifier, password } = await request.clone().json();
      this.hasSession = identifier === this.account.identifier && password === DEMO_PASSWORD;
      return this.hasSession
        ? Response.json({
            token: STAFF_TOKEN,
            deviceToken: DEVICE_TOKEN,
            expiresAt: getTimeFromNow(12 * 60),
            account: this.account,
          })
        : createProblemResponse(401, 'invalidCredentials');
    });
    this.server.addRoute('DELETE', '/sessions/current', () => {
      this.hasSession = false;
      return createEmptyResponse();
    });
    for (const method of ['GET', 'POST']) {
      this.server.addRoute(method, '/staff/*', request =>
        this.hasSession && request.headers.get('Authorization') === `Bearer ${STAFF_TOKEN}`
          ? undefined
          : createProblemResponse(401, 'unauthorized'),
      );
    }
  }

  private addReportRoutes(): void {
    this.server.addRoute('GET', STAFF_REPORTS_PATH, request => {
      const query = new URL(request.url).searchParams;
      const isPending = (report: StaffReport): boolean => report.status === 'pending';
      const startIndex = this.reports.findIndex(({ id }) => id === query.get('cursor')) + 1;
      const remaining = this.reports.slice(startIndex).filter(isPending);
      const items = remaining.slice(0, Number(query.get('limit') ?? 50));
      return Response.json({
        items,
        nextCursor: items.length < remaining.length ? items.at(-1)?.id : null,
        totalCount: this.reports.filter(isPending).length,
      });
    });
    this.server.addRoute('GET', '/staff/reports/{id}', (_request, { id }) => {
      const report = this.reports.find(item => item.id === id);
      return report && Response.json(report);
    });
    this.server.addRoute('POST', '/staff/reports/{id}/review', async (request, { id }) => {
      const report = this.reports.find(item => item.id === id);
      if (report?.status !== 'pending') {
        return report && createProblemResponse(409, 'alreadyReviewed');
      }
      return Response.json(Object.assign(report, await request.clone().json()));
    });
  }

  private addEventRoutes(): void {
    this.server.addRoute('POST', STAFF_EVENTS_PATH, (request, { id }) =>
      this.storeEvent(request, id),
    );
    this.server.addRoute('POST', '/staff/events/{id}/*', (_request, { id }) =>
      Response.json(buildEvent({ id })),
    );
    this.server.addRoute('POST', '/staff/*/preview', async request => {
      const { id } = await request.clone().json();
      const isReplay = this.publishedEvents.some(event => event.id === id);
      return Response.json({ ...this.preview, isReplay });
    });
  }
}

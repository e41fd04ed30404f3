import additionalRisks from '../../content/additional-risks.json';
import territory from '../../content/municipalities.geo.json';
import type {
  DeviceRegistration,
  Municipality,
  MunicipalityContent,
  Notification,
  Snapshot,
} from '../../src/api/schema';
import { BUNDLED_MUNICIPALITIES, loadBundledContent } from '../../src/services/bundledContent';
import { getArticleRisks } from '../../src/services/rules/articles';
import { isNotificationRelevant } from '../../src/services/rules/notifications';
import { getWarningsInForce } from '../../src/services/rules/warnings';
import { buildNotification, buildSnapshot } from './builders';
import { FakeRouter } from './FakeRouter';
import {
  createConditionalResponse,
  createEmptyResponse,
  createProblemResponse,
  FakeEventStream,
} from './responses';

/** The public and device routes, over content/. It holds no notification rule: tests set the lists. */
export class FakeServer extends FakeRouter {
  municipalities = BUNDLED_MUNICIPALITIES;
  boundaryFeatures = territory.features.map(feature => ({
    ...feature,
    id: feature.properties.code,
  }));
  sharedContent = loadBundledContent();
  /** The body of each file, by path. */
  readonly files = new Map<string, string>();
  readonly registrations = new Map<string, DeviceRegistration>();
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;

  private readonly contents = new Map<string, Partial<MunicipalityContent>>();
  private readonly snapshots = new Map<string, Partial<Snapshot>>();
  private notifications: Notification[] = [];
  private readonly snapshotStreams = new Map<FakeEventStream, string>();
  private readonly deviceStreams = new Map<FakeEventStream, string>();

  constructor() {
    super();
    this.addContentRoutes();
    this.addSnapshotRoutes();
    this.addDeviceRoutes();
  }

  updateContent(municipalityId: string, changes: Partial<MunicipalityContent>): void {
    this.contents.set(municipalityId, { ...this.contents.get(municipalityId), ...changes });
  }

  /** Raises the revision and sends the snapshot to the open streams. */
  updateSnapshot(municipalityId: string, changes: Partial<Snapshot>): void {
    const revision = this.getSnapshot(municipalityId).revision + 1;
    this.snapshots.set(municipalityId, {
      ...this.snapshots.get(municipalityId),
      revision,
      ...changes,
    });
    this.snapshotStreams.forEach((id, stream) => {
      if (id === municipalityId) {
        stream.sendEvent('snapshot', this.getSnapshot(id));
      }
    });
  }

  /** Replaces the active notifications, and sends each device its own. */
  setNotifications(notifications: Notification[]): void {
    this.notifications = notifications;
    this.deviceStreams.forEach((deviceId, stream) =>
      stream.sendEvent('notifications', this.getNotifications(deviceId)),
    );
  }

  sendHeartbeats(): void {
    const time = this.getTime().toISOString();
    this.getOpenStreams().forEach(stream =>
      stream.sendEvent('heartbeat', { confirmedAt: time, serverTime: time }),
    );
  }

  getOpenStreams(): FakeEventStream[] {
    return [...this.snapshotStreams.keys(), ...this.deviceStreams.keys()].filter(
      stream => stream.isOpen,
    );
  }

  closeStreams(): void {
    this.getOpenStreams().forEach(stream => stream.close());
  }

  /** Closes the streams and refuses new ones, which leaves the app only its polls and fetches. */
  disableStreams(): void {
    this.addRoute('GET', '*/stream', () => createProblemResponse(503, 'serviceUnavailable'));
    this.closeStreams();
  }

  private getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  private getSnapshot(municipalityId: string): Snapshot {
    const confirmedAt = this.getTime().toISOString();
    return buildSnapshot({ municipalityId, confirmedAt, ...this.snapshots.get(municipalityId) });
  }

  private getMunicipalities(): Municipality[] {
    return this.municipalities.map(info => {
      const { reportingEnabled, crisisActive, crisisLevel, isExercise, warnings } =
        this.getSnapshot(info.id);
      const highestWarningLevel =
        getWarningsInForce(warnings, this.getTime().getTime())[0]?.level ?? null;
      return {
        ...info,
        reportingEnabled,
        crisisActive,
        crisisLevel,
        isExercise,
        highestWarningLevel,
      };
    });
  }

  private getContent(municipalityId: string): MunicipalityContent {
    const localIds: Record<string, string[]> = additionalRisks.byMunicipality;
    const articleIds = [...additionalRisks.everywhere, ...(localIds[municipalityId] ?? [])];
    const risks = getArticleRisks(this.sharedContent.articles, municipalityId).filter(risk =>
      articleIds.includes(risk.articleId),
    );
    return {
      risks,
      articles: [],
      infoItems: [],
      contacts: [],
      ...this.contents.get(municipalityId),
    };
  }

  private getNotifications(deviceId: string): Notification[] {
    const {
      currentMunicipalityId,
      followedMunicipalityIds = [],
      topics = [],
    } = this.registrations.get(deviceId) ?? {};
    const municipalityIds = [currentMunicipalityId ?? '', ...followedMunicipalityIds];
    return this.notifications.filter(notification =>
      isNotificationRelevant(notification, { municipalityIds, topics }, this.getTime().getTime()),
    );
  }

  private addContentRoutes(): void {
    this.addRoute('GET', '/municipalities', () => Response.json(this.getMunicipalities()));
    this.addRoute('GET', '/boundaries', request =>
      createConditionalResponse(request, {
        type: 'FeatureCollection',
        features: this.boundaryFeatures,
      }),
    );
    this.addRoute('GET', '/content', request =>
      createConditionalResponse(request, this.sharedContent),
    );
    this.addRoute('GET', '/municipalities/{id}/content', (request, { id }) =>
      createConditionalResponse(request, this.getContent(id)),
    );
    this.addRoute('GET', '/files/{id}', (_request, { id }) => {
      const body = this.files.get(`/files/${id}`);
      return body === undefined ? undefined : new Response(body);
    });
  }

  private addSnapshotRoutes(): void {
    this.addRoute('GET', '/municipalities/{id}/events', (request, { id }) => {
      const { confirmedAt, ...content } = this.getSnapshot(id);
      const response = createConditionalResponse(request, { ...content, confirmedAt }, content);
      response.headers.set('X-Confirmed-At', confirmedAt);
      response.headers.set('Date', this.getTime().toUTCString());
      return response;
    });
    this.addRoute('GET', '/municipalities/{id}/events/stream', (request, { id }) => {
      const stream = new FakeEventStream(request);
      this.snapshotStreams.set(stream, id);
      stream.sendEvent('snapshot', this.getSnapshot(id));
      return stream.response;
    });
  }

  private addDeviceRoutes(): void {
    this.addRoute('PUT', '/devices/{deviceId}', async (request, { deviceId }) => {
      this.registrations.set(deviceId, await request.clone().json());
      return createEmptyResponse();
    });
    this.addDeviceRoute('DELETE', '', deviceId => {
      this.registrations.delete(deviceId);
      return createEmptyResponse();
    });
    this.addDeviceRoute('GET', '/notifications', deviceId =>
      Response.json(this.getNotifications(deviceId)),
    );
    this.addDeviceRoute('GET', '/notifications/stream', (deviceId, request) => {
      const stream = new FakeEventStream(request);
      this.deviceStreams.set(stream, deviceId);
      stream.sendEvent('notifications', this.getNotifications(deviceId));
      return stream.response;
    });
    this.addDeviceRoute('POST', '/notifications/test', () => {
      const notification = buildNotification({
        kind: 'test',
        municipalityIds: [],
        topics: [],
        title: 'Test notification',
        body: 'This is a test.',
      });
      this.setNotifications([
        ...this.notifications.filter(({ kind }) => kind !== 'test'),
        notification,
      ]);
      return Response.json(notification, { status: 201 });
    });
  }

  private addDeviceRoute(
    method: string,
    subpath: string,
    handler: (deviceId: string, request: Request) => Response,
  ): void {
    this.addRoute(method, `/devices/{deviceId}${subpath}`, (request, { deviceId }) =>
      this.registrations.has(deviceId)
        ? handler(deviceId, request)
        : createProblemResponse(404, 'unknownDevice'),
    );
  }
}

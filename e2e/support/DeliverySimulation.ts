import { expect } from '@playwright/test';

import { BERRE } from '../../dev/demo/municipalities';
import { closeEvent, publishEvent, publishWarning, updateEvent } from '../../dev/demo/staffActions';
import type { StaffClient } from '../../dev/demo/staffClient';
import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { AppStateStatus } from '../../src/platform/appState';
import type { LocalNotification } from '../../src/platform/notifications';
import { WARNING_LEVELS } from '../../src/services/rules/warnings';
import { createRuntime, type Runtime } from '../../src/services/runtime';
import { MAX_BACKOFF_DELAY_MS } from '../../src/services/scheduling/backoff';
import { SsePushGateway } from '../../src/services/SsePushGateway';
import { locationModeChanged, onboardingCompleted } from '../../src/store/slices/settingsSlice';
import type { TestServer } from './server';

/** After a server restart, the phone can wait one full backoff delay before it reconnects. */
const DELIVERY_TIMEOUT_MS = 2 * MAX_BACKOFF_DELAY_MS;

type Municipality = typeof BERRE;

/** An event or a warning, as the model knows it without asking the server. */
interface ModelAlert {
  id: string;
  type: 'event' | 'warning';
  municipalityIds: string[];
  /** An event's severity, or a warning's level from 1 for green. It notifies from 2. */
  severity: number;
  isActive: boolean;
  /** How many notifications its changes justify. */
  allowedNotificationCount: number;
  /** Those displayed before its last rise, which cannot stand for the rise. */
  supersededIds: string[];
}

function getSubjectId({ data }: LocalNotification): string {
  return data.eventId || data.warningId;
}

/** One phone that runs the real runtime in Node, and a model of what it must show. */
export class DeliverySimulation {
  private readonly platform: FakePlatform;
  private runtime: Runtime;
  private municipalityId = BERRE.id;
  private readonly alerts: ModelAlert[] = [];
  /** Each display, with the municipality that the phone was in. */
  private readonly displays: (LocalNotification & { municipalityId: string })[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly staff: StaffClient,
    apiUrl = server.url,
  ) {
    this.platform = createFakePlatform({
      apiUrl,
      handleRequest: fetch,
      deviceState: {
        position: BERRE.position,
        locationPermission: 'granted',
        backgroundLocationPermission: 'granted',
        notificationPermission: 'granted',
      },
    });
    this.platform.createPushGateway = credentials => new SsePushGateway(this.platform, credentials);
    this.platform.device.onChange('notificationHistory', history =>
      this.displays.push({ ...history.at(-1), municipalityId: this.municipalityId }),
    );
  }

  async install(): Promise<void> {
    await this.restartApp('active');
    this.runtime.store.dispatch(locationModeChanged('background'));
    this.runtime.store.dispatch(onboardingCompleted());
    await this.runtime.flushStore();
  }

  async dispose(): Promise<void> {
    this.runtime.stop();
    while (this.getActiveAlerts().length > 0) {
      await this.endAlert(0);
    }
  }

  async publishEvent(municipality: Municipality, severity: number): Promise<void> {
    const { id } = await publishEvent(this.staff, municipality, { category: 'natural', severity });
    this.addAlert({ id, type: 'event', municipalityIds: [municipality.id], severity });
  }

  async publishWarning(municipalities: Municipality[], severity: number): Promise<void> {
    const municipalityIds = municipalities.map(({ id }) => id);
    const { id } = await publishWarning(this.staff, municipalityIds, {
      level: WARNING_LEVELS[severity - 1],
    });
    this.addAlert({ id, type: 'warning', municipalityIds, severity });
  }

  async updateEvent(index: number, severity: number): Promise<void> {
    const events = this.getActiveAlerts().filter(({ type }) => type === 'event');
    const event = events[index % events.length];
    if (!event) {
      return;
    }
    if (severity > event.severity) {
      event.allowedNotificationCount += 1;
      event.supersededIds = this.getNotificationIds(event, 'alert');
    }
    event.severity = severity;
    await updateEvent(this.staff, event.id, {
      updateText: { fr: 'Mise à jour', en: null },
      severity,
    });
  }

  async endAlert(index: number): Promise<void> {
    const activeAlerts = this.getActiveAlerts();
    const alert = activeAlerts[index % activeAlerts.length];
    if (!alert) {
      return;
    }
    alert.isActive = false;
    await (alert.type === 'event'
      ? closeEvent(this.staff, alert.id)
      : this.staff.DELETE('/staff/warnings/{id}', { params: { path: { id: alert.id } } }));
  }

  async movePhone(municipality: Municipality): Promise<void> {
    this.municipalityId = municipality.id;
    this.platform.device.update({ position: municipality.position });
    if (this.platform.device.state.appState === 'background') {
      await this.platform.backgroundTasks.runTask('locationChange');
    }
  }

  setOnline(isOnline: boolean): void {
    this.platform.device.update({ isOnline });
  }

  /** With `background`, the new process is headless. */
  async restartApp(appState: AppStateStatus): Promise<void> {
    this.runtime?.stop();
    this.platform.device.update({ appState });
    const runtime = createRuntime({
      ...this.platform,
      // A killed process handles no response, but a stopped runtime in this process would.
      fetch: async request => {
        const response = await this.platform.fetch(request);
        await response.clone().arrayBuffer();
        return runtime === this.runtime ? response : Promise.reject(new Error('Process killed'));
      },
      storage: {
        getItem: key => this.platform.storage.getItem(key),
        setItem: async (key, value) =>
          runtime === this.runtime && this.platform.storage.setItem(key, value),
      },
    });
    this.runtime = runtime;
    runtime.start();
    await runtime.ready;
  }

  restartServer(signal: NodeJS.Signals): Promise<void> {
    return this.server.restart(signal);
  }

  /** Reconnects, and waits until the phone displays exactly the alerts in force where it is. */
  async expectAlertsInForce(): Promise<void> {
    this.setOnline(true);
    const expectedIds = this.getActiveAlerts()
      .filter(alert => alert.severity >= 2 && alert.municipalityIds.includes(this.municipalityId))
      .map(({ id }) => id);
    await expect
      .poll(() => this.getDisplayedSubjectIds(), {
        intervals: [10, 50],
        timeout: DELIVERY_TIMEOUT_MS,
      })
      .toEqual(expectedIds.sort());
  }

  expectNoDuplicate(): void {
    const audibleIds = this.displays.filter(({ isSilent }) => !isSilent).map(({ id }) => id);
    expect(audibleIds).toEqual([...new Set(audibleIds)]);
    for (const alert of this.alerts) {
      const alertCount = this.getNotificationIds(alert, 'alert').length;
      expect(alertCount).toBeLessThanOrEqual(alert.allowedNotificationCount);
      expect(this.getNotificationIds(alert, 'allClear').length).toBeLessThanOrEqual(
        Math.min(alertCount, 1),
      );
    }
  }

  expectNoWrongMunicipality(): void {
    for (const display of this.displays) {
      const alert = this.alerts.find(({ id }) => id === getSubjectId(display));
      expect(alert.municipalityIds).toContain(display.municipalityId);
    }
  }

  private addAlert(alert: Pick<ModelAlert, 'id' | 'type' | 'municipalityIds' | 'severity'>): void {
    const allowedNotificationCount = alert.severity >= 2 ? 1 : 0;
    this.alerts.push({ ...alert, isActive: true, allowedNotificationCount, supersededIds: [] });
  }

  private getActiveAlerts(): ModelAlert[] {
    return this.alerts.filter(({ isActive }) => isActive);
  }

  private getNotificationIds(alert: ModelAlert, kind: string): string[] {
    const displays = this.displays.filter(
      item => getSubjectId(item) === alert.id && item.data.kind === kind,
    );
    return [...new Set(displays.map(({ id }) => id))];
  }

  private async getDisplayedSubjectIds(): Promise<string[]> {
    if (this.platform.device.state.appState === 'background') {
      await this.platform.backgroundTasks.runTask('periodicFetch');
    }
    const supersededIds = this.alerts.flatMap(alert => alert.supersededIds);
    return this.platform.device.state.displayedNotifications
      .filter(({ id, data }) => data.kind === 'alert' && !supersededIds.includes(id))
      .map(getSubjectId)
      .sort();
  }
}

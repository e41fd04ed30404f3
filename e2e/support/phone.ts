import type { Browser, Page } from '@playwright/test';

import type { FakeDeviceState, FakePermissions } from '../../dev/fakes/FakeDevice';
import type { OnboardingChoices } from '../../dev/preview/phone/PreviewPhone';
import type { AppStateStatus } from '../../src/platform/appState';
import type { BackgroundTask } from '../../src/platform/backgroundTasks';
import type { LocalNotification } from '../../src/platform/notifications';
import type { Coordinates } from '../../src/services/rules/geometry';

/** Every field of the device state is an option too: `position`, `isOnline`, the permissions… */
export interface PhoneOptions extends Partial<FakeDeviceState> {
  previewUrl: string;
  apiUrl: string;
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  /** The system text size: 2 is 200%. */
  fontScale?: number;
  systemLanguage?: string;
  timeZone?: string;
  /** Skips onboarding, with this municipality chosen manually. */
  municipalityId?: string;
  /** Skips onboarding, with this location mode and its permissions. */
  locationMode?: OnboardingChoices['locationMode'];
}

export class Phone {
  constructor(
    readonly page: Page,
    private readonly terminatedAppUrl: string,
  ) {}

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.phone.platform.device.state);
  }

  updateDevice(changes: Partial<FakeDeviceState>): Promise<void> {
    return this.page.evaluate(values => window.phone.platform.device.update(values), changes);
  }

  /** In the background, the app sees the position only after `runBackgroundTask('locationChange')`. */
  setPosition(position: Coordinates | null): Promise<void> {
    return this.updateDevice({ position });
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.updateDevice({ isOnline });
  }

  setAppState(appState: AppStateStatus): Promise<void> {
    return this.updateDevice({ appState });
  }

  setPermissions(permissions: Partial<FakePermissions>): Promise<void> {
    return this.updateDevice(permissions);
  }

  /** Kills the app without notice. The device state stays readable and writable. */
  async terminateApp(): Promise<void> {
    await this.page.goto(this.terminatedAppUrl);
    await this.page.waitForFunction(() => 'phone' in window);
  }

  /** Starts a terminated app. */
  launchApp(onboardingChoices?: OnboardingChoices): Promise<void> {
    return this.page.evaluate(choices => window.phone.launchApp(choices), onboardingChoices);
  }

  async restartApp(): Promise<void> {
    await this.terminateApp();
    await this.launchApp();
  }

  /** Runs a task to completion in the running app. */
  runBackgroundTask(type: BackgroundTask['type']): Promise<void> {
    return this.page.evaluate(
      taskType => window.phone.platform.backgroundTasks.runTask(taskType),
      type,
    );
  }

  /** Kills the app, runs a task to completion with no component mounted, and kills it again. */
  async runHeadlessTask(type: BackgroundTask['type']): Promise<void> {
    await this.terminateApp();
    await this.page.evaluate(() => window.phone.launchHeadless());
    await this.runBackgroundTask(type);
    await this.terminateApp();
  }

  async getNotifications(): Promise<LocalNotification[]> {
    return (await this.getDeviceState()).displayedNotifications;
  }

  async getOpenedUrls(): Promise<string[]> {
    return (await this.getDeviceState()).openedUrls;
  }

  /** Launches the app when it is terminated. */
  pressNotification(notificationId: string): Promise<void> {
    return this.page.evaluate(id => window.phone.pressNotification(id), notificationId);
  }

  /** Launches the app when it is terminated. */
  openDeepLink(url: string): Promise<void> {
    return this.page.evaluate(link => window.phone.openDeepLink(link), url);
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}

/** Installs and launches the app in a new browser context, where it fills the viewport. */
export async function openPhone(browser: Browser, options: PhoneOptions): Promise<Phone> {
  const {
    previewUrl,
    apiUrl,
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    colorScheme = 'light',
    fontScale = 1,
    systemLanguage = 'fr',
    timeZone = 'Europe/Paris',
    municipalityId,
    locationMode,
    ...deviceState
  } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  });
  const query = new URLSearchParams({ apiUrl, fontScale: String(fontScale), terminated: '' });
  const phone = new Phone(await context.newPage(), `${previewUrl}/phone.html?${query}`);
  const isOnboarded = municipalityId !== undefined || locationMode !== undefined;

  await phone.terminateApp();
  await phone.updateDevice({ systemLanguages: [systemLanguage], ...deviceState });
  await phone.launchApp(
    isOnboarded ? { municipalityId, locationMode: locationMode ?? 'off' } : undefined,
  );
  return phone;
}

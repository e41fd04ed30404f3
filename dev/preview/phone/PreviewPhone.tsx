import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { createRuntime, type Runtime } from '../../../src/services/runtime';
import { requestNotificationPermission } from '../../../src/services/systemStatus';
import {
  manualMunicipalityChanged,
  onboardingCompleted,
  type LocationMode,
} from '../../../src/store/slices/settingsSlice';
import type { PreviewPlatform } from './createPreviewPlatform';
import { PhoneScreen } from './PhoneScreen';

declare global {
  interface Window {
    /** Set by phone.html, for the control panel and the e2e tests. */
    phone: PreviewPhone;
  }
}

export interface OnboardingChoices {
  locationMode: LocationMode;
  municipalityId?: string;
}

async function completeOnboarding(runtime: Runtime, choices: OnboardingChoices): Promise<void> {
  await runtime.ready;
  await runtime.location.requestLocationMode(choices.locationMode);
  await requestNotificationPermission(runtime);
  runtime.store.dispatch(manualMunicipalityChanged(choices.municipalityId ?? null));
  runtime.store.dispatch(onboardingCompleted());
  await runtime.flushStore();
}

/** Starts the app's process as an operating system does. Loading the page again kills it. */
export class PreviewPhone {
  private isAppLaunched = false;

  constructor(readonly platform: PreviewPlatform) {}

  launchHeadless(): void {
    this.platform.device.update({ appState: 'background' });
    createRuntime(this.platform).start();
  }

  /** Brings the app to the foreground when it is already launched. */
  async launchApp(onboardingChoices?: OnboardingChoices): Promise<void> {
    this.platform.device.update({ appState: 'active' });
    if (this.isAppLaunched) {
      return;
    }
    this.isAppLaunched = true;

    // A phone has its fonts before the first frame.
    await Promise.all([...document.fonts].map(font => font.load()));
    const runtime = createRuntime(this.platform);
    if (onboardingChoices) {
      await completeOnboarding(runtime, onboardingChoices);
    }
    runtime.start();
    createRoot(document.getElementById('root') as HTMLElement).render(
      <PhoneScreen network={this.platform.network}>
        <App runtime={runtime} />
      </PhoneScreen>,
    );
  }

  async pressNotification(notificationId: string): Promise<void> {
    this.platform.notifications.pressNotification(notificationId);
    await this.launchApp();
  }

  async openDeepLink(url: string): Promise<void> {
    if (this.isAppLaunched) {
      this.platform.links.emitUrl(url);
    } else {
      this.platform.device.update({ initialUrl: url });
    }
    await this.launchApp();
  }
}

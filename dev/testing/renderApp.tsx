import { act, configure, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { FakeDeviceState } from '../fakes/FakeDevice';
import { FakeMapView } from '../fakes/FakeMapView';
import { FakePdfView } from '../fakes/FakePdfView';
import { TestPhone, type TestPhoneOptions } from './TestPhone';
import { flushPromises } from './time';

configure({ asyncUtilTimeout: 15_000 });

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `change` inside `act`, and waits for the requests and renders that it causes. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => {
    await change();
    await flushPromises();
  });
}

/** Mounts the real `App` on a phone that is already launched. */
async function mountApp(phone: TestPhone): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App runtime={phone.runtime} />
    </SafeAreaProvider>,
  );
  await act(flushPromises);
  await act(flushPromises);
}

/** Launches a phone and mounts the real `App`, with its real navigators. */
export async function renderApp(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = new TestPhone(options);
  phone.platform.MapView = FakeMapView;
  phone.platform.PdfView = FakePdfView;
  await phone.launch();
  await mountApp(phone);
  return phone;
}

export async function restartApp(
  phone: TestPhone,
  changes?: Partial<FakeDeviceState>,
): Promise<void> {
  screen.unmount();
  await phone.restart(changes);
  await mountApp(phone);
}

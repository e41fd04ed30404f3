import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { getApiUrl } from '../apiUrl';
import type { PreviewPlatform } from '../phone/createPreviewPlatform';
import { DemoScenarios } from './DemoScenarios';
import { DeviceControls } from './DeviceControls';
import { SelectField } from './fields';
import { NotificationTray } from './NotificationTray';

const SCREEN_WIDTHS = { '320': '320 points', '390': '390 points', '430': '430 points' };
const FONT_SCALES = { '1.0': '100%', '1.3': '130%', '2.0': '200%' };

function DeviceSections({ platform }: { platform: PreviewPlatform }): ReactElement {
  const { device } = platform;
  const state = useSyncExternalStore(
    listener => device.onUpdate(listener),
    () => device.state,
  );
  return (
    <>
      <NotificationTray
        state={state}
        onPress={id => platform.notifications.pressNotification(id)}
      />
      <DeviceControls platform={platform} state={state} />
    </>
  );
}

export function PreviewPage(): ReactElement {
  const [platform, setPlatform] = useState<PreviewPlatform>();
  const [screenWidth, setScreenWidth] = useState<keyof typeof SCREEN_WIDTHS>('390');
  const [fontScale, setFontScale] = useState<keyof typeof FONT_SCALES>('1.0');
  const [launchCount, setLaunchCount] = useState(0);
  const query = new URLSearchParams({ apiUrl: getApiUrl(), fontScale });

  function restartApp(): void {
    setLaunchCount(launchCount + 1);
  }

  async function reinstallApp(): Promise<void> {
    await Promise.all((await caches.keys()).map(name => caches.delete(name)));
    localStorage.clear();
    restartApp();
  }

  return (
    <main>
      <iframe
        key={launchCount}
        title="Phone"
        src={`phone.html?${query}`}
        width={screenWidth}
        onLoad={event => setPlatform(event.currentTarget.contentWindow?.phone.platform)}
      />
      <aside>
        <h1>Vigie preview</h1>
        {platform && <DeviceSections platform={platform} />}
        <section>
          <h2>Phone</h2>
          <SelectField
            label="Width"
            options={SCREEN_WIDTHS}
            value={screenWidth}
            onChange={setScreenWidth}
          />
          <SelectField
            label="Text size"
            options={FONT_SCALES}
            value={fontScale}
            onChange={setFontScale}
          />
          <button onClick={restartApp}>Restart the app</button>
          <button onClick={() => void reinstallApp()}>Reinstall the app</button>
        </section>
        <DemoScenarios />
      </aside>
    </main>
  );
}

import type { ReactElement } from 'react';
import { containsPoint, type Coordinates } from '../../../src/services/rules/geometry';
import { OUTSIDE_POSITION } from '../../demo/municipalities';
import type { FakeDeviceState, FakePermission } from '../../fakes/FakeDevice';
import type { PreviewPlatform } from '../phone/createPreviewPlatform';
import { MUNICIPALITIES } from '../territory';
import { CheckboxField, SelectField } from './fields';

const NO_POSITION = 'No position';
const OUTSIDE_TERRITORY = 'Outside the territory';

const POSITIONS = new Map<string, Coordinates | null>([
  [NO_POSITION, null],
  [OUTSIDE_TERRITORY, OUTSIDE_POSITION],
  ...MUNICIPALITIES.map(({ name, position }) => [name, position] as const),
]);
const POSITION_OPTIONS = Object.fromEntries([...POSITIONS.keys()].map(name => [name, name]));

const PERMISSION_OPTIONS: Record<FakePermission, string> = {
  grantOnRequest: 'Grant on request',
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
};

const PERMISSION_FIELDS = [
  ['locationPermission', 'Location'],
  ['backgroundLocationPermission', 'In background'],
  ['notificationPermission', 'Notifications'],
] as const;

const PHOTO_PICKER_OPTIONS: Record<FakeDeviceState['photoPickerOutcome'], string> = {
  success: 'Returns a photo',
  cancelled: 'Is cancelled',
  permissionDenied: 'Is denied',
  cameraUnavailable: 'Has no camera',
  failed: 'Fails',
  pending: 'Stays open',
};

const SWITCH_FIELDS = [
  ['areLocationServicesEnabled', 'Location services'],
  ['isLocationApproximate', 'Approximate position'],
  ['isOnline', 'Network'],
] as const;

function getPositionName(position: Coordinates | null): string {
  if (position === null) {
    return NO_POSITION;
  }
  return (
    MUNICIPALITIES.find(({ geometry }) => containsPoint(geometry, position))?.name ??
    OUTSIDE_TERRITORY
  );
}

interface DeviceControlsProps {
  platform: PreviewPlatform;
  state: FakeDeviceState;
}

export function DeviceControls({ platform, state }: DeviceControlsProps): ReactElement {
  const { device, backgroundTasks } = platform;

  function moveDevice(positionName: string): void {
    device.update({ position: POSITIONS.get(positionName) ?? null });
    if (state.appState === 'background') {
      void backgroundTasks.runTask('locationChange');
    }
  }

  return (
    <>
      <section>
        <h2>Device</h2>
        <SelectField
          label="Position"
          options={POSITION_OPTIONS}
          value={getPositionName(state.position)}
          onChange={moveDevice}
        />
        {SWITCH_FIELDS.map(([key, label]) => (
          <CheckboxField
            key={key}
            label={label}
            value={state[key]}
            onChange={value => device.update({ [key]: value })}
          />
        ))}
        <CheckboxField
          label="App in the foreground"
          value={state.appState === 'active'}
          onChange={isActive => device.update({ appState: isActive ? 'active' : 'background' })}
        />
        <button onClick={() => void backgroundTasks.runTask('periodicFetch')}>
          Run a background task
        </button>
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSION_FIELDS.map(([key, label]) => (
          <SelectField
            key={key}
            label={label}
            options={PERMISSION_OPTIONS}
            value={state[key]}
            onChange={value => device.update({ [key]: value })}
          />
        ))}
        <SelectField
          label="Photo picker"
          options={PHOTO_PICKER_OPTIONS}
          value={state.photoPickerOutcome}
          onChange={photoPickerOutcome => device.update({ photoPickerOutcome })}
        />
      </section>
      <section>
        <h2>Last sent to the system</h2>
        <p>Link: {state.openedUrls.at(-1) ?? 'none'}</p>
        <p>Shared text: {state.sharedContents.at(-1)?.message ?? 'none'}</p>
        <p>Settings page: {state.openedSettingsPages.at(-1) ?? 'none'}</p>
      </section>
    </>
  );
}

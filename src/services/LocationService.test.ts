import { BERRE, OUTSIDE_POSITION, SALON } from '../../dev/demo/municipalities';
import { buildNotification } from '../../dev/testing/builders';
import { launchPhone } from '../../dev/testing/TestPhone';
import { flushPromises } from '../../dev/testing/time';
import { selectCurrentMunicipalityId } from '../store/selectors';
import { manualMunicipalityChanged } from '../store/slices/settingsSlice';

jest.useFakeTimers();

const getCurrentId = phone => selectCurrentMunicipalityId(phone.getState());
const launchInBerre = (locationMode, options) =>
  launchPhone({ locationMode, position: BERRE.position, ...options });

describe('the current municipality', () => {
  it('is found on a first launch with no network', async () => {
    expect(getCurrentId(await launchInBerre('foreground', { isOnline: false }))).toBe(BERRE.id);
  });

  it('follows the position', async () => {
    const phone = await launchInBerre('foreground');

    await phone.updateDevice({ position: SALON.position });

    expect(getCurrentId(phone)).toBe(SALON.id);
  });

  it('is the manual choice until it is cleared', async () => {
    const phone = await launchInBerre('foreground', { municipalityId: SALON.id });
    expect(getCurrentId(phone)).toBe(SALON.id);

    await phone.dispatch(manualMunicipalityChanged(null));

    expect(getCurrentId(phone)).toBe(BERRE.id);
  });

  it('stays the last one outside the territory, across a restart', async () => {
    const phone = await launchInBerre('foreground');

    await phone.restart({ position: OUTSIDE_POSITION });

    expect(getCurrentId(phone)).toBe(BERRE.id);
  });
});

describe('the position', () => {
  it('is never stored', async () => {
    const phone = await launchInBerre('background', {
      position: { lat: 43.4757123, lng: 5.1681123 },
    });

    await phone.runtime.flushStore();

    expect([...phone.platform.storage.values.values()].join()).not.toMatch(/4757123|1681123/);
  });

  it('is forgotten, and no longer tracked, when location is turned off', async () => {
    const phone = await launchInBerre('background');

    await phone.runtime.location.requestLocationMode('off');

    expect(phone.getState().location.position).toBeNull();
    expect(phone.platform.device.state.areBackgroundLocationUpdatesEnabled).toBe(false);
  });

  it('is read once the permission is granted in the system settings', async () => {
    const phone = await launchInBerre('foreground', { locationPermission: 'blocked' });
    await phone.updateDevice({ appState: 'background' });

    await phone.updateDevice({ appState: 'active', locationPermission: 'granted' });

    expect(getCurrentId(phone)).toBe(BERRE.id);
  });
});

describe('a headless task', () => {
  const berreAlert = buildNotification({ municipalityIds: [BERRE.id] });
  const salonAlert = buildNotification({ municipalityIds: [SALON.id] });

  async function moveClosedAppToSalon(locationMode) {
    const phone = await launchInBerre(locationMode);
    await phone.restart({ appState: 'background', position: SALON.position });
    phone.server.setNotifications([berreAlert, salonAlert]);
    return phone;
  }

  it.each(['locationChange', 'periodicFetch'])(
    'for a %s shows the new municipality’s alert only',
    async type => {
      const phone = await moveClosedAppToSalon('background');

      await phone.platform.backgroundTasks.runTask(type);

      expect(phone.getNotificationHistory()).toMatchObject([{ id: salonAlert.id }]);
    },
  );

  it('reads no position in the foreground mode, and serves the last municipality', async () => {
    const phone = await moveClosedAppToSalon('foreground');

    await phone.platform.backgroundTasks.runTask('periodicFetch');

    expect(phone.getNotificationHistory()).toMatchObject([{ id: berreAlert.id }]);
  });

  it('has stored its work when it ends, so a kill repeats nothing', async () => {
    const phone = await moveClosedAppToSalon('background');
    await phone.platform.backgroundTasks.runTask('locationChange');

    phone.runtime.stop();
    await phone.launch();
    expect(getCurrentId(phone)).toBe(SALON.id);
    await phone.platform.backgroundTasks.runTask('periodicFetch');

    expect(phone.getNotificationHistory()).toHaveLength(1);
  });

  it('that had no network is completed by the next one', async () => {
    const phone = await moveClosedAppToSalon('background');
    await phone.updateDevice({ isOnline: false });
    await phone.platform.backgroundTasks.runTask('locationChange');

    await phone.restart({ isOnline: true, position: null });
    await phone.platform.backgroundTasks.runTask('periodicFetch');

    expect(phone.getNotificationHistory()).toMatchObject([{ id: salonAlert.id }]);
  });

  it('leaves no stream open', async () => {
    const phone = await moveClosedAppToSalon('background');

    await phone.platform.backgroundTasks.runTask('locationChange');
    await flushPromises();

    expect(phone.server.getOpenStreams()).toEqual([]);
  });
});

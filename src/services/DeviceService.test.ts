import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import { buildNotification } from '../../dev/testing/builders';
import { launchPhone } from '../../dev/testing/TestPhone';
import { advanceTime, flushPromises } from '../../dev/testing/time';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import {
  languageChanged,
  manualMunicipalityChanged,
  municipalityFollowed,
  notificationToggleChanged,
  onboardingCompleted,
} from '../store/slices/settingsSlice';
import { RENEWAL_DELAY_AFTER_FAILURE_MS } from './DeviceService';
import { MAX_BACKOFF_DELAY_MS } from './scheduling/backoff';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

const getRegistrations = phone => [...phone.server.registrations.values()];
const getDeviceIds = phone => [...phone.server.registrations.keys()];

describe('registration', () => {
  it('waits for the end of onboarding', async () => {
    const phone = await launchPhone({ isOnboarded: false });
    expect(getRegistrations(phone)).toEqual([]);

    await phone.dispatch(onboardingCompleted());

    expect(getRegistrations(phone)).toHaveLength(1);
  });

  it('holds the municipality and no position', async () => {
    const phone = await launchPhone({ locationMode: 'foreground', position: BERRE.position });

    expect(getRegistrations(phone)).toEqual([
      {
        pushToken: 'sse',
        lang: 'en',
        currentMunicipalityId: BERRE.id,
        followedMunicipalityIds: [],
        topics: ['crisis', 'weather', 'forestFire', 'technological'],
      },
    ]);
  });

  it.each([
    [manualMunicipalityChanged(SALON.id), { currentMunicipalityId: SALON.id }],
    [municipalityFollowed(SALON.id), { followedMunicipalityIds: [SALON.id] }],
    [languageChanged('fr'), { lang: 'fr' }],
    [
      notificationToggleChanged({ topic: 'weather', isEnabled: false }),
      { topics: ['crisis', 'forestFire', 'technological'] },
    ],
  ])('follows %j', async (action, expected) => {
    const phone = await launchPhone();

    await phone.dispatch(action);

    expect(getRegistrations(phone)).toMatchObject([expected]);
  });

  it.each([
    [['it'], 'en'],
    [['it', 'fr'], 'fr'],
  ])('with the system languages %j is in %s', async (systemLanguages, lang) => {
    expect(getRegistrations(await launchPhone({ systemLanguages }))).toMatchObject([{ lang }]);
  });

  it('omits a followed municipality that is not in the territory', async () => {
    const phone = await launchPhone({ actions: [municipalityFollowed('00000')] });

    expect(getRegistrations(phone)).toMatchObject([{ followedMunicipalityIds: [] }]);
  });

  it('is retried until the server answers', async () => {
    const phone = await launchPhone();
    phone.server.isReachable = false;
    await phone.dispatch(manualMunicipalityChanged(SALON.id));
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    phone.server.isReachable = true;
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(getRegistrations(phone)).toMatchObject([{ currentMunicipalityId: SALON.id }]);
  });

  it('is not overwritten by a slow earlier request', async () => {
    const phone = await launchPhone();
    const releaseRequest = phone.server.delayNextRequest('PUT', '*');
    await phone.dispatch(manualMunicipalityChanged(SALON.id));
    await phone.dispatch(manualMunicipalityChanged(PELISSANNE.id));

    releaseRequest();
    await flushPromises();

    expect(getRegistrations(phone)).toMatchObject([{ currentMunicipalityId: PELISSANNE.id }]);
  });

  it('is repaired when a request that timed out reaches the server late', async () => {
    const phone = await launchPhone();
    const releaseRequest = phone.server.delayNextRequest('PUT', '*');
    await phone.dispatch(manualMunicipalityChanged(SALON.id));
    await phone.dispatch(manualMunicipalityChanged(PELISSANNE.id));
    await advanceTime(REQUEST_TIMEOUT_MS);
    releaseRequest();
    await flushPromises();
    expect(getRegistrations(phone)).toMatchObject([{ currentMunicipalityId: SALON.id }]);

    await advanceTime(2 * RENEWAL_DELAY_AFTER_FAILURE_MS);

    expect(getRegistrations(phone)).toMatchObject([{ currentMunicipalityId: PELISSANNE.id }]);
  });

  it('is sent again when the server has forgotten the device', async () => {
    const phone = await launchPhone();
    phone.server.registrations.clear();

    await phone.runtime.delivery.syncNotifications();

    expect(getRegistrations(phone)).toHaveLength(1);
  });
});

describe('credentials', () => {
  it('have a 32-byte secret that only the keychain holds', async () => {
    const phone = await launchPhone();
    await phone.runtime.flushStore();

    const { deviceSecret } = await phone.runtime.device.getCredentials();

    expect(deviceSecret).toMatch(/^[0-9a-f]{64}$/);
    expect([...phone.platform.storage.values.values()].join()).not.toContain(deviceSecret);
  });

  it('survive a restart during which the keychain is briefly locked', async () => {
    const phone = await launchPhone();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(phone.platform.keychain, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    await phone.restart();
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(phone.getState().identity.registrationStatus).toBe('registered');
    expect(getDeviceIds(phone)).toHaveLength(1);
  });
});

describe('erasing the data', () => {
  it('deletes the registration, the settings and the displayed notifications', async () => {
    const phone = await launchPhone({ actions: [municipalityFollowed(SALON.id)] });
    phone.server.setNotifications([buildNotification()]);
    await flushPromises();

    await phone.runtime.eraseData();
    await phone.restart();

    expect(getDeviceIds(phone)).toEqual([]);
    expect(phone.getDisplayedNotifications()).toEqual([]);
    expect(phone.getState().settings).toMatchObject({
      hasCompletedOnboarding: false,
      manualMunicipalityId: null,
      followedMunicipalityIds: [],
    });
  });

  it('starts again with a new device id', async () => {
    const phone = await launchPhone();
    const [oldId] = getDeviceIds(phone);

    await phone.runtime.eraseData();
    await phone.dispatch(onboardingCompleted());

    expect(getDeviceIds(phone)).toEqual([expect.not.stringContaining(oldId)]);
  });

  it('keeps delivering alerts when the server could not be reached', async () => {
    const phone = await launchPhone();
    await phone.updateDevice({ isOnline: false });
    await expect(phone.runtime.eraseData()).rejects.toMatchObject({ code: 'networkError' });

    phone.server.setNotifications([buildNotification()]);
    await phone.updateDevice({ isOnline: true });

    expect(phone.getDisplayedNotifications()).toHaveLength(1);
    expect(getDeviceIds(phone)).toHaveLength(1);
  });
});

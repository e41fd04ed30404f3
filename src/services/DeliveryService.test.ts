import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import { buildNotification, buildWarning, getTimeFromNow } from '../../dev/testing/builders';
import { createHtmlResponse, createProblemResponse } from '../../dev/testing/responses';
import { launchPhone } from '../../dev/testing/TestPhone';
import { advanceTime, flushPromises } from '../../dev/testing/time';
import { manualMunicipalityChanged, municipalityFollowed } from '../store/slices/settingsSlice';
import { MAX_BACKOFF_DELAY_MS } from './scheduling/backoff';
import { POLL_INTERVAL_MS } from './SnapshotService';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

const alert = buildNotification({ eventId: 'event' });
const allClear = buildNotification({ eventId: 'event', kind: 'allClear' });

async function setActive(phone, ...notifications) {
  phone.server.setNotifications(notifications);
  await flushPromises();
}

const getAudibleIds = phone =>
  phone
    .getNotificationHistory()
    .filter(({ isSilent }) => !isSilent)
    .map(({ id }) => id);

describe('each alert is shown once', () => {
  it('when it arrives by stream, by fetch, and again after a restart', async () => {
    const phone = await launchPhone();

    await setActive(phone, alert);
    await phone.runtime.delivery.syncNotifications();
    await phone.restart();

    expect(phone.getNotificationHistory()).toMatchObject([{ id: alert.id, isSilent: false }]);
  });

  it('when three typos are fixed and then the severity rises', async () => {
    const phone = await launchPhone();
    const raisedAlert = buildNotification({ eventId: 'event', channel: 'urgent' });

    for (const title of ['Gaz leek', 'Gaz leak', 'gas leak', 'Gas leak']) {
      await setActive(phone, { ...alert, title });
    }
    await setActive(phone, raisedAlert);

    expect(getAudibleIds(phone)).toEqual([alert.id, raisedAlert.id]);
    expect(phone.getDisplayedNotifications()).toMatchObject([{ id: raisedAlert.id }]);
  });

  it('when the server answers with an HTML page in between', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);

    const removeRoute = phone.server.addRoute('GET', '*', () => createHtmlResponse());
    await phone.restart();
    removeRoute();
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(phone.getNotificationHistory()).toHaveLength(1);
    expect(phone.getDisplayedNotifications()).toHaveLength(1);
  });

  it('when one bulletin covers two followed municipalities', async () => {
    const municipalityIds = [SALON.id, PELISSANNE.id];
    const phone = await launchPhone({
      actions: municipalityIds.map(id => municipalityFollowed(id)),
    });

    await setActive(phone, buildNotification({ municipalityIds, title: 'Salon, Pélissanne' }));

    expect(phone.getNotificationHistory()).toMatchObject([{ title: 'Salon, Pélissanne' }]);
  });

  it('and is restored silently on a return to its municipality', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);

    await phone.dispatch(manualMunicipalityChanged(SALON.id));
    await phone.dispatch(manualMunicipalityChanged(BERRE.id));

    expect(phone.getDisplayedNotifications()).toMatchObject([{ id: alert.id, isSilent: true }]);
  });
});

describe('a wording fix', () => {
  it('rewrites the displayed notification', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);

    await setActive(phone, { ...alert, body: 'Fixed' });

    expect(phone.getDisplayedNotifications()).toMatchObject([{ body: 'Fixed', isSilent: true }]);
  });

  it('does not bring back a dismissed notification', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);
    await phone.platform.notifications.cancel(alert.id);

    await setActive(phone, { ...alert, body: 'Fixed' });

    expect(phone.getDisplayedNotifications()).toEqual([]);
  });
});

describe('the end of an alert', () => {
  it('replaces the alert with one all-clear', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);

    await setActive(phone, allClear);
    await phone.restart();

    expect(getAudibleIds(phone)).toEqual([alert.id, allClear.id]);
    expect(phone.getDisplayedNotifications()).toMatchObject([{ id: allClear.id }]);
  });

  it('shows nothing of an event published and closed while the phone was unreachable', async () => {
    const phone = await launchPhone();
    await phone.updateDevice({ isOnline: false });
    await setActive(phone, alert);
    await setActive(phone, allClear);

    await phone.updateDevice({ isOnline: true });

    expect(phone.getNotificationHistory()).toEqual([]);
  });

  it('cancels a notification that the system does not list yet', async () => {
    const phone = await launchPhone();
    await setActive(phone, alert);
    jest.spyOn(phone.platform.notifications, 'getDisplayedIds').mockResolvedValue([]);

    await setActive(phone);

    expect(phone.getDisplayedNotifications()).toEqual([]);
  });

  it('cancels an expired warning while offline', async () => {
    const phone = await launchPhone();
    await setActive(phone, buildNotification({ expiresAt: getTimeFromNow(1) }));
    await phone.updateDevice({ isOnline: false });
    expect(phone.getDisplayedNotifications()).toHaveLength(1);

    await advanceTime(90_000);

    expect(phone.getDisplayedNotifications()).toEqual([]);
  });
});

describe('several alerts found at once', () => {
  const yellowWarning = buildNotification({ channel: 'quiet', topics: ['weather'] });
  const extremeEvent = buildNotification({ channel: 'urgent' });

  it('keep their own channels, and only the most urgent one sounds', async () => {
    const phone = await launchPhone();

    await setActive(phone, extremeEvent, yellowWarning);

    expect(phone.getDisplayedNotifications()).toMatchObject([
      { id: yellowWarning.id, channel: 'quiet', isSilent: true },
      { id: extremeEvent.id, channel: 'urgent', isSilent: false },
    ]);
  });

  it('sound an alert rather than the later all-clear of another event', async () => {
    const phone = await launchPhone();
    const orangeWarning = buildNotification({ channel: 'normal', createdAt: getTimeFromNow(-5) });
    await setActive(phone, alert);

    const laterAllClear = { ...allClear, channel: 'normal', createdAt: getTimeFromNow(-1) };
    await setActive(phone, laterAllClear, orangeWarning);

    expect(getAudibleIds(phone)).toEqual([alert.id, orangeWarning.id]);
  });

  it('are grouped under a title in the app’s language', async () => {
    const phone = await launchPhone({ systemLanguages: ['fr'] });

    await setActive(phone, extremeEvent, yellowWarning);

    expect(phone.platform.device.state.notificationGroupTitle).toBe('Plusieurs messages de Vigie');
  });
});

describe('no alert is missed', () => {
  it('when it was published while the stream was down', async () => {
    const phone = await launchPhone();
    phone.server.closeStreams();
    await setActive(phone, alert);

    await advanceTime(1000);

    expect(getAudibleIds(phone)).toEqual([alert.id]);
  });

  it('when the network blocks streams and only the poll sees the change', async () => {
    const phone = await launchPhone();
    phone.server.disableStreams();
    phone.server.updateSnapshot(BERRE.id, { warnings: [buildWarning()] });
    await setActive(phone, alert);

    await advanceTime(POLL_INTERVAL_MS);

    expect(getAudibleIds(phone)).toEqual([alert.id]);
  });

  it('when registration fails but the server holds an earlier one', async () => {
    const phone = await launchPhone();
    phone.server.addRoute('PUT', '*', () => createProblemResponse(503, 'serviceUnavailable'));
    await phone.restart();

    await setActive(phone, alert);

    expect(getAudibleIds(phone)).toEqual([alert.id]);
  });

  it('when a slow fetch answers with the list from before it', async () => {
    const phone = await launchPhone();
    const removeRoute = phone.server.addRoute('GET', '*/notifications', () => Response.json([]));
    const releaseFetch = phone.server.delayRequests('GET', '*/notifications');
    const sync = phone.runtime.delivery.syncNotifications();
    await flushPromises();
    removeRoute();

    await setActive(phone, alert);
    releaseFetch();
    await sync;

    expect(phone.getDisplayedNotifications()).toMatchObject([{ id: alert.id, isSilent: false }]);
  });

  it('when the system fails to display it', async () => {
    const phone = await launchPhone();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(phone.platform.notifications, 'display').mockRejectedValue(new Error('No channel'));

    await setActive(phone, alert);

    expect(phone.getState().notifications.bannerIds).toEqual([alert.id]);
  });
});

it('drops an alert for the previous municipality while the new registration is in flight', async () => {
  const phone = await launchPhone();
  phone.server.delayRequests('PUT', '*');
  await phone.dispatch(manualMunicipalityChanged(SALON.id));

  await setActive(phone, alert);

  expect(phone.getNotificationHistory()).toEqual([]);
});

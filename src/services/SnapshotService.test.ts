import { BERRE, SALON } from '../../dev/demo/municipalities';
import {
  buildNotification,
  buildSnapshot,
  buildWarning,
  getTimeFromNow,
} from '../../dev/testing/builders';
import { FakeServer } from '../../dev/testing/FakeServer';
import { createHtmlResponse } from '../../dev/testing/responses';
import { launchPhone } from '../../dev/testing/TestPhone';
import { advanceTime, flushPromises } from '../../dev/testing/time';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import {
  selectConfirmedAt,
  selectIsSnapshotStale,
  selectNow,
  selectSnapshot,
} from '../store/selectors';
import { municipalityFollowed } from '../store/slices/settingsSlice';
import { getAlerts, STALE_AFTER_MS } from './rules/situation';
import { POLL_INTERVAL_MS } from './SnapshotService';

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const POLL_PATH = `/municipalities/${BERRE.id}/events`;

function getSituation(phone, id = BERRE.id) {
  const state = phone.getState();
  return {
    ...getAlerts(selectSnapshot(state, id), selectNow(state)),
    isStale: selectIsSnapshotStale(state, id),
    confirmedAt: selectConfirmedAt(state, id),
  };
}

function launchWithWarning(warning, clockOffsetMs = 0) {
  const server = Object.assign(new FakeServer(), { clockOffsetMs });
  server.updateSnapshot(BERRE.id, { warnings: [warning] });
  return launchPhone({ server });
}

/** Moves the clock without running the timers in between, and then lets it tick once. */
async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

describe('updates', () => {
  it('arrive by stream with no poll', async () => {
    const phone = await launchPhone();

    phone.server.updateSnapshot(BERRE.id, { crisisLevel: 'active' });
    await flushPromises();

    expect(getSituation(phone).crisisLevel).toBe('active');
    expect(phone.server.getRequests('GET', POLL_PATH)).toHaveLength(1);
  });

  it('are polled every 30 s, with the ETag', async () => {
    const phone = await launchPhone();

    await advanceTime(60_000);

    const requests = phone.server.getRequests('GET', POLL_PATH);
    expect(requests.map(({ headers }) => headers.has('If-None-Match'))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('are polled on resume, and not in the background', async () => {
    const phone = await launchPhone();
    await phone.updateDevice({ appState: 'background' });
    await advanceTime(5 * POLL_INTERVAL_MS);

    await phone.updateDevice({ appState: 'active' });

    expect(phone.server.getRequests('GET', POLL_PATH)).toHaveLength(2);
  });

  it('of a followed municipality are fetched as soon as it notifies', async () => {
    const phone = await launchPhone({ actions: [municipalityFollowed(SALON.id)] });

    phone.server.updateSnapshot(SALON.id, { crisisLevel: 'active' });
    phone.server.setNotifications([buildNotification({ municipalityIds: [SALON.id] })]);
    await flushPromises();

    expect(getSituation(phone, SALON.id).crisisLevel).toBe('active');
  });

  it('from a lagging replica are ignored', async () => {
    const phone = await launchWithWarning(buildWarning());
    const oldSnapshot = buildSnapshot({ confirmedAt: getTimeFromNow(-1) });
    phone.server.addRoute('GET', POLL_PATH, () => Response.json(oldSnapshot));

    await advanceTime(POLL_INTERVAL_MS);

    expect(getSituation(phone).weatherLevel).toBe('orange');
  });

  it('that change nothing store only the confirmation time', async () => {
    const phone = await launchWithWarning(buildWarning());
    await phone.runtime.flushStore();
    const setItem = jest.spyOn(phone.platform.storage, 'setItem');

    await advanceTime(POLL_INTERVAL_MS);
    await phone.runtime.flushStore();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:sync']);
  });
});

describe('staleness', () => {
  it('keeps an orange warning through an HTML page, stale in between', async () => {
    const phone = await launchWithWarning(buildWarning());

    const removeRoute = phone.server.addRoute('GET', POLL_PATH, () => createHtmlResponse());
    await advanceTime(POLL_INTERVAL_MS);
    expect(getSituation(phone)).toMatchObject({ weatherLevel: 'orange', isStale: true });

    removeRoute();
    await advanceTime(POLL_INTERVAL_MS);
    expect(getSituation(phone)).toMatchObject({ weatherLevel: 'orange', isStale: false });
  });

  it('begins when a poll times out', async () => {
    const phone = await launchPhone();
    phone.server.delayRequests('GET', POLL_PATH);

    await advanceTime(POLL_INTERVAL_MS + REQUEST_TIMEOUT_MS);

    expect(getSituation(phone).isStale).toBe(true);
  });

  it('begins when the server answers but has not confirmed for 2 minutes', async () => {
    const phone = await launchPhone();
    const unconfirmedSnapshot = buildSnapshot();
    phone.server.disableStreams();
    phone.server.addRoute('GET', POLL_PATH, () => Response.json(unconfirmedSnapshot));

    await advanceTime(STALE_AFTER_MS);

    expect(getSituation(phone).isStale).toBe(true);
  });

  it('applies to a six-hour-old cache before any request finishes', async () => {
    const phone = await launchPhone();
    const confirmedAt = getTimeFromNow(0);
    phone.server.delayRequests('GET', '*');
    jest.setSystemTime(Date.now() + 6 * HOUR_MS);

    await phone.restart();

    expect(getSituation(phone)).toMatchObject({ isStale: true, confirmedAt });
  });

  it('is postponed by each 304', async () => {
    const phone = await launchPhone();
    phone.server.disableStreams();

    await advanceTime(2 * STALE_AFTER_MS);

    expect(getSituation(phone).isStale).toBe(false);
  });

  it('is postponed by a heartbeat', async () => {
    const phone = await launchPhone();
    await advanceTime(25_000);

    phone.server.sendHeartbeats();
    await flushPromises();

    expect(getSituation(phone).confirmedAt).toBe(getTimeFromNow(0));
  });
});

describe('validity times', () => {
  it('end a warning on a phone that has been offline since before its end', async () => {
    const phone = await launchWithWarning(buildWarning({ validTo: getTimeFromNow(15) }));
    await phone.updateDevice({ isOnline: false });
    await skipTime(14 * MINUTE_MS);
    expect(getSituation(phone).warningsInForce).toHaveLength(1);

    await skipTime(2 * MINUTE_MS);

    expect(getSituation(phone).warningsInForce).toEqual([]);
  });

  it('bring an upcoming warning into force with no fetch', async () => {
    const warning = buildWarning({
      validFrom: getTimeFromNow(14 * 60),
      validTo: getTimeFromNow(24 * 60),
    });
    const phone = await launchWithWarning(warning);
    await phone.updateDevice({ isOnline: false });
    expect(getSituation(phone)).toMatchObject({ upcomingWarnings: [warning], warningsInForce: [] });

    await skipTime(14 * HOUR_MS);

    expect(getSituation(phone)).toMatchObject({ upcomingWarnings: [], warningsInForce: [warning] });
  });

  it.each([-12, 12])('follow the server when its clock differs by %i hours', async hours => {
    const warning = buildWarning({
      validFrom: getTimeFromNow(hours * 60 - 5),
      validTo: getTimeFromNow(hours * 60 + 5),
    });

    const phone = await launchWithWarning(warning, hours * HOUR_MS);

    expect(getSituation(phone)).toMatchObject({ warningsInForce: [warning], isStale: false });
  });
});

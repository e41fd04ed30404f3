import {
  buildEvent,
  buildSnapshot,
  buildWarning,
  getTimeFromNow,
} from '../../../dev/testing/builders';
import { getAlerts, getSituationStatus, isOlderSnapshot, isStale } from './situation';

const getAlertsNow = overrides => getAlerts(buildSnapshot(overrides), Date.now());

describe('warnings', () => {
  const period = { validFrom: '2027-07-10T04:00:00Z', validTo: '2027-07-10T20:15:00Z' };

  it.each([
    ['2027-07-10T03:59:59Z', 0, 1],
    ['2027-07-10T04:00:00Z', 1, 0],
    ['2027-07-10T20:14:59Z', 1, 0],
    ['2027-07-10T20:15:00Z', 0, 0],
  ])('at %s, %i is in force and %i upcoming', (time, inForceCount, upcomingCount) => {
    const alerts = getAlerts(buildSnapshot({ warnings: [buildWarning(period)] }), Date.parse(time));

    expect(alerts.warningsInForce).toHaveLength(inForceCount);
    expect(alerts.upcomingWarnings).toHaveLength(upcomingCount);
  });

  it('lists orange rain before yellow wind', () => {
    const wind = buildWarning({ hazard: 'wind', level: 'yellow' });
    const rain = buildWarning({ hazard: 'rainFlood', level: 'orange' });

    expect(getAlertsNow({ warnings: [wind, rain] }).warningsInForce).toEqual([rain, wind]);
  });

  it('has a level only for the kind that has a bulletin', () => {
    const alerts = getAlertsNow({ warnings: [buildWarning({ level: 'green' })] });

    expect(alerts).toMatchObject({ weatherLevel: 'green', forestFireLevel: null });
  });

  it('is neither yellow nor green once every bulletin has lapsed', () => {
    const warnings = ['yellow', 'green'].map(level =>
      buildWarning({ level, validTo: getTimeFromNow(-1) }),
    );

    expect(getAlertsNow({ warnings })).toMatchObject({ weatherLevel: null, warnings: [] });
  });
});

describe('events', () => {
  it('orders real events by severity, before any exercise', () => {
    const exercise = buildEvent({ severity: 4, isExercise: true });
    const minor = buildEvent({ severity: 1 });
    const severe = buildEvent({ severity: 3 });

    expect(getAlertsNow({ events: [exercise, minor, severe] }).openEvents).toEqual([
      severe,
      minor,
      exercise,
    ]);
  });

  it('keeps an ended event for six hours', () => {
    const recent = buildEvent({ status: 'closed', closedAt: getTimeFromNow(-359) });
    const old = buildEvent({ status: 'closed', closedAt: getTimeFromNow(-361) });

    expect(getAlertsNow({ events: [old, recent] })).toMatchObject({
      openEvents: [],
      endedEvents: [recent],
    });
  });
});

it.each([
  ['a yellow warning', { warnings: [buildWarning({ level: 'yellow' })] }, true, true],
  ['a crisis', { crisisLevel: 'active' }, true, true],
  ['an open event alone', { events: [buildEvent({ severity: 1 })] }, true, false],
  ['a green warning', { warnings: [buildWarning({ level: 'green' })] }, false, false],
  [
    'an upcoming warning',
    { warnings: [buildWarning({ validFrom: getTimeFromNow(60) })] },
    false,
    false,
  ],
  ['a crisis cell on standby', { crisisLevel: 'watch' }, false, false],
])(
  'decides the active alert and the Map’s condition for %s',
  (_name, snapshot, hasActiveAlert, isMapActive) => {
    expect(getAlertsNow(snapshot)).toMatchObject({ hasActiveAlert, isMapActive });
  },
);

describe('staleness', () => {
  const now = Date.parse('2027-07-10T12:00:00Z');

  it.each([
    ['119 s ago', '2027-07-10T11:58:01Z', false],
    ['120 s ago', '2027-07-10T11:58:00Z', true],
    ['never', null, true],
    ['in the future, after the clock was set back', '2027-07-10T13:00:00Z', true],
  ])('a snapshot confirmed %s', (_name, confirmedAt, expected) => {
    expect(isStale(confirmedAt, now)).toBe(expected);
  });

  it.each([
    [true, true, 'alerts'],
    [false, true, 'stale'],
    [false, false, 'noActiveAlert'],
  ])(
    'with an alert: %s, and stale data: %s, the status is %s',
    (hasAlert, isDataStale, expected) => {
      expect(getSituationStatus(hasAlert, isDataStale)).toBe(expected);
    },
  );

  it('orders two snapshots of one instant by revision', () => {
    const confirmedAt = '2027-07-10T12:00:00Z';

    expect(isOlderSnapshot({ confirmedAt, revision: 1 }, { confirmedAt, revision: 2 }, now)).toBe(
      true,
    );
  });

  it('replaces a snapshot that a faulty server clock dated in the future', () => {
    const received = { confirmedAt: '2027-07-10T12:00:00Z', revision: 2 };
    const held = { confirmedAt: '2028-01-01T00:00:00Z', revision: 1 };

    expect(isOlderSnapshot(received, held, now)).toBe(false);
  });
});

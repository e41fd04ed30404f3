import { formatDecimalDegrees, formatSexagesimalDegrees } from './formatCoordinate';
import { createFormatters } from './formatters';

const NOW = Date.parse('2027-07-10T12:00:00Z');
const fr = createFormatters({ lang: 'fr', timeZone: 'Europe/Paris', now: NOW });
const en = createFormatters({ lang: 'en', timeZone: 'Europe/Paris', now: NOW });

function setDeviceUtcOffset(hours) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
}

beforeEach(() => setDeviceUtcOffset(2));
afterEach(() => jest.restoreAllMocks());

describe('times', () => {
  it('shows the territory’s time with no note on a phone in that zone', () => {
    expect(en.formatTime('2027-07-10T16:00:59Z')).toBe('18:00');
  });

  it('marks the time as local in France on a phone in New York', () => {
    setDeviceUtcOffset(-4);

    expect(en.formatTime('2027-07-10T16:00:00Z')).toBe('18:00 (local time in France)');
  });

  it('starts a new day at the territory’s midnight', () => {
    expect(en.formatTime('2027-07-10T21:59:00Z')).toBe('23:59');
    expect(en.formatTime('2027-07-10T22:00:00Z')).toBe('tomorrow 00:00');
  });

  it('applies winter time to a winter date', () => {
    setDeviceUtcOffset(1);

    expect(fr.formatDayAndTime('2027-01-03T13:50:00Z')).toBe('3 janvier 14:50');
  });

  it.each([
    ['2027-07-10T20:00:00Z', 'jusqu’à 22:00'],
    ['2027-07-11T04:00:00Z', 'jusqu’à demain 06:00'],
    ['2027-07-10T22:00:00Z', 'jusqu’à minuit'],
    ['2027-07-11T22:00:00Z', 'jusqu’à demain minuit'],
    ['2027-08-01T04:00:00Z', 'jusqu’au 1er août 06:00'],
    ['2028-07-11T04:00:00Z', 'jusqu’au 11 juillet 2028 06:00'],
  ])('phrases an end at %s as "%s"', (time, expected) => {
    expect(fr.formatTimePhrase('until', time)).toBe(expected);
  });

  it.each([
    [-30, 'just now'],
    [59, 'just now'],
    [240, '4 min ago'],
    [7_300, '2 h ago'],
    [260_000, '3 d ago'],
  ])('describes %i elapsed seconds as "%s"', (seconds, expected) => {
    expect(en.formatRelativeTime(NOW - seconds * 1000)).toBe(expected);
  });
});

describe('quantities', () => {
  it.each([
    [904, '900 m'],
    [996, '1 km'],
    [4_120, '4,1 km'],
    [12_400, '12 km'],
  ])('formats %i metres as "%s"', (meters, expected) => {
    expect(fr.formatDistance(meters)).toBe(expected);
  });

  it('uses each language’s file size units', () => {
    expect(fr.formatFileSize(2_400_000)).toBe('2,4 Mo');
    expect(en.formatFileSize(300)).toBe('1 kB');
  });

  it('formats a coordinate with a decimal comma in French', () => {
    expect(formatDecimalDegrees(-5.0989, 'fr')).toBe('5,09890°');
  });

  it('carries rounded seconds into minutes and degrees', () => {
    expect(formatSexagesimalDegrees(43.99999)).toBe('44° 0′ 0″');
  });
});

it.each([
  ['La Barben', 'à La Barben'],
  ['Le Rove', 'au Rove'],
  ['Les Pennes-Mirabeau', 'aux Pennes-Mirabeau'],
])('places %s in French as "%s"', (name, expected) => {
  expect(fr.formatPlace({ fr: name, en: null })).toBe(expected);
});

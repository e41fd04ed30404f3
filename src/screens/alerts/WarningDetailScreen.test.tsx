import { screen } from '@testing-library/react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildWarning } from '../../../dev/testing/builders';
import { openAlert } from '../../../dev/testing/openAlert';
import { applyChange } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(new Date('2027-07-10T10:00:00Z')));

const PARIS_MIDNIGHT = '2027-07-10T22:00:00Z';
const NEXT_PARIS_MIDNIGHT = '2027-07-11T22:00:00Z';

const openWarning = (...warnings) =>
  openAlert({ warnings: warnings.map(overrides => buildWarning(overrides)) });

it('names the level and says what it means', async () => {
  await openWarning({ level: 'orange' });

  expect(screen.getByText('Orange warning · 3 of 4')).toBeOnTheScreen();
  expect(screen.getByText(/^Be very vigilant/)).toBeOnTheScreen();
});

it('names the source and its issue time in the territory’s time zone', async () => {
  await openWarning({ source: 'vigilance', issuedAt: '2027-07-10T04:00:00Z' });

  expect(screen.getByText('Source: Météo-France Vigilance')).toBeOnTheScreen();
  expect(screen.getByText(/^Issued at 06:00/)).toBeOnTheScreen();
});

it('gives the highest level of today and of tomorrow', async () => {
  await openWarning(
    { level: 'orange', validTo: PARIS_MIDNIGHT },
    { level: 'yellow', hazard: 'wind', validTo: NEXT_PARIS_MIDNIGHT },
  );

  expect(screen.getByLabelText('Today, Orange warning, Rain and flooding')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tomorrow, Yellow warning, Strong wind')).toBeOnTheScreen();
});

it('says "no data", never green, for a day without a bulletin', async () => {
  await openWarning({ validTo: PARIS_MIDNIGHT });

  expect(screen.getByLabelText('Tomorrow, No data')).toBeOnTheScreen();
});

it('gives the start of an upcoming warning', async () => {
  await openWarning({ validFrom: '2027-07-11T04:00:00Z', validTo: NEXT_PARIS_MIDNIGHT });

  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  expect(screen.getByText(/^From tomorrow 06:00/)).toBeOnTheScreen();
});

it('says that forest-fire danger is not permission to enter a forest', async () => {
  await openWarning({ kind: 'forestFire', hazard: 'forestFire', level: 'green' });

  expect(screen.getByText(/not permission to enter a forest/)).toBeOnTheScreen();
});

it('names no hazard when the whole bulletin is green', async () => {
  await openWarning({ level: 'green' }, { level: 'green', hazard: 'wind' });

  expect(screen.getByRole('heading', { name: 'Weather' })).toBeOnTheScreen();
});

it('names the green hazard while another one is in force', async () => {
  await openWarning({ level: 'green' }, { level: 'orange', hazard: 'wind' });

  expect(screen.getByRole('heading', { name: 'Rain and flooding' })).toBeOnTheScreen();
});

it('says when the warning has been withdrawn', async () => {
  const { server } = await openWarning({});

  await applyChange(() => server.updateSnapshot(BERRE.id, { warnings: [] }));

  expect(await screen.findByText('This is no longer current')).toBeOnTheScreen();
});

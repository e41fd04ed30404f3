import { screen } from '@testing-library/react-native';
import { buildWarning, getTimeFromNow } from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { applyChange, renderApp, restartApp } from '../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  renderBerre,
} from '../../../dev/testing/screenActions';
import { advanceTime } from '../../../dev/testing/time';

const NO_ALERT = 'No current alert';
const UNKNOWN = 'Current situation unknown';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T08:12:00Z') }));
afterEach(() => jest.useRealTimers());

async function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await applyChange(() => advanceTime(1000));
}

it('shows a skeleton, not "no alert", before the first answer', async () => {
  const server = new FakeServer();
  server.delayRequests('GET', '*');
  await renderApp({ server });

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
  expect(screen.queryByText(NO_ALERT)).toBeNull();
});

it('reports a six-hour-old "no alert" as unknown since its time', async () => {
  const phone = await renderApp();
  phone.server.delayRequests('GET', '*');
  jest.setSystemTime(Date.parse('2027-01-08T14:12:00Z'));

  await restartApp(phone);

  expect(screen.getByText(/^Unknown since 09:12/)).toBeOnTheScreen();
  expect(screen.queryByText(NO_ALERT)).toBeNull();
});

it('withdraws "no alert" after two minutes without a confirmation', async () => {
  const phone = await renderApp();
  phone.server.delayRequests('GET', '*');

  await skipMinutes(2);

  expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
});

it('recovers from an unreachable server with Retry', async () => {
  const server = new FakeServer();
  server.isReachable = false;
  await renderApp({ server });
  expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();

  server.isReachable = true;
  await pressButton('Retry');

  expect(getHeading(NO_ALERT)).toBeOnTheScreen();
});

it('keeps a cached warning offline, with the time of the last update', async () => {
  const phone = await renderBerre({ snapshot: { warnings: [buildWarning()] } });

  await restartApp(phone, { isOnline: false });

  expect(getButton(/^Orange warning/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated at 09:12/)).toBeOnTheScreen();
});

it('turns an expired warning into an unknown situation while offline', async () => {
  const phone = await renderBerre({
    snapshot: { warnings: [buildWarning({ validTo: getTimeFromNow(15) })] },
  });
  await applyChange(() => phone.updateDevice({ isOnline: false }));

  await skipMinutes(16);

  expect(screen.queryByText('Rain and flooding')).toBeNull();
  expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
});

it('brings an upcoming warning into force with no fetch', async () => {
  const phone = await renderBerre({
    snapshot: { warnings: [buildWarning({ validFrom: getTimeFromNow(60) })] },
  });
  await applyChange(() => phone.updateDevice({ isOnline: false }));
  expect(getButton(/^Upcoming, Orange warning/)).toBeOnTheScreen();

  await skipMinutes(60);

  expect(getButton(/^Orange warning, 3 of 4/)).toBeOnTheScreen();
});

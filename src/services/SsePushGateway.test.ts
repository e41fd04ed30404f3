import { buildNotification } from '../../dev/testing/builders';
import { STREAM_IDLE_TIMEOUT_MS } from '../api/eventStream';
import { MAX_BACKOFF_DELAY_MS } from './scheduling/backoff';
import { SsePushGateway } from './SsePushGateway';

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function connectGateway() {
  const connections = [];
  const open = request => {
    const close = jest.fn();
    connections.push({ ...request, close });
    return close;
  };
  const gateway = new SsePushGateway(
    { config: { apiUrl: 'https://api.example' }, eventStreams: { open } },
    { deviceId: 'device', deviceSecret: 'secret' },
  );
  const listener = jest.fn();
  return { gateway, connections, listener, unsubscribe: gateway.onMessage(listener) };
}

function measureReconnectionDelays(connections, count) {
  return Array.from({ length: count }, () => {
    const startTime = Date.now();
    connections.at(-1).onClose(null);
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  });
}

it('sends the secret in a header, never in the URL', () => {
  expect(connectGateway().connections).toMatchObject([
    {
      url: 'https://api.example/devices/device/notifications/stream',
      headers: { Authorization: 'Bearer secret' },
    },
  ]);
});

it('passes on only the notifications of its topics', () => {
  const { gateway, connections, listener } = connectGateway();
  const [weather, crisis] = ['weather', 'crisis'].map(topic =>
    buildNotification({ topics: [topic] }),
  );
  gateway.setTopics(['weather']);

  connections[0].onEvent('notifications', JSON.stringify([weather, crisis]));

  expect(listener).toHaveBeenCalledWith([weather]);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('doubles its reconnection delay up to a maximum, with a jitter of %d', (jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  expect(measureReconnectionDelays(connectGateway().connections, expected.length)).toEqual(
    expected,
  );
});

it('resets the backoff once the stream delivers', () => {
  const { connections } = connectGateway();
  measureReconnectionDelays(connections, 6);

  connections.at(-1).onEvent('notifications', '[]');

  expect(measureReconnectionDelays(connections, 1)[0]).toBeLessThanOrEqual(1000);
});

it.each([
  ['stays silent', () => jest.advanceTimersByTime(STREAM_IDLE_TIMEOUT_MS)],
  ['sends invalid data', connection => connection.onEvent('notifications', '<html>')],
])('replaces a connection that %s', (_name, breakConnection) => {
  const { connections } = connectGateway();

  breakConnection(connections[0]);
  jest.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('keeps a connection that sends only heartbeats', () => {
  const { connections } = connectGateway();

  for (let count = 0; count < 10; count += 1) {
    jest.advanceTimersByTime(25_000);
    connections[0].onEvent('heartbeat', '{}');
  }

  expect(connections).toHaveLength(1);
});

it('does not reconnect once its listener is removed', () => {
  const { connections, unsubscribe } = connectGateway();
  connections[0].onClose(503);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

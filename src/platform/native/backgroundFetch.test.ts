import BackgroundFetch from 'react-native-background-fetch';
import { registerPeriodicFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

function registerHandler(handler = jest.fn(async () => {})) {
  registerPeriodicFetch(handler);
  const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { handler, config, onEvent, onTimeout, runHeadlessTask };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('keeps fetching after termination and reboot', () => {
  expect(registerHandler().config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('waits for a network of any type', () => {
  expect(registerHandler().config.requiredNetworkType).toBe(BackgroundFetch.NETWORK_TYPE_ANY);
});

test('finishes a task only after the handler', async () => {
  const { handler, onEvent } = registerHandler();

  onEvent('task');
  expect(handler).toHaveBeenCalledWith({ type: 'periodicFetch' });
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await new Promise(setImmediate);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a headless task whose handler fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { runHeadlessTask } = registerHandler(() => Promise.reject(new Error('handler failed')));

  await runHeadlessTask({ taskId: 'task', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes timed-out tasks without running the handler', async () => {
  const { handler, onTimeout, runHeadlessTask } = registerHandler();

  onTimeout('first');
  await runHeadlessTask({ taskId: 'second', timeout: true });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
  expect(handler).not.toHaveBeenCalled();
});

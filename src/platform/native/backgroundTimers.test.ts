import { AppRegistry, NativeModules } from 'react-native';

const startTask = jest.fn();
// The adapter looks its native module up when it loads.
NativeModules.HeadlessTaskAndroid = { startTask };
const { enableBackgroundTimers } = jest.requireActual('./backgroundTimers');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

test('holds a headless task open until the handler finishes', async () => {
  const steps = [];
  const runTask = enableBackgroundTimers(async () => {
    await new Promise(setImmediate);
    steps.push('handler finished');
  });
  const [taskKey, getHeadlessTask] = registerHeadlessTask.mock.lastCall;

  runTask({ type: 'periodicFetch' });
  expect(startTask).toHaveBeenLastCalledWith(taskKey, expect.any(Number));
  await getHeadlessTask()();
  steps.push('headless task finished');

  expect(steps).toEqual(['handler finished', 'headless task finished']);
});

test('passes a failure of the handler to the caller', async () => {
  const runTask = enableBackgroundTimers(() => Promise.reject(new Error('handler failed')));

  await expect(runTask({ type: 'periodicFetch' })).rejects.toThrow('handler failed');
});

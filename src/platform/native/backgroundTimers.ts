import { AppRegistry } from 'react-native';
import type { BackgroundTaskHandler } from '../backgroundTasks';
import HeadlessTaskAndroid from './specs/NativeHeadlessTaskAndroid';

const TASK_KEY = 'BackgroundTimers';
const TASK_TIMEOUT_MS = 120_000;

/**
 * Android pauses JavaScript timers in the background unless a headless task is running, and `fetch`
 * resolves through a timer. The background libraries start such a task only for a terminated app,
 * so the returned handler holds one open while `handler` runs.
 */
export function enableBackgroundTimers(handler: BackgroundTaskHandler): BackgroundTaskHandler {
  const runningTasks = new Set<Promise<void>>();
  AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
    await Promise.allSettled([...runningTasks]);
  });

  return task => {
    const runningTask = handler(task);
    runningTasks.add(runningTask);
    HeadlessTaskAndroid?.startTask(TASK_KEY, TASK_TIMEOUT_MS);
    return runningTask.finally(() => runningTasks.delete(runningTask));
  };
}

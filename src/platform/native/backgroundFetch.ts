import BackgroundFetch from 'react-native-background-fetch';
import { logUnexpectedError } from '../../services/logging';
import type { BackgroundTaskHandler } from '../backgroundTasks';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

export function registerPeriodicFetch(handler: BackgroundTaskHandler): void {
  async function runTask(taskId: string): Promise<void> {
    await handler({ type: 'periodicFetch' }).catch(logUnexpectedError);
    // The system schedules fewer tasks for an app that does not finish them.
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      // Android then runs a task that came due offline as soon as the network returns.
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void runTask(taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => {
    console.warn('Background fetch is unavailable: Background App Refresh can be off.', error);
  });
}

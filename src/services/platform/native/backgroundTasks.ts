import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTasks } from '../backgroundTasks';

/** The shortest interval that either operating system accepts. */
const FETCH_INTERVAL_MIN = 15;

/** Always calls `finish`: the system throttles an app that leaves a task unfinished. */
async function runTask(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTasks: BackgroundTasks = {
  async schedule(task) {
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MIN,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects when Background App Refresh is off, which is the user's choice and no fault.
      if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
        throw error;
      }
    }
  },
};

/** Registers the task that Android runs in place of the scheduled one while the app is closed. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundSchedule } from '../push/pushService';

const TASK = 'collect-alarms';
/** Android's shortest. Its default is 12 hours, and iOS chooses for itself. */
const INTERVAL_MINUTES = 15;

/** Call it at module scope: the system wakes a closed app without mounting anything. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundSchedule: BackgroundSchedule = {
  setWanted: (wanted) =>
    wanted
      ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK),
};

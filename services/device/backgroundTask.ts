import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'baret-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error: unknown) =>
    console.warn(`Registering background task ${TASK_NAME} failed.`, error),
  );
}

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'telehf.sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call at module scope. */
export function defineBackgroundSync(sync: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    sync().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export async function scheduleBackgroundSync(): Promise<void> {
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}

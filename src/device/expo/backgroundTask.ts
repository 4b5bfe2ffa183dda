import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../types';

const TASK_NAME = 'sync';
/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call while the bundle loads: the system can launch the app just to run the task. */
export function createBackgroundTask(): BackgroundTask {
  const handlers = new Set<() => Promise<void>>();

  defineTask(TASK_NAME, () =>
    Promise.all([...handlers].map((handler) => handler())).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  return {
    register(handler) {
      handlers.add(handler);
      // Best effort: if the system refuses, the app still syncs whenever it is open.
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
        () => undefined,
      );
      return () => void handlers.delete(handler);
    },
  };
}

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "laceup-refresh";
const INTERVAL_MIN = 60;

/** The system decides when this runs, if ever, so nothing depends on it. */
export function refreshInBackground(refresh: () => Promise<void>): void {
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN }).catch(() => undefined);
}

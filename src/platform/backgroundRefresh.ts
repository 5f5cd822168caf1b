import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { MINUTE_MS, WIDGET_UPDATE_INTERVAL_MS } from '../config/limits';
import type { AppStores } from '../store/createAppStores';

/** A registered name keeps its first options, so a new interval needs a new name. */
const TASK_NAME = 'refresh-widget-sources';

/** Each source is saved as it arrives, so nothing is lost when iOS ends the task early. */
export function startBackgroundRefresh({ refreshInBackground, state }: AppStores): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshInBackground();
      return BackgroundTaskResult.Success;
    } catch (error) {
      state.logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: WIDGET_UPDATE_INTERVAL_MS / MINUTE_MS }).catch(state.logError);
}

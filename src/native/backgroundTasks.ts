import { registerNotificationHandlers } from './notifications';
import { registerWidgetTask } from './widgets';

/**
 * Call from the entry file: the OS can run these handlers without mounting the app.
 * It only registers them, and starts no audio, timer or storage.
 */
export function registerBackgroundTasks(): void {
  registerNotificationHandlers();
  registerWidgetTask();
}

import type { Unsubscribe } from './emitter';

/** The local notification that opens Refresh. */
export interface NotificationService {
  /** False where the OS removes a notification once it is pressed, as iOS does. */
  isPersistent: boolean;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it yet. Resolves to `hasPermission`. */
  requestPermission(): Promise<boolean>;
  /** Posts the notification silently, replacing an earlier one. */
  showNotification(): Promise<void>;
  cancelNotification(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** `listener` also receives the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}

import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import { startAudioLifecycle } from './audioLifecycle';
import type { Runtime } from './createRuntime';
import { startDateRollover } from './dateRollover';
import { startEntitlementChecks } from './entitlementChecks';
import { startPushMessages } from './pushMessages';
import { startRankingSync } from './rankingSync';
import { startRefreshNotificationSync } from './refreshNotificationSync';
import { startPhotoCleanup } from './photoCleanup';
import { startTapFlushing } from './tapFlushing';
import { startUnlockAnnouncements } from './unlockAnnouncements';
import { startWeeklyGoalUpdates } from './weeklyGoalUpdates';
import { startWidgetPublishing } from './widgetPublishing';

/** Work that runs for as long as the app is mounted. Each task returns its stop function. */
const TASKS: readonly ((runtime: Runtime) => Unsubscribe)[] = [
  startAudioLifecycle,
  startDateRollover,
  startEntitlementChecks,
  startRankingSync,
  startPushMessages,
  startRefreshNotificationSync,
  startPhotoCleanup,
  startTapFlushing,
  startUnlockAnnouncements,
  startWeeklyGoalUpdates,
  startWidgetPublishing,
];

export function startRuntime(runtime: Runtime): Unsubscribe {
  return combineSubscriptions(...TASKS.map(startTask => startTask(runtime)));
}

import { getWidgetStorageModule } from '../../modules/widget-storage';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';

/**
 * Hands `snapshot` to the WidgetKit extension; rejects on Android. iOS limits background
 * reloads to a few dozen a day, so publish on a screen or lifecycle change, not per tap.
 */
export async function publishIosWidgetSnapshot(
  snapshot: WidgetSnapshot,
): Promise<void> {
  await getWidgetStorageModule().publishSnapshot(JSON.stringify(snapshot));
}

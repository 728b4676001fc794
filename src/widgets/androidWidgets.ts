import {
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { CATALOG } from '../data/catalog';
import { type DateKey, toDateKey } from '../domain/calendar';
import { getFirstUnlockedPick } from '../domain/dailyPicks';
import { parseJson } from '../domain/json';
import {
  createWidgetSnapshot,
  type WidgetSnapshot,
  widgetSnapshotSchema,
} from '../domain/widgetSnapshot';
import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/storage';
import type { WidgetService } from '../services/widgets';
import { renderWidget, WIDGET_NAMES } from './renderWidget';

const SNAPSHOT_KEY = 'snapshot';

export interface AndroidWidgets extends WidgetService {
  /** Draws the stored snapshot when the launcher adds, updates or resizes a widget. */
  handleTask(task: WidgetTaskHandlerProps): Promise<void>;
}

export function createAndroidWidgets(
  storage: KeyValueStorage,
  clock: Clock,
): AndroidWidgets {
  /** A widget can be added before the app's first launch, when no snapshot exists. */
  function readSnapshot(date: DateKey): WidgetSnapshot {
    return (
      parseJson(storage.getString(SNAPSHOT_KEY) ?? '', widgetSnapshotSchema) ??
      createWidgetSnapshot(date, 0, getFirstUnlockedPick(CATALOG, date, 0))
    );
  }

  return {
    async publishSnapshot(snapshot) {
      storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await Promise.all(
        WIDGET_NAMES.map(widgetName =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: info => renderWidget(info, snapshot, snapshot.date),
          }),
        ),
      );
    },
    async handleTask(task) {
      if (task.widgetAction !== 'WIDGET_DELETED') {
        const date = toDateKey(clock.getDate());
        task.renderWidget(
          renderWidget(task.widgetInfo, readSnapshot(date), date),
        );
      }
    },
  };
}

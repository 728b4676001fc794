import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { WidgetService } from '../../src/services/widgets';

export interface FakeWidgets extends WidgetService {
  /** Every published snapshot, oldest first. */
  snapshots: WidgetSnapshot[];
}

export function createFakeWidgets(): FakeWidgets {
  const snapshots: WidgetSnapshot[] = [];
  return {
    snapshots,
    async publishSnapshot(snapshot) {
      snapshots.push(snapshot);
    },
  };
}

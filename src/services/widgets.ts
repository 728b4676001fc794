import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface WidgetService {
  /** Stores `snapshot` for the home screen widgets and redraws them. Too costly to call per tap. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

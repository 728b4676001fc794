import { createWidgetSnapshot } from '../domain/widgetSnapshot';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Longer than the tap counter's flush interval, so continuous tapping publishes nothing. */
export const PUBLISH_DEBOUNCE_MS = 3000;

/** Publishes a changed snapshot once changes settle, and at once when the app leaves the foreground. */
export function startWidgetPublishing({
  designs,
  favorites,
  library,
  services,
  tapCounter,
  today,
}: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let publishedJson: string | null = null;

  function publishSnapshot(): void {
    clearTimeout(timer);
    const snapshot = createWidgetSnapshot(
      today.store.getState(),
      tapCounter.liveStore.getState().todayTaps,
      library.listFavorites().find(library.isDesignUnlocked) ??
        library.getFeaturedPick(),
    );
    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) {
      publishedJson = json;
      services.widgets.publishSnapshot(snapshot).catch(() => {
        // The widgets keep their last content, and the next trigger retries.
        publishedJson = null;
      });
    }
  }

  function schedulePublish(): void {
    clearTimeout(timer);
    timer = setTimeout(publishSnapshot, PUBLISH_DEBOUNCE_MS);
  }

  schedulePublish();
  return combineSubscriptions(
    tapCounter.flushedStore.subscribe(schedulePublish),
    favorites.store.subscribe(schedulePublish),
    designs.store.subscribe(schedulePublish),
    today.store.subscribe(schedulePublish),
    services.lifecycle.subscribe(isActive => {
      if (!isActive) {
        publishSnapshot();
      }
    }),
    () => clearTimeout(timer),
  );
}

import { combineSubscriptions } from '../../src/services/emitter';
import type { Lifecycle } from '../../src/services/lifecycle';
import type { Switches } from '../switches';

/** Follows `baseLifecycle`, and also reports the background while the `appState` switch says so. */
export function createSwitchableLifecycle(
  baseLifecycle: Lifecycle,
  switches: Switches,
): Lifecycle {
  const isActive = (): boolean =>
    baseLifecycle.isActive() && switches.getState().appState === 'foreground';
  return {
    isActive,
    subscribe: listener =>
      combineSubscriptions(
        baseLifecycle.subscribe(() => listener(isActive())),
        switches.subscribe((values, previous) => {
          if (values.appState !== previous.appState) {
            listener(isActive());
          }
        }),
      ),
  };
}

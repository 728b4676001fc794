import type { AudioGraphContext } from '../services/audioContext';
import type { Unsubscribe } from '../services/emitter';
import type { Lifecycle } from '../services/lifecycle';

/** 'foreground' keeps the context running while the app is active; 'always' also in the background. */
export type RetainScope = 'foreground' | 'always';

export interface ContextController {
  /** Resumes the context and keeps it running until the returned function is called. */
  retain(scope: RetainScope): () => void;
  /** Resolves to whether the context runs. The system refuses to resume it during a call. */
  resume(): Promise<boolean>;
  /** Follows the app's foreground state until the returned function is called, which suspends the context. */
  followLifecycle(): Unsubscribe;
}

/** Suspends the context when the app is idle in the background, where rendering silence costs battery. */
export function createContextController(
  context: AudioGraphContext,
  lifecycle: Lifecycle,
): ContextController {
  const retainers = new Set<{ scope: RetainScope }>();
  let pendingSuspension: Promise<void> | null = null;

  function isRunningAllowed(): boolean {
    return (
      lifecycle.isActive() ||
      [...retainers].some(({ scope }) => scope === 'always')
    );
  }

  async function resume(): Promise<boolean> {
    // `context.state` still reads 'running' while a suspension is in flight.
    if (pendingSuspension) {
      await pendingSuspension;
    }
    if (context.state !== 'running' && isRunningAllowed()) {
      await context.resume().catch(ignoreRefusal);
      if (!isRunningAllowed()) {
        await suspend();
      }
    }
    return context.state === 'running';
  }

  async function suspend(): Promise<void> {
    if (context.state === 'running' && !pendingSuspension) {
      pendingSuspension = context.suspend().catch(ignoreRefusal);
      await pendingSuspension;
      pendingSuspension = null;
    }
  }

  function updateState(): void {
    if (!isRunningAllowed()) {
      suspend();
    } else if (retainers.size > 0) {
      resume();
    }
  }

  return {
    resume,
    retain: scope => {
      const retainer = { scope };
      retainers.add(retainer);
      updateState();
      return () => {
        retainers.delete(retainer);
        updateState();
      };
    },
    followLifecycle: () => {
      const unsubscribe = lifecycle.subscribe(updateState);
      return () => {
        unsubscribe();
        suspend();
      };
    },
  };
}

/** A refused transition leaves `context.state` unchanged, and callers read that. */
function ignoreRefusal(): void {}

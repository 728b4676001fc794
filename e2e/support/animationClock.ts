import type { Page } from '@playwright/test';

declare global {
  interface Window {
    thocketAnimationTimeMs: number;
  }
}

/** A press takes up to this many frames to reach the styles that depend on it. */
const SETTLE_FRAME_COUNT = 3;

/** Stops the time that animations read. Unlike `page.clock`, it leaves timers running. */
export function pauseAnimations(page: Page): Promise<void> {
  return page.evaluate(() => {
    const requestFrame = window.requestAnimationFrame.bind(window);
    window.thocketAnimationTimeMs = performance.now();
    performance.now = () => window.thocketAnimationTimeMs;
    window.requestAnimationFrame = callback =>
      requestFrame(() => callback(window.thocketAnimationTimeMs));
  });
}

/** Lets pending animations start, then draws the frame `durationMs` later. Requires `pauseAnimations`. */
export function advanceAnimations(
  page: Page,
  durationMs: number,
): Promise<void> {
  return page.evaluate(
    async ({ stepsMs, frameCount }) => {
      for (const stepMs of stepsMs) {
        window.thocketAnimationTimeMs += stepMs;
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
          await new Promise(requestAnimationFrame);
        }
      }
    },
    { stepsMs: [0, durationMs], frameCount: SETTLE_FRAME_COUNT },
  );
}

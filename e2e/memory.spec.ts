import type { CDPSession, Page } from '@playwright/test';
import { createBenchmarkDesign } from '../benchmarks/support/pressMeasurement';
import { EFFECTS, LED_MODES } from '../src/domain/design';
import { expect, test } from './support/test';

const WARM_UP_TAP_COUNT = 5_000;
const TAP_COUNT = 50_000;
/** Far faster than fingers, so that the run is short. Animations still get a frame between batches. */
const TAPS_PER_FRAME = 100;
/** Longer than every sample and effect. */
const SETTLE_MS = 3000;
/** 20 bytes a tap, which is less than one retained object. */
const MAX_HEAP_GROWTH_BYTES = 1_000_000;

const DESIGN = createBenchmarkDesign({
  led: {
    on: true,
    mode: LED_MODES.indexOf('ripple'),
    color: 0,
    brightness: 100,
  },
  effects: [...EFFECTS],
  burst: 'fireworks',
});

/** Sends pointer events from inside the page, because 100,000 round trips to the browser take too long. */
function tapKeys(page: Page, tapCount: number) {
  return page.evaluate(
    async ({ count, batchSize }) => {
      const keys = [
        ...document.querySelectorAll('[data-testid^="board-key-"]'),
      ];
      const pointers = keys.map(key => {
        const { x, y, width, height } = key.getBoundingClientRect();
        return {
          bubbles: true,
          // Pointer capture throws for an unknown id, and the mouse's id always exists.
          pointerId: 1,
          pointerType: 'touch',
          clientX: x + width / 2,
          clientY: y + height / 2,
        };
      });
      for (let tapIndex = 0; tapIndex < count; tapIndex++) {
        const keyIndex = tapIndex % keys.length;
        for (const type of ['pointerdown', 'pointerup']) {
          keys[keyIndex].dispatchEvent(
            new PointerEvent(type, pointers[keyIndex]),
          );
          await Promise.resolve();
        }
        if (tapIndex % batchSize === 0) {
          await new Promise(requestAnimationFrame);
        }
      }
    },
    { count: tapCount, batchSize: TAPS_PER_FRAME },
  );
}

async function measureMemory(session: CDPSession) {
  await session.send('HeapProfiler.collectGarbage');
  const { metrics } = await session.send('Performance.getMetrics');
  const values = Object.fromEntries(
    metrics.map(({ name, value }) => [name, value]),
  );
  return {
    heapBytes: values.JSHeapUsedSize,
    nodeCount: values.Nodes,
    listenerCount: values.JSEventListeners,
    audioNodeCount: values.AudioHandlers,
  };
}

test('memory is flat after 50,000 taps with the LED and every effect on', async ({
  app,
  page,
}) => {
  test.setTimeout(20 * 60_000);
  // Past the last unlock threshold, so that no toast is mounted during a measurement.
  const dailyTaps = [{ date: '2027-01-01', taps: 60_000 }];
  await app.launch(`/board/${DESIGN.id}`, {
    seed: { designs: [DESIGN], dailyTaps },
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  // A real touch starts the audio context.
  await app.tapKey('board-key-0');
  await tapKeys(page, WARM_UP_TAP_COUNT - 1);
  await expect(app.getElement('board-tap-count')).toHaveText('5,000');
  await page.waitForTimeout(SETTLE_MS);
  const initial = await measureMemory(session);

  await tapKeys(page, TAP_COUNT);

  await expect(app.getElement('board-tap-count')).toHaveText('55,000');
  // Retried, because the last samples and effects are still running.
  await expect(async () => {
    const final = await measureMemory(session);
    expect(final.heapBytes - initial.heapBytes).toBeLessThan(
      MAX_HEAP_GROWTH_BYTES,
    );
    expect(final.nodeCount).toBeLessThanOrEqual(initial.nodeCount);
    expect(final.listenerCount).toBeLessThanOrEqual(initial.listenerCount);
    expect(final.audioNodeCount).toBeLessThanOrEqual(initial.audioNodeCount);
  }).toPass({ timeout: 30_000 });
});

import { act, screen } from '@testing-library/react-native';
import { Component } from 'react';
import type { Seed } from '../../dev/seeds';
import type { SwitchValues } from '../../dev/switches';
import { advanceTime } from '../../testing/fakeTime';
import { renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';
import { measureElements } from './elements';

/** Jest's own animation frames run 1 ms apart, which makes long runs slow. */
const FRAME_INTERVAL_MS = 50;
const AUDIO_STEP_MS = 500;
/** Longer than a screen transition, a key's spring and every press effect. */
export const SETTLE_MS = 2000;

// Native views have a tag, and the classes that mock them do not. Animated then throws for one that has just unmounted.
Object.assign(Component.prototype, { __nativeTag: 1 });

export type Device = ReturnType<typeof createDevice>;

/** Fake services whose timers, animation frames and audio clock advance together. */
export function createDevice(seed: Seed = {}) {
  const { services, switches } = createTestServices(seed);
  const writeSpy = jest.spyOn(services.storage, 'set');
  globalThis.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

  async function advanceClocks(durationMs: number) {
    await measureElements();
    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += AUDIO_STEP_MS
    ) {
      const stepMs = Math.min(AUDIO_STEP_MS, durationMs - elapsedMs);
      await act(() => services.audio.context.advanceSeconds(stepMs / 1000));
      await advanceTime(stepMs);
    }
    await measureElements();
  }

  async function launchApp(path = '') {
    await renderApp(services, path);
    await advanceClocks(FRAME_INTERVAL_MS);
  }

  async function quitApp() {
    await screen.unmount();
    await advanceTime(SETTLE_MS);
    // The call records of React Native's mocks would keep every unmounted tree alive.
    jest.clearAllMocks();
  }

  async function setSwitches(values: Partial<SwitchValues>) {
    await act(async () => switches.setState(values));
  }

  /** Runs the clocks for `durationMs`, and returns what was scheduled, running or requested meanwhile. */
  async function measureActivity(durationMs: number) {
    const { audio, keepAwake, ranking } = services;
    const timerCount = jest.getTimerCount();
    const initialRequestCount = ranking.calls.length;
    await advanceClocks(durationMs);
    return {
      timerCount,
      requestCount: ranking.calls.length - initialRequestCount,
      isAudioRunning: audio.context.state === 'running',
      hasAudioFocus: audio.hasAudioFocus,
      isKeepAwakeEnabled: keepAwake.isEnabled,
    };
  }

  return {
    services,
    switches,
    advanceClocks,
    launchApp,
    quitApp,
    setSwitches,
    measureActivity,
    getWriteFailureCount: () =>
      writeSpy.mock.results.filter(({ type }) => type === 'throw').length,
  };
}

/** The result of `measureActivity` for an idle app. Animation frames count as timers. */
export const NO_ACTIVITY = {
  timerCount: 0,
  requestCount: 0,
  isAudioRunning: false,
  hasAudioFocus: false,
  isKeepAwakeEnabled: false,
};

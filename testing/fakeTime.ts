import { act } from '@testing-library/react-native';

/** Runs the timers and animation frames of the next `durationMs`, and the renders that they cause. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

import { useRef } from 'react';
import type { Design } from '../domain/design';
import { getHapticIntensity, getKeyPan } from '../domain/keyFeel';
import type { BankId } from '../domain/soundBank';
import { useRuntime } from './useRuntime';
import { useSoundBank } from './useSoundBank';

/** The fields of a design that decide how a press sounds and feels. */
export interface KeyboardFeel extends Pick<
  Design,
  'size' | 'switchBankId' | 'heightMm' | 'vibration'
> {
  /** Overrides `switchBankId` by key index. The caller keeps these banks decoded. */
  keyBankIds?: readonly BankId[];
}

export interface KeyFeedback {
  /** Starts the press sample and the haptic. */
  playPress(keyIndex: number): void;
  playRelease(keyIndex: number): void;
}

/** Presses closer together than this form a chord, which gets one haptic. */
const CHORD_WINDOW_MS = 25;

/** The sound and haptic of a key. Both functions are synchronous and cause no render. */
export function useKeyFeedback(design: KeyboardFeel): KeyFeedback {
  const { audioEngine, services, settings } = useRuntime();
  const { size, switchBankId, keyBankIds } = design;
  const lastHapticMsRef = useRef(-Infinity);
  useSoundBank(switchBankId);

  function getBankId(keyIndex: number): BankId {
    return keyBankIds?.[keyIndex] ?? switchBankId;
  }

  function playHaptic(): void {
    const nowMs = services.clock.getMonotonicMs();
    if (nowMs - lastHapticMsRef.current >= CHORD_WINDOW_MS) {
      lastHapticMsRef.current = nowMs;
      services.haptics.playPulse(
        getHapticIntensity(design, settings.get().masterVibration),
      );
    }
  }

  return {
    playPress: keyIndex => {
      audioEngine.playSample(getBankId(keyIndex), 'press', {
        pan: getKeyPan(size, keyIndex),
      });
      playHaptic();
    },
    playRelease: keyIndex =>
      audioEngine.playSample(getBankId(keyIndex), 'release', {
        pan: getKeyPan(size, keyIndex),
      }),
  };
}

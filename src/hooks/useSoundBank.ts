import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { BankId } from '../domain/soundBank';
import { useRuntime } from './useRuntime';

/**
 * Keeps `bankId` decoded and the audio context running while the screen is focused,
 * so that `audioEngine.playSample` starts at once. It causes no render.
 */
export function useSoundBank(bankId: BankId): void {
  const { audioEngine } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      audioEngine.prepareBanks([bankId]);
      return audioEngine.retainContext('foreground');
    }, [audioEngine, bankId]),
  );
}

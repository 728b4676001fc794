import { useCallback } from 'react';
import type { BankId } from '../../domain/soundBank';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * Returns the one function that plays both the hidden switch and the choices.
 * It always plays a whole keystroke, so the game is the same with the release sound off.
 */
export function useAudition(): (bankId: BankId) => void {
  const { audioEngine } = useRuntime();
  return useCallback(
    bankId => {
      audioEngine.previewBank(bankId, { isReleaseForced: true });
    },
    [audioEngine],
  );
}

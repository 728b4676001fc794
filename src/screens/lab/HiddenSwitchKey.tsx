import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Keyboard } from '../../components/keyboard/Keyboard';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import type { GuessRound } from '../../domain/guessGame';
import { getHapticIntensity } from '../../domain/keyFeel';
import { useRuntime } from '../../hooks/useRuntime';
import { useSoundBank } from '../../hooks/useSoundBank';
import { guessStrings } from '../../localization/lab';
import { createLabDesign, getSwitchCap, HIDDEN_SWITCH_CAP } from './labDesign';
import { useAudition } from './useAudition';
import { useIsCompact } from './useIsCompact';

interface HiddenSwitchKeyProps {
  round: GuessRound;
}

/** Plays the hidden switch when a round starts and on each press. It shows that switch's cap once answered. */
export function HiddenSwitchKey({ round }: HiddenSwitchKeyProps): ReactElement {
  const { audioEngine, services, settings } = useRuntime();
  const { choiceBankIds, hiddenBankId, isAnswered } = round;
  const keyboardRef = useRef<KeyboardHandle>(null);
  const isCompact = useIsCompact();
  const auditionBank = useAudition();
  const design = createLabDesign(
    isAnswered ? getSwitchCap(hiddenBankId) : HIDDEN_SWITCH_CAP,
  );
  useSoundBank(hiddenBankId);

  useEffect(() => {
    // Otherwise the hidden switch would be the only choice that sounds without a decoding delay.
    audioEngine.prepareBanks(choiceBankIds);
  }, [audioEngine, choiceBankIds]);

  useEffect(() => {
    auditionBank(hiddenBankId);
    keyboardRef.current?.pressKey(0);
    keyboardRef.current?.releaseKey(0);
  }, [auditionBank, hiddenBankId]);

  function handleKeyPress(): void {
    auditionBank(hiddenBankId);
    services.haptics.playPulse(
      getHapticIntensity(design, settings.get().masterVibration),
    );
  }

  return (
    <Keyboard
      ref={keyboardRef}
      design={design}
      testArea="lab-hidden"
      formatKeyLabel={() => guessStrings.hiddenKeyLabel}
      onKeyPress={handleKeyPress}
      style={[styles.keyboard, isCompact && styles.compactKeyboard]}
    />
  );
}

const styles = StyleSheet.create({
  keyboard: { flexBasis: 0, minHeight: 80 },
  compactKeyboard: { flexGrow: 0.5 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { getSoundBank } from '../../data/soundBanks';
import { splitIntoChunks } from '../../domain/chunks';
import {
  type GuessRound,
  MAX_CHOICE_COUNT,
  STREAK_TO_ADVANCE,
} from '../../domain/guessGame';
import type { BankId } from '../../domain/soundBank';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { guessStrings } from '../../localization/lab';
import type { LabStore } from '../../stores/labStore';
import { spacing } from '../../styles/tokens';
import { type ChoiceOutcome, GuessChoice } from './GuessChoice';
import { GuessStatus } from './GuessStatus';
import { HiddenSwitchKey } from './HiddenSwitchKey';
import { LabLayout } from './LabLayout';
import { useAudition } from './useAudition';

interface GuessViewProps {
  lab: LabStore;
}

/** Fits the longest word of a switch name at the default font scale. */
const MIN_CHOICE_WIDTH = 78;
/** In a shorter window, three rows of choices fit only as names. */
const MIN_HEIGHT_FOR_ALL_KEYCAPS = 640;

function getOutcome(round: GuessRound, bankId: BankId): ChoiceOutcome | null {
  if (!round.isAnswered) {
    return null;
  }
  if (bankId === round.hiddenBankId) {
    return 'correct';
  }
  return bankId === round.selectedBankId ? 'wrong' : null;
}

export function GuessView({ lab }: GuessViewProps): ReactElement {
  const round = useStore(lab.store, state => state.guessRound);
  const { height, isWide, isLargeText } = useWindowLayout();
  const auditionBank = useAudition();
  const { choiceBankIds, selectedBankId } = round;
  const { width, columnCount, handleLayout } = useColumnCount(
    MIN_CHOICE_WIDTH,
    Math.ceil(Math.sqrt(choiceBankIds.length)),
  );
  const hasKeycaps =
    choiceBankIds.length < MAX_CHOICE_COUNT ||
    height >= MIN_HEIGHT_FOR_ALL_KEYCAPS;

  function renderChoice(bankId: BankId): ReactElement {
    return (
      <GuessChoice
        key={bankId}
        bankId={bankId}
        isNarrow={columnCount > 2 && !isWide}
        hasKeycap={hasKeycaps}
        isSelected={bankId === selectedBankId}
        outcome={getOutcome(round, bankId)}
        onPress={() => {
          auditionBank(bankId);
          lab.selectChoice(bankId);
        }}
        testID={`lab-choice-option-${bankId}`}
      />
    );
  }

  const stage = (
    <View style={[styles.stage, !isLargeText && styles.stageRow]}>
      <HiddenSwitchKey round={round} />
      <GuessStatus round={round} />
    </View>
  );

  function renderFooter(): ReactElement {
    if (selectedBankId === null) {
      return (
        <AppText
          variant="label"
          color="secondaryText"
          isCentered
          style={styles.hint}
        >
          {guessStrings.selectFirst}
        </AppText>
      );
    }
    return round.isAnswered ? (
      <Button
        label={guessStrings.nextRound}
        onPress={lab.advanceGuessRound}
        testID="lab-next-round-button"
        style={styles.button}
      />
    ) : (
      <Button
        label={guessStrings.formatSubmit(
          getSoundBank(selectedBankId).switchName,
        )}
        onPress={lab.submitAnswer}
        testID="lab-answer-button"
        style={styles.button}
      />
    );
  }

  return (
    <LabLayout
      // With large text the page scrolls, and each round starts at its top.
      key={isLargeText ? round.hiddenBankId : undefined}
      sceneId="slate"
      stageFlex={0.55}
      stage={stage}
      isCelebrating={round.isAnswered && round.streak === STREAK_TO_ADVANCE}
      footer={renderFooter()}
    >
      <View
        role="radiogroup"
        aria-label={guessStrings.choicesLabel}
        onLayout={handleLayout}
        style={[styles.grid, width === 0 && styles.unmeasured]}
      >
        {splitIntoChunks(choiceBankIds, columnCount).map(
          (bankIds, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {bankIds.map(renderChoice)}
            </View>
          ),
        )}
      </View>
    </LabLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: spacing.lg },
  stageRow: { flexDirection: 'row' },
  grid: { flexGrow: 1, gap: spacing.sm },
  unmeasured: { opacity: 0 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  // As tall as the button that replaces it.
  hint: { flex: 1, paddingVertical: spacing.md },
  button: { flexGrow: 1 },
});

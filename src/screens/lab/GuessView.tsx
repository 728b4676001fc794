import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/controls/Button';
import { getSoundBank } from '../../data/soundBanks';
import { splitIntoChunks } from '../../domain/chunks';
import { type GuessRound, isAnswerCorrect } from '../../domain/guessGame';
import type { BankId } from '../../domain/soundBank';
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
  const auditionBank = useAudition();
  const { choiceBankIds, selectedBankId } = round;
  const columnCount = Math.ceil(Math.sqrt(choiceBankIds.length));

  function renderChoice(bankId: BankId): ReactElement {
    return (
      <GuessChoice
        key={bankId}
        bankId={bankId}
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
    <View style={styles.stage}>
      <HiddenSwitchKey round={round} />
      <GuessStatus round={round} />
    </View>
  );

  const footer = round.isAnswered ? (
    <Button
      label={guessStrings.nextRound}
      onPress={lab.advanceGuessRound}
      testID="lab-next-round-button"
      style={styles.button}
    />
  ) : (
    <Button
      variant={selectedBankId ? 'primary' : 'secondary'}
      label={
        selectedBankId
          ? guessStrings.formatSubmit(getSoundBank(selectedBankId).switchName)
          : guessStrings.selectFirst
      }
      isDisabled={selectedBankId === null}
      onPress={lab.submitAnswer}
      testID="lab-answer-button"
      style={styles.button}
    />
  );

  return (
    <LabLayout
      sceneId="nebula"
      stageFlex={0.55}
      stage={stage}
      isCelebrating={isAnswerCorrect(round)}
      footer={footer}
    >
      <View
        role="radiogroup"
        aria-label={guessStrings.choicesLabel}
        style={styles.grid}
      >
        {splitIntoChunks(choiceBankIds, columnCount).map((bankIds, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {bankIds.map(renderChoice)}
          </View>
        ))}
      </View>
    </LabLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexDirection: 'row', gap: spacing.lg },
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { isNewBestScore } from '../../domain/tapGame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { commonStrings } from '../../localization/common';
import { gameStrings } from '../../localization/game';
import type { GameResult } from '../../stores/gameStore';
import { spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { KeycapNumber } from './KeycapNumber';
import { RoundStatistics } from './RoundStatistics';

interface ResultPanelProps {
  result: GameResult;
  onPlayAgain: () => void;
  onChangeBoard: () => void;
}

export function ResultPanel({
  result: { record, round, previousBestScore },
  onPlayAgain,
  onChangeBoard,
}: ResultPanelProps): ReactElement {
  const { gameScores } = useRuntime();
  const isSaved = useStore(gameScores.store, ({ items }) =>
    items.has(record.id),
  );
  const title = isNewBestScore(record.score, previousBestScore)
    ? gameStrings.newBest
    : gameStrings.timeUp;
  const points = gameStrings.formatPoints(record.score);
  useAnnouncement(`${title} ${points}`);

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="title"
            role="heading"
            testID="game-result-title"
          >
            {title}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            color="secondaryText"
          >
            {gameStrings.formatResult(record.score, record.grid)}
          </AppText>
        </View>
        <KeycapNumber
          value={record.score}
          label={points}
          testID="game-result-number"
        />
      </View>
      {isSaved ? (
        <RoundStatistics round={round} />
      ) : (
        <Notice tone="error" message={gameStrings.saveFailed} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={gameStrings.changeBoard}
          onPress={onChangeBoard}
          testID="game-change-board-button"
          style={styles.button}
        />
        {isSaved ? (
          <Button
            label={gameStrings.playAgain}
            onPress={onPlayAgain}
            testID="game-again-button"
            style={styles.button}
          />
        ) : (
          <Button
            label={commonStrings.retry}
            onPress={() => gameScores.put(record)}
            testID="game-retry-button"
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  text: { maxWidth: '55%', justifyContent: 'center' },
  // Reversed, so that the main action comes first when the buttons stack.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1 },
});

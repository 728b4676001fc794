import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { MeasuredBox } from '../../components/controls/MeasuredBox';
import { ChoiceTile } from '../../components/controls/ChoiceTile';
import { KeyboardThumbnail } from '../../components/keyboard/KeyboardThumbnail';
import type { GameGrid } from '../../domain/records';
import { gameStrings } from '../../localization/game';
import { createGameDesign, EXAMPLE_LIT_KEYS } from './gameDesign';
import { useBestScore } from './useBestScore';

interface GridOptionProps {
  grid: GameGrid;
  isSelected: boolean;
  onPress: () => void;
}

/** Below this height, in dp, the thumbnail is illegible and is left out. */
const MIN_THUMBNAIL_HEIGHT = 28;

export function GridOption({
  grid,
  isSelected,
  onPress,
}: GridOptionProps): ReactElement {
  const bestScore = useBestScore(grid);
  const design = createGameDesign(grid, EXAMPLE_LIT_KEYS[grid]);
  return (
    <ChoiceTile
      isSelected={isSelected}
      label={gameStrings.formatGridOption(grid, bestScore)}
      onPress={onPress}
      testID={`game-grid-option-${grid}`}
      style={styles.option}
    >
      <MeasuredBox
        renderContent={size =>
          size.height >= MIN_THUMBNAIL_HEIGHT && (
            <KeyboardThumbnail design={design} {...size} />
          )
        }
      />
      <AppText variant="heading" isCentered>
        {gameStrings.formatGrid(grid)}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {gameStrings.formatBest(bestScore)}
      </AppText>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});

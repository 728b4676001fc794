import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { GAME_GRIDS, type GameGrid } from '../../domain/records';
import { gameStrings } from '../../localization/game';
import { spacing } from '../../styles/tokens';
import { GridOption } from './GridOption';

interface SetupPanelProps {
  selectedGrid: GameGrid;
  wasAbandoned: boolean;
  onSelectGrid: (grid: GameGrid) => void;
  onStart: () => void;
}

export function SetupPanel({
  selectedGrid,
  wasAbandoned,
  onSelectGrid,
  onStart,
}: SetupPanelProps): ReactElement {
  return (
    <>
      {wasAbandoned ? (
        <Notice
          message={gameStrings.abandoned}
          testID="game-abandoned-notice"
        />
      ) : (
        <AppText isCentered>{gameStrings.rules}</AppText>
      )}
      <View
        role="radiogroup"
        aria-label={gameStrings.gridLabel}
        style={styles.options}
      >
        {GAME_GRIDS.map(grid => (
          <GridOption
            key={grid}
            grid={grid}
            isSelected={grid === selectedGrid}
            onPress={() => onSelectGrid(grid)}
          />
        ))}
      </View>
      <Button
        icon="play"
        label={gameStrings.start}
        onPress={onStart}
        testID="game-start-button"
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});

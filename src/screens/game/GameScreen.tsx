import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { StageCelebration } from '../../components/effects/StageCelebration';
import { SceneBackground } from '../../components/scenes/SceneBackground';
import { isNewBestScore } from '../../domain/tapGame';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { gameStrings } from '../../localization/game';
import { createGameStore, isRoundInProgress } from '../../stores/gameStore';
import { COLORS } from '../../styles/colors';
import { SECTION_ICONS } from '../../styles/sections';
import { ColorSchemeContext } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { CountInPanel } from './CountInPanel';
import { GameBoard } from './GameBoard';
import { ResultPanel } from './ResultPanel';
import { RoundPanel } from './RoundPanel';
import { SetupPanel } from './SetupPanel';

/** The board keeps its position in every phase, so a late tap lands on a key and never on a button. */
export function GameScreen(): ReactElement {
  const navigation = useNavigation();
  const { gameScores, services } = useRuntime();
  const [game] = useState(() => createGameStore(gameScores, services));
  const { grid, phase } = useStore(game.store);
  const { isLandscape, isLargeText } = useWindowLayout();
  const padding = useScreenPadding();
  const isScreenActive = useIsScreenActive();
  // Before a round the board only illustrates the rules, and large text needs most of its room.
  const isPanelEnlarged = isLargeText && phase.name === 'setup';

  useEffect(() => {
    if (!isScreenActive) {
      game.abandonRound();
    }
  }, [game, isScreenActive]);

  function renderPanel(): ReactElement {
    switch (phase.name) {
      case 'setup':
        return (
          <SetupPanel
            selectedGrid={grid}
            wasAbandoned={phase.wasAbandoned}
            onSelectGrid={game.openSetup}
            onStart={game.startCountIn}
          />
        );
      case 'countIn':
        return <CountInPanel onFinish={game.startRound} />;
      case 'playing':
        return <RoundPanel round={phase.round} onFinish={game.finishRound} />;
      case 'result':
        return (
          <ResultPanel
            result={phase.result}
            onPlayAgain={game.startCountIn}
            onChangeBoard={() => game.openSetup(grid)}
          />
        );
    }
  }

  return (
    <View testID="game-screen" style={styles.screen}>
      <ColorSchemeContext value="dark">
        <SceneBackground sceneId="neon" />
        <ScreenHeader title={sectionTitles.game} isOverScene>
          {isRoundInProgress(phase) ? (
            <IconButton
              icon="stop"
              label={gameStrings.stop}
              variant="overlay"
              onPress={game.abandonRound}
              testID="game-stop-button"
            />
          ) : (
            <IconButton
              icon={SECTION_ICONS.ranking.icon}
              label={sectionTitles.ranking}
              variant="overlay"
              onPress={() => navigation.navigate('Ranking')}
              testID="game-ranking-button"
            />
          )}
        </ScreenHeader>
        <View style={[styles.body, isLandscape && styles.row, padding]}>
          <View
            style={[
              styles.panel,
              isLandscape && styles.sidePanel,
              isPanelEnlarged && styles.enlargedPanel,
            ]}
          >
            <ScrollView contentContainerStyle={styles.panelContent}>
              {renderPanel()}
            </ScrollView>
          </View>
          <View style={styles.board}>
            <GameBoard game={game} />
            {phase.name === 'result' &&
              isNewBestScore(
                phase.result.record.score,
                phase.result.previousBestScore,
              ) && <StageCelebration />}
          </View>
        </View>
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  body: { flex: 1, alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  panel: {
    flex: 2,
    width: '100%',
    maxWidth: 520,
    minHeight: 240,
    maxHeight: 340,
    borderRadius: radii.lg,
    backgroundColor: COLORS.dark.card,
  },
  sidePanel: { flex: 2.6, height: '100%' },
  enlargedPanel: { flex: 11, maxWidth: '100%', maxHeight: '100%' },
  panelContent: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  board: { flex: 3, alignSelf: 'stretch' },
});

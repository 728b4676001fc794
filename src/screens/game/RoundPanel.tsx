import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import type { GameRound } from '../../domain/tapGame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { gameStrings } from '../../localization/game';
import { spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { RoundStatistics } from './RoundStatistics';
import { RoundTimer } from './RoundTimer';

interface RoundPanelProps {
  round: GameRound;
  onFinish: () => void;
}

export function RoundPanel({ round, onFinish }: RoundPanelProps): ReactElement {
  useAnnouncement(gameStrings.go);
  return (
    <>
      <View style={styles.row}>
        <RoundTimer onFinish={onFinish} />
        <View style={styles.scoreColumn}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={1}
            color="warning"
            testID="game-score-text"
            style={styles.score}
          >
            {round.score}
          </AppText>
          <AppText
            variant="smallLabel"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            color="secondaryText"
          >
            {gameStrings.score}
          </AppText>
        </View>
      </View>
      <RoundStatistics round={round} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, minHeight: 128 },
  scoreColumn: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  score: { fontSize: 72, lineHeight: 84 },
});

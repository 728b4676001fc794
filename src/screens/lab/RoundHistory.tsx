import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedKeycap } from '../../components/keyboard/FittedKeycap';
import { getSoundBank } from '../../data/soundBanks';
import { splitIntoChunks } from '../../domain/chunks';
import type { BankId } from '../../domain/soundBank';
import { MAX_ROUND_COUNT } from '../../domain/tournament';
import { tournamentStrings } from '../../localization/lab';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { getSwitchCap } from './labDesign';
import { useIsCompact } from './useIsCompact';

interface RoundHistoryProps {
  roundWinnerIds: readonly BankId[];
}

const ROUND_INDICES = Array.from(
  { length: MAX_ROUND_COUNT },
  (_, roundIndex) => roundIndex,
);

/** One keycap per round: its winner's cap, or its number while it is undecided. */
export function RoundHistory({
  roundWinnerIds,
}: RoundHistoryProps): ReactElement {
  const colors = useColors();
  const rowCount = useIsCompact() ? 1 : 2;

  function renderRound(roundIndex: number): ReactElement {
    const winnerId = roundWinnerIds[roundIndex];
    if (winnerId === undefined) {
      const isCurrent = roundIndex === roundWinnerIds.length;
      return (
        <View key={roundIndex} style={styles.cell}>
          <FittedKeycap
            color={isCurrent ? colors.primary : colors.border}
            material="pbt"
            legend={{ type: 'letter', value: String(roundIndex + 1) }}
            minSize={24}
          />
        </View>
      );
    }
    return (
      <View
        key={roundIndex}
        accessible
        role="img"
        aria-label={tournamentStrings.formatRoundWinner(
          roundIndex + 1,
          getSoundBank(winnerId).switchName,
        )}
        style={styles.cell}
      >
        <FittedKeycap {...getSwitchCap(winnerId)} minSize={24} />
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {splitIntoChunks(ROUND_INDICES, MAX_ROUND_COUNT / rowCount).map(
        (roundIndices, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {roundIndices.map(renderRound)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});

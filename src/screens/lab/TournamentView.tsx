import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { getSoundBank } from '../../data/soundBanks';
import { MAX_ROUND_COUNT, type Side, SIDES } from '../../domain/tournament';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { tournamentStrings } from '../../localization/lab';
import type { LabStore } from '../../stores/labStore';
import { spacing } from '../../styles/tokens';
import { LabLayout } from './LabLayout';
import { RoundHistory } from './RoundHistory';
import { SwitchTester } from './SwitchTester';
import { WinnerView } from './WinnerView';

interface TournamentViewProps {
  lab: LabStore;
}

export function TournamentView({ lab }: TournamentViewProps): ReactElement {
  const { audioEngine } = useRuntime();
  const { pair, queuedBankIds, roundWinnerIds, winnerId } = useStore(
    lab.store,
    state => state.tournament,
  );
  const roundTitle = tournamentStrings.formatRound(
    roundWinnerIds.length + 1,
    MAX_ROUND_COUNT,
  );
  useAnnouncement(winnerId === null ? roundTitle : null);

  if (winnerId !== null) {
    return (
      <WinnerView
        lab={lab}
        winnerId={winnerId}
        roundWinnerIds={roundWinnerIds}
      />
    );
  }

  function handlePick(side: Side): void {
    // Introduces the next challenger, or the winner after the last round.
    audioEngine.previewBank(queuedBankIds[0] ?? pair[side]);
    lab.pickSide(side);
  }

  // The picks are on the stage, so that one tap too many cannot reach the winner's buttons.
  const stage = (
    <>
      <View style={[styles.row, styles.fill]}>
        {SIDES.map(side => (
          <SwitchTester
            key={side}
            bankId={pair[side]}
            title={tournamentStrings.formatSideName(
              side,
              getSoundBank(pair[side]).switchName,
            )}
            testArea={`lab-${side}`}
          />
        ))}
      </View>
      <View style={styles.row}>
        {SIDES.map(side => (
          <Button
            key={side}
            icon="heart"
            label={tournamentStrings.formatPick(side)}
            onPress={() => handlePick(side)}
            testID={`lab-pick-${side}-button`}
            style={styles.column}
          />
        ))}
      </View>
    </>
  );

  return (
    <LabLayout sceneId="aurora" stageFlex={2.2} stage={stage}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.column}>
          <AppText variant="heading" role="heading" testID="lab-round-title">
            {roundTitle}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {tournamentStrings.hint}
          </AppText>
        </View>
        {roundWinnerIds.length > 0 && (
          <Button
            variant="secondary"
            label={tournamentStrings.finish}
            onPress={lab.endTournament}
            testID="lab-finish-button"
          />
        )}
      </View>
      <RoundHistory roundWinnerIds={roundWinnerIds} />
    </LabLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flexGrow: 1 },
  column: { flex: 1 },
  header: { alignItems: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { MeasuredBox } from '../../components/controls/MeasuredBox';
import { KeyboardThumbnail } from '../../components/keyboard/KeyboardThumbnail';
import { getSoundBank } from '../../data/soundBanks';
import type { Design } from '../../domain/design';
import type { BankId } from '../../domain/soundBank';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { tournamentStrings } from '../../localization/lab';
import type { LabStore } from '../../stores/labStore';
import { spacing } from '../../styles/tokens';
import { LabLayout } from './LabLayout';
import { SwitchTester } from './SwitchTester';
import { useIsCompact } from './useIsCompact';

interface WinnerViewProps {
  lab: LabStore;
  winnerId: BankId;
  roundWinnerIds: readonly BankId[];
}

function useCurrentDesign(): Design {
  const { designs, recents, library } = useRuntime();
  // The recents decide which design is current; the designs hold its content.
  useStore(recents.store);
  return useStore(designs.store, () => library.getCurrentDesign());
}

export function WinnerView({
  lab,
  winnerId,
  roundWinnerIds,
}: WinnerViewProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useWindowLayout();
  const isCompact = useIsCompact();
  const design = useCurrentDesign();
  const isApplied = design.switchBankId === winnerId;
  const designSwitchName = getSoundBank(design.switchBankId).switchName;
  const switchStatus = isApplied
    ? tournamentStrings.formatApplied(designSwitchName)
    : tournamentStrings.formatCurrentSwitch(designSwitchName);
  const winCount = roundWinnerIds.filter(id => id === winnerId).length;
  useAnnouncement(isApplied ? switchStatus : null);

  const stage = (
    <>
      <View>
        <AppText variant="smallLabel" isCentered>
          {tournamentStrings.formatWinnerCaption(
            winCount,
            roundWinnerIds.length,
          )}
        </AppText>
        <AppText
          variant="largeTitle"
          role="heading"
          isCentered
          testID="lab-winner-title"
        >
          {getSoundBank(winnerId).switchName}
        </AppText>
      </View>
      <View style={styles.row}>
        <SwitchTester bankId={winnerId} testArea="lab-winner" />
      </View>
    </>
  );

  const footer = (
    <>
      <Button
        variant="secondary"
        label={tournamentStrings.restart}
        onPress={lab.restartTournament}
        testID="lab-restart-button"
        style={styles.button}
      />
      {isApplied ? (
        <Button
          label={tournamentStrings.openBoard}
          onPress={() => navigation.navigate('Board', { designId: design.id })}
          testID="lab-open-board-button"
          style={styles.button}
        />
      ) : (
        <Button
          label={tournamentStrings.apply}
          onPress={() => lab.applySwitch(winnerId)}
          testID="lab-apply-button"
          style={styles.button}
        />
      )}
    </>
  );

  return (
    <LabLayout
      sceneId="nebula"
      stageFlex={isCompact ? 1.4 : 1.9}
      stage={stage}
      isCelebrating
      footer={footer}
    >
      <View style={styles.row}>
        <MeasuredBox
          style={!isCompact && styles.largeThumbnail}
          renderContent={size => (
            <KeyboardThumbnail design={design} {...size} />
          )}
        />
        <View style={styles.text}>
          <AppText variant={isTablet ? 'largeTitle' : 'heading'}>
            {design.name}
          </AppText>
          <AppText
            variant={isTablet ? 'heading' : 'smallLabel'}
            color={isApplied ? 'success' : 'secondaryText'}
            testID="lab-design-switch-text"
          >
            {switchStatus}
          </AppText>
          {design.isCatalog && !isApplied && (
            <AppText variant="caption" color="secondaryText">
              {tournamentStrings.copyHint}
            </AppText>
          )}
        </View>
      </View>
    </LabLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  largeThumbnail: { flexGrow: 2 },
  text: { flex: 3, justifyContent: 'center', gap: spacing.xs },
  button: { flexGrow: 1 },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { labStrings } from '../../localization/lab';
import { createLabStore } from '../../stores/labStore';
import { spacing } from '../../styles/tokens';
import { CompareView } from './CompareView';
import { GuessView } from './GuessView';
import { MutedNotice } from './MutedNotice';
import { TournamentView } from './TournamentView';

const MODES = ['compare', 'guess', 'ab'] as const;
type Mode = (typeof MODES)[number];

const MODE_VIEWS = {
  compare: CompareView,
  guess: GuessView,
  ab: TournamentView,
};

export function LabScreen(): ReactElement {
  const { library, services } = useRuntime();
  const [lab] = useState(() => createLabStore(library, services.random));
  const [mode, setMode] = useState<Mode>('compare');
  const { isWide } = useWindowLayout();
  const padding = useScreenPadding();
  const ModeView = MODE_VIEWS[mode];

  const modeRow = (
    <SegmentedRow
      label={labStrings.modeLabel}
      values={MODES}
      selectedValue={mode}
      formatValue={value => labStrings.modes[value]}
      onChange={setMode}
      isOnPage
      testID="lab-mode-option"
    />
  );

  return (
    <View testID="lab-screen" style={styles.screen}>
      <ScreenHeader title={sectionTitles.lab}>
        {isWide && <View style={styles.headerModes}>{modeRow}</View>}
      </ScreenHeader>
      <View style={[styles.body, padding]}>
        {!isWide && modeRow}
        <MutedNotice />
        <ModeView lab={lab} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerModes: { width: '49%' },
  body: { flex: 1, gap: spacing.md },
});

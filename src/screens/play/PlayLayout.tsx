import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { playStrings } from '../../localization/play';
import { spacing } from '../../styles/tokens';
import { FocusControls } from './FocusControls';
import { GrooveList } from './GrooveList';
import { PlayStage } from './PlayStage';
import { Transport } from './Transport';
import { useFocusMode } from './useFocusMode';
import type { GroovePlayer } from './useGroovePlayer';

interface PlayLayoutProps {
  player: GroovePlayer;
}

/** Fits the transport, the genre filter and two rows, at the default font scale. */
const MIN_PANEL_HEIGHT = 310;
const MAX_PANEL_HEIGHT_RATIO = 0.6;

/** Puts the controls below the stage, or beside it in a wide window. Both stay mounted throughout. */
export function PlayLayout({ player }: PlayLayoutProps): ReactElement {
  const keyboardRef = useRef<KeyboardHandle>(null);
  const [isFocusMode, setIsFocusMode] = useFocusMode();
  const { height, fontScale, isWide } = useWindowLayout();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + spacing.md;
  const hasSidebar = isWide && !isFocusMode;
  const minHeight = Math.min(
    MIN_PANEL_HEIGHT * fontScale,
    MAX_PANEL_HEIGHT_RATIO * height,
  );

  return (
    <View style={[styles.layout, hasSidebar && styles.row]}>
      {/* Beside the sidebar, the stage's content needs no right inset. */}
      <View
        style={[styles.stage, hasSidebar && { marginRight: -insets.right }]}
      >
        {!isFocusMode && (
          <ScreenHeader title={sectionTitles.play} isOverScene>
            <IconButton
              icon="fullscreen"
              label={playStrings.enterFocus}
              variant="overlay"
              onPress={() => setIsFocusMode(true)}
              testID="play-focus-button"
            />
          </ScreenHeader>
        )}
        <PlayStage keyboardRef={keyboardRef} isFocusMode={isFocusMode} />
      </View>
      <View
        style={[
          { paddingLeft, paddingRight, paddingBottom },
          !isFocusMode && [styles.panel, { minHeight }],
          hasSidebar && [styles.sidebar, { paddingTop }],
        ]}
      >
        <Transport
          player={player}
          keyboardRef={keyboardRef}
          isFocusMode={isFocusMode}
        />
        <View style={[styles.list, isFocusMode && styles.hidden]}>
          <GrooveList
            selection={player.selection}
            onSelect={player.playSelection}
          />
        </View>
      </View>
      {isFocusMode && (
        <FocusControls player={player} onExit={() => setIsFocusMode(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1 },
  panel: { flex: 1, gap: spacing.sm },
  sidebar: { maxWidth: 400, paddingLeft: 0 },
  list: { flex: 1 },
  hidden: { display: 'none' },
});

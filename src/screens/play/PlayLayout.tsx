import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { playStrings } from '../../localization/play';
import { spacing } from '../../styles/tokens';
import { FocusControls } from './FocusControls';
import { GrooveList } from './GrooveList';
import { KIT_DESIGN } from './kitDesign';
import { Transport } from './Transport';
import { useFocusMode } from './useFocusMode';
import type { GroovePlayer } from './useGroovePlayer';

interface PlayLayoutProps {
  player: GroovePlayer;
}

/** Keeps the keyboard smaller than the stage, so that bursts open around it. */
const BURST_MARGIN = 48;
/** Fits the transport, the genre filter and two rows. */
const MIN_PANEL_HEIGHT = 310;

/** Puts the controls below the stage, or beside it in a wide window. Both stay mounted throughout. */
export function PlayLayout({ player }: PlayLayoutProps): ReactElement {
  const keyboardRef = useRef<KeyboardHandle>(null);
  const [isFocusMode, setIsFocusMode] = useFocusMode();
  const { isWide } = useWindowLayout();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const hasSidebar = isWide && !isFocusMode;
  const burstMargin = isFocusMode && !isWide ? 0 : BURST_MARGIN;

  return (
    <View style={[styles.layout, hasSidebar && styles.row]}>
      <View style={styles.stage}>
        {isFocusMode ? (
          <FocusControls player={player} onExit={() => setIsFocusMode(false)} />
        ) : (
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
        <PlayableKeyboard
          ref={keyboardRef}
          design={KIT_DESIGN}
          testArea="play"
          countsTaps
          style={{
            marginLeft: paddingLeft + burstMargin,
            marginRight: paddingRight + burstMargin,
            marginBottom: hasSidebar ? paddingBottom : spacing.lg,
          }}
        />
      </View>
      <View
        style={[
          { paddingLeft, paddingRight, paddingBottom },
          !isFocusMode && styles.panel,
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
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1 },
  panel: { flex: 1, minHeight: MIN_PANEL_HEIGHT, gap: spacing.sm },
  sidebar: { minHeight: 0, maxWidth: 400, paddingLeft: 0 },
  list: { flex: 1 },
  hidden: { display: 'none' },
});

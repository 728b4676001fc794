import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { KIT_DESIGN } from './kitDesign';

interface PlayStageProps {
  keyboardRef: Ref<KeyboardHandle>;
  isFocusMode: boolean;
}

/** A share of the window's width. It keeps the keyboard smaller than the stage, so that bursts open around it. */
const BURST_MARGIN_RATIO = 0.02;

/** The kit's keyboard, inside the safe area and clear of the controls. */
export function PlayStage({
  keyboardRef,
  isFocusMode,
}: PlayStageProps): ReactElement {
  const { width, isWide, isLandscape, isTablet } = useWindowLayout();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const insets = useSafeAreaInsets();

  const sideMargin = isWide ? width * BURST_MARGIN_RATIO : 0;
  // On a phone in landscape, the focus controls fit beside the keyboard.
  const controlsHeight = isLandscape && !isTablet ? 0 : MIN_TOUCH_SIZE;
  const verticalMargins = isFocusMode
    ? { marginTop: insets.top + spacing.lg + controlsHeight }
    : { marginBottom: isWide ? paddingBottom : spacing.md };

  return (
    <PlayableKeyboard
      ref={keyboardRef}
      design={KIT_DESIGN}
      testArea="play"
      countsTaps
      style={{
        marginLeft: paddingLeft + sideMargin,
        marginRight: paddingRight + sideMargin,
        ...verticalMargins,
      }}
    />
  );
}

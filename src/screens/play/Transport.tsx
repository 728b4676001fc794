import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import { Notice } from '../../components/controls/Notice';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { soundStrings } from '../../localization/sound';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { NowPlaying } from './NowPlaying';
import { StepIndicator } from './StepIndicator';
import type { GroovePlayer } from './useGroovePlayer';
import { usePlayhead } from './usePlayhead';

interface TransportProps {
  player: GroovePlayer;
  /** The keyboard that follows the playback. */
  keyboardRef: RefObject<KeyboardHandle | null>;
  isFocusMode: boolean;
}

/** The part of the screen that renders on each bar. In focus mode it only reports a failure. */
export function Transport({
  player,
  keyboardRef,
  isFocusMode,
}: TransportProps): ReactElement {
  const playhead = usePlayhead(player, keyboardRef);
  const hasFailed = usePlaybackStatus(player.playback) === 'failed';
  return (
    <View style={styles.transport}>
      {hasFailed && (
        <Notice
          tone="error"
          message={soundStrings.playbackFailed}
          testID="play-error-notice"
        />
      )}
      {!isFocusMode && (
        <Card style={styles.card}>
          <NowPlaying player={player} playhead={playhead} />
          <StepIndicator playhead={playhead} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
  },
  card: { gap: spacing.sm, padding: spacing.md },
});

import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { isRunningStatus } from '../../audio/playback';
import { Button } from '../../components/controls/Button';
import { HeaderBar } from '../../components/controls/HeaderBar';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { playStrings } from '../../localization/play';
import type { GroovePlayer } from './useGroovePlayer';

interface FocusControlsProps {
  player: GroovePlayer;
  onExit: () => void;
}

/** The only controls of focus mode: the way out, and Play after an interruption. */
export function FocusControls({
  player,
  onExit,
}: FocusControlsProps): ReactElement {
  const status = usePlaybackStatus(player.playback);
  const isScreenActive = useIsScreenActive();
  return (
    <HeaderBar>
      {isScreenActive && <StatusBar hidden />}
      {!isRunningStatus(status) && (
        <Button
          icon="play"
          label={playStrings.play}
          onPress={player.resumePlayback}
          testID="play-resume-button"
        />
      )}
      <View style={styles.spacer} />
      <Button
        icon="fullscreen-exit"
        label={playStrings.exitFocus}
        variant="overlay"
        onPress={onExit}
        testID="play-exit-focus-button"
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
});

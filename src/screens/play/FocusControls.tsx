import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRunningStatus } from '../../audio/playback';
import { Button } from '../../components/controls/Button';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { playStrings } from '../../localization/play';
import { spacing } from '../../styles/tokens';
import type { GroovePlayer } from './useGroovePlayer';

interface FocusControlsProps {
  player: GroovePlayer;
  onExit: () => void;
}

/** The only controls of focus mode, in the top corners: the exit, and Play after an interruption. */
export function FocusControls({
  player,
  onExit,
}: FocusControlsProps): ReactElement {
  const status = usePlaybackStatus(player.playback);
  const isScreenActive = useIsScreenActive();
  const { paddingLeft: left, paddingRight: right } = useScreenPadding();
  const top = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={[styles.bar, { top, left, right }]}>
      {isScreenActive && <StatusBar hidden />}
      <Button
        icon="fullscreen-exit"
        label={playStrings.exitFocus}
        variant="overlay"
        onPress={onExit}
        testID="play-exit-focus-button"
      />
      {!isRunningStatus(status) && (
        <Button
          icon="play"
          label={playStrings.play}
          onPress={player.playback.resume}
          testID="play-resume-button"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

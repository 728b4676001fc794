import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRunningStatus, type PlaybackStatus } from '../../audio/playback';
import { AppText } from '../../components/controls/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { BARS_PER_GROOVE } from '../../domain/groovePlaylist';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { playStrings } from '../../localization/play';
import { spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import type { GroovePlayer } from './useGroovePlayer';
import type { Playhead } from './usePlayhead';

interface NowPlayingProps {
  player: GroovePlayer;
  playhead: Playhead;
}

function formatProgress(
  status: PlaybackStatus,
  isAutoMix: boolean,
  barIndex: number,
): string {
  if (status === 'starting') {
    return playStrings.starting;
  }
  if (status !== 'playing') {
    return playStrings.paused;
  }
  return isAutoMix
    ? playStrings.formatBar(barIndex + 1, BARS_PER_GROOVE)
    : playStrings.tapAlong;
}

/** The groove's name and tempo, and the transport buttons. */
export function NowPlaying({
  player,
  playhead: { groove, barIndex },
}: NowPlayingProps): ReactElement {
  const status = usePlaybackStatus(player.playback);
  const isRunning = isRunningStatus(status);
  const isAutoMix = player.selection === 'autoMix';
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="heading"
          numberOfLines={1}
          testID="play-groove-name"
        >
          {groove.name}
        </AppText>
        <View style={styles.details}>
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="smallLabel"
            color="primary"
            testID="play-tempo-text"
          >
            {playStrings.formatTempo(groove.bpm)}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="caption"
            color="secondaryText"
            testID="play-progress-text"
          >
            {formatProgress(status, isAutoMix, barIndex)}
          </AppText>
        </View>
      </View>
      {isAutoMix && (
        <IconButton
          icon="skip-next"
          label={playStrings.nextGroove}
          variant="secondary"
          onPress={player.skipGroove}
          testID="play-next-button"
        />
      )}
      <IconButton
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? playStrings.pause : playStrings.play}
        variant="primary"
        onPress={isRunning ? player.playback.pause : player.playback.resume}
        testID="play-toggle-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

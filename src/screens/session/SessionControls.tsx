import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Divider } from '../../components/controls/Divider';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { ProgressRing } from '../../components/controls/ProgressRing';
import { Touchable } from '../../components/controls/Touchable';
import { getSoundBank } from '../../data/soundBanks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { sessionStrings } from '../../localization/session';
import { soundStrings } from '../../localization/sound';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { TypedSentence } from './TypedSentence';
import type { TypingSession } from './typingSession';
import { useRemainingSeconds } from './useRemainingSeconds';

interface SessionControlsProps {
  session: TypingSession;
}

const RING_SIZE = 64;

export function SessionControls({
  session,
}: SessionControlsProps): ReactElement {
  const { playback, choice } = session;
  const colors = useColors();
  const status = usePlaybackStatus(playback);
  const remainingSeconds = useRemainingSeconds(session);
  const isPaused = status === 'paused' || status === 'failed';
  useAnnouncement(status === 'paused' ? sessionStrings.paused : null);

  return (
    <Card>
      {status === 'failed' ? (
        <Notice
          tone="warning"
          message={soundStrings.playbackFailed}
          testID="session-failure-notice"
        />
      ) : (
        <TypedSentence playback={playback} />
      )}
      <Divider />
      <View style={styles.row}>
        <View style={styles.time}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={1}
            role="timer"
            aria-label={sessionStrings.formatRemainingTime(remainingSeconds)}
            testID="session-remaining-time"
          >
            {sessionStrings.formatCountdown(remainingSeconds)}
          </AppText>
          <AppText
            variant="smallLabel"
            color="secondaryText"
            testID="session-status-text"
          >
            {isPaused
              ? sessionStrings.paused
              : getSoundBank(choice.bankId).switchName}
          </AppText>
        </View>
        <IconButton
          icon="stop"
          variant="secondary"
          label={sessionStrings.stop}
          onPress={playback.stop}
          testID="session-stop-button"
        />
        <Touchable
          label={isPaused ? sessionStrings.resume : sessionStrings.pause}
          aria-busy={status === 'starting'}
          onPress={isPaused ? playback.resume : playback.pause}
          testID="session-pause-button"
        >
          <ProgressRing
            progress={1 - remainingSeconds / (choice.minutes * 60)}
            size={RING_SIZE}
            strokeWidth={5}
            trackColor={colors.border}
          >
            {status === 'starting' ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name={isPaused ? 'play' : 'pause'} size={30} />
            )}
          </ProgressRing>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  time: { flexGrow: 1 },
});

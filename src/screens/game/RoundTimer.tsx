import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { MeasuredBox } from '../../components/controls/MeasuredBox';
import { ProgressRing } from '../../components/controls/ProgressRing';
import { ROUND_DURATION_MS } from '../../domain/tapGame';
import { useCountdown } from '../../hooks/useCountdown';
import { gameStrings } from '../../localization/game';
import { useColors } from '../../styles/theme';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';

interface RoundTimerProps {
  onFinish: () => void;
}

const WARNING_SECONDS = 5;

export function RoundTimer({ onFinish }: RoundTimerProps): ReactElement {
  const colors = useColors();
  const remainingMs = useCountdown({
    durationMs: ROUND_DURATION_MS,
    isRunning: true,
    onFinish,
  });
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  return (
    <View
      accessible
      role="timer"
      aria-label={gameStrings.formatRemaining(remainingSeconds)}
      style={styles.timer}
    >
      <MeasuredBox
        style={StyleSheet.absoluteFill}
        renderContent={({ width, height }) => (
          <ProgressRing
            progress={remainingMs / ROUND_DURATION_MS}
            size={Math.min(width, height)}
            strokeWidth={10}
            color={isEnding ? colors.accents.red : colors.accents.cyan}
          />
        )}
      />
      <AppText
        variant="display"
        maxFontSizeMultiplier={1}
        testID="game-timer-text"
      >
        {remainingSeconds}
      </AppText>
      <AppText
        variant="smallLabel"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        color="secondaryText"
      >
        {gameStrings.seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

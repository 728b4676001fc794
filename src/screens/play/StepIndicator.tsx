import { colord } from 'colord';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { STEPS_PER_BAR } from '../../domain/groove';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PatternGrid } from './PatternGrid';
import type { Playhead } from './usePlayhead';

interface StepIndicatorProps {
  playhead: Playhead;
}

const GRID_HEIGHT = 27;

/** The playing groove's pattern, with a cursor on the current step. */
export function StepIndicator({
  playhead: { groove, stepIndex },
}: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const stepWidth = width / STEPS_PER_BAR;
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: stepIndex.get() * stepWidth }],
  }));
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.indicator}
    >
      <View style={styles.grid}>
        <PatternGrid groove={groove} width={width} height={GRID_HEIGHT} />
      </View>
      <Animated.View
        testID="play-step-cursor"
        style={[styles.cursor, { width: stepWidth }, cursorStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  indicator: { height: GRID_HEIGHT + 2 * spacing.xs },
  // Absolute, so that the grid's width never feeds back into the measured width.
  grid: { position: 'absolute', top: spacing.xs },
  cursor: {
    height: '100%',
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: radii.sm,
    backgroundColor: colord(colors.text).alpha(0.22).toRgbString(),
  },
}));

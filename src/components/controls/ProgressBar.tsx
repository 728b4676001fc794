import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Sets the track's height, position and corners. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: adjacent text must state the progress. */
export function ProgressBar({
  progress,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, backgroundColor: colors.primary },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

interface ToggleRowProps extends Omit<RowContentProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function ToggleRow({
  isOn,
  onChange,
  testID,
  ...content
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : THUMB_DURATION_MS;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={content.title}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
      testID={testID}
    >
      <RowContent {...content}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.secondaryText,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
